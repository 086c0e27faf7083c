import { useNavigation } from '@react-navigation/native';

import { useSyncStatus } from '../hooks/useStatus';
import { useSyncNow } from '../hooks/useSyncNow';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

/** Explains an empty task list. Without a download it does not claim that there is no work. */
export function NoShipmentsState({ hasDownloaded, missingWork }) {
  const navigation = useNavigation();
  const { isOnline, hasServerError } = useSyncStatus();
  const { syncNow, isSyncing } = useSyncNow();

  if (hasDownloaded) {
    return (
      <EmptyState
        icon="file-tray-outline"
        title="No assigned shipments"
        message={
          missingWork
            ? `There are no ${missingWork} on your run sheet today.`
            : 'Nothing is on your run sheet today. Scan the parcels you carry to build your own.'
        }
        action={{ title: 'New self-DRS', onPress: () => navigation.navigate('SelfRunSheet') }}
      />
    );
  }

  if (isOnline && !hasServerError) {
    return <Skeleton rowCount={2} />;
  }

  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="warning"
      title="Run sheet not downloaded"
      message={
        isOnline
          ? 'The server did not answer, so today’s shipments are not on this phone yet.'
          : 'You are offline. Today’s shipments arrive when the network is back.'
      }
      action={{ title: 'Retry', icon: 'refresh', isLoading: isSyncing, onPress: syncNow }}
    />
  );
}
