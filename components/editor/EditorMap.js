import Clock from 'lucide-react-native/icons/clock';
import Footprints from 'lucide-react-native/icons/footprints';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../styles';
import { formatDistance, formatDuration } from '../../utils/format';
import { getTotalDurationS } from '../../utils/plan';
import Chip from '../Chip';
import RouteMap from '../map/RouteMap';

const MIN_OVERLAY_WIDTH = 108;
const MIN_STOPS_TO_SHORTEN = 3;

/** The route, to the right of a column with its totals and Shorten. */
export default function EditorMap({ stops, route, isPinned, isShortening, onShorten }) {
  const [overlayWidth, setOverlayWidth] = useState(MIN_OVERLAY_WIDTH);
  const hasWalk = stops.length > 1;
  const prefix = route?.isEstimate ? '~' : '';
  return (
    <View>
      <RouteMap
        stops={stops}
        route={route}
        padding={hasWalk ? { left: overlayWidth + 2 * spacing.gutter } : undefined}
        interactive={isPinned}
        style={[styles.map, isPinned && styles.pinnedMap]}
      />
      {route && hasWalk && (
        <View
          style={styles.overlay}
          onLayout={({ nativeEvent }) => setOverlayWidth(nativeEvent.layout.width)}
        >
          <View testID="route-totals" style={styles.totals}>
            <Chip icon={Footprints} label={prefix + formatDistance(route.distanceM)} />
            <Chip
              icon={Clock}
              label={prefix + formatDuration(getTotalDurationS(stops, route.durationS))}
            />
          </View>
          {stops.length >= MIN_STOPS_TO_SHORTEN && (
            <Chip icon={WandSparkles} label="Shorten" disabled={isShortening} onPress={onShorten} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: 192, borderBottomWidth: 1, borderBottomColor: colors.border },
  pinnedMap: { height: 236 },
  // The bottom edge clears the map provider's logo.
  overlay: {
    pointerEvents: 'box-none',
    position: 'absolute',
    top: spacing.sm,
    bottom: 32,
    left: spacing.gutter,
    minWidth: MIN_OVERLAY_WIDTH,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
  },
  totals: { alignItems: 'flex-start' },
});
