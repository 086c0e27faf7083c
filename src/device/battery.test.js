import * as Battery from 'expo-battery';

import { battery } from './battery';

jest.mock('expo-battery', () => ({
  ...jest.requireActual('expo-battery'),
  getBatteryLevelAsync: jest.fn(),
  getBatteryStateAsync: jest.fn(),
}));

test.each([
  [0.7599999, 'UNPLUGGED', { batteryPct: 76, charging: false }],
  [0, 'CHARGING', { batteryPct: 0, charging: true }],
  [1, 'FULL', { batteryPct: 100, charging: true }],
  [-1, 'UNKNOWN', { batteryPct: null, charging: false }],
])('level %d in state %s is %j', async (level, stateName, expected) => {
  Battery.getBatteryLevelAsync.mockResolvedValue(level);
  Battery.getBatteryStateAsync.mockResolvedValue(Battery.BatteryState[stateName]);

  expect(await battery.read()).toEqual(expected);
});
