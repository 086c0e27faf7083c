import { waitUntil } from '../../dev/testing/agentActions';
import { createTestDevice } from '../../dev/testing/createTestDevice';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../constants/durations';
import { LocationPermissionError } from '../domain/errors';
import { startLocationAcquisition } from './locationAcquisition';

function createDeviceWithoutSignal() {
  const device = createTestDevice();
  device.controls.setAutomaticFix(null);
  return device;
}

async function startAcquisition(device) {
  const states = [];
  const acquisition = startLocationAcquisition(device, ({ state }) => states.push(state));
  await waitUntil(() => states.length > 0);
  return { acquisition, states };
}

test('returns an accurate fix without waiting for the timeout', async () => {
  const { acquisition } = await startAcquisition(createTestDevice());

  expect(await acquisition.waitForFix()).toMatchObject({ accuracyM: 8 });
});

test('returns the least inaccurate fix after 15 s', async () => {
  const device = createDeviceWithoutSignal();
  const { acquisition, states } = await startAcquisition(device);
  for (const accuracyM of [900, 150, 400]) await device.controls.emitFix({ accuracyM });

  await device.controls.advanceClock(15 * SECOND_MS);

  expect(await acquisition.waitForFix()).toMatchObject({ accuracyM: 150 });
  expect(states.at(-1)).toBe('INACCURATE');
});

test('does not take a two-hour-old fix as current', async () => {
  const device = createDeviceWithoutSignal();
  const { acquisition } = await startAcquisition(device);
  await device.controls.emitFix({ accuracyM: 10, timestamp: device.clock.now() - 2 * HOUR_MS });

  await device.controls.advanceClock(15 * SECOND_MS);

  expect(await acquisition.waitForFix()).toBeNull();
});

test('falls back to a recent cached fix only after the timeout', async () => {
  const device = createDeviceWithoutSignal();
  await device.controls.emitFix({ lat: 13, timestamp: device.clock.now() - 5 * MINUTE_MS });
  const { acquisition, states } = await startAcquisition(device);

  await device.controls.advanceClock(15 * SECOND_MS);

  expect(states).toEqual(['SEARCHING', 'INACCURATE']);
  expect(await acquisition.waitForFix()).toMatchObject({ lat: 13 });
});

test('blocks the save without the location permission', async () => {
  const device = createTestDevice();
  device.controls.setLocationStatus({ permission: 'DENIED' });
  const { acquisition } = await startAcquisition(device);

  await expect(acquisition.waitForFix()).rejects.toBeInstanceOf(LocationPermissionError);
});

test('finds a fix when restarted after the permission is granted', async () => {
  const device = createTestDevice();
  device.controls.setLocationStatus({ permission: 'DENIED' });
  const { acquisition } = await startAcquisition(device);
  device.controls.setLocationStatus({ permission: 'GRANTED' });

  acquisition.restart();

  expect(await acquisition.waitForFix()).toMatchObject({ accuracyM: 8 });
});

test('starts no watcher when stopped at once', async () => {
  const device = createTestDevice();

  startLocationAcquisition(device, () => {}).stop();
  await device.controls.advanceClock(SECOND_MS);

  expect(device.controls.isWatchingLocation()).toBe(false);
});
