import Clock from 'lucide-react-native/icons/clock';
import Footprints from 'lucide-react-native/icons/footprints';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../styles';
import { formatDistance, formatDuration } from '../../utils/format';
import { getTotalDurationS } from '../../utils/plan';
import Chip from '../Chip';
import RouteMap from '../map/RouteMap';

const MAP_PADDING = { top: 66, bottom: 34 };
const MIN_STOPS_TO_SHORTEN = 3;

export default function EditorMap({ stops, route, interactive, isShortening, onShorten }) {
  const prefix = route?.isEstimate ? '~' : '';
  return (
    <View>
      <RouteMap
        stops={stops}
        route={route}
        padding={MAP_PADDING}
        interactive={interactive}
        style={styles.map}
      />
      {route && stops.length > 1 && (
        <View style={styles.overlay}>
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
  map: { height: 236, borderBottomWidth: 1, borderBottomColor: colors.border },
  overlay: {
    pointerEvents: 'box-none',
    position: 'absolute',
    top: spacing.xs,
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
  },
  totals: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
