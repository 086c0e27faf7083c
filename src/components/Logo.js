import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useColors } from '../styles/themedStyles';

export function Logo() {
  const colors = useColors();

  return (
    <Svg width={76} height={76} viewBox="0 0 76 76">
      <Rect width={76} height={76} rx={18} fill={colors.paper} />
      <Rect x={19} y={13} width={32} height={48} rx={3.5} fill={colors.header} />
      <Rect x={25} y={19} width={20} height={13} rx={1.5} fill={colors.logoPanel} />
      <Circle cx={26} cy={41} r={2.2} fill={colors.paper} />
      <Circle
        cx={50}
        cy={51}
        r={15}
        fill={colors.logoStamp}
        stroke={colors.paper}
        strokeWidth={3}
      />
      <Path
        d="M43.5 51.5l4.5 4.5 8.5-9.5"
        fill="none"
        stroke={colors.paper}
        strokeWidth={3.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
