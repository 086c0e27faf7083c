import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';

/** `facts` maps each label to its value. */
export function FactsCard({ facts }) {
  return (
    <Card style={styles.card}>
      {Object.entries(facts).map(([label, value]) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.fact}>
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
});
