import Ionicons from '@expo/vector-icons/Ionicons';

import { useColors } from '../styles/themedStyles';

/** Hidden from screen readers: the text or the control beside an icon carries its meaning. */
export function Icon({ name, size = 20, color = 'text', style }) {
  const colors = useColors();

  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
