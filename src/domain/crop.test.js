import {
  FULL_CROP,
  getCropRectangle,
  getFittedSize,
  MIN_CROP_FRACTION,
  moveCorner,
  rotateCrop,
} from './crop';

const TOP_LEFT = { xEdge: 'left', yEdge: 'top' };
const BOTTOM_RIGHT = { xEdge: 'right', yEdge: 'bottom' };

test('moving a corner changes only its two edges', () => {
  const crop = moveCorner(FULL_CROP, TOP_LEFT, { x: 0.25, y: 0.5 });

  expect(crop).toEqual({ left: 0.25, top: 0.5, right: 1, bottom: 1 });
});

test('a corner stops at the border of the image', () => {
  expect(moveCorner(FULL_CROP, BOTTOM_RIGHT, { x: 0.3, y: 0.3 })).toEqual(FULL_CROP);
});

test('a corner stops before the opposite edges', () => {
  const crop = moveCorner(FULL_CROP, BOTTOM_RIGHT, { x: -2, y: -2 });

  expect(crop).toEqual({ left: 0, top: 0, right: MIN_CROP_FRACTION, bottom: MIN_CROP_FRACTION });
});

test('a clockwise rotation moves a top left crop to the top right', () => {
  const crop = rotateCrop({ left: 0, top: 0, right: 0.5, bottom: 0.25 });

  expect(crop).toEqual({ left: 0.75, top: 0, right: 1, bottom: 0.5 });
});

test('a portrait image fits the height of landscape bounds', () => {
  const size = getFittedSize({ width: 3000, height: 4000 }, { width: 900, height: 400 });

  expect(size).toEqual({ width: 300, height: 400 });
});

test('the pixel rectangle stays inside an image with odd dimensions', () => {
  const crop = { left: 0.5, top: 0.5, right: 1, bottom: 1 };

  expect(getCropRectangle(crop, { width: 1001, height: 751 })).toEqual({
    originX: 501,
    originY: 376,
    width: 500,
    height: 375,
  });
});
