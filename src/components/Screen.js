import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '../styles/themedStyles';

/** Applies the side insets. Header applies the top one, and the last child the bottom one. */
export function Screen({ background = 'background', children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();

  return (
    <View
      style={{
        flex: 1,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        backgroundColor: colors[background],
      }}
    >
      {children}
    </View>
  );
}
