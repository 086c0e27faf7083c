import { Mutex } from 'async-mutex';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

// A decoded 12 MP bitmap takes 48 MB, so one image is processed at a time and released at once.
const bitmapMutex = new Mutex();

function renderImage(uri, { rotation, crop, resize }, readImage) {
  return bitmapMutex.runExclusive(async () => {
    const context = ImageManipulator.manipulate(uri);
    let image;
    try {
      if (rotation) context.rotate(rotation);
      if (crop) context.crop(crop);
      if (resize) context.resize(resize);
      image = await context.renderAsync();
      return await readImage(image);
    } finally {
      image?.release();
      context.release();
    }
  });
}

export const images = {
  // The decoder applies the EXIF orientation, so these are the upright dimensions.
  getSize: (uri) => renderImage(uri, {}, ({ width, height }) => ({ width, height })),
  renderJpeg: (uri, { quality, ...transforms }) =>
    renderImage(uri, transforms, (image) =>
      image.saveAsync({ format: SaveFormat.JPEG, compress: quality }),
    ),
};
