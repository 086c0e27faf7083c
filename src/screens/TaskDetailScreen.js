import { EmptyState } from '../components/EmptyState';
import { Header } from '../components/Header';
import { QueryFallback } from '../components/QueryFallback';
import { Screen } from '../components/Screen';
import { TaskDetail } from '../components/taskDetail/TaskDetail';
import { TYPE_PRESENTATION } from '../constants/taskPresentation';
import { useTasks } from '../hooks/useAgentQueries';

export function TaskDetailScreen({ route }) {
  const tasksQuery = useTasks([route.params.taskId]);
  const task = tasksQuery.data?.[0];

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
      {tasksQuery.data ? (
        <EmptyState
          icon="swap-horizontal"
          tone="warning"
          title="No longer on your run sheet"
          message="Your supervisor moved this shipment. Go back for your next stop."
        />
      ) : (
        <QueryFallback query={tasksQuery} />
      )}
    </Screen>
  );
}
