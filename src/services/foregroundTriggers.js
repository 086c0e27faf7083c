import { SECOND_MS } from '../constants/durations';
import { logError } from '../utils/logError';

const POLL_INTERVAL_MS = 10 * SECOND_MS;

/**
 * Drives the services while the interface is mounted: at sign-in, on reconnection, on return to the
 * foreground, and on a timer. Returns the function that stops it.
 */
export function startForegroundTriggers({ device, session, sessionStore, tracking }) {
  const { appState, clock, network } = device;
  let disconnectLiveUpdates = null;
  let cancelPoll;
  let isStopped = false;

  function getAgent() {
    return isStopped ? null : sessionStore.getState().agent;
  }

  function reconnectLiveUpdates() {
    disconnectLiveUpdates?.();
    const agent = getAgent();
    const canConnect = agent?.syncStore.getState().isOnline && appState.isActive();
    disconnectLiveUpdates = canConnect ? agent.connectLiveUpdates() : null;
  }

  async function resumeWork() {
    await getAgent()?.sync.checkConnection();
    reconnectLiveUpdates();
    await getAgent()?.sync.syncNow();
  }

  async function handleAppStateChange(isActive) {
    if (isActive) await session.restore();
    await tracking.refresh().catch(logError);
    if (isActive) await resumeWork();
    else reconnectLiveUpdates();
  }

  async function poll() {
    cancelPoll = clock.schedule(() => poll().catch(logError), POLL_INTERVAL_MS);
    if (!appState.isActive() || !getAgent()) return;

    const agent = await session.restore();
    if (!agent) return;
    await tracking.pollStatus().catch(logError);
    await agent.purgeStorage().catch(logError);
    agent.sync.syncIfDue().catch(logError);
  }

  const unsubscribers = [
    network.subscribe(() => resumeWork().catch(logError)),
    appState.subscribe((isActive) => handleAppStateChange(isActive).catch(logError)),
    sessionStore.subscribe(({ agent }, previousState) => {
      if (agent !== previousState.agent) resumeWork().catch(logError);
    }),
  ];
  poll().catch(logError);
  handleAppStateChange(true).catch(logError);

  return function stopForegroundTriggers() {
    isStopped = true;
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    cancelPoll();
    reconnectLiveUpdates();
  };
}
