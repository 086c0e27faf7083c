import { StyleSheet, View } from 'react-native';

import { RADII, SIZES } from '../styles/theme';
import { useColors } from '../styles/themedStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `actions` is [{title, onPress}]: the remedies for what the banner reports. */
export function Banner({
  tone = 'warning',
  icon = 'alert-circle-outline',
  title,
  message,
  actions,
}) {
  const colors = useColors();

  return (
    <View style={[styles.banner, { backgroundColor: colors[`${tone}Container`] }]}>
      <View accessible role="alert" aria-live="polite" style={styles.row}>
        <Icon name={icon} size={22} color={tone} />
        <View style={styles.texts}>
          <AppText variant="bodyStrong" color={tone}>
            {title}
          </AppText>
          {Boolean(message) && (
            <AppText variant="caption" color={tone}>
              {message}
            </AppText>
          )}
        </View>
      </View>
      {actions?.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <Touchable
              key={action.title}
              label={action.title}
              onPress={action.onPress}
              style={styles.action}
            >
              <AppText variant="bodyStrong" color={tone} style={styles.actionTitle}>
                {action.title}
              </AppText>
            </Touchable>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SIZES.cardPadding, borderRadius: RADII.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 12 },
  texts: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 24,
    marginTop: -16,
    marginLeft: 34,
  },
  action: { justifyContent: 'center' },
  actionTitle: { textDecorationLine: 'underline' },
});
