import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Button } from './Button';
import { IconBox } from './IconBox';

/** Fills the free space of its parent. `action` is Button props. */
export function EmptyState({ icon, tone = 'success', title, message, action }) {
  return (
    <ScrollView contentContainerStyle={styles.container} keyboardShouldPersistTaps="handled">
      <IconBox icon={icon} tone={tone} size={88} />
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
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 18, padding: 28 },
  texts: { gap: 8, maxWidth: 360 },
  action: { minWidth: 220 },
});
