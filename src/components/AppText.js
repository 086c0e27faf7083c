import { StyleSheet, Text } from 'react-native';

import { TYPOGRAPHY } from '../styles/theme';
import { useColors } from '../styles/themedStyles';

/** `variant` is a key of TYPOGRAPHY, and `color` is a palette token. */
export function AppText({ variant = 'body', color = 'text', isCentered, style, ...textProps }) {
  const colors = useColors();
  // An explicit side keeps a right-to-left name in line with the rows around it.
  const textAlign = isCentered ? 'center' : 'left';

  return (
    <Text
      style={[styles.text, TYPOGRAPHY[variant], { color: colors[color], textAlign }, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // A word that is longer than its container breaks instead of widening it.
  // `flexShrink` is Android's default; a browser's is 1, which would hide overflow in the preview.
  text: { minWidth: 0, maxWidth: '100%', flexShrink: 0 },
});
