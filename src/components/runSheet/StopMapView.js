import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { STATUS_PRESENTATION } from '../../constants/taskPresentation';
import { hasCoordinates } from '../../domain/tasks';
import { useFormatters } from '../../hooks/useFormatters';
import { useDevice } from '../../hooks/useServices';
import { useSyncStatus } from '../../hooks/useStatus';
import { useRunSheetStyles } from '../../styles/runSheetStyles';
import { useColors } from '../../styles/themedStyles';
import { getConsigneeText } from '../../utils/taskText';
import { formatCount } from '../../utils/text';
import { AppText } from '../AppText';
import { EmptyState } from '../EmptyState';
import { Icon } from '../Icon';
import { TaskRow } from './TaskRow';

function getUnavailableState({ isOnline, isConfigured, stopCount }) {
  if (!isOnline) {
    return {
      icon: 'cloud-offline-outline',
      title: 'Map unavailable offline',
      message: 'The list and everything in it still work.',
    };
  }
  if (!isConfigured) {
    return {
      title: 'The map is not set up',
      message: 'Open a shipment and tap Navigate for directions.',
    };
  }
  if (stopCount === 0) {
    return { title: 'No stops to show', message: 'These shipments have no map position.' };
  }
  return null;
}

function MapLegend({ tasks, unmappedCount }) {
  const styles = useRunSheetStyles();
  const statuses = Object.keys(STATUS_PRESENTATION).filter((status) =>
    tasks.some((task) => task.status === status),
  );

  return (
    <View style={styles.legend}>
      {statuses.map((status) => (
        <View key={status} style={styles.legendItem}>
          <Icon name="location" size={16} color={STATUS_PRESENTATION[status].pinColor} />
          <AppText variant="caption">{STATUS_PRESENTATION[status].label}</AppText>
        </View>
      ))}
      {unmappedCount > 0 && (
        <AppText variant="caption" color="warning">
          {`${formatCount(unmappedCount, 'shipment')} without a map position`}
        </AppText>
      )}
    </View>
  );
}

export function StopMapView({ tasks, onOpenTask, onShowList }) {
  const styles = useRunSheetStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { components, maps } = useDevice();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const { formatMoney } = useFormatters();
  const [selectedStopId, setSelectedStopId] = useState(null);
  const selectedTask = tasks.find((task) => task.id === selectedStopId);
  const stops = useMemo(
    () =>
      tasks.filter(hasCoordinates).map((task) => ({
        id: task.id,
        lat: task.lat,
        lng: task.lng,
        color: colors[STATUS_PRESENTATION[task.status].pinColor],
        label: getConsigneeText(task),
      })),
    [tasks, colors],
  );
  const unavailableState = getUnavailableState({
    isOnline,
    isConfigured: maps.isConfigured,
    stopCount: stops.length,
  });

  if (unavailableState) {
    const action = { title: 'Show the list', onPress: onShowList };
    return <EmptyState icon="map-outline" tone="warning" action={action} {...unavailableState} />;
  }

  return (
    <View style={[styles.fill, { marginBottom: insets.bottom }]}>
      <MapLegend tasks={tasks} unmappedCount={tasks.length - stops.length} />
      <components.StopMap
        stops={stops}
        selectedStopId={selectedStopId}
        onSelectStop={setSelectedStopId}
        style={styles.fill}
      />
      {selectedTask && (
        <View style={styles.stopCard}>
          <TaskRow task={selectedTask} formatMoney={formatMoney} onPress={onOpenTask} />
        </View>
      )}
    </View>
  );
}
