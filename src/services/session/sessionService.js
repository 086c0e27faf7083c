import { Mutex } from 'async-mutex';

import { MINUTE_MS } from '../../constants/durations';
import { ErrorKind, SessionEndReason, SessionStatus } from '../../constants/enums';
import { ApiError, NotAuthorisedError, SignOutBlockedError } from '../../domain/errors';
import {
  advanceLifetime,
  getRemainingMs,
  isExpiringSoon,
  isRenewalDue,
  startLifetime,
} from '../../domain/sessionLifetime';
import { logError } from '../../utils/logError';
import { createSessionStorage } from './sessionStorage';

const LIFETIME_CHECK_INTERVAL_MS = MINUTE_MS;

/**
 * Owns the token and the signed-in agent. Ending a session hides the agent's data and deletes none.
 * `openAgent(user, credentials)` returns the agent's services; `onChange()` follows each start and end.
 */
export function createSessionService({ device, store, authApi, openAgent, onChange }) {
  const { clock } = device;
  const storage = createSessionStorage(device);
  const mutex = new Mutex();
  let currentSession = null;

  function createSession({ token, user }) {
    return { token, user, lifetime: startLifetime(token, clock.now()) };
  }

  function publishSession({ user, lifetime }) {
    store.setState({
      user,
      remainingMs: getRemainingMs(lifetime),
      isExpiringSoon: isExpiringSoon(lifetime),
    });
  }

  /** Updates the object in place, because the agent's credentials read their token from it. */
  async function updateSession(changes) {
    publishSession(Object.assign(currentSession, changes));
    // A full disk must not stop the sync that could free it; the next check stores the session again.
    await storage.saveSession(currentSession).catch(logError);
  }

  async function startSession(session) {
    const agent = await openAgent(session.user, {
      getToken: () => session.token,
      onUnauthorized: endUnauthorizedSession,
      renewIfDue: (signal) => renewIfDue(session, signal),
    });
    currentSession = session;
    publishSession(session);
    store.setState({ status: SessionStatus.SIGNED_IN, agent, endReason: null });
    await onChange();
  }

  async function endSession(user, endReason) {
    const signOut = { endReason, lastIdentifier: endReason ? user.employeeId : '' };
    await storage.deleteSession();
    await storage.saveLastSignOut(signOut).catch(logError);
    store.getState().agent?.sync.stop();
    currentSession = null;
    store.setState({ status: SessionStatus.SIGNED_OUT, user: null, agent: null, ...signOut });
    await onChange();
  }

  /** A 401 for a token that has since been replaced says nothing about the current one. */
  function endUnauthorizedSession(token) {
    return mutex.runExclusive(async () => {
      if (currentSession?.token !== token) return;
      await endSession(currentSession.user, SessionEndReason.UNAUTHORIZED);
    });
  }

  async function renewIfDue(session, signal) {
    if (!isRenewalDue(advanceLifetime(session.lifetime, clock.now()))) return;

    const { token } = session;
    const renewal = await authApi.renewToken(token, signal).catch(async (error) => {
      if (error.kind === ErrorKind.UNAUTHORIZED) await endUnauthorizedSession(token);
      throw error;
    });
    await mutex.runExclusive(async () => {
      if (currentSession?.token === token) await updateSession(createSession(renewal));
    });
  }

  /**
   * Returns `session` with the elapsed time counted, or null once it has run out. The phone's clock
   * may only have been set forward, so a reachable server has the last word.
   */
  async function checkLifetime(session) {
    const lifetime = advanceLifetime(session.lifetime, clock.now());
    if (getRemainingMs(lifetime) > 0) return { ...session, lifetime };
    if (!(await device.network.isConnected())) return null;

    try {
      return createSession(await authApi.renewToken(session.token));
    } catch (error) {
      if (error instanceof ApiError) return null;
      throw error;
    }
  }

  async function loadStoredSession() {
    const storedSession = await storage.loadSession();
    if (!storedSession) {
      store.setState({ status: SessionStatus.SIGNED_OUT, ...(await storage.loadLastSignOut()) });
      await onChange();
      return;
    }

    const session = await checkLifetime(storedSession);
    if (!session) {
      await endSession(storedSession.user, SessionEndReason.EXPIRED);
      return;
    }
    await storage.saveSession(session).catch(logError);
    await startSession(session);
  }

  async function verifyCurrentSession() {
    const elapsedMs = Math.abs(clock.now() - currentSession.lifetime.checkedAt);
    if (elapsedMs < LIFETIME_CHECK_INTERVAL_MS) return;

    const session = await checkLifetime(currentSession);
    if (session) await updateSession(session);
    else await endSession(currentSession.user, SessionEndReason.EXPIRED);
  }

  /** Loads the stored session if needed and applies the offline limit. Resolves with the agent or null. */
  function restore() {
    return mutex.runExclusive(async () => {
      if (currentSession) {
        await verifyCurrentSession();
      } else if (store.getState().status !== SessionStatus.SIGNED_OUT) {
        await loadStoredSession().catch((error) => {
          logError(error);
          store.setState({ status: SessionStatus.UNAVAILABLE });
        });
      }
      return store.getState().agent;
    });
  }

  async function signIn({ identifier, password }) {
    const response = await authApi
      .signIn({ identifier: identifier.trim(), password })
      .catch((error) => {
        throw error.code === 'ACCOUNT_INACTIVE' ? new NotAuthorisedError('active=false') : error;
      });
    const { role, active } = response.user;
    if (role !== 'agent' || !active) throw new NotAuthorisedError(`role=${role} active=${active}`);

    await mutex.runExclusive(async () => {
      if (currentSession) return;
      const session = createSession(response);
      await storage.saveSession(session);
      await startSession(session);
    });
  }

  function signOut() {
    return mutex.runExclusive(async () => {
      if (!currentSession) return;
      const { pendingCount } = await store.getState().agent.sync.refreshStatus();
      if (pendingCount > 0) throw new SignOutBlockedError(pendingCount);
      await endSession(currentSession.user, null);
    });
  }

  /** Holds the mutex over the request, so that a sync's 401 for the revoked token is ignored. */
  function changePassword(passwords) {
    return mutex.runExclusive(async () => {
      const response = await authApi.changePassword(currentSession.token, passwords);
      await updateSession(createSession(response));
    });
  }

  return { restore, signIn, signOut, changePassword };
}
