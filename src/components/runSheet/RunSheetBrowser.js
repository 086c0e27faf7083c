import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { TaskType } from '../../constants/enums';
import { useBulkSelection } from '../../hooks/useBulkSelection';
import { useIsTablet } from '../../hooks/useIsTablet';
import { useTaskFilter } from '../../hooks/useTaskFilter';
import { useRunSheetStyles } from '../../styles/runSheetStyles';
import { BulkDeliveryBar } from './BulkDeliveryBar';
import { DetailPane } from './DetailPane';
import { NoMatchesState } from './NoMatchesState';
import { RunSheetHeader } from './RunSheetHeader';
import { StatusTabs } from './StatusTabs';
import { StopMapView } from './StopMapView';
import { TaskList } from './TaskList';

function getFootnote({ canSelect, hasStopOrder }) {
  return [
    canSelect && 'Hold a parcel to deliver several together.',
    hasStopOrder && 'Stop order uses straight-line distances.',
  ]
    .filter(Boolean)
    .join('\n');
}

/** The list or the map of one type's `tasks`, with the detail beside the list on a tablet. */
export function RunSheetBrowser({ type, tasks, hasStopOrder }) {
  const styles = useRunSheetStyles();
  const navigation = useNavigation();
  const filter = useTaskFilter(tasks);
  const selection = useBulkSelection(tasks);
  const [isMapShown, setIsMapShown] = useState(false);
  const [activeTaskId, setActiveTaskId] = useState(null);
  const isSplit = useIsTablet() && !isMapShown;
  const canSelect = type === TaskType.DELIVERY;
  // After a save the task leaves the Pending tab, and the pane moves on to the next stop.
  const activeTask = filter.tasks.find((task) => task.id === activeTaskId) ?? filter.tasks[0];

  function handleTaskPress(task) {
    if (selection.isActive) {
      selection.toggle(task);
    } else if (isSplit) {
      setActiveTaskId(task.id);
    } else {
      navigation.navigate('TaskDetail', { taskId: task.id });
    }
  }

  function showRetriedTask(task) {
    setActiveTaskId(task.id);
    filter.setTabKey('PENDING');
  }

  function renderTasks() {
    if (filter.tasks.length === 0) {
      return (
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <NoMatchesState filter={filter} />
        </KeyboardAvoidingView>
      );
    }
    if (isMapShown) {
      return (
        <StopMapView
          tasks={filter.tasks}
          onOpenTask={handleTaskPress}
          onShowList={() => setIsMapShown(false)}
        />
      );
    }
    return (
      <TaskList
        // Each tab starts at its first row.
        key={filter.tabKey}
        tasks={filter.tasks}
        selectedTasks={selection.tasks}
        activeTaskId={isSplit && !selection.isActive ? activeTask.id : null}
        footnote={filter.tabKey === 'PENDING' && getFootnote({ canSelect, hasStopOrder })}
        onPress={handleTaskPress}
        onLongPress={canSelect ? selection.toggle : undefined}
      />
    );
  }

  return (
    <View style={styles.panes}>
      <View style={isSplit ? styles.listPane : styles.fill}>
        <RunSheetHeader
          type={type}
          tasks={tasks}
          filter={filter}
          selection={selection}
          isMapShown={isMapShown}
          onToggleMap={() => setIsMapShown(!isMapShown)}
          style={isSplit && styles.splitHeader}
        />
        <StatusTabs tabs={filter.tabs} activeKey={filter.tabKey} onChange={filter.setTabKey} />
        {renderTasks()}
        {selection.isActive && <BulkDeliveryBar tasks={selection.tasks} />}
      </View>
      {isSplit && (
        <DetailPane
          task={activeTask}
          isSelecting={selection.isActive}
          onRetried={showRetriedTask}
        />
      )}
    </View>
  );
}
