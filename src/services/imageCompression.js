import { FULL_CROP, getCropRectangle, getRotatedSize } from '../domain/crop';
import { StorageError } from '../domain/errors';

export const MAX_IMAGE_SIDE_PX = 1600;
export const MAX_IMAGE_BYTES = 300 * 1000;

// Ascending. Below the first value, JPEG artefacts harm small print more than fewer pixels do.
const QUALITIES = [0.3, 0.35, 0.4, 0.45, 0.5, 0.55, 0.6, 0.65, 0.7, 0.75, 0.8, 0.85, 0.9];
const DOWNSCALE_FACTOR = 0.85;
const PREVIEW_QUALITY = 0.8;

/** The manipulator enlarges small images, and distorts when it is given both sides. */
function getResize({ width, height }, maxSidePx) {
  if (Math.max(width, height) <= maxSidePx) return undefined;
  return width >= height ? { width: maxSidePx } : { height: maxSidePx };
}

/** Binary search for the highest quality within MAX_IMAGE_BYTES. Returns null when none fits. */
async function findBestEncoding(encodeImage) {
  let bestImage = null;
  let lowIndex = 0;
  let highIndex = QUALITIES.length - 1;
  while (lowIndex <= highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const image = await encodeImage(QUALITIES[middleIndex]);
    if (image.bytes <= MAX_IMAGE_BYTES) {
      bestImage = image;
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex - 1;
    }
  }
  return bestImage;
}

/**
 * Rotates, crops and compresses a photo into a temporary JPEG within MAX_IMAGE_SIDE_PX and
 * MAX_IMAGE_BYTES. The source file is kept, so that the caller can retry after a failure.
 *
 * @returns {Promise<{uri: string, width: number, height: number, bytes: number}>}
 */
export async function compressImage({ images, files }, sourceUri, edits = {}) {
  const { rotation = 0, crop = FULL_CROP } = edits;
  const outputUris = [];
  let bestImage = null;

  async function renderImage(uri, options) {
    const image = await images.renderJpeg(uri, { rotation: 0, ...options });
    outputUris.push(image.uri);
    return { ...image, bytes: await files.getTemporarySize(image.uri) };
  }

  try {
    const sourceSize = getRotatedSize(await images.getSize(sourceUri), rotation);
    const rectangle = getCropRectangle(crop, sourceSize);
    let maxSidePx = MAX_IMAGE_SIDE_PX;
    while (!bestImage) {
      // The search encodes this small copy, because decoding a 12 MP source takes about 48 MB.
      const resizedImage = await renderImage(sourceUri, {
        rotation,
        crop: rectangle,
        resize: getResize(rectangle, maxSidePx),
        quality: 1,
      });
      bestImage = await findBestEncoding((quality) => renderImage(resizedImage.uri, { quality }));
      maxSidePx = Math.floor(Math.max(resizedImage.width, resizedImage.height) * DOWNSCALE_FACTOR);
    }
    return bestImage;
  } catch (cause) {
    throw new StorageError(`Cannot write a compressed image: sourceUri=${sourceUri}`, { cause });
  } finally {
    const rejectedUris = outputUris.filter((uri) => uri !== bestImage?.uri);
    await Promise.all(rejectedUris.map((uri) => files.removeTemporary(uri)));
  }
}

/** Renders a small upright copy to crop on. It has the orientation that `compressImage` sees. */
export async function createPreviewImage({ images }, sourceUri) {
  const resize = getResize(await images.getSize(sourceUri), MAX_IMAGE_SIDE_PX);
  return images.renderJpeg(sourceUri, { rotation: 0, resize, quality: PREVIEW_QUALITY });
}
