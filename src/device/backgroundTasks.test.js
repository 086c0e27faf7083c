import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { getServices } from '../services';
import { SYNC_TASK_NAME } from './backgroundSync';
import './backgroundTasks';
import { device } from './index';
import { LOCATION_TASK_NAME } from './location';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { extra: { apiUrl: 'https://example.com' } } }));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler() {} }));
jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure() {} }));
jest.mock('react-native-vision-camera', () => {
  throw new Error('A headless start must not load the camera library');
});
jest.mock('../utils/logError');

const tasks = Object.fromEntries(defineTask.mock.calls);
const { background } = getServices(device);

afterEach(() => jest.restoreAllMocks());

test('the location task passes on every fix of a batch with its own timestamp', async () => {
  const handleFixes = jest.spyOn(background, 'handleLocationFixes').mockResolvedValue();
  const coords = { latitude: 12.97, longitude: 77.64, accuracy: 9 };
  const locations = [1000, 31000, 61000].map((timestamp) => ({ coords, timestamp }));

  await tasks[LOCATION_TASK_NAME]({ data: { locations }, error: null });

  expect(handleFixes.mock.lastCall[0].map((fix) => fix.timestamp)).toEqual([1000, 31000, 61000]);
});

test('the location task passes on nothing for an error event', async () => {
  const handleFixes = jest.spyOn(background, 'handleLocationFixes');

  await tasks[LOCATION_TASK_NAME]({ data: null, error: { message: 'Location unavailable' } });

  expect(handleFixes).not.toHaveBeenCalled();
});

test('the sync task reports a failed sync to the scheduler', async () => {
  jest.spyOn(background, 'handleSyncTask').mockRejectedValue(new Error('Disk full'));

  expect(await tasks[SYNC_TASK_NAME]()).toBe(BackgroundTaskResult.Failed);
});
