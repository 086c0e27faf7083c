import { SECOND_MS } from '../constants/durations';

// Android marks the job finished after 15 s, and then ends a runtime that it started headless.
const BACKGROUND_SYNC_LIMIT_MS = 10 * SECOND_MS;

/** The work of the background tasks. No component may be mounted, and no timer runs between events. */
export function createBackgroundHandlers({ device, session, tracking }) {
  async function runWithTimeLimit(agent, runSync) {
    const cancelLimit = device.clock.schedule(() => {
      if (!device.appState.isActive()) agent.sync.abortRun();
    }, BACKGROUND_SYNC_LIMIT_MS);
    await runSync().finally(cancelLimit);
  }

  return {
    async handleLocationFixes(fixes) {
      const agent = await session.restore();
      // Android restores the location request after a reboot, whatever has become of the session.
      if (!agent || !(await tracking.shouldReceiveBackgroundFixes())) {
        await tracking.refresh();
        return;
      }
      const pingCount = await tracking.recordFixes(fixes);
      await runWithTimeLimit(agent, pingCount > 0 ? agent.sync.requestSync : agent.sync.syncIfDue);
    },

    async handleSyncTask() {
      const agent = await session.restore();
      if (agent) await runWithTimeLimit(agent, agent.sync.requestSync);
    },
  };
}
