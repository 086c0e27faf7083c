import { DARK_COLORS, LIGHT_COLORS, TONES, TYPOGRAPHY } from './theme';

const PAGE_BACKGROUNDS = ['background', 'surface', 'surfaceVariant'];

const TEXT_PAIRS = [
  ...['text', 'textVariant', 'primary', ...TONES].flatMap((foreground) =>
    PAGE_BACKGROUNDS.map((background) => [foreground, background]),
  ),
  ...TONES.flatMap((tone) =>
    [tone, 'text', 'textVariant'].map((foreground) => [foreground, `${tone}Container`]),
  ),
  ['warning', 'successContainer'],
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['onDanger', 'danger'],
  ['onHeader', 'header'],
  ['onHeader', 'headerControl'],
  ['onHeaderVariant', 'header'],
  ['onHeaderVariant', 'headerControl'],
  ['onHeaderWarning', 'headerWarning'],
  ['onHeaderError', 'headerError'],
  ['onCamera', 'camera'],
  ['onCamera', 'cameraControl'],
  ['ink', 'paper'],
  ['inkVariant', 'paper'],
];

/** Relative luminance as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s palette', (_name, colors) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });

  test('the outline of a control has a contrast of at least 3', () => {
    expect(getContrastRatio(colors.outline, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});

test('both palettes define the same tokens', () => {
  expect(Object.keys(DARK_COLORS)).toEqual(Object.keys(LIGHT_COLORS));
});

test('no text style is smaller than 12 sp', () => {
  const fontSizes = Object.values(TYPOGRAPHY).map((style) => style.fontSize);

  expect(Math.min(...fontSizes)).toBeGreaterThanOrEqual(12);
});
