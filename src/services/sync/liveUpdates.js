import { openEventSocket } from '../../api/eventSocket';
import { SECOND_MS } from '../../constants/durations';
import { getRetryDelayMs } from '../../domain/backoff';

const RECONNECTION_DELAYS = { initialDelayMs: SECOND_MS, maxDelayMs: 60 * SECOND_MS };
const UNAUTHORIZED_CLOSE_CODE = 4401;

/**
 * Keeps the event socket open and syncs on every message; the first one covers what was missed
 * while it was closed. Returns the function that disconnects.
 */
export function connectLiveUpdates({ credentials, device }, sync) {
  let failureCount = 0;
  let cancel;

  function handleMessage() {
    failureCount = 0;
    sync.requestSync();
  }

  function handleClose(code) {
    // The sync gets a 401 and ends the session, unless the token has been renewed meanwhile.
    if (code === UNAUTHORIZED_CLOSE_CODE) sync.requestSync();

    // Jitter spreads a hub's phones after a server restart.
    const delayMs = getRetryDelayMs(failureCount, RECONNECTION_DELAYS) * (1 - Math.random() / 2);
    failureCount += 1;
    cancel = device.clock.schedule(connect, delayMs);
  }

  function connect() {
    cancel = openEventSocket(device.http, credentials.getToken(), {
      onMessage: handleMessage,
      onClose: handleClose,
    });
  }

  connect();
  return () => cancel();
}
