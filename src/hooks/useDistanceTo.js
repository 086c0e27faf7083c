import { formatDistance, getDistanceM } from '../domain/geo';
import { hasCoordinates } from '../domain/tasks';
import { useTrackingStatus } from './useStatus';

/** Returns the formatted straight-line distance to `task`, or null when either end is unknown. */
export function useDistanceTo(task) {
  const { position } = useTrackingStatus();

  return position && hasCoordinates(task) ? formatDistance(getDistanceM(position, task)) : null;
}
