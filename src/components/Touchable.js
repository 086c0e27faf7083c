import { Pressable, StyleSheet } from 'react-native';

import { SIZES } from '../styles/theme';

/** The base of every control: a role, a minimum target size and pressed feedback. */
export function Touchable({ role = 'button', label, isDisabled, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZES.touchTarget, minHeight: SIZES.touchTarget },
  pressed: { opacity: 0.7 },
});
