import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useRunSheetStyles } from '../../styles/runSheetStyles';
import { SIZES } from '../../styles/theme';
import { AppText } from '../AppText';
import { EmptyState } from '../EmptyState';
import { StatusBarBackdrop } from '../Header';
import { TaskDetail } from '../taskDetail/TaskDetail';

export function DetailPane({ task, isSelecting, onRetried }) {
  const styles = useRunSheetStyles();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.detailPane, { paddingTop: insets.top + SIZES.gutter }]}>
      <StatusBarBackdrop />
      {isSelecting && (
        <EmptyState
          icon="albums-outline"
          title="Bulk delivery"
          message="Tap each parcel that one person is signing for."
        />
      )}
      {!isSelecting && task && (
        <>
          <AppText role="heading" variant="title" color="textVariant" isCentered>
            {task.awb}
          </AppText>
          <TaskDetail key={task.id} task={task} onRetried={() => onRetried(task)} />
        </>
      )}
    </View>
  );
}
