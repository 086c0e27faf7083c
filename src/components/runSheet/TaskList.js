import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFormatters } from '../../hooks/useFormatters';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useSyncNow } from '../../hooks/useSyncNow';
import { useRunSheetStyles } from '../../styles/runSheetStyles';
import { SIZES } from '../../styles/theme';
import { AppText } from '../AppText';
import { TaskRow } from './TaskRow';

// A reordered list must show its new first stop, not follow the old one.
const SCROLL_ANCHORING = { disabled: true };

export function TaskList({ tasks, selectedTasks, activeTaskId, footnote, onPress, onLongPress }) {
  const styles = useRunSheetStyles();
  const insets = useSafeAreaInsets();
  const { formatMoney } = useFormatters();
  const { syncNow, isSyncing } = useSyncNow();
  const handlePress = useStableCallback(onPress);
  const handleLongPress = useStableCallback(onLongPress);

  return (
    <FlashList
      data={tasks}
      keyExtractor={(task) => task.id}
      renderItem={({ item: task }) => (
        <View style={styles.rowCell}>
          <TaskRow
            task={task}
            isSelected={selectedTasks.includes(task)}
            isActive={task.id === activeTaskId}
            formatMoney={formatMoney}
            onPress={handlePress}
            onLongPress={onLongPress && handleLongPress}
          />
        </View>
      )}
      ListFooterComponent={
        <AppText variant="caption" color="textVariant" isCentered style={styles.footnote}>
          {footnote}
        </AppText>
      }
      refreshing={isSyncing}
      onRefresh={syncNow}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingTop: SIZES.gutter, paddingBottom: insets.bottom }}
    />
  );
}
