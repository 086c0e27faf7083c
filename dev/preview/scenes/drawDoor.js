import { drawText, drawWood, fillRectangle, SCENE_HEIGHT, SCENE_WIDTH } from './drawing';

const BRASS = '#c9a54a';

/** A padlocked front door. */
export function drawDoor(context) {
  fillRectangle(context, '#d9d2c0', 0, 0, SCENE_WIDTH, SCENE_HEIGHT);
  fillRectangle(context, '#8d8a84', 0, 3550, SCENE_WIDTH, 450);
  fillRectangle(context, '#3d2716', 660, 380, 1680, 3170);
  drawWood(context, ['#7a4a26', '#472810'], 760, 480, 1480, 3070);

  context.strokeStyle = 'rgba(30, 15, 5, 0.5)';
  context.lineWidth = 26;
  for (const x of [920, 1570]) {
    context.strokeRect(x, 1000, 510, 900);
    context.strokeRect(x, 2380, 510, 950);
  }

  fillRectangle(context, BRASS, 1340, 640, 320, 210);
  drawText(context, '14', { x: 1410, y: 802, size: 160, weight: 700 });
  fillRectangle(context, '#b8bcc2', 1850, 2040, 450, 60);
  context.strokeStyle = '#d5d8dc';
  context.stroke(new Path2D('M2075 2180v-70a50 50 0 0 1 100 0v70'));
  fillRectangle(context, BRASS, 2035, 2170, 180, 160);
  fillRectangle(context, '#f3f1ea', 2480, 1650, 150, 210);
  fillRectangle(context, '#a8a49a', 2525, 1710, 60, 90);
  fillRectangle(context, '#6b2f2a', 900, 3640, 1200, 280);
}
