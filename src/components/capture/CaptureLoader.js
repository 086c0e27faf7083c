import { useNavigation } from '@react-navigation/native';

import { useAgentQuery, useTasks } from '../../hooks/useAgentQueries';
import { returnToList } from '../../navigation/returnToList';
import { EmptyState } from '../EmptyState';
import { Header } from '../Header';
import { LoadingScreen } from '../LoadingScreen';
import { Screen } from '../Screen';

/** Renders `Form` with `{draftKey, tasks, storedValues}` once the tasks and the draft are read. */
export function CaptureLoader({ draftKey, Form }) {
  const navigation = useNavigation();
  const tasksQuery = useTasks(draftKey.taskIds);
  const draftQuery = useAgentQuery(['draft', draftKey], (agent) => agent.drafts.get(draftKey));
  const tasks = tasksQuery.data;

  if (!tasks || draftQuery.data === undefined) {
    return <LoadingScreen title="Shipment" queries={[tasksQuery, draftQuery]} />;
  }
  if (tasks.length < draftKey.taskIds.length) {
    return (
      <Screen>
        <Header title="Shipment" />
        <EmptyState
          icon="cube-outline"
          tone="warning"
          title="This shipment is no longer on your phone"
          action={{ title: 'Back to my work', onPress: () => returnToList(navigation) }}
        />
      </Screen>
    );
  }
  return <Form draftKey={draftKey} tasks={tasks} storedValues={draftQuery.data} />;
}
