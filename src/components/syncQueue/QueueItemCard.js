import { Outcome, QueueItemKind } from '../../constants/enums';
import {
  MEDIA_PRESENTATION,
  STATUS_PRESENTATION,
  TYPE_PRESENTATION,
} from '../../constants/taskPresentation';
import { useFormatters } from '../../hooks/useFormatters';
import { useSyncStatus } from '../../hooks/useStatus';
import { getErrorKindMessage } from '../../utils/errorMessages';
import { formatCount, formatFileSize, joinParts } from '../../utils/text';
import { AppText } from '../AppText';
import { Chip } from '../Chip';
import { ItemCard } from '../ItemCard';

function describeItem(item, formatRecentTime) {
  if (item.kind === QueueItemKind.MEDIA) {
    const { icon, label } = MEDIA_PRESENTATION[item.mediaKind];
    const detail = formatFileSize(item.bytes);
    return { icon, tone: 'info', title: `${label} ${item.awb}`, detail };
  }
  const detail = formatRecentTime(item.createdAt);
  if (item.kind === QueueItemKind.RUN_SHEET) {
    const title = `Self-DRS of ${formatCount(item.taskCount, 'shipment')}`;
    return { icon: 'list', tone: 'tertiary', title, detail };
  }
  const { icon, tone } = STATUS_PRESENTATION[item.outcome];
  const label = item.outcome === Outcome.FAILED ? 'Failed' : TYPE_PRESENTATION[item.taskType].label;
  return { icon, tone, title: `${label} ${item.awb}`, detail };
}

function getStateChip(item, uploadingMediaId) {
  if (item.id === uploadingMediaId) {
    return { label: 'Sending', tone: 'info' };
  }
  if (item.isRejected) {
    return { label: 'Refused', tone: 'error' };
  }
  return item.lastError ? { label: 'Error', tone: 'error' } : { label: 'Waiting' };
}

export function QueueItemCard({ item }) {
  const { formatRecentTime } = useFormatters();
  const { isOnline, uploadingMediaId } = useSyncStatus();
  const { detail, ...cardProps } = describeItem(item, formatRecentTime);
  const isRetryScheduled = isOnline && !item.isRejected && item.nextAttemptAt > 0;

  return (
    <ItemCard
      accessible
      subtitle={joinParts(detail, formatCount(item.retryCount, 'retry', 'retries'))}
      trailing={<Chip {...getStateChip(item, uploadingMediaId)} />}
      {...cardProps}
    >
      {item.lastError && (
        <AppText variant="caption" color="error">
          {getErrorKindMessage(item.lastError)}
          {isRetryScheduled && ` Next try at ${formatRecentTime(item.nextAttemptAt)}.`}
        </AppText>
      )}
    </ItemCard>
  );
}
