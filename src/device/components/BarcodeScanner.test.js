import { act, render } from '@testing-library/react-native';
import { Camera, useCameraDevice } from 'react-native-vision-camera';

import { BarcodeScanner } from './BarcodeScanner';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraDevice: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: (options) => options,
}));
jest.mock('../../utils/logError');
jest.useFakeTimers();

const getCameraProps = () => Camera.mock.lastCall[0];
const startCamera = () => act(() => getCameraProps().onStarted());
const waitPastStartTimeout = () => act(() => jest.advanceTimersByTime(10 * 1000));

function renderScanner({ cameraDevice } = { cameraDevice: { hasTorch: true } }) {
  useCameraDevice.mockReturnValue(cameraDevice);
  const callbacks = { onScan: jest.fn(), onReady: jest.fn(), onUnavailable: jest.fn() };
  render(<BarcodeScanner isActive isTorchOn {...callbacks} />);
  return callbacks;
}

test('reports only the frames and codes that have a value', () => {
  const { onScan } = renderScanner();
  const [{ onBarcodeScanned }] = getCameraProps().outputs;

  onBarcodeScanned([]);
  onBarcodeScanned([{ rawValue: undefined }, { rawValue: 'DS48201734' }]);

  expect(onScan.mock.calls).toEqual([[['DS48201734']]]);
});

test('sends the torch mode only after the camera has started', () => {
  renderScanner();
  expect(getCameraProps().torchMode).toBeUndefined();

  startCamera();

  expect(getCameraProps().torchMode).toBe('on');
});

test('sends no torch mode to a camera without a torch', () => {
  const { onReady } = renderScanner({ cameraDevice: { hasTorch: false } });

  startCamera();

  expect(onReady).toHaveBeenCalledWith({ hasTorch: false });
  expect(getCameraProps().torchMode).toBeUndefined();
});

test('a torch error leaves the scanner available', () => {
  const { onUnavailable } = renderScanner();
  startCamera();

  getCameraProps().onError(new Error('No flash unit'));
  waitPastStartTimeout();

  expect(onUnavailable).not.toHaveBeenCalled();
});

test('is unavailable on a device without a back camera', () => {
  const { onUnavailable } = renderScanner({ cameraDevice: undefined });

  waitPastStartTimeout();

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('is unavailable when a running camera stops and does not return', () => {
  const { onUnavailable } = renderScanner();
  startCamera();

  act(() => getCameraProps().onStopped());
  waitPastStartTimeout();

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});
