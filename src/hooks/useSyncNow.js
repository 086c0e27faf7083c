import { showInfoToast } from '../utils/toast';
import { useActionWithToast } from './useActionWithToast';
import { useAgent } from './useServices';
import { useSyncStatus } from './useStatus';

/** A sync that the agent asked for. `isSyncing` ignores the automatic ones. */
export function useSyncNow({ shouldRetryRejected = false } = {}) {
  const { sync } = useAgent();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const { run, isRunning } = useActionWithToast(() => {
    if (!isOnline) {
      showInfoToast('No network', 'Syncing starts by itself when the network is back.');
    }
    return shouldRetryRejected ? sync.retryAll() : sync.syncNow();
  });

  return { syncNow: run, isSyncing: isRunning };
}
