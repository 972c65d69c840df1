import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../styles';
import { useIsShortScreen } from './useIsShortScreen';

const ONE_ROW_LIST_HEIGHT = 148;
const RESTING_LIST_RATIO = 0.345;
// An empty or failed list needs this height to show its action without a drag.
const EMPTY_LIST_HEIGHT = 296;

/**
 * How Discover divides the window. `topInset` is the bottom edge of the controls over the map.
 * Nothing is measured, so the first frame is in its final layout.
 */
export function useDiscoverLayout({ isListEmpty }) {
  const { height } = useWindowDimensions();
  const controlsTop = useSafeAreaInsets().top + spacing.sm;
  // A short screen gives the room of the quick filters, and of all rows but one, to the map.
  const isShort = useIsShortScreen();
  const quickFiltersHeight = isShort ? 0 : spacing.xs + sizes.touchTarget;
  const listHeight = isShort ? ONE_ROW_LIST_HEIGHT : height * RESTING_LIST_RATIO;

  return {
    controlsTop,
    topInset: controlsTop + sizes.control + quickFiltersHeight,
    hasQuickFilters: !isShort,
    restingListHeight: Math.round(Math.max(listHeight, isListEmpty ? EMPTY_LIST_HEIGHT : 0)),
  };
}
