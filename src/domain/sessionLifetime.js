import { jwtDecode } from 'jwt-decode';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../constants/durations';

const MAX_OFFLINE_MS = 72 * HOUR_MS;
const EXPIRY_WARNING_MS = 12 * HOUR_MS;
const RENEWAL_INTERVAL_MS = 4 * MINUTE_MS;

/** Both claims of `token` come from the server's clock, so a wrong phone clock has no effect. */
export function startLifetime(token, now) {
  const { iat, exp } = jwtDecode(token);
  const totalMs = Math.min((exp - iat) * SECOND_MS, MAX_OFFLINE_MS);
  return { totalMs, usedMs: 0, checkedAt: now };
}

/** Adds the time since the previous check. A clock that was set back returns no time. */
export function advanceLifetime(lifetime, now) {
  const usedMs = lifetime.usedMs + Math.max(0, now - lifetime.checkedAt);
  return { ...lifetime, usedMs, checkedAt: now };
}

export function getRemainingMs(lifetime) {
  return Math.max(0, lifetime.totalMs - lifetime.usedMs);
}

export function isExpiringSoon(lifetime) {
  return getRemainingMs(lifetime) <= EXPIRY_WARNING_MS;
}

export function isRenewalDue(lifetime) {
  return lifetime.usedMs >= RENEWAL_INTERVAL_MS;
}
