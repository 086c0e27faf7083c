/**
 * A crop is `{left, top, right, bottom}` in fractions of the rotated image, so it holds for any
 * preview size. A corner is `{xEdge: 'left'|'right', yEdge: 'top'|'bottom'}`.
 */
export const FULL_CROP = { left: 0, top: 0, right: 1, bottom: 1 };
export const MIN_CROP_FRACTION = 0.15;

function clampEdge(crop, edge, position) {
  const [minimum, maximum] = {
    left: [0, crop.right - MIN_CROP_FRACTION],
    top: [0, crop.bottom - MIN_CROP_FRACTION],
    right: [crop.left + MIN_CROP_FRACTION, 1],
    bottom: [crop.top + MIN_CROP_FRACTION, 1],
  }[edge];
  return Math.min(Math.max(position, minimum), maximum);
}

/** Moves a corner by `offset`, in fractions of the image, without leaving it or crossing an edge. */
export function moveCorner(crop, { xEdge, yEdge }, offset) {
  return {
    ...crop,
    [xEdge]: clampEdge(crop, xEdge, crop[xEdge] + offset.x),
    [yEdge]: clampEdge(crop, yEdge, crop[yEdge] + offset.y),
  };
}

/** Returns the crop of the same content after the image turns 90 degrees clockwise. */
export function rotateCrop({ left, top, right, bottom }) {
  return { left: 1 - bottom, top: left, right: 1 - top, bottom: right };
}

export function getRotatedSize({ width, height }, rotation) {
  return rotation % 180 === 0 ? { width, height } : { width: height, height: width };
}

/** Returns the largest size with the aspect ratio of `size` that fits in `bounds`. */
export function getFittedSize(size, bounds) {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

/** Rounds the edges, not the lengths: origin plus length past the bitmap fails on Android. */
export function getCropRectangle(crop, { width, height }) {
  const originX = Math.round(crop.left * width);
  const originY = Math.round(crop.top * height);
  return {
    originX,
    originY,
    width: Math.round(crop.right * width) - originX,
    height: Math.round(crop.bottom * height) - originY,
  };
}
