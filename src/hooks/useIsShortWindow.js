import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WINDOW_HEIGHT = 480;

/** True on a phone in landscape, and in a split screen. */
export function useIsShortWindow() {
  return useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
}
