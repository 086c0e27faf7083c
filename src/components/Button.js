import { ActivityIndicator, StyleSheet } from 'react-native';

import { RADII, SIZES } from '../styles/theme';
import { useColors } from '../styles/themedStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surface', foreground: 'primary', border: 'border' },
  danger: { background: 'danger', foreground: 'onDanger' },
  dangerTonal: { background: 'errorContainer', foreground: 'error' },
  accent: { background: 'accent', foreground: 'onAccent' },
  text: { foreground: 'primary' },
};

export function Button({
  title,
  label = title,
  icon,
  variant = 'primary',
  isLoading = false,
  isDisabled = false,
  onPress,
  style,
}) {
  const colors = useColors();
  const { background, foreground, border } = VARIANTS[variant];
  const isText = variant === 'text';

  return (
    <Touchable
      label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        !isText && styles.filled,
        { backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {!isLoading && icon && <Icon name={icon} color={foreground} />}
      <AppText
        variant={isText ? 'bodyStrong' : 'title'}
        color={foreground}
        isCentered
        style={styles.title}
      >
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  filled: {
    minHeight: SIZES.control,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADII.control,
  },
  disabled: { opacity: 0.45 },
  title: { flexShrink: 1 },
});
