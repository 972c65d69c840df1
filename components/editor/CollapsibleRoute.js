import MapIcon from 'lucide-react-native/icons/map';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLargeTextLayout } from '../../hooks/useLargeTextLayout';
import { colors, radius, sizes, spacing } from '../../styles';
import { formatCount } from '../../utils/format';
import { formatRouteTotals } from '../../utils/plan';
import IconTile from '../IconTile';
import RouteMap from '../map/RouteMap';
import Text from '../Text';
import Touchable from '../Touchable';

/** The route's totals in one row, which opens the map below it. `action` is a node beside them. */
export default function CollapsibleRoute({ stops, route, action }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { rowStyle, textStyle } = useLargeTextLayout();
  const totals = formatRouteTotals(stops, route);

  return (
    <View style={styles.container}>
      <View style={[styles.row, rowStyle]}>
        <Touchable
          aria-expanded={isExpanded}
          style={[styles.row, styles.toggle, textStyle]}
          onPress={() => setIsExpanded(!isExpanded)}
        >
          <IconTile icon={MapIcon} size={40} />
          <View style={styles.text}>
            <Text variant="smallStrong">
              {totals
                ? `${totals.distance} · ${totals.duration}`
                : formatCount(stops.length, 'stop')}
            </Text>
            <Text variant="captionStrong" color={colors.textAccent}>
              {isExpanded ? 'Hide map' : 'Show map'}
            </Text>
          </View>
        </Touchable>
        {action}
      </View>
      {isExpanded && (
        <RouteMap stops={stops} route={route} interactive={false} style={styles.map} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  toggle: { flex: 1, minHeight: sizes.touchTarget },
  text: { flex: 1 },
  map: { aspectRatio: 1, borderRadius: radius.card },
});
