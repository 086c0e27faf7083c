import { createHeadlessDevice } from './createHeadlessDevice';
import { createTestComponents } from './device/createTestComponents';

/** The headless device plus stand-ins for the camera, the signature pad and the map. */
export function createTestDevice({ baseUrl, now } = {}) {
  return createHeadlessDevice({ baseUrl, now, createComponents: createTestComponents });
}
