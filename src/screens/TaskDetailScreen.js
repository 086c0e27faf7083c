import { EmptyState } from '../components/EmptyState';
import { Header } from '../components/Header';
import { LoadingScreen } from '../components/LoadingScreen';
import { Screen } from '../components/Screen';
import { TaskDetail } from '../components/taskDetail/TaskDetail';
import { TYPE_PRESENTATION } from '../constants/taskPresentation';
import { useTasks } from '../hooks/useAgentQueries';

export function TaskDetailScreen({ route }) {
  const tasksQuery = useTasks([route.params.taskId]);

  if (!tasksQuery.data) {
    return <LoadingScreen title="Shipment" queries={[tasksQuery]} />;
  }

  const [task] = tasksQuery.data;

  if (task) {
    return (
      <Screen>
        <Header title={TYPE_PRESENTATION[task.type].label} subtitle={task.awb} />
        <TaskDetail task={task} />
      </Screen>
    );
  }

  return (
    <Screen>
      <Header title="Shipment" />

      <EmptyState
        icon="swap-horizontal"
        tone="warning"
        title="No longer on your run sheet"
        message="Your supervisor moved this shipment. Go back for your next stop."
      />
    </Screen>
  );
}
