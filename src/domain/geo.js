import { MINUTE_MS } from '../constants/durations';
import { GEOFENCE_RADIUS_M, MAX_ACCURATE_FIX_M } from '../constants/limits';
import { hasCoordinates } from './tasks';

const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;
export const MAX_FIX_AGE_MS = 10 * MINUTE_MS;

/** Returns the great-circle distance between two `{lat, lng}` points. */
export function getDistanceM(from, to) {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lngSine = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = Math.min(1, latSine ** 2 + cosines * lngSine ** 2);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine));
}

export function formatDistance(distanceM) {
  const roundedDistanceM = Math.round(distanceM / 10) * 10;
  if (roundedDistanceM < 1000) return `${roundedDistanceM} m`;
  return `${(distanceM / 1000).toFixed(distanceM < 100_000 ? 1 : 0)} km`;
}

/** Returns the distance from `fix` to `task` when it is outside the geofence, and otherwise null. */
export function getGeofenceExcessDistanceM(fix, task) {
  if (!fix || !hasCoordinates(task)) return null;
  const distanceM = getDistanceM(fix, task);
  return distanceM > GEOFENCE_RADIUS_M + (fix.accuracyM ?? 0) ? distanceM : null;
}

export function isRecentFix(fix, now) {
  return Boolean(fix) && Math.abs(now - fix.timestamp) <= MAX_FIX_AGE_MS;
}

export function isAccurateFix(fix) {
  return (fix?.accuracyM ?? Infinity) <= MAX_ACCURATE_FIX_M;
}

/** Prefers the newest accurate fix, because the agent may still be walking, then the least inaccurate. */
export function selectBestFix(fixes, now) {
  const recentFixes = fixes
    .filter((fix) => isRecentFix(fix, now))
    .sort((first, second) => second.timestamp - first.timestamp);
  const getAccuracyM = (fix) => fix.accuracyM ?? Number.MAX_VALUE;
  return (
    recentFixes.find(isAccurateFix) ??
    recentFixes.sort((first, second) => getAccuracyM(first) - getAccuracyM(second))[0] ??
    null
  );
}
