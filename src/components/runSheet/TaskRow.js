import { memo } from 'react';
import { View } from 'react-native';

import { STATUS_PRESENTATION } from '../../constants/taskPresentation';
import { getBulkRejection } from '../../domain/bulkDelivery';
import { getCashDueMinor, isOpenTask } from '../../domain/tasks';
import { useRunSheetStyles } from '../../styles/runSheetStyles';
import { getAddressText, getConsigneeText, getPaymentText } from '../../utils/taskText';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { StatusChip } from '../Chip';
import { Icon } from '../Icon';

const SELECT_ACTIONS = [{ name: 'longpress', label: 'Select for bulk delivery' }];

function StopMarker({ task, isSelected }) {
  const styles = useRunSheetStyles();
  const { icon, tone } = STATUS_PRESENTATION[task.status];

  if (isSelected) {
    return (
      <View style={[styles.marker, styles.selectedMarker]}>
        <Icon name="checkmark" color="onPrimary" />
      </View>
    );
  }

  return (
    <View style={styles.marker}>
      {isOpenTask(task) && task.stopNumber ? (
        <AppText variant="label" color="textVariant">
          {task.stopNumber}
        </AppText>
      ) : (
        <Icon name={icon} size={18} color={tone} />
      )}
    </View>
  );
}

/** `isActive` marks the row whose detail is open beside the list. */
export const TaskRow = memo(function TaskRow({
  task,
  isSelected = false,
  isActive,
  formatMoney,
  onPress,
  onLongPress,
}) {
  const styles = useRunSheetStyles();
  const consignee = getConsigneeText(task);
  const address = getAddressText(task);
  const payment = getPaymentText(task, formatMoney);
  const hasCash = getCashDueMinor([task]) > 0;
  const status = STATUS_PRESENTATION[task.status].label;
  const isSelectable = onLongPress && !getBulkRejection([], task);

  return (
    <Card
      label={[consignee, task.awb, address, payment, status].join(', ')}
      aria-selected={isSelected}
      accessibilityActions={isSelectable ? SELECT_ACTIONS : undefined}
      onAccessibilityAction={() => onLongPress(task)}
      onPress={() => onPress(task)}
      onLongPress={onLongPress && (() => onLongPress(task))}
      style={[styles.row, isActive && styles.activeRow, isSelected && styles.selectedRow]}
    >
      <StopMarker task={task} isSelected={isSelected} />
      <View style={styles.fill}>
        <View style={styles.rowLine}>
          <AppText variant="title" numberOfLines={2} style={styles.fill}>
            {consignee}
          </AppText>
          <StatusChip status={task.status} />
        </View>
        <AppText color="textVariant" numberOfLines={2}>
          {address}
        </AppText>
        <View style={[styles.rowLine, styles.wrappingLine]}>
          <AppText variant="caption" color="textVariant" style={styles.awb}>
            {task.awb}
          </AppText>
          <AppText
            variant={hasCash ? 'bodyStrong' : 'caption'}
            color={hasCash ? 'warning' : 'textVariant'}
          >
            {payment}
          </AppText>
        </View>
      </View>
    </Card>
  );
});
