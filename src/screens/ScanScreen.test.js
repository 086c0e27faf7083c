import { act, screen, waitFor } from '@testing-library/react-native';

import { scanLabel, typeAwb } from '../../dev/testing/captureActions';
import { pressButton, renderApp } from '../../dev/testing/renderApp';

const AWB = 'DS48201734';
const UNKNOWN_AWB = 'DS48209911';

async function openScanner(prepareControls = () => {}) {
  const environment = await renderApp({ tasks: [{ awb: AWB, consigneeName: 'Meera Nair' }] });
  prepareControls(environment.device.controls);
  await pressButton(/^Scan/);
  return environment;
}

async function expectTaskDetail() {
  expect(await screen.findByRole('button', { name: 'Deliver' })).toBeOnTheScreen();
  expect(screen.getByText(AWB)).toBeOnTheScreen();
}

test('acceptance check 6: scanning an assigned AWB opens its task detail', async () => {
  const { device } = await openScanner();

  await scanLabel(device, AWB, 1);

  await expectTaskDetail();
  expect(device.controls.getState()).toMatchObject({ beepCount: 1, pulses: ['success'] });
  expect(device.controls.isScanning()).toBe(false);
});

test('acceptance check 10: denied camera permission leaves manual entry and settings', async () => {
  const { device } = await openScanner((controls) => controls.setCameraPermission('DENIED'));

  await pressButton('Open settings');

  expect(device.controls.getState().openedSettingsCount).toBe(1);
  expect(screen.queryByTestId('barcode-scanner')).toBeNull();
  await typeAwb(' ds4820 1734 ', 'Open');
  await expectTaskDetail();
});

test('the camera starts after permission is granted in Settings', async () => {
  const { device } = await openScanner((controls) => controls.setCameraPermission('DENIED'));
  await screen.findByText('Camera access is off');

  act(() => device.controls.setAppActive(false));
  device.controls.setCameraPermission('GRANTED');
  act(() => device.controls.setAppActive(true));

  await waitFor(() => expect(device.controls.isScanning()).toBe(true));
});

test('a dismissed permission prompt is not repeated', async () => {
  const { device } = await renderApp();
  const requestPermission = jest.spyOn(device.camera, 'requestPermission');
  device.controls.setCameraPermission('UNDETERMINED');
  device.controls.setPromptAnswer('UNDETERMINED');

  await pressButton(/^Scan/);
  await screen.findByText('Camera access is off');
  act(() => device.controls.setAppActive(false));
  await act(async () => device.controls.setAppActive(true));

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

test('a phone without a camera offers manual entry', async () => {
  await openScanner((controls) => controls.setCameraAvailable(false));

  expect(await screen.findByText('The camera is not available')).toBeOnTheScreen();
  expect(screen.getByLabelText('Type an AWB')).toBeOnTheScreen();
});

test('a keyboard-wedge scanner opens the task with Enter', async () => {
  const { user } = await openScanner();

  await user.type(await screen.findByLabelText('Or type the AWB'), `]C1${AWB}`, {
    submitEditing: true,
  });

  await expectTaskDetail();
});

test('an unknown AWB can be added to a self-DRS', async () => {
  const { device } = await openScanner();

  await scanLabel(device, UNKNOWN_AWB);
  await pressButton('Add to self-DRS');

  expect(await screen.findByRole('button', { name: `Remove ${UNKNOWN_AWB}` })).toBeOnTheScreen();
});

test('an unknown AWB opens as soon as it is assigned', async () => {
  const { device, server, agent } = await openScanner();
  await scanLabel(device, UNKNOWN_AWB);
  await screen.findByText('Not on your run sheet');

  server.assignTasks({ employeeId: agent.user.employeeId, tasks: [{ awb: UNKNOWN_AWB }] });
  await act(() => agent.sync.syncNow());

  expect(await screen.findByRole('button', { name: 'Deliver' })).toBeOnTheScreen();
});

test('a dismissed AWB is not offered again while it stays in view', async () => {
  const { device } = await openScanner();
  await scanLabel(device, UNKNOWN_AWB);

  await pressButton('Dismiss');
  await scanLabel(device, UNKNOWN_AWB);

  expect(screen.queryByRole('button', { name: 'Add to self-DRS' })).toBeNull();
});

test('a payment QR code is not a shipment barcode', async () => {
  const { device } = await openScanner();

  await scanLabel(device, 'upi://pay?pa=shop@bank&am=500');

  expect(screen.getByText('This is not a shipment barcode')).toBeOnTheScreen();
});

test('the torch switches on, and both it and the camera stop in the background', async () => {
  const { device } = await openScanner();
  await pressButton('Turn torch on');
  expect(screen.getByTestId('barcode-scanner')).toHaveProp('isTorchOn', true);

  act(() => device.controls.setAppActive(false));

  expect(screen.getByTestId('barcode-scanner')).toHaveProp('isTorchOn', false);
  expect(device.controls.isScanning()).toBe(false);
});
