import { setTimeout as delay } from 'node:timers/promises';

import { buildFix, buildSignature } from './captureValues';
import { createTestEnvironment } from './createTestEnvironment';

export { buildFix, buildSignature };

const POLL_INTERVAL_MS = 10;
const MAX_POLL_COUNT = 2000;

export async function waitUntil(isSatisfied) {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
    if (await isSatisfied()) return;
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition is still false after pollCount=${MAX_POLL_COUNT}: ${isSatisfied}`);
}

export function waitUntilSyncIsIdle(agent) {
  return waitUntil(() => !agent.syncStore.getState().isSyncing);
}

/** Returns a test environment with `agent` signed in, and shorthands for what that agent does. */
export async function createSignedInEnvironment(options) {
  const environment = await createTestEnvironment(options);
  environment.agent = await environment.signIn();

  return Object.assign(environment, {
    /** Saves a delivery of one or more tasks, and waits for the sync that it starts. */
    async deliver(tasks, overrides) {
      await environment.agent.attempts.saveCompletion({
        taskIds: [tasks].flat().map(({ id }) => id),
        receiverName: 'Meera Nair',
        relation: 'SELF',
        codCollectedMinor: null,
        signature: buildSignature(),
        podMedia: null,
        fix: buildFix(),
        ...overrides,
      });
      await waitUntilSyncIsIdle(environment.agent);
    },

    storePhoto: (task) =>
      environment.agent.drafts.storeImage(
        { form: 'FAILURE', taskIds: [task.id] },
        {
          kind: 'FAIL_PHOTO',
          sourceUri: environment.device.controls.createImage({ width: 40, height: 30 }),
        },
      ),

    /** Saves a failed attempt with one photo, and waits for the sync that it starts. */
    async recordFailure(task, overrides) {
      await environment.agent.attempts.saveFailure({
        taskId: task.id,
        reasonCode: 'CONSIGNEE_UNAVAILABLE',
        photos: [await environment.storePhoto(task)],
        fix: buildFix(),
        ...overrides,
      });
      await waitUntilSyncIsIdle(environment.agent);
    },

    /** Creates a self-DRS, and resolves with the listed tasks. */
    async submitSelfRunSheet(awbs) {
      for (const awb of awbs) await environment.agent.selfRunSheets.addAwb(awb);
      await environment.agent.selfRunSheets.submit();
      await waitUntilSyncIsIdle(environment.agent);
      return environment.listTasks();
    },

    async reconnect() {
      environment.device.controls.setOnline(true);
      await environment.agent.sync.syncNow();
    },

    /** Ends the process and loads the stored session; `environment.agent` is null without one. */
    async restartApp() {
      environment.agent = await environment.restartProcess().services.session.restore();
    },

    /** Returns an array that collects "METHOD path" of each later request. */
    recordRequests() {
      const requests = [];
      environment.device.controls.interceptRequests((config, send) => {
        requests.push(`${config.method.toUpperCase()} ${config.url}`);
        return send();
      });
      return requests;
    },

    listTasks: async () => (await environment.agent.queries.getWorkday()).tasks,
    listServerRecords: (name) => [...environment.server.state[name].values()],
    getSyncStatus: () => environment.agent.syncStore.getState(),
  });
}
