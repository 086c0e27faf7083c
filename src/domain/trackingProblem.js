import { Permission, TrackingProblem } from '../constants/enums';
import { MAX_FIX_AGE_MS } from './geo';

/** Returns the most serious obstacle to tracking, or null. `silenceMs` is the time without a fix. */
export function findTrackingProblem(locationStatus, silenceMs) {
  if (locationStatus.permission !== Permission.GRANTED) return TrackingProblem.PERMISSION_DENIED;
  if (!locationStatus.isEnabled) return TrackingProblem.LOCATION_OFF;
  if (!locationStatus.isPrecise) return TrackingProblem.APPROXIMATE;
  if (!locationStatus.hasBackgroundPermission) return TrackingProblem.BACKGROUND_REFUSED;
  return silenceMs > MAX_FIX_AGE_MS ? TrackingProblem.STALE : null;
}
