import { BatteryState, getBatteryLevelAsync, getBatteryStateAsync } from 'expo-battery';

export const battery = {
  async read() {
    const [level, state] = await Promise.all([getBatteryLevelAsync(), getBatteryStateAsync()]);
    return {
      // The level is -1 when it is unknown.
      batteryPct: level < 0 ? null : Math.round(level * 100),
      charging: state === BatteryState.CHARGING || state === BatteryState.FULL,
    };
  },
};
