import {
  drawBarcode,
  drawSheet,
  drawText,
  drawWood,
  fillRectangle,
  INK,
  SCENE_HEIGHT,
  SCENE_WIDTH,
} from './drawing';

const SAMPLE_AWB = 'DS48201734';
const LABEL_TEXT_PATTERN = /^[ -~]{1,24}$/;

/** A carton with a shipping label. The label shows `barcode` if it fits a Code 128 symbol. */
export function drawParcel(context, barcode = SAMPLE_AWB) {
  const awb = LABEL_TEXT_PATTERN.test(barcode) ? barcode : SAMPLE_AWB;
  drawWood(context, ['#a9814f', '#96703f'], 0, 0, SCENE_WIDTH, SCENE_HEIGHT);
  fillRectangle(context, 'rgba(214, 180, 120, 0.6)', 0, 620, SCENE_WIDTH, 380);
  fillRectangle(context, 'rgba(60, 40, 20, 0.5)', 0, 805, SCENE_WIDTH, 10);

  drawSheet(context, { width: 1120, height: 880, angle: -0.04, centerY: 1600 }, () => {
    context.scale(0.8, 0.8);
    drawText(context, 'SURFACE EXPRESS', { x: 80, y: 140, size: 78, weight: 700 });
    drawText(context, 'BLR', { x: 1110, y: 146, size: 104, weight: 700 });
    fillRectangle(context, INK, 80, 195, 1240, 8);
    drawBarcode(context, awb, 120, 500, 1160, 400);
    drawText(context, awb, { x: 120, y: 1005, size: 86, weight: 700 });
    fillRectangle(context, INK, 80, 370, 1240, 8);
    drawText(context, 'Indiranagar, Bengaluru 560008', { x: 80, y: 310, size: 64 });
  });
}
