import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** True where two buttons fit side by side only with short labels. */
export function useIsNarrowScreen() {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
