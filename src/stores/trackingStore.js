import { createStore } from 'zustand/vanilla';

export function createTrackingStore() {
  return createStore(() => ({
    isOnDuty: true,
    hasSeenIntroduction: false,
    lastPingAt: null,
    batteryPct: null,
    charging: false,
    position: null,
    problem: null,
  }));
}
