import { View } from 'react-native';

import { RADII, SIZES } from '../styles/theme';
import { createThemedStyles } from '../styles/themedStyles';
import { Touchable } from './Touchable';

/** A card with `onPress` is a button, and takes the props of Touchable. */
export function Card({ style, ...props }) {
  const styles = useStyles();
  const Container = props.onPress ? Touchable : View;

  return <Container style={[styles.card, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    padding: SIZES.cardPadding,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
