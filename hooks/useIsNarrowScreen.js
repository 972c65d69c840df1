import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** True where two buttons fit side by side only with short labels, at the system's text size. */
export function useIsNarrowScreen() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
