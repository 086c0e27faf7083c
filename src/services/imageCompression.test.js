import { StorageError } from '../domain/errors';
import { compressImage, MAX_IMAGE_BYTES } from './imageCompression';

const SOURCE_URI = 'source.jpg';

/** An encoder whose output size is `bytesPerPixel` at quality 1 and proportional below it. */
function createEncoder({ width, height, bytesPerPixel = 0.1 }) {
  const storedImages = new Map([[SOURCE_URI, { width, height }]]);
  const renderJpeg = jest.fn(async (sourceUri, { crop, resize, quality }) => {
    const input = crop ?? storedImages.get(sourceUri);
    const scale = resize ? resize.width / input.width || resize.height / input.height : 1;
    const size = {
      width: Math.round(input.width * scale),
      height: Math.round(input.height * scale),
    };
    const uri = `output-${renderJpeg.mock.calls.length}.jpg`;
    const bytes = size.width * size.height * bytesPerPixel * quality;
    storedImages.set(uri, { ...size, quality, bytes });
    return { uri, ...size };
  });
  return {
    storedImages,
    images: { getSize: async (uri) => storedImages.get(uri), renderJpeg },
    files: {
      getTemporarySize: async (uri) => storedImages.get(uri).bytes,
      removeTemporary: async (uri) => storedImages.delete(uri),
    },
  };
}

test.each([
  ['landscape', { width: 4000, height: 3000 }, { width: 1600, height: 1200 }],
  ['portrait', { width: 3000, height: 4000 }, { width: 1200, height: 1600 }],
])('limits the long side of a %s photo to 1600 px', async (_orientation, size, expectedSize) => {
  expect(await compressImage(createEncoder(size), SOURCE_URI)).toMatchObject(expectedSize);
});

test('never enlarges a small image', async () => {
  const size = { width: 640, height: 480 };

  expect(await compressImage(createEncoder(size), SOURCE_URI)).toMatchObject(size);
});

test('keeps the highest quality that fits', async () => {
  const encoder = createEncoder({ width: 1600, height: 1000, bytesPerPixel: 0.26 });

  const image = await compressImage(encoder, SOURCE_URI);

  expect(encoder.storedImages.get(image.uri).quality).toBe(0.7);
});

test('reduces the dimensions when the lowest quality is too large', async () => {
  const encoder = createEncoder({ width: 4000, height: 3000, bytesPerPixel: 1 });

  const image = await compressImage(encoder, SOURCE_URI);

  expect(image.width).toBeLessThan(1600);
  expect(image.bytes).toBeLessThanOrEqual(MAX_IMAGE_BYTES);
});

test('crops in pixels of the rotated image', async () => {
  const encoder = createEncoder({ width: 4000, height: 3000 });
  const crop = { left: 0.5, top: 0, right: 1, bottom: 0.25 };

  await compressImage(encoder, SOURCE_URI, { rotation: 90, crop });

  expect(encoder.images.renderJpeg.mock.calls[0][1]).toMatchObject({
    rotation: 90,
    crop: { originX: 1500, originY: 0, width: 1500, height: 1000 },
  });
});

test('deletes every output except the result', async () => {
  const encoder = createEncoder({ width: 4000, height: 3000, bytesPerPixel: 1 });

  const image = await compressImage(encoder, SOURCE_URI);

  expect([...encoder.storedImages.keys()]).toEqual([SOURCE_URI, image.uri]);
});

test('keeps only the source when an encoding fails', async () => {
  const encoder = createEncoder({ width: 4000, height: 3000 });
  const { renderJpeg } = encoder.images;
  renderJpeg
    .mockImplementationOnce(renderJpeg.getMockImplementation())
    .mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(compressImage(encoder, SOURCE_URI)).rejects.toThrow(StorageError);
  expect([...encoder.storedImages.keys()]).toEqual([SOURCE_URI]);
});
