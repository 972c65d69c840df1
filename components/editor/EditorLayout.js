import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../styles';
import Chip from '../Chip';
import Screen from '../Screen';
import CollapsibleRoute from './CollapsibleRoute';
import EditorMap from './EditorMap';

// Both heights are in points at the default text size.
const MIN_HEIGHT_TO_PIN_MAP = 760;
const MIN_HEIGHT_TO_SHOW_MAP = 600;
const MIN_STOPS_TO_SHORTEN = 3;

/**
 * The editor's frame, with the map of `stops` and `route`. On a tall screen the map is pinned, so it
 * can be panned and stays in view during a reorder. On a shorter one it scrolls away. On the
 * shortest, or under large text, it starts collapsed, so that the stops are on the first screen.
 */
export default function EditorLayout({
  header,
  stops,
  route,
  isShortening,
  onShorten,
  children,
  ...screenProps
}) {
  const { height, fontScale } = useWindowDimensions();
  const scaledHeight = height / Math.max(1, fontScale);
  const isMapPinned = scaledHeight >= MIN_HEIGHT_TO_PIN_MAP;

  const shortenChip = route && stops.length >= MIN_STOPS_TO_SHORTEN && (
    <Chip icon={WandSparkles} label="Shorten" disabled={isShortening} onPress={onShorten} />
  );
  const RouteView = scaledHeight >= MIN_HEIGHT_TO_SHOW_MAP ? EditorMap : CollapsibleRoute;
  const routeView = stops.length > 0 && (
    <RouteView stops={stops} route={route} isPinned={isMapPinned} action={shortenChip} />
  );

  return (
    <Screen
      {...screenProps}
      padded={false}
      header={
        <>
          {header}
          {isMapPinned && routeView}
        </>
      }
    >
      {!isMapPinned && routeView}
      <View style={styles.content}>{children}</View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
