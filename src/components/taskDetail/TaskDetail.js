import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TaskStatus } from '../../constants/enums';
import { CLAIM_REJECTION_TEXTS } from '../../constants/taskPresentation';
import { isOpenTask } from '../../domain/tasks';
import { useTaskDetailStyles } from '../../styles/taskDetailStyles';
import { SIZES } from '../../styles/theme';
import { Banner } from '../Banner';
import { AttemptHistory } from './AttemptHistory';
import { ContactCard } from './ContactCard';
import { ShipmentFacts } from './ShipmentFacts';
import { StopShortcuts } from './StopShortcuts';
import { FailedTaskActions, OpenTaskActions } from './TaskActions';

function getNotice(task) {
  if (task.isWithdrawn) {
    return {
      title: 'No longer on your run sheet',
      message:
        CLAIM_REJECTION_TEXTS[task.claimStatus] ??
        'Your supervisor moved this shipment. Proof that you saved is still sent.',
    };
  }
  if (task.status === TaskStatus.DONE) {
    return {
      tone: 'success',
      icon: 'lock-closed-outline',
      title: 'Finished. It cannot be changed.',
    };
  }
  if (task.status === TaskStatus.PENDING_VERIFY) {
    return {
      tone: 'tertiary',
      icon: 'help-circle-outline',
      title: 'Not in the system yet',
      message: 'Go by the label on the parcel, for the cash too. Your supervisor checks it later.',
    };
  }
  return null;
}

export function TaskDetail({ task, onRetried }) {
  const styles = useTaskDetailStyles();
  const insets = useSafeAreaInsets();
  const notice = getNotice(task);
  const canAttempt = !task.isWithdrawn && isOpenTask(task);
  const canRetry = !task.isWithdrawn && task.status === TaskStatus.FAILED;

  return (
    <>
      <ScrollView
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SIZES.gutter }]}
      >
        {notice && <Banner {...notice} />}
        <ContactCard task={task} />
        <ShipmentFacts task={task} />
        {canAttempt && <StopShortcuts task={task} />}
        <AttemptHistory task={task} />
      </ScrollView>
      {canAttempt && <OpenTaskActions task={task} />}
      {canRetry && <FailedTaskActions task={task} onRetried={onRetried} />}
    </>
  );
}
