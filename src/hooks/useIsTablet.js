import { useWindowDimensions } from 'react-native';

import { SIZES } from '../styles/theme';

export function useIsTablet() {
  return useWindowDimensions().width >= SIZES.tabletMinWidth;
}
