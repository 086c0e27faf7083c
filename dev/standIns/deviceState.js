export const DEFAULT_POSITION = { lat: 12.9719, lng: 77.6412, accuracyM: 8, isMock: false };

/** What a simulated phone keeps across a restart of the app: its settings and its system state. */
export const INITIAL_DEVICE_STATE = {
  isOnline: true,
  isAppActive: true,
  isDiskFull: false,
  battery: { batteryPct: 76, charging: false },
  locationStatus: {
    permission: 'GRANTED',
    isPrecise: true,
    hasBackgroundPermission: true,
    isEnabled: true,
  },
  position: DEFAULT_POSITION,
  lastKnownFix: null,
  cameraPermission: 'GRANTED',
  isCameraAvailable: true,
  notificationPermission: 'GRANTED',
  promptAnswer: 'GRANTED',
  nextDate: null,
  hasUrlHandler: true,
  secureItems: {},
  isBackgroundTracking: false,
  isTrackingNotificationShown: false,
  isBackgroundSyncRegistered: false,
  openedUrls: [],
  openedSettingsCount: 0,
  beepCount: 0,
  pulses: [],
};
