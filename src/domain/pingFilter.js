import { MINUTE_MS, SECOND_MS } from '../constants/durations';
import { getDistanceM } from './geo';

export const FIX_INTERVAL_MS = 30 * SECOND_MS;
// Half a fix interval of tolerance keeps pings from drifting to 5.5 minutes apart.
const MIN_PING_INTERVAL_MS = 5 * MINUTE_MS - FIX_INTERVAL_MS / 2;
const MIN_PING_DISTANCE_M = 200;

/** Applies "5 minutes or 200 m" to `fix`. `lastPingFix` is the fix of the previous ping, or null. */
export function isPingDue(lastPingFix, fix, now) {
  if (!lastPingFix) return true;

  const elapsedMs = fix.timestamp - lastPingFix.timestamp;
  // An older fix is a late duplicate, unless the clock was set back behind the previous ping.
  if (elapsedMs < 0) return lastPingFix.timestamp > now;
  if (elapsedMs >= MIN_PING_INTERVAL_MS) return true;

  const jitterM = Math.max(fix.accuracyM ?? 0, lastPingFix.accuracyM ?? 0);
  return getDistanceM(lastPingFix, fix) >= Math.max(MIN_PING_DISTANCE_M, jitterM);
}
