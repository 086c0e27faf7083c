import * as Location from 'expo-location';

import { location, toFix } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: async () => ({ granted: false }),
  hasServicesEnabledAsync: async () => true,
  getLastKnownPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: async () => true,
  stopLocationUpdatesAsync: jest.fn(),
}));
jest.mock('../utils/logError');

const POSITION = { coords: { latitude: 12.97, longitude: 77.64, accuracy: 9 }, timestamp: 1000 };

const waitForEventLoop = () => new Promise(setImmediate);

beforeEach(() => jest.resetAllMocks());

test('reads the mock flag from beside the coordinates', () => {
  expect(toFix({ ...POSITION, mocked: true })).toEqual({
    lat: 12.97,
    lng: 77.64,
    accuracyM: 9,
    timestamp: 1000,
    isMock: true,
  });
});

test('reports an accuracy of 0 as unknown', () => {
  expect(toFix({ ...POSITION, coords: { ...POSITION.coords, accuracy: 0 } }).accuracyM).toBeNull();
});

test.each([
  [true, true, 'fine', { permission: 'GRANTED', isPrecise: true }],
  [true, true, 'coarse', { permission: 'GRANTED', isPrecise: false }],
  [false, true, 'none', { permission: 'UNDETERMINED' }],
  [false, false, 'none', { permission: 'DENIED' }],
])(
  'granted=%s, canAskAgain=%s, accuracy=%s is %j',
  async (granted, canAskAgain, accuracy, expected) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({
      granted,
      canAskAgain,
      android: { accuracy },
    });

    expect(await location.getStatus()).toMatchObject(expected);
  },
);

test('has no last known fix when the permission is missing', async () => {
  Location.getLastKnownPositionAsync.mockRejectedValue(new Error('Unauthorized'));

  expect(await location.getLastKnownFix(1000)).toBeNull();
});

test('watches with no minimum distance and no system dialog', () => {
  Location.watchPositionAsync.mockResolvedValue({});

  location.watch({ intervalMs: 1000 }, () => {});

  expect(Location.watchPositionAsync).toHaveBeenCalledWith(
    { accuracy: 4, distanceInterval: 0, timeInterval: 1000, mayShowUserSettingsDialog: false },
    expect.any(Function),
  );
});

test('removes a subscription that resolves after the watch ended', async () => {
  const subscription = { remove: jest.fn() };
  Location.watchPositionAsync.mockResolvedValue(subscription);

  location.watch({ intervalMs: 1000 }, () => {})();
  await waitForEventLoop();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});

test('restarts a registered service, with options that report a stationary phone', async () => {
  await location.startBackgroundUpdates({ title: 'On duty', body: 'Sharing location' });

  expect(Location.startLocationUpdatesAsync.mock.calls[0][1]).toMatchObject({
    timeInterval: 30000,
    distanceInterval: 0,
    deferredUpdatesDistance: 0,
    foregroundService: { notificationTitle: 'On duty', killServiceOnDestroy: false },
  });
});

test('a failure to stop the service does not reject', async () => {
  Location.stopLocationUpdatesAsync.mockRejectedValue(new Error('Task not found'));

  await expect(location.stopBackgroundUpdates()).resolves.toBeUndefined();
});
