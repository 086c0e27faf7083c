import { View } from 'react-native';

import { addDays } from '../../domain/dates';
import { useFormatters } from '../../hooks/useFormatters';
import { useDevice } from '../../hooks/useServices';
import { useFailureStyles } from '../../styles/failureStyles';
import { AppText } from '../AppText';
import { Field } from '../Field';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const MAX_REATTEMPT_DELAY_DAYS = 30;

function DateOption({ title, icon, isSelected, onPress }) {
  const styles = useFailureStyles();
  const color = isSelected ? 'onPrimary' : 'text';

  return (
    <Touchable
      role="radio"
      label={title}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.dateOption, isSelected && styles.selectedDateOption]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="bodyStrong" color={color}>
        {title}
      </AppText>
    </Touchable>
  );
}

/** `date` is YYYY-MM-DD, or null for no reattempt. */
export function ReattemptDateField({ date, onChange }) {
  const styles = useFailureStyles();
  const { datePicker } = useDevice();
  const { formatDate, getToday } = useFormatters();
  const tomorrow = addDays(getToday(), 1);
  const isPickedDate = date !== null && date !== tomorrow;

  async function pickDate() {
    const pickedDate = await datePicker.open({
      value: date ?? tomorrow,
      minimumDate: tomorrow,
      maximumDate: addDays(getToday(), MAX_REATTEMPT_DELAY_DAYS),
    });
    if (pickedDate) onChange(pickedDate);
  }

  return (
    <Field label="Reattempt date (optional)">
      <View role="radiogroup" aria-label="Reattempt date" style={styles.row}>
        <DateOption title="None" isSelected={date === null} onPress={() => onChange(null)} />
        <DateOption
          title="Tomorrow"
          isSelected={date === tomorrow}
          onPress={() => onChange(tomorrow)}
        />
        <DateOption
          title={isPickedDate ? formatDate(date) : 'Pick a date'}
          icon="calendar-outline"
          isSelected={isPickedDate}
          onPress={pickDate}
        />
      </View>
    </Field>
  );
}
