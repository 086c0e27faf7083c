import { View } from 'react-native';

import { CENTERED_COLUMN, RADII, SIZES } from '../styles/theme';
import { createThemedStyles } from '../styles/themedStyles';
import { Card } from './Card';

export function Skeleton({ rowCount = 4, style }) {
  const styles = useStyles();

  return (
    <View accessible role="progressbar" aria-label="Loading" style={[styles.list, style]}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <View style={styles.circle} />
          <View style={styles.lines}>
            <View style={[styles.line, { width: '55%' }]} />
            <View style={[styles.line, { width: '85%' }]} />
            <View style={[styles.line, { width: '35%' }]} />
          </View>
        </Card>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { ...CENTERED_COLUMN, flexGrow: 1, gap: 8, padding: SIZES.gutter },
  row: { flexDirection: 'row', gap: 12 },
  circle: { width: 32, height: 32, borderRadius: RADII.round, backgroundColor: colors.border },
  lines: { flex: 1, gap: 10 },
  line: { height: 12, borderRadius: RADII.round, backgroundColor: colors.border },
}));
