import { useState } from 'react';
import { View } from 'react-native';

import { getCashDueMinor } from '../../domain/tasks';
import { useFormatters } from '../../hooks/useFormatters';
import { usePodCaptureStyles } from '../../styles/podCaptureStyles';
import { formatCount, joinParts } from '../../utils/text';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { IconBox } from '../IconBox';
import { Touchable } from '../Touchable';

// A longer list starts collapsed, so that the form stays in view.
const MAX_EXPANDED_TASK_COUNT = 3;

function ParcelRow({ task }) {
  const styles = usePodCaptureStyles();
  const { formatMoney } = useFormatters();
  const dueMinor = getCashDueMinor([task]);

  return (
    <View accessible style={[styles.parcelRow, styles.parcelDivider]}>
      <View style={styles.parcelTexts}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {task.consigneeName}
        </AppText>
        <AppText variant="caption" color="textVariant">
          {joinParts(task.awb, task.pieces > 1 && formatCount(task.pieces, 'piece'))}
        </AppText>
      </View>
      <AppText variant="label" color={dueMinor > 0 ? 'warning' : 'textVariant'}>
        {dueMinor > 0 ? `COD ${formatMoney(dueMinor)}` : 'Prepaid'}
      </AppText>
    </View>
  );
}

/** The parcels that one bulk signature covers. */
export function ParcelList({ tasks }) {
  const styles = usePodCaptureStyles();
  const [isExpanded, setIsExpanded] = useState(tasks.length <= MAX_EXPANDED_TASK_COUNT);
  const title = `Hand over ${formatCount(tasks.length, 'parcel')}`;
  const pieceCount = tasks.reduce((count, task) => count + task.pieces, 0);

  return (
    <Card style={styles.parcelList}>
      <Touchable
        label={title}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={[styles.parcelRow, styles.parcelSummary]}
      >
        <IconBox icon="layers-outline" />
        <View style={styles.parcelTexts}>
          <AppText variant="title">{title}</AppText>
          <AppText variant="caption" color="textVariant">
            {formatCount(pieceCount, 'piece')} in all
          </AppText>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textVariant" />
      </Touchable>
      {isExpanded && tasks.map((task) => <ParcelRow key={task.id} task={task} />)}
    </Card>
  );
}
