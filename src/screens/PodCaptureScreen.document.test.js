import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openCaptureForm, takePhoto, waitForRecords } from '../../dev/testing/captureActions';
import { pressButton } from '../../dev/testing/renderApp';

/** Opens the crop editor on a 3000 x 4000 photo. */
async function openCropEditor() {
  const environment = await openCaptureForm({}, 'Deliver');
  const renderJpeg = jest.spyOn(environment.device.images, 'renderJpeg');
  await pressButton('Scan POD document');
  await takePhoto();
  fireEvent(await screen.findByTestId('crop-area'), 'layout', {
    nativeEvent: { layout: { width: 336, height: 480 } },
  });
  return { ...environment, getLastOutput: () => renderJpeg.mock.results.at(-1).value };
}

async function confirmScan() {
  await pressButton('Use scan');
  await screen.findByRole('button', { name: 'View POD document' });
}

test('acceptance check 8: a scanned page is stored within 1600 px and 300 KB', async () => {
  const { device, server, getLastOutput } = await openCropEditor();

  await confirmScan();
  device.controls.sign();
  await pressButton('Save delivery');

  const mediaList = await waitForRecords(server.state.media, 2);
  expect(mediaList.find((media) => media.kind === 'POD').bytes).toBeLessThanOrEqual(300_000);
  expect(await getLastOutput()).toMatchObject({ width: 1200, height: 1600 });
});

test('Rotate turns the stored page', async () => {
  const { getLastOutput } = await openCropEditor();

  await pressButton('Rotate');
  await confirmScan();

  expect(await getLastOutput()).toMatchObject({ width: 1600, height: 1200 });
});

test('a corner moves through accessibility actions', async () => {
  const { getLastOutput } = await openCropEditor();

  for (let index = 0; index < 2; index += 1) {
    fireEvent(screen.getByLabelText('Top left corner'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveRight' },
    });
  }
  await confirmScan();

  expect(await getLastOutput()).toMatchObject({ width: 1080, height: 1600 });
});

test('Retake returns to the camera and leaves no temporary file', async () => {
  const { device } = await openCropEditor();

  await pressButton('Retake');

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  await waitFor(() => expect(device.controls.listTemporaryFiles()).toEqual([]));
});

test('a full disk keeps the photo in the editor for another try', async () => {
  const { device } = await openCropEditor();
  device.controls.setDiskFull(true);

  await pressButton('Use scan');
  expect(await screen.findByText(/Free some space/)).toBeOnTheScreen();
  device.controls.setDiskFull(false);
  await confirmScan();

  expect(device.controls.listFiles()).toHaveLength(1);
});

test('a removed document is not sent', async () => {
  const { device, server } = await openCropEditor();
  await confirmScan();

  await pressButton('Remove document');
  device.controls.sign();
  await pressButton('Save delivery');

  const [attempt] = await waitForRecords(server.state.attempts, 1);
  expect(attempt.podMediaId).toBeNull();
});
