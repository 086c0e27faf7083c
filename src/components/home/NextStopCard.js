import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { TYPE_PRESENTATION } from '../../constants/taskPresentation';
import { getCashDueMinor, isOpenTask, isPickup } from '../../domain/tasks';
import { useDistanceTo } from '../../hooks/useDistanceTo';
import { useFormatters } from '../../hooks/useFormatters';
import { useHomeStyles } from '../../styles/homeStyles';
import { getAddressText, getConsigneeText, getPaymentText } from '../../utils/taskText';
import { joinParts } from '../../utils/text';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Chip } from '../Chip';
import { Icon } from '../Icon';
import { ItemCard } from '../ItemCard';

function OpenStopCard({ task }) {
  const styles = useHomeStyles();
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const distance = useDistanceTo(task);
  const chip = isPickup(task)
    ? { label: TYPE_PRESENTATION[task.type].label, tone: TYPE_PRESENTATION[task.type].tone }
    : {
        label: getPaymentText(task, formatMoney),
        tone: getCashDueMinor([task]) > 0 ? 'warning' : 'neutral',
      };

  return (
    <Card
      label={`Next stop, ${getConsigneeText(task)}, ${getAddressText(task)}, ${chip.label}`}
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
      style={styles.nextStop}
    >
      <View style={styles.nextStopTop}>
        <AppText variant="label" color="textVariant">
          {joinParts('Next stop', distance)}
        </AppText>
        <Chip {...chip} />
      </View>
      <View style={styles.identityRow}>
        <View style={styles.fill}>
          <AppText variant="header" numberOfLines={2}>
            {getConsigneeText(task)}
          </AppText>
          <AppText color="textVariant" numberOfLines={2}>
            {getAddressText(task)}
          </AppText>
        </View>
        <View style={styles.nextStopArrow}>
          <Icon name="arrow-forward" size={24} color="onPrimary" />
        </View>
      </View>
    </Card>
  );
}

export function NextStopCard({ tasks }) {
  const navigation = useNavigation();
  const nextTask = tasks.find(isOpenTask);

  if (nextTask) {
    return <OpenStopCard task={nextTask} />;
  }

  return (
    <ItemCard
      icon="checkmark-done"
      title="All stops finished"
      subtitle="Open the day summary to hand over."
      trailing={<Icon name="chevron-forward" color="textVariant" />}
      label="All stops finished, open the day summary"
      onPress={() => navigation.navigate('DaySummary')}
    />
  );
}
