export const DISPLAYS = {
  'small-phone': { width: 360, height: 640 },
  'large-phone': { width: 412, height: 915 },
  'phone-landscape': { width: 800, height: 360 },
  'tablet-portrait': { width: 600, height: 960 },
  'tablet-landscape': { width: 1280, height: 800 },
  'large-text': { width: 360, height: 640, fontScale: 1.5 },
};

/** Runs in the page. Like Android, it scales font sizes and line heights, but not icons. */
function scaleFonts(fontScale) {
  for (const [element, { fontSize, lineHeight }] of window.unscaledStyles ?? []) {
    Object.assign(element.style, { fontSize, lineHeight });
  }
  const texts = [...document.querySelectorAll('[dir=auto]:not([aria-hidden]), input, textarea')];
  const scaledTexts = fontScale === 1 ? [] : texts;
  window.unscaledStyles = scaledTexts.map((element) => [
    element,
    { fontSize: element.style.fontSize, lineHeight: element.style.lineHeight },
  ]);
  const sizes = scaledTexts.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = (size) => (size === 'normal' ? size : `${parseFloat(size) * fontScale}px`);
    return { fontSize: scale(fontSize), lineHeight: scale(lineHeight) };
  });
  scaledTexts.forEach((element, index) => Object.assign(element.style, sizes[index]));
}

/** Runs in the page. A change takes several frames: resize event, render, onLayout, render. */
async function waitForLayout() {
  for (let index = 0; index < 4; index += 1) await new Promise(requestAnimationFrame);
}

export async function applyDisplay(page, { width, height, fontScale = 1 }) {
  await page.setViewportSize({ width, height });
  await page.evaluate(waitForLayout);
  await page.evaluate(scaleFonts, fontScale);
  await page.evaluate(waitForLayout);
}
