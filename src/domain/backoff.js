import { MINUTE_MS, SECOND_MS } from '../constants/durations';

const INITIAL_RETRY_DELAY_MS = 30 * SECOND_MS;
export const MAX_RETRY_DELAY_MS = 15 * MINUTE_MS;

/** Returns the delay after a failure. `previousFailureCount` is 0 for the first failure. */
export function getRetryDelayMs(
  previousFailureCount,
  { initialDelayMs = INITIAL_RETRY_DELAY_MS, maxDelayMs = MAX_RETRY_DELAY_MS } = {},
) {
  return Math.min(maxDelayMs, initialDelayMs * 2 ** previousFailureCount);
}
