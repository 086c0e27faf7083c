import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsShortWindow } from '../hooks/useIsShortWindow';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconBox } from './IconBox';

const PADDING = 28;

/** Fills the free space of its parent. `action` is Button props. */
export function EmptyState({ icon, tone = 'success', title, message, action }) {
  const isShortWindow = useIsShortWindow();
  const paddingBottom = Math.max(PADDING, useSafeAreaInsets().bottom);

  return (
    <ScrollView
      contentContainerStyle={[styles.container, { paddingBottom }]}
      keyboardShouldPersistTaps="handled"
    >
      {!isShortWindow && <IconBox icon={icon} tone={tone} size={88} />}
      <View style={styles.texts}>
        <AppText role="heading" variant="header" isCentered>
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText color="textVariant" isCentered>
            {message}
          </AppText>
        )}
      </View>
      {action && <Button {...action} style={styles.action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 18,
    padding: PADDING,
  },
  texts: { gap: 8, maxWidth: 360 },
  action: { minWidth: 220 },
});
