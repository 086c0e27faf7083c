import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { SIZES, TYPOGRAPHY } from '../styles/theme';
import { useColors } from '../styles/themedStyles';
import { AppText } from './AppText';
import { Field, useControlStyles } from './Field';
import { Icon } from './Icon';

/** Other props, `ref` included, go to the TextInput. */
export function TextField({
  name,
  label,
  isLabelHidden,
  labelAccessory,
  error,
  hint,
  icon,
  prefix,
  trailing,
  style,
  inputStyle,
  ...inputProps
}) {
  const colors = useColors();
  const controlStyles = useControlStyles();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <Field
      name={name}
      label={isLabelHidden ? null : label}
      labelAccessory={labelAccessory}
      error={error}
      hint={hint}
      style={style}
    >
      <View
        style={[
          controlStyles.box,
          isFocused && controlStyles.focused,
          error && controlStyles.invalid,
        ]}
      >
        {icon && <Icon name={icon} color="textVariant" />}
        {Boolean(prefix) && (
          <AppText variant="input" style={[styles.prefix, inputStyle]}>
            {prefix}
          </AppText>
        )}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textVariant}
          cursorColor={colors.primary}
          disableFullscreenUI
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            { color: colors.text },
            inputStyle,
          ]}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    ...TYPOGRAPHY.input,
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.control - 2,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, paddingVertical: 12, textAlignVertical: 'top' },
  prefix: { marginRight: -8 },
});
