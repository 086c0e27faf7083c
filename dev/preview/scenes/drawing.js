import JsBarcode from 'jsbarcode';

/** Every scene is drawn upright in these units, which are the pixels of a 12 MP photo. */
export const SCENE_WIDTH = 3000;
export const SCENE_HEIGHT = 4000;
export const INK = '#1d1f24';

export function fillRectangle(context, color, ...bounds) {
  context.fillStyle = color;
  context.fillRect(...bounds);
}

export function drawText(context, text, { x, y, size, weight = 400, color = INK }) {
  context.font = `${weight} ${size}px Arial, "Liberation Sans", sans-serif`;
  context.fillStyle = color;
  context.fillText(text, x, y);
}

export function drawBarcode(context, value, ...bounds) {
  const canvas = document.createElement('canvas');
  JsBarcode(canvas, value, { width: 8, displayValue: false, margin: 0, background: 'transparent' });
  context.drawImage(canvas, ...bounds);
}

export function drawWood(context, [lightColor, darkColor], x, y, width, height) {
  fillRectangle(context, lightColor, x, y, width, height);
  for (let offset = 0; offset < width - 12; offset += 23) {
    context.globalAlpha = Math.abs(Math.sin(offset * 12.9898)) * 0.35;
    fillRectangle(context, darkColor, x + offset, y, 3 + (offset % 9), height);
  }
  context.globalAlpha = 1;
}

/** Draws a slightly turned sheet with a shadow, then `drawContent` in the sheet's coordinates. */
export function drawSheet(
  context,
  { width, height, angle, centerY = SCENE_HEIGHT / 2 },
  drawContent,
) {
  context.save();
  context.translate(SCENE_WIDTH / 2, centerY);
  context.rotate(angle);
  context.translate(-width / 2, -height / 2);
  fillRectangle(context, 'rgba(0, 0, 0, 0.25)', 14, 20, width, height);
  fillRectangle(context, '#f4f2ec', 0, 0, width, height);
  drawContent();
  context.restore();
}

export function drawUnevenLight(context) {
  const light = context.createRadialGradient(1200, 1500, 600, 1500, 2000, 3000);
  light.addColorStop(0, 'rgba(0, 0, 0, 0)');
  light.addColorStop(1, 'rgba(20, 10, 0, 0.35)');
  fillRectangle(context, light, 0, 0, SCENE_WIDTH, SCENE_HEIGHT);
}
