import { createAgentApi } from '../api/agentApi';
import { AppEvent } from '../constants/enums';
import { createSyncStore } from '../stores/syncStore';
import { createFormatters } from '../utils/formatters';
import { logError } from '../utils/logError';
import { createAttemptService } from './attemptService';
import { createDraftService } from './draftService';
import { purgeStorage } from './purgeStorage';
import { createQueryService } from './queryService';
import { createSelfRunSheetService } from './selfRunSheetService';
import { createStopService } from './stopService';
import { connectLiveUpdates } from './sync/liveUpdates';
import { createSyncService } from './sync/syncService';
import { createPingRecorder } from './tracking/pingRecorder';

/** Binds every use case to one agent's database, media directory and token. */
export async function createAgentServices({
  device,
  events,
  sendRequest,
  database,
  user,
  credentials,
}) {
  const formatters = createFormatters(user.hub, device.clock);
  const context = {
    device,
    events,
    database,
    user,
    credentials,
    formatters,
    api: createAgentApi(sendRequest, credentials),
    syncStore: createSyncStore(),
    getToday: formatters.getToday,
    /** Follows a committed write, so it must not make that write look failed. */
    async notifyChange() {
      await sync.refreshStatus().catch(logError);
      events.emit(AppEvent.DATA_CHANGED);
    },
  };
  const sync = createSyncService(context);
  await sync.refreshStatus();
  await sync.checkConnection();

  return {
    user,
    formatters,
    syncStore: context.syncStore,
    sync,
    queries: createQueryService(context),
    attempts: createAttemptService(context, sync),
    drafts: createDraftService(context),
    selfRunSheets: createSelfRunSheetService(context, sync),
    stops: createStopService(context),
    pings: createPingRecorder(context),
    connectLiveUpdates: () => connectLiveUpdates(context, sync),
    purgeStorage: () => purgeStorage(context),
  };
}
