import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `trailing` replaces the chevron. Other props go to Touchable. */
export function MenuRow({
  icon,
  iconColor = 'textVariant',
  title,
  note,
  value,
  trailing,
  ...props
}) {
  return (
    <Touchable
      label={[title, note, value].filter(Boolean).join(', ')}
      style={styles.row}
      {...props}
    >
      <Icon name={icon} color={iconColor} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        {Boolean(note) && (
          <AppText variant="caption" color="textVariant">
            {note}
          </AppText>
        )}
      </View>
      {Boolean(value) && <AppText variant="bodyStrong">{value}</AppText>}
      {trailing ?? <Icon name="chevron-forward" size={18} color="textVariant" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 6 },
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6 },
});
