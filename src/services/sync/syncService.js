import { MINUTE_MS } from '../../constants/durations';
import { ErrorKind } from '../../constants/enums';
import { restoreRejectedPings } from '../../db/pings';
import { getProperty, Property, setProperty } from '../../db/properties';
import { countQueuedActions, resetBackoff, restoreRejectedItems } from '../../db/queueItems';
import { getRetryDelayMs } from '../../domain/backoff';
import { ApiError } from '../../domain/errors';
import { logError } from '../../utils/logError';
import { downloadReasonCodes, downloadRunSheets } from './downloads';
import { sendPings } from './pingSender';
import { hasDueItems, sendNextUpload, sendRecords } from './queueSender';

const SYNC_INTERVAL_MS = 5 * MINUTE_MS;
const INITIAL_SCHEDULE = { nextSyncAt: 0, failureCount: 0 };

/** Runs one sync at a time. A request during a run is served by that run, before its next upload. */
export function createSyncService(context) {
  const { credentials, database, device, notifyChange, syncStore } = context;
  let activeRun = null;
  let isRequested = false;
  let isStopped = false;

  async function refreshStatus() {
    const status = await database.read(async (connection) => ({
      ...(await countQueuedActions(connection)),
      lastSyncedAt: await getProperty(connection, Property.LAST_SYNCED_AT),
    }));
    syncStore.setState(status);
    return status;
  }

  async function checkConnection() {
    const isOnline = await device.network.isConnected();
    syncStore.setState({ isOnline });
    return isOnline;
  }

  /** Resolves with whether `step` succeeded. A failure of one step does not hold back the next. */
  async function runStep(step, signal) {
    try {
      await step(context, signal);
      return true;
    } catch (error) {
      if (!(error instanceof ApiError) || error.kind === ErrorKind.UNAUTHORIZED) throw error;
      return false;
    }
  }

  async function getSchedule(connection) {
    return (await getProperty(connection, Property.SYNC_SCHEDULE)) ?? INITIAL_SCHEDULE;
  }

  function scheduleNextSync(hasSucceeded) {
    const now = device.clock.now();
    return database.write(async (transaction) => {
      const { failureCount } = await getSchedule(transaction);
      const retryDelayMs = getRetryDelayMs(failureCount, { maxDelayMs: SYNC_INTERVAL_MS });
      const schedule = hasSucceeded
        ? { nextSyncAt: now + SYNC_INTERVAL_MS, failureCount: 0 }
        : { nextSyncAt: now + retryDelayMs, failureCount: failureCount + 1 };
      await setProperty(transaction, Property.SYNC_SCHEDULE, schedule);
      if (hasSucceeded) await setProperty(transaction, Property.LAST_SYNCED_AT, now);
    });
  }

  async function exchangeRecords(run) {
    await sendRecords(context, run);
    const hasSentPings = await runStep(sendPings, run.signal);
    const hasDownloaded = await runStep(downloadRunSheets, run.signal);
    const hasSucceeded =
      hasDownloaded &&
      (await runStep(downloadReasonCodes, run.signal)) &&
      (await runStep(() => credentials.renewIfDue(run.signal))) &&
      hasSentPings;

    syncStore.setState({ hasServerError: !hasDownloaded });
    await scheduleNextSync(hasSucceeded);
    await refreshStatus();
  }

  async function performPass(run) {
    if (!(await checkConnection())) return;
    await exchangeRecords(run);

    let hasUploaded = true;
    while (hasUploaded && !isRequested && (await checkConnection())) {
      hasUploaded = await sendNextUpload(context, run);
    }
  }

  async function runUntilIdle(signal) {
    syncStore.setState({ isSyncing: true });
    while (isRequested && !signal.aborted) {
      isRequested = false;
      await performPass({ signal, startedAt: device.clock.now() }).catch((error) => {
        if (signal.aborted || error.kind === ErrorKind.UNAUTHORIZED) return;
        syncStore.setState({ hasServerError: true });
        logError(error);
      });
    }
    activeRun = null;
    syncStore.setState({ isSyncing: false });
  }

  /** Resolves when the run ends, and never rejects: failures are stored with their items. */
  async function requestSync() {
    if (activeRun?.controller.signal.aborted) await activeRun.completion;
    if (isStopped) return;

    isRequested = true;
    if (!activeRun) {
      const controller = new AbortController();
      activeRun = { controller, completion: runUntilIdle(controller.signal) };
    }
    await activeRun.completion;
  }

  async function syncIfDue() {
    if (activeRun) return;
    const now = device.clock.now();
    const { nextSyncAt } = await database.read(getSchedule);
    const wasClockSetBack = nextSyncAt > now + SYNC_INTERVAL_MS;
    if (now >= nextSyncAt || wasClockSetBack || (await hasDueItems(context))) await requestSync();
  }

  async function syncNow() {
    await database.write(resetBackoff).catch(logError);
    await requestSync();
  }

  async function retryAll() {
    await database.write(async (transaction) => {
      await restoreRejectedItems(transaction);
      await restoreRejectedPings(transaction);
    });
    await notifyChange();
    await syncNow();
  }

  function abortRun() {
    activeRun?.controller.abort();
  }

  function stop() {
    isStopped = true;
    abortRun();
  }

  return {
    requestSync,
    syncIfDue,
    syncNow,
    retryAll,
    refreshStatus,
    checkConnection,
    abortRun,
    stop,
  };
}
