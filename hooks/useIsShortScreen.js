import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 640;

/** True where a screen with a map has to drop secondary controls to leave the map room. */
export function useIsShortScreen() {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
