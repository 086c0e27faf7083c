import { Buffer } from 'node:buffer';

export const ONE_PIXEL_JPEG = Buffer.from(
  '/9j/4AAQSkZJRgABAQEASABIAAD/2wBDAP//////////////////////////////////////////////////////////////////////////////////////wgALCAABAAEBAREA/8QAFBABAAAAAAAAAAAAAAAAAAAAAP/aAAgBAQABPxD/2Q==',
  'base64',
);
const ONE_PIXEL_PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==';

/** `suffix` is appended to the image bytes, so that signatures can be told apart. */
export function buildSignature(suffix = '') {
  const content = Buffer.concat([Buffer.from(ONE_PIXEL_PNG_BASE64, 'base64'), Buffer.from(suffix)]);
  const stroke = [10, 60, 120].map((x) => ({ x, y: x / 2 }));
  return { pngBase64: content.toString('base64'), strokes: [stroke] };
}

export function buildFix(overrides) {
  return { lat: 12.9719, lng: 77.6412, accuracyM: 8, timestamp: 0, isMock: false, ...overrides };
}
