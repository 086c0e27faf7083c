import { ActionBar } from '../components/ActionBar';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Header } from '../components/Header';
import { ItemCard } from '../components/ItemCard';
import { LoadingScreen } from '../components/LoadingScreen';
import { Screen } from '../components/Screen';
import { SectionedList } from '../components/SectionedList';
import { QueueItemCard } from '../components/syncQueue/QueueItemCard';
import { CLAIM_REJECTION_TEXTS, REVIEW_REASON_TEXTS } from '../constants/taskPresentation';
import { useSyncQueue } from '../hooks/useAgentQueries';
import { useFormatters } from '../hooks/useFormatters';
import { useSyncStatus } from '../hooks/useStatus';
import { useSyncNow } from '../hooks/useSyncNow';
import { joinParts } from '../utils/text';

const renderQueueItem = ({ item }) => <QueueItemCard item={item} />;

const renderRejectedClaim = ({ item: task }) => (
  <ItemCard
    accessible
    icon="ban"
    tone="error"
    title={task.awb}
    subtitle={CLAIM_REJECTION_TEXTS[task.claimStatus]}
  />
);

const renderReview = ({ item: attempt }) => (
  <ItemCard
    accessible
    icon="eye-outline"
    tone="tertiary"
    title={attempt.awb}
    subtitle={attempt.reviewReasons.map((reason) => REVIEW_REASON_TEXTS[reason]).join(' ')}
  />
);

function getSections({ records, uploads, rejectedClaims, reviews }) {
  return [
    { title: 'Records', data: records, renderItem: renderQueueItem },
    { title: 'Photos and signatures', data: uploads, renderItem: renderQueueItem },
    {
      title: 'Not accepted on your self-DRS',
      data: rejectedClaims,
      renderItem: renderRejectedClaim,
    },
    { title: 'Sent, in supervisor review', data: reviews, renderItem: renderReview },
  ];
}

function getNotice({ isOnline, hasServerError, rejectedCount }) {
  if (!isOnline) {
    return {
      icon: 'cloud-offline-outline',
      title: 'You are offline',
      message: 'Your work is saved on this phone and sends itself when the network is back.',
    };
  }
  if (rejectedCount > 0) {
    return {
      tone: 'error',
      title: 'The server refused some of your work',
      message: 'It stays on this phone. If Retry all does not help, show this to your supervisor.',
    };
  }
  if (hasServerError) {
    return {
      icon: 'server-outline',
      title: 'The server is not answering',
      message: 'Your work is saved on this phone, and Doorstamp keeps trying.',
    };
  }
  return null;
}

function QueueContent({ queue, notice }) {
  const { syncNow, isSyncing } = useSyncNow({ shouldRetryRejected: true });
  const sections = getSections(queue);
  const hasUnsentItems = queue.records.length + queue.uploads.length > 0;

  return (
    <>
      {notice || sections.some((section) => section.data.length > 0) ? (
        <SectionedList
          sections={sections}
          ListHeaderComponent={notice && <Banner {...notice} />}
          refreshing={isSyncing}
          onRefresh={syncNow}
        />
      ) : (
        <EmptyState
          icon="cloud-done-outline"
          title="Everything is sent"
          message="Your hub has all your records, photos and signatures."
        />
      )}
      <ActionBar>
        <Button
          icon="sync-outline"
          title={hasUnsentItems ? 'Retry all' : 'Sync now'}
          isLoading={isSyncing}
          onPress={syncNow}
        />
      </ActionBar>
    </>
  );
}

export function SyncQueueScreen() {
  const { formatRecentTime } = useFormatters();
  const queueQuery = useSyncQueue();
  const status = useSyncStatus();
  const subtitle = joinParts(
    status.pendingCount + status.rejectedCount === 0 && 'Nothing pending',
    status.pendingCount > 0 && `${status.pendingCount} pending`,
    status.rejectedCount > 0 && `${status.rejectedCount} not sent`,
    status.lastSyncedAt && `last synced ${formatRecentTime(status.lastSyncedAt)}`,
  );

  if (!queueQuery.data) {
    return <LoadingScreen title="Sync queue" queries={[queueQuery]} />;
  }

  return (
    <Screen>
      <Header title="Sync queue" subtitle={subtitle} />

      <QueueContent queue={queueQuery.data} notice={getNotice(status)} />
    </Screen>
  );
}
