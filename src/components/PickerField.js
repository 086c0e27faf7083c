import { Picker } from '@react-native-picker/picker';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Field, useControlStyles } from './Field';
import { Icon } from './Icon';

const NO_VALUE = '';

/** `options` is [{value, label}] with string values. `isInline` puts the label inside the box. */
export function PickerField({
  name,
  label,
  value,
  options,
  placeholder,
  isInline,
  error,
  onChange,
}) {
  const controlStyles = useControlStyles();
  const selectedOption = options.find((option) => option.value === value);

  return (
    <Field name={name} label={isInline ? null : label} error={error}>
      <View>
        <View style={[controlStyles.box, error && controlStyles.invalid]}>
          {isInline && <AppText color="textVariant">{label}</AppText>}
          <AppText
            variant="input"
            color={selectedOption ? 'text' : 'textVariant'}
            style={[styles.value, isInline && styles.inlineValue]}
          >
            {selectedOption?.label ?? placeholder}
          </AppText>
          <Icon name="chevron-down" color="textVariant" />
        </View>
        <Picker
          accessibilityLabel={label}
          prompt={label}
          onFocus={Keyboard.dismiss}
          selectedValue={selectedOption ? value : NO_VALUE}
          onValueChange={(nextValue) => onChange(nextValue === NO_VALUE ? null : nextValue)}
          style={styles.picker}
        >
          {/* Android selects the first item when `selectedValue` matches none. */}
          {placeholder && <Picker.Item label={placeholder} value={NO_VALUE} />}
          {options.map((option) => (
            <Picker.Item key={option.value} label={option.label} value={option.value} />
          ))}
        </Picker>
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: 8 },
  inlineValue: { textAlign: 'right' },
  // The native spinner cannot wrap its text, so it lies over the drawn box and takes the touches.
  // TalkBack skips a view whose opacity is 0.
  picker: { position: 'absolute', width: '100%', height: '100%', opacity: 0.01 },
});
