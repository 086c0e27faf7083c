import { View } from 'react-native';

import { getNavigationUrl } from '../../domain/tasks';
import { useDistanceTo } from '../../hooks/useDistanceTo';
import { useDevice } from '../../hooks/useServices';
import { useTaskDetailStyles } from '../../styles/taskDetailStyles';
import { getConsigneeText, getPhoneText } from '../../utils/taskText';
import { joinParts } from '../../utils/text';
import { showErrorToast } from '../../utils/toast';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { Chip, StatusChip } from '../Chip';

export function ContactCard({ task }) {
  const styles = useTaskDetailStyles();
  const { links } = useDevice();
  const distance = useDistanceTo(task);
  const canCall = task.phone !== '';
  const navigationUrl = getNavigationUrl(task);
  const canNavigate = navigationUrl !== null;

  function callConsignee() {
    links
      .openUrl(`tel:${task.phone.replace(/[^\d+]/g, '')}`)
      .catch(() =>
        showErrorToast('This device cannot make calls', `Dial ${getPhoneText(task)} on a phone.`),
      );
  }

  function openNavigation() {
    links
      .openUrl(navigationUrl)
      .catch(() =>
        showErrorToast('No navigation app found', 'Install a maps app, then try again.'),
      );
  }

  return (
    <Card style={styles.contactCard}>
      <View style={styles.spreadRow}>
        <AppText variant="headline" style={styles.shrink}>
          {getConsigneeText(task)}
        </AppText>
        {task.isWithdrawn ? (
          <Chip label="Withdrawn" icon="remove" />
        ) : (
          <StatusChip status={task.status} />
        )}
      </View>
      <AppText variant="paragraph" color={task.address ? 'text' : 'textVariant'}>
        {task.address || 'No address yet'}
      </AppText>
      <AppText color="textVariant">
        {joinParts(getPhoneText(task), distance && `${distance} away`)}
      </AppText>
      {(canCall || canNavigate) && (
        <View style={styles.contactActions}>
          {canCall && (
            <Button
              variant="secondary"
              icon="call-outline"
              title="Call"
              onPress={callConsignee}
              style={styles.contactAction}
            />
          )}
          {canNavigate && (
            <Button
              variant="secondary"
              icon="navigate-outline"
              title="Navigate"
              onPress={openNavigation}
              style={styles.contactAction}
            />
          )}
        </View>
      )}
    </Card>
  );
}
