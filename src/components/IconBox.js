import { View } from 'react-native';

import { RADII } from '../styles/theme';
import { useColors } from '../styles/themedStyles';
import { Icon } from './Icon';

export function IconBox({ icon, tone = 'success', size = 40, isRound }) {
  const colors = useColors();

  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: isRound ? RADII.round : size * 0.3,
        backgroundColor: colors[`${tone}Container`],
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={icon} size={size / 2} color={tone} />
    </View>
  );
}
