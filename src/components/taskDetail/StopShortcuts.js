import { useNavigation } from '@react-navigation/native';

import { findSameAddressTasks } from '../../domain/bulkDelivery';
import { isOpenTask } from '../../domain/tasks';
import { useActionWithToast } from '../../hooks/useActionWithToast';
import { useWorkday } from '../../hooks/useAgentQueries';
import { useAgent } from '../../hooks/useServices';
import { useTaskDetailStyles } from '../../styles/taskDetailStyles';
import { getConsigneeText } from '../../utils/taskText';
import { formatCount } from '../../utils/text';
import { showSuccessToast } from '../../utils/toast';
import { Card } from '../Card';
import { MenuRow } from '../MenuRow';

export function StopShortcuts({ task }) {
  const styles = useTaskDetailStyles();
  const navigation = useNavigation();
  const agent = useAgent();
  const openTasks = useWorkday().data?.tasks.filter(isOpenTask) ?? [];
  const sameAddressTasks = findSameAddressTasks(task, openTasks);
  const otherParcelCount = sameAddressTasks.length - 1;
  const canMakeNext = openTasks.findIndex(({ id }) => id === task.id) > 0;
  const makeNext = useActionWithToast(async () => {
    await agent.stops.makeNext(task.id);
    showSuccessToast(`${getConsigneeText(task)} is your next stop`);
  });

  if (otherParcelCount === 0 && !canMakeNext) {
    return null;
  }

  return (
    <Card style={styles.shortcuts}>
      {otherParcelCount > 0 && (
        <MenuRow
          icon="albums-outline"
          iconColor="primary"
          title={`${formatCount(otherParcelCount, 'more parcel')} here`}
          note="deliver together"
          onPress={() =>
            navigation.navigate('PodCapture', { taskIds: sameAddressTasks.map(({ id }) => id) })
          }
        />
      )}
      {canMakeNext && (
        <MenuRow
          icon="flag-outline"
          iconColor="primary"
          title="Make this the next stop"
          trailing={false}
          onPress={makeNext.run}
        />
      )}
    </Card>
  );
}
