import { View } from 'react-native';

import { countTasks } from '../../domain/tasks';
import { useFormatters } from '../../hooks/useFormatters';
import { useSession } from '../../hooks/useSession';
import { useTrackingStatus } from '../../hooks/useStatus';
import { useSyncNow } from '../../hooks/useSyncNow';
import { useHomeStyles } from '../../styles/homeStyles';
import { joinParts } from '../../utils/text';
import { AppText } from '../AppText';
import { HeaderPanel } from '../Header';
import { IconButton } from '../IconButton';
import { SignOutButton } from './SignOutButton';
import { StatusPill, SyncBadge } from './SyncBadge';

const COUNTER_LABELS = { assigned: 'Assigned', done: 'Done', failed: 'Failed', pending: 'Pending' };

function TrackingPills() {
  const { formatRecentTime } = useFormatters();
  const { lastPingAt, batteryPct, charging } = useTrackingStatus();
  const pingTime = lastPingAt ? formatRecentTime(lastPingAt) : null;

  return (
    <>
      <StatusPill
        accessible
        aria-label={pingTime ? `Location last shared at ${pingTime}` : 'No location shared yet'}
        icon="navigate"
        text={pingTime ?? 'No GPS yet'}
      />
      {batteryPct !== null && (
        <StatusPill
          accessible
          aria-label={`Battery ${batteryPct}%${charging ? ', charging' : ''}`}
          icon={charging ? 'battery-charging' : 'battery-half'}
          text={`${batteryPct}%`}
        />
      )}
    </>
  );
}

/** `tasks` is null while the workday is unknown. */
export function HomeHeader({ tasks }) {
  const styles = useHomeStyles();
  const { user } = useSession();
  const { formatDate, getToday } = useFormatters();
  const { syncNow, isSyncing } = useSyncNow();
  const counts = countTasks(tasks ?? []);

  return (
    <HeaderPanel style={styles.headerPanel}>
      <View style={styles.headerContent}>
        <View style={styles.identityRow}>
          <View style={styles.fill}>
            <AppText variant="caption" color="onHeaderVariant">
              {joinParts(formatDate(getToday()), `${user.hub.name} hub`)}
            </AppText>
            <AppText role="heading" variant="headline" color="onHeader" numberOfLines={1}>
              {user.name}
            </AppText>
          </View>
          <IconButton
            variant="header"
            icon="sync-outline"
            label="Sync now"
            isLoading={isSyncing}
            onPress={syncNow}
          />
          <SignOutButton />
        </View>

        <View style={styles.counters}>
          {Object.entries(COUNTER_LABELS).map(([key, label]) => (
            <View
              key={key}
              accessible
              aria-label={`${label}: ${tasks ? counts[key] : 'unknown'}`}
              style={styles.counter}
            >
              <AppText variant="display" color="onHeader">
                {tasks ? counts[key] : '–'}
              </AppText>
              <AppText variant="caption" color="onHeaderVariant">
                {label}
              </AppText>
            </View>
          ))}
        </View>

        <View aria-hidden style={styles.progressTrack}>
          <View style={[styles.progressDone, { flex: counts.done }]} />
          <View style={[styles.progressFailed, { flex: counts.failed }]} />
          <View style={{ flex: counts.pending }} />
        </View>

        <View style={styles.pills}>
          <SyncBadge />
          <TrackingPills />
        </View>
      </View>
    </HeaderPanel>
  );
}
