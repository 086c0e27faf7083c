import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';

const MAX_COLUMN_COUNT = 3;

/** `facts` maps each label to its value. */
export function FactsCard({ facts }) {
  const entries = Object.entries(facts);
  const factStyle = [styles.fact, entries.length > MAX_COLUMN_COUNT && styles.halfWidth];

  return (
    <Card style={styles.card}>
      {entries.map(([label, value]) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={factStyle}>
          <AppText variant="caption" color="textVariant">
            {label}
          </AppText>
          <AppText variant="title">{value}</AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, rowGap: 8 },
  fact: { flexGrow: 1 },
  halfWidth: { flexBasis: '40%' },
});
