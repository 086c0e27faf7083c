import { useNavigation } from '@react-navigation/native';

import { isPickup } from '../../domain/tasks';
import { useActionWithToast } from '../../hooks/useActionWithToast';
import { useAgent } from '../../hooks/useServices';
import { useTaskDetailStyles } from '../../styles/taskDetailStyles';
import { showSuccessToast } from '../../utils/toast';
import { ActionBar } from '../ActionBar';
import { Button } from '../Button';

export function OpenTaskActions({ task }) {
  const styles = useTaskDetailStyles();
  const navigation = useNavigation();

  return (
    <ActionBar isRow>
      <Button
        variant="dangerTonal"
        title="Failed"
        onPress={() => navigation.navigate('Failure', { taskId: task.id })}
        style={styles.secondaryAction}
      />
      <Button
        icon="checkmark-circle"
        title={isPickup(task) ? 'Picked up' : 'Deliver'}
        onPress={() => navigation.navigate('PodCapture', { taskIds: [task.id] })}
        style={styles.mainAction}
      />
    </ActionBar>
  );
}

export function FailedTaskActions({ task, onRetried }) {
  const agent = useAgent();
  const retry = useActionWithToast(async () => {
    await agent.selfRunSheets.retryTask(task.id);
    showSuccessToast('Ready for another attempt', `${task.awb} is on a new self-DRS.`);
    onRetried?.();
  });

  return (
    <ActionBar>
      <Button icon="refresh" title="Try again" isLoading={retry.isRunning} onPress={retry.run} />
    </ActionBar>
  );
}
