import Clock from 'lucide-react-native/icons/clock';
import Footprints from 'lucide-react-native/icons/footprints';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../styles';
import { formatRouteTotals } from '../../utils/plan';
import Chip from '../Chip';
import RouteMap from '../map/RouteMap';

const MIN_OVERLAY_WIDTH = 108;

/** The route, to the right of a column with its totals and the node `action`. */
export default function EditorMap({ stops, route, isPinned, action }) {
  const [overlayWidth, setOverlayWidth] = useState(MIN_OVERLAY_WIDTH);
  const totals = formatRouteTotals(stops, route);
  return (
    <View>
      <RouteMap
        stops={stops}
        route={route}
        padding={stops.length > 1 ? { left: overlayWidth + 2 * spacing.gutter } : undefined}
        interactive={isPinned}
        style={[styles.map, isPinned && styles.pinnedMap]}
      />
      {totals && (
        <View
          style={styles.overlay}
          onLayout={({ nativeEvent }) => setOverlayWidth(nativeEvent.layout.width)}
        >
          <View testID="route-totals" style={styles.totals}>
            <Chip icon={Footprints} label={totals.distance} />
            <Chip icon={Clock} label={totals.duration} />
          </View>
          {action}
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
