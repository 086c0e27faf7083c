import { useState } from 'react';

import { ActionBar } from '../components/ActionBar';
import { Button } from '../components/Button';
import { Chip } from '../components/Chip';
import { Dialog } from '../components/Dialog';
import { Icon } from '../components/Icon';
import { LoadingScreen } from '../components/LoadingScreen';
import { LoadCheckTabs } from '../components/scanning/LoadCheckTabs';
import { ScanListScreen } from '../components/scanning/ScanListScreen';
import { ScannedParcelRow } from '../components/scanning/ScannedParcelRow';
import { getShortAddress } from '../domain/tasks';
import { useAgentQuery, useWorkday } from '../hooks/useAgentQueries';
import { useLoadCheck } from '../hooks/useLoadCheck';
import { useLoadCheckStyles } from '../styles/loadCheckStyles';
import { formatCount, joinParts } from '../utils/text';

const TITLE = 'Load check';
const EMPTY_TEXTS = {
  noDeliveries: { title: 'No deliveries to load', message: 'Pending deliveries are listed here.' },
  noMissing: { title: 'Everything is loaded', message: 'You are ready to leave the hub.' },
  noLoaded: { title: 'Nothing is loaded yet', message: 'Scan each parcel as you load it.' },
  noUnexpected: {
    title: 'No unexpected parcels',
    message: 'A scanned parcel that is not one of your deliveries is listed here.',
  },
};

function ExpectedParcelRow({ task, onToggle }) {
  const pieceLabel = task.pieces > 1 && formatCount(task.pieces, 'piece');

  return (
    <ScannedParcelRow
      role="checkbox"
      aria-checked={task.isLoaded}
      label={joinParts(task.awb, task.consigneeName, pieceLabel)}
      onPress={() => onToggle(task)}
      awb={task.awb}
      description={joinParts(task.consigneeName, getShortAddress(task.address)) || 'To verify'}
      chip={pieceLabel && <Chip tone="warning" icon="layers-outline" label={pieceLabel} />}
      leading={
        <Icon
          name={task.isLoaded ? 'checkmark-circle' : 'ellipse-outline'}
          color={task.isLoaded ? 'success' : 'outline'}
          size={26}
        />
      }
    />
  );
}

function UnexpectedParcelRow({ awb, onAdd }) {
  return (
    <ScannedParcelRow
      awb={awb}
      description="Return it or add to a self-DRS"
      action={{ icon: 'add-circle-outline', label: `Add ${awb} to self-DRS`, onPress: onAdd }}
    />
  );
}

function LoadChecker({ navigation, tasks, scannedUnexpectedAwbs }) {
  const styles = useLoadCheckStyles();
  const [tabIndex, setTabIndex] = useState(0);
  const [isResetRequested, setIsResetRequested] = useState(false);
  const check = useLoadCheck({ tasks, scannedUnexpectedAwbs, isPaused: isResetRequested });
  const { expectedTasks, missingTasks, loadedTasks, unexpectedAwbs } = check;
  const closeResetDialog = () => setIsResetRequested(false);

  const renderTask = ({ item }) => <ExpectedParcelRow task={item} onToggle={check.toggleLoaded} />;
  const renderAwb = ({ item: awb }) => (
    <UnexpectedParcelRow awb={awb} onAdd={() => navigation.navigate('SelfRunSheet', { awb })} />
  );
  const tabs = [
    {
      label: 'Missing',
      tone: 'warning',
      items: missingTasks,
      renderItem: renderTask,
      emptyText: expectedTasks.length > 0 ? EMPTY_TEXTS.noMissing : EMPTY_TEXTS.noDeliveries,
    },
    {
      label: 'Loaded',
      tone: 'success',
      items: loadedTasks,
      renderItem: renderTask,
      emptyText: EMPTY_TEXTS.noLoaded,
    },
    {
      label: 'Unexpected',
      tone: 'error',
      items: unexpectedAwbs,
      renderItem: renderAwb,
      emptyText: EMPTY_TEXTS.noUnexpected,
    },
  ];
  const { items, renderItem, emptyText } = tabs[tabIndex];

  function resetCheck() {
    closeResetDialog();
    setTabIndex(0);
    check.reset();
  }

  return (
    <ScanListScreen
      title={TITLE}
      subtitle={`${loadedTasks.length} of ${formatCount(expectedTasks.length, 'parcel')} loaded`}
      scanner={check.scanner}
      entryTitle="Check"
      emptyText={emptyText}
      list={{
        data: items,
        renderItem,
        keyExtractor: (item) => item.id ?? item,
        ListHeaderComponent: (
          <LoadCheckTabs tabs={tabs} selectedIndex={tabIndex} onSelect={setTabIndex} />
        ),
      }}
    >
      <ActionBar isRow>
        <Button
          title="Start over"
          variant="secondary"
          isDisabled={loadedTasks.length + unexpectedAwbs.length === 0}
          onPress={() => setIsResetRequested(true)}
        />
        <Button title="Done" onPress={() => navigation.goBack()} style={styles.mainAction} />
      </ActionBar>
      {isResetRequested && (
        <Dialog
          icon="refresh"
          title="Start the check over?"
          message="Every parcel will count as missing until you scan it again."
          onDismiss={closeResetDialog}
          actions={[
            { title: 'Clear all scans', variant: 'danger', onPress: resetCheck },
            { title: 'Keep scans', onPress: closeResetDialog },
          ]}
        />
      )}
    </ScanListScreen>
  );
}

export function LoadCheckScreen({ navigation }) {
  const awbsQuery = useAgentQuery(['unexpectedAwbs'], (agent) => agent.stops.getUnexpectedAwbs());
  const workdayQuery = useWorkday();

  if (!awbsQuery.data || !workdayQuery.data) {
    return <LoadingScreen title={TITLE} queries={[awbsQuery, workdayQuery]} />;
  }
  return (
    <LoadChecker
      navigation={navigation}
      tasks={workdayQuery.data.tasks}
      scannedUnexpectedAwbs={awbsQuery.data}
    />
  );
}
