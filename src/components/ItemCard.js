import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';
import { IconBox } from './IconBox';

/** A list card: an icon, two lines of text, a `trailing` element and optional `children` below. */
export function ItemCard({ icon, tone, title, subtitle, trailing, children, ...cardProps }) {
  return (
    <Card {...cardProps}>
      <View style={styles.row}>
        <IconBox icon={icon} tone={tone} />
        <View style={styles.content}>
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="caption" color="textVariant">
              {subtitle}
            </AppText>
          </View>
          {trailing}
        </View>
      </View>
      {Boolean(children) && <View style={styles.footer}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  texts: { flexGrow: 1, flexBasis: 140 },
  footer: { marginTop: 8 },
});
