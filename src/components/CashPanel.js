import { View } from 'react-native';

import { useFormatters } from '../hooks/useFormatters';
import { RADII, SIZES } from '../styles/theme';
import { createThemedStyles } from '../styles/themedStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';

export function CashPanel({ title, amountMinor }) {
  const styles = useStyles();
  const amount = useFormatters().formatMoney(amountMinor);

  return (
    <View accessible aria-label={`${title}: ${amount}`} style={styles.panel}>
      <Icon name="cash-outline" size={24} color="warning" />
      <AppText variant="title" color="warning" style={styles.title}>
        {title}
      </AppText>
      <AppText variant="display" color="warning">
        {amount}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    padding: SIZES.cardPadding,
    borderRadius: RADII.card,
    backgroundColor: colors.warningContainer,
  },
  title: { flexGrow: 1 },
}));
