import { useEffect, useEffectEvent } from 'react';

import { ActionBar } from '../components/ActionBar';
import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { StatusChip } from '../components/Chip';
import { LoadingScreen } from '../components/LoadingScreen';
import { ScanListScreen } from '../components/scanning/ScanListScreen';
import { ScannedParcelRow } from '../components/scanning/ScannedParcelRow';
import { TaskStatus, TaskType } from '../constants/enums';
import { MAX_SELF_RUN_SHEET_TASK_COUNT } from '../constants/limits';
import { TYPE_PRESENTATION } from '../constants/taskPresentation';
import { getShortAddress } from '../domain/tasks';
import { useAgentQuery, useWorkday } from '../hooks/useAgentQueries';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useSelfRunSheet } from '../hooks/useSelfRunSheet';
import { useAgent, useDevice } from '../hooks/useServices';
import { formatCount, joinParts } from '../utils/text';
import { showSuccessToast } from '../utils/toast';

const TITLE = 'New self-DRS';
const EMPTY_TEXT = {
  title: 'Scan the parcels you carry',
  message: 'Each one appears here. The list stays on this phone until you create the run sheet.',
};

function describeItem({ type, task }) {
  if (!task) return 'Not confirmed by the hub yet';
  const typeLabel = type !== TaskType.DELIVERY && TYPE_PRESENTATION[type].label;
  return joinParts(typeLabel, task.consigneeName, getShortAddress(task.address));
}

function SelfRunSheetEditor({ navigation, initialAwb, items, tasks }) {
  const { feedback } = useDevice();
  const { selfRunSheets } = useAgent();
  const { scanner, isLookingUp, addAwb, removeAwb } = useSelfRunSheet({ items, tasks });
  const submission = useAsyncAction(async () => {
    await selfRunSheets.submit();
    feedback.pulse('success');
    showSuccessToast('Run sheet created', formatCount(items.length, 'shipment'));
    navigation.goBack();
  });

  const addInitialAwb = useEffectEvent(() => addAwb(initialAwb));
  useEffect(() => {
    if (initialAwb) addInitialAwb();
  }, [initialAwb]);

  const renderItem = ({ item }) => (
    <ScannedParcelRow
      awb={item.awb}
      description={describeItem(item)}
      chip={<StatusChip status={item.task ? TaskStatus.PENDING : TaskStatus.PENDING_VERIFY} />}
      action={{
        icon: 'trash-outline',
        label: `Remove ${item.awb}`,
        onPress: () => removeAwb(item.awb),
      }}
    />
  );

  return (
    <ScanListScreen
      title={TITLE}
      subtitle={`${items.length} of ${MAX_SELF_RUN_SHEET_TASK_COUNT} shipments`}
      scanner={scanner}
      entryTitle="Add"
      list={{ data: items, keyExtractor: (item) => item.awb, renderItem }}
      emptyText={EMPTY_TEXT}
    >
      <ActionBar>
        {submission.errorMessage && (
          <Banner tone="error" title="Not saved" message={submission.errorMessage} />
        )}
        <Button
          title="Create run sheet"
          isDisabled={items.length === 0 || isLookingUp}
          isLoading={submission.isRunning}
          onPress={submission.run}
        />
      </ActionBar>
    </ScanListScreen>
  );
}

export function SelfRunSheetScreen({ navigation, route }) {
  const itemsQuery = useAgentQuery(['selfRunSheetItems'], (agent) =>
    agent.selfRunSheets.getItems(),
  );
  const workdayQuery = useWorkday();

  if (!itemsQuery.data || !workdayQuery.data) {
    return <LoadingScreen title={TITLE} queries={[itemsQuery, workdayQuery]} />;
  }
  return (
    <SelfRunSheetEditor
      navigation={navigation}
      initialAwb={route.params?.awb}
      items={itemsQuery.data}
      tasks={workdayQuery.data.tasks}
    />
  );
}
