import { useWindowDimensions } from 'react-native';
import { maxFontScales } from '../styles';

// Both widths are in points at the default text size.
const MIN_REGULAR_WIDTH = 290;
const MIN_TEXT_WIDTH = 105;

/**
 * `isLargeText` is true where the system's text size leaves a row's text too little width beside
 * its icons and accessories. `rowStyle`, for the row, and `textStyle`, for the view around its text,
 * then wrap those onto other lines.
 */
export function useLargeTextLayout() {
  const { width, fontScale } = useWindowDimensions();
  const textScale = Math.min(fontScale, maxFontScales.content);
  if (width / textScale >= MIN_REGULAR_WIDTH) return { isLargeText: false };
  return {
    isLargeText: true,
    rowStyle: { flexWrap: 'wrap' },
    textStyle: { flexBasis: MIN_TEXT_WIDTH * textScale },
  };
}
