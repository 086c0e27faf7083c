import { FIX_INTERVAL_MS } from '../../domain/pingFilter';
import { logError } from '../../utils/logError';

const NOTIFICATION = {
  title: 'On duty',
  body: 'Doorstamp is sharing your location with your hub.',
};

export const LocationSource = Object.freeze({
  NONE: 'NONE',
  /** Android's foreground service, which posts its own notification. */
  SERVICE: 'SERVICE',
  /** A watcher in the open app, for agents who refused background location. */
  WATCHER: 'WATCHER',
});

/** Returns the function that makes one LocationSource run, with exactly one notification. */
export function createLocationSourceSwitch({ appState, location, notifications }, onWatcherFix) {
  let stopWatcher = null;

  return async function switchLocationSource(source) {
    stopWatcher?.();
    stopWatcher = null;
    if (source !== LocationSource.SERVICE) await location.stopBackgroundUpdates();
    if (source !== LocationSource.WATCHER) await notifications.hideTracking().catch(logError);

    if (source === LocationSource.WATCHER) {
      stopWatcher = location.watch({ intervalMs: FIX_INTERVAL_MS }, onWatcherFix);
      await notifications.showTracking(NOTIFICATION).catch(logError);
    }
    // Android starts the service only from the foreground. Starting it again is intended: that
    // restores the interval after process death, and the request after location was off.
    if (source === LocationSource.SERVICE && appState.isActive()) {
      await location.startBackgroundUpdates(NOTIFICATION).catch(logError);
    }
  };
}
