import { View } from 'react-native';

import { Outcome, SyncState } from '../../constants/enums';
import { RELATION_LABELS, STATUS_PRESENTATION } from '../../constants/taskPresentation';
import { isPickup } from '../../domain/tasks';
import { useAttemptHistory } from '../../hooks/useAgentQueries';
import { useFormatters } from '../../hooks/useFormatters';
import { useTaskDetailStyles } from '../../styles/taskDetailStyles';
import { formatCount, joinParts } from '../../utils/text';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { IconBox } from '../IconBox';
import { ProofImage } from '../ProofImage';

function getAttemptTitle(attempt, task) {
  if (attempt.outcome === Outcome.FAILED) {
    return attempt.reasonLabel ?? 'Failed attempt';
  }
  const title = `${isPickup(task) ? 'Picked up from' : 'Delivered to'} ${attempt.receiverName}`;
  return attempt.relation ? `${title} (${RELATION_LABELS[attempt.relation]})` : title;
}

function AttemptEntry({ attempt, task }) {
  const styles = useTaskDetailStyles();
  const { formatDate, formatDateTime, formatMoney } = useFormatters();
  const { icon, tone } = STATUS_PRESENTATION[attempt.outcome];
  const notes = [
    attempt.remark,
    attempt.reattemptDate && `Reattempt on ${formatDate(attempt.reattemptDate)}`,
    attempt.codCollectedMinor > 0 && `${formatMoney(attempt.codCollectedMinor)} collected`,
    attempt.isCashVoided && 'Your supervisor removed this cash from your total.',
  ].filter(Boolean);
  const isUnsent = attempt.syncState === SyncState.LOCAL;
  const isUnderReview = attempt.reviewReasons.length > 0 && !attempt.isReviewed;

  return (
    <View style={styles.attempt}>
      <IconBox icon={icon} tone={tone} size={32} isRound />
      <View style={styles.attemptTexts}>
        <AppText variant="bodyStrong">{getAttemptTitle(attempt, task)}</AppText>
        <AppText variant="caption" color="textVariant">
          {joinParts(
            formatDateTime(attempt.capturedAt),
            attempt.photoCount > 0 && formatCount(attempt.photoCount, 'photo'),
            !attempt.isOwn && 'another agent',
          )}
        </AppText>
        {notes.length > 0 && <AppText>{notes.join('\n')}</AppText>}
        {(isUnsent || isUnderReview) && (
          <View style={styles.attachments}>
            {isUnsent && (
              <Chip tone="warning" icon="cloud-upload-outline" label="Waiting to send" />
            )}
            {isUnderReview && (
              <Chip tone="tertiary" icon="eye-outline" label="In supervisor review" />
            )}
          </View>
        )}
        {attempt.media.length > 0 && (
          <View style={styles.attachments}>
            {attempt.media.map((media) => (
              <ProofImage key={media.id} media={media} size={72} />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

export function AttemptHistory({ task }) {
  const styles = useTaskDetailStyles();
  const { data: attempts, error, refetch } = useAttemptHistory(task.id);

  return (
    <Card style={styles.history}>
      <AppText role="heading" variant="label" color="textVariant">
        Attempt history
      </AppText>
      {error && <Button variant="secondary" title="Reload the history" onPress={() => refetch()} />}
      {attempts?.length === 0 && <AppText color="textVariant">No attempts yet.</AppText>}
      {attempts?.map((attempt) => (
        <AttemptEntry key={attempt.id} attempt={attempt} task={task} />
      ))}
    </Card>
  );
}
