import * as Location from 'expo-location';

import { Permission } from '../constants/enums';
import { logError } from '../utils/logError';

export const LOCATION_TASK_NAME = 'doorstamp-location';

// Android joins the time and distance minimums with AND, and an omitted distance is 50 m. The
// distance is therefore 0, and the ping filter applies "5 minutes or 200 m" to the fixes.
const REQUEST_OPTIONS = { accuracy: Location.Accuracy.High, distanceInterval: 0 };
const BACKGROUND_FIX_INTERVAL_MS = 30 * 1000;
// Each delivery is a JobScheduler job, and Android limits their number.
const BACKGROUND_BATCH_INTERVAL_MS = 60 * 1000;

export function toFix({ coords, timestamp, mocked }) {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    // Android reports 0 for a fix that has no accuracy.
    accuracyM: coords.accuracy > 0 ? coords.accuracy : null,
    timestamp,
    isMock: mocked === true,
  };
}

function toPermission({ granted, canAskAgain }) {
  if (granted) return Permission.GRANTED;
  return canAskAgain ? Permission.UNDETERMINED : Permission.DENIED;
}

export const location = {
  async getStatus() {
    const [foreground, background, isEnabled] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
    ]);
    return {
      permission: toPermission(foreground),
      isPrecise: foreground.android.accuracy === 'fine',
      hasBackgroundPermission: background.granted,
      isEnabled,
    };
  },

  requestPermission: async () => void (await Location.requestForegroundPermissionsAsync()),
  requestBackgroundPermission: async () =>
    void (await Location.requestBackgroundPermissionsAsync()),
  // The call rejects when the agent declines the dialog; `getStatus` reports the outcome.
  requestEnable: () => Location.enableNetworkProviderAsync().catch(logError),

  async getLastKnownFix(maxAgeMs) {
    // The call rejects without permission.
    const position = await Location.getLastKnownPositionAsync({ maxAge: maxAgeMs }).catch(logError);
    return position ? toFix(position) : null;
  },

  watch({ intervalMs }, onFix) {
    let isWatching = true;
    const pendingSubscription = Location.watchPositionAsync(
      { ...REQUEST_OPTIONS, timeInterval: intervalMs, mayShowUserSettingsDialog: false },
      (position) => isWatching && onFix(toFix(position)),
    ).catch(logError);

    return () => {
      isWatching = false;
      pendingSubscription.then((subscription) => subscription?.remove());
    };
  },

  // Always repeated, never skipped: a registered task may have no request (location was off) or
  // a 2 s interval (options restored after process death), and a new start replaces both.
  startBackgroundUpdates: ({ title, body }) =>
    Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, {
      ...REQUEST_OPTIONS,
      timeInterval: BACKGROUND_FIX_INTERVAL_MS,
      deferredUpdatesInterval: BACKGROUND_BATCH_INTERVAL_MS,
      deferredUpdatesDistance: 0,
      foregroundService: {
        notificationTitle: title,
        notificationBody: body,
        killServiceOnDestroy: false,
      },
    }),

  async stopBackgroundUpdates() {
    try {
      if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
      }
    } catch (error) {
      logError(error);
    }
  },
};
