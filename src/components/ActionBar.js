import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { CENTERED_COLUMN, SIZES } from '../styles/theme';
import { createThemedStyles } from '../styles/themedStyles';

/** Keeps a screen's main action above the system inset and the keyboard. */
export function ActionBar({ isRow, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // In a short window the raised bar would cover the field that is being edited.
  const isSticky = !useIsShortWindow();

  return (
    // The keyboard's height includes the bottom inset.
    <KeyboardStickyView enabled={isSticky} offset={{ opened: insets.bottom }}>
      <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
        <View style={[styles.content, isRow && styles.row]}>{children}</View>
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  content: { ...CENTERED_COLUMN, gap: 10, padding: SIZES.gutter },
  row: { flexDirection: 'row' },
}));
