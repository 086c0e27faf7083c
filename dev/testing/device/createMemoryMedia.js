import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';

import { assertFreeSpace, createFilesStandIn } from '../../standIns/createFilesStandIn.js';
import { ONE_PIXEL_JPEG } from '../captureValues.js';

const CAMERA_IMAGE = { width: 3000, height: 4000, bytesPerPixel: 0.5 };

function assertCropInside({ originX, originY, width, height }, bitmap) {
  const isInside =
    [originX, originY, width, height].every(Number.isInteger) &&
    Math.min(originX, originY, width - 1, height - 1) >= 0 &&
    originX + width <= bitmap.width &&
    originY + height <= bitmap.height;
  if (!isInside) {
    const crop = JSON.stringify({ originX, originY, width, height });
    throw new Error(`crop=${crop} is not whole pixels inside ${bitmap.width}x${bitmap.height}`);
  }
}

function getOutputSize(source, { rotation = 0, crop, resize }) {
  let { width, height } = source;
  if (rotation % 180 !== 0) [width, height] = [height, width];
  if (crop) {
    assertCropInside(crop, { width, height });
    ({ width, height } = crop);
  }
  if (!resize) return { width, height };
  return {
    width: Math.trunc(resize.width ?? (width * resize.height) / height),
    height: Math.trunc(resize.height ?? (height * resize.width) / width),
  };
}

/**
 * Files and images in memory. An image has dimensions but no pixels: its file size is
 * `width * height * bytesPerPixel * quality²`, which falls with quality as a JPEG's does.
 */
export function createMemoryMedia({ store, documents, temporaryImages }) {
  function createImage(properties, quality = 1) {
    assertFreeSpace(store);
    const image = { ...CAMERA_IMAGE, ...properties };
    const bytes = Math.round(image.width * image.height * image.bytesPerPixel * quality ** 2);
    const uri = `file:///cache/${randomUUID()}.jpg`;
    const content = Buffer.concat([ONE_PIXEL_JPEG], Math.max(bytes, ONE_PIXEL_JPEG.length));
    temporaryImages.set(uri, { content, ...image });
    return uri;
  }

  function getImage(uri) {
    if (!temporaryImages.has(uri)) throw new Error(`No image exists at uri=${uri}`);
    return temporaryImages.get(uri);
  }

  const files = createFilesStandIn({
    store,
    documents: {
      get: (path) => documents.has(path) && new Blob([documents.get(path)]),
      set: async (path, blob) => documents.set(path, Buffer.from(await blob.arrayBuffer())),
      delete: (path) => documents.delete(path),
      getUri: (path) => `file:///documents/${path}`,
    },
    temporaryFiles: {
      get: (uri) => temporaryImages.has(uri) && new Blob([getImage(uri).content]),
      delete: (uri) => temporaryImages.delete(uri),
    },
  });

  const images = {
    getSize: async (uri) => getOutputSize(getImage(uri), {}),
    async renderJpeg(uri, { quality, ...transforms }) {
      if (!(quality >= 0 && quality <= 1)) throw new Error(`quality=${quality} is outside 0 to 1`);
      const source = getImage(uri);
      const size = getOutputSize(source, transforms);
      return {
        uri: createImage({ ...size, bytesPerPixel: source.bytesPerPixel }, quality),
        ...size,
      };
    },
  };

  const controls = {
    /** Returns the URI of a new temporary image: `{width, height, bytesPerPixel, content}`, all optional. */
    createImage,
    readFile: (path) => documents.get(path),
    /** Empties a file, as a power loss does before the system has flushed it. */
    truncateFile: (path) => void documents.set(path, Buffer.alloc(0)),
    listFiles: () => [...documents.keys()],
    listTemporaryFiles: () => [...temporaryImages.keys()],
  };

  return { files, images, controls };
}
