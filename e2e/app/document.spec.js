// These tests run expo-image-manipulator on real pixels, and inspect the file that the server stores.
import fs from 'node:fs/promises';
import { rotateCrop } from '../../src/domain/crop';
import { expect, test } from '../support/fixtures';
import {
  describeOnlineAndOffline,
  finishSync,
  openForm,
  waitForAttempts,
  waitForMedia,
} from './pages/captureSteps';

const MAX_BYTES = 300_000;
const JPEG_SIGNATURE = 'ffd8ff';
/** The inside of the barcode in the upright camera scene, in fractions of the photo. */
const BARCODE_REGION = { left: 0.66, top: 0.11, right: 0.8, bottom: 0.125 };

async function dragCorner(app, name, fraction) {
  const getCenter = async (cornerName) => {
    const { x, y, width, height } = await app.getButton(cornerName).boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  };
  const [start, left, right] = await Promise.all(
    [name, 'Top left corner', 'Bottom right corner'].map(getCenter),
  );
  const { mouse } = app.page;
  await mouse.move(start.x, start.y);
  await mouse.down();
  const end = [
    start.x + fraction.x * (right.x - left.x),
    start.y + fraction.y * (right.y - left.y),
  ];
  await mouse.move(...end, { steps: 40 });
  await mouse.up();
}

/** Decodes `jpeg`, and returns its size and the share of dark pixels in `region`, in fractions. */
function inspectImage(page, jpeg, region) {
  return page.evaluate(
    async ({ base64, left, top, right, bottom }) => {
      const blob = await (await fetch(`data:image/jpeg;base64,${base64}`)).blob();
      const bitmap = await createImageBitmap(blob);
      const { width, height } = bitmap;
      const context = new OffscreenCanvas(width, height).getContext('2d');
      context.drawImage(bitmap, 0, 0);
      const size = [(right - left) * width, (bottom - top) * height];
      const { data } = context.getImageData(left * width, top * height, ...size);
      const greenValues = data.filter((_value, index) => index % 4 === 1);
      const darkShare = greenValues.filter((value) => value < 128).length / greenValues.length;
      return { width, height, darkShare };
    },
    { base64: jpeg.toString('base64'), ...region },
  );
}

/** Delivers with a scan of `scene`, edited by `editImage`, and inspects the server's copy. */
async function scanDocument({ app, hub, agent }, options) {
  const { scene, isOnline = true, editImage, barcodeRegion = BARCODE_REGION } = options;
  const [task] = await hub.assignTasks(agent, [{}]);
  await app.signIn(agent);
  await app.setOnline(isOnline);
  await app.callControl('setCameraScene', scene);
  await openForm(app, task.awb, 'Deliver');
  await app.drawSignature();
  await app.getButton('Scan POD document').click();
  await app.getButton('Take photo').click();
  await expect(app.getButton('Top left corner')).toBeVisible();
  await editImage?.();
  await app.getButton('Use scan').click();
  await expect(app.getButton('Use scan')).toBeHidden();
  await app.getButton('Save delivery').click();
  await finishSync(app, { isOnline });

  const { attempts } = await waitForAttempts(hub, task);
  const jpeg = await waitForMedia(hub, attempts[0].podMediaId);
  await fs.writeFile(test.info().outputPath('document.jpg'), jpeg);
  expect(jpeg.toString('hex', 0, 3)).toBe(JPEG_SIGNATURE);
  expect(jpeg.length).toBeLessThanOrEqual(MAX_BYTES);

  const { darkShare, ...size } = await inspectImage(app.page, jpeg, barcodeRegion);
  // A barcode is about half dark; paper, print and the table are not.
  expect(darkShare, 'the barcode is in barcodeRegion').toBeGreaterThan(0.35);
  expect(darkShare, 'the barcode is in barcodeRegion').toBeLessThan(0.7);
  return size;
}

describeOnlineAndOffline((isOnline) => {
  test('a noisy 12 MP page keeps 1600 px within 300 KB', async ({ app, hub, agent }) => {
    const size = await scanDocument({ app, hub, agent }, { scene: 'document', isOnline });

    expect(size).toEqual({ width: 1200, height: 1600 });
  });
});

test('a small image is not enlarged', async ({ app, hub, agent }) => {
  const size = await scanDocument({ app, hub, agent }, { scene: 'small' });

  expect(size).toEqual({ width: 600, height: 800 });
});

test('Rotate turns the page clockwise', async ({ app, hub, agent }) => {
  const size = await scanDocument(
    { app, hub, agent },
    {
      scene: 'document',
      editImage: () => app.getButton('Rotate').click(),
      barcodeRegion: rotateCrop(BARCODE_REGION),
    },
  );

  expect(size).toEqual({ width: 1600, height: 1200 });
});

test('an EXIF orientation 6 photo is upright and cropped as chosen', async ({
  app,
  hub,
  agent,
}) => {
  const { left, top, right, bottom } = BARCODE_REGION;

  const size = await scanDocument(
    { app, hub, agent },
    {
      scene: 'rotated',
      // Keeps the top right quarter of the upright page.
      editImage: () => dragCorner(app, 'Bottom left corner', { x: 0.5, y: -0.5 }),
      barcodeRegion: { left: 2 * left - 1, top: 2 * top, right: 2 * right - 1, bottom: 2 * bottom },
    },
  );

  expect(size.height).toBe(1600);
  expect(size.width / size.height).toBeCloseTo(0.75, 1);
});
