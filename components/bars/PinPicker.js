import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet, View } from 'react-native';

import { useNearbyBars } from '../../hooks/useBars';
import { colors, maxFontScales, radius, spacing } from '../../styles';
import { getRegionAround } from '../../utils/geo';
import BarClusters from '../map/BarClusters';
import MapCanvas from '../map/MapCanvas';
import Text from '../Text';

const FRAMED_RADIUS_M = 120;
const KNOWN_BARS_RADIUS_M = 500;
const PIN_SIZE = 40;
const NO_BARS = [];

/** A map that moves under a fixed pin, with the known bars. `onChange` receives the pin's point. */
export default function PinPicker({ initialPoint, onChange, style }) {
  const { data } = useNearbyBars({ center: initialPoint, radiusM: KNOWN_BARS_RADIUS_M });
  return (
    <View style={[styles.frame, style]}>
      <MapCanvas
        style={StyleSheet.absoluteFill}
        region={getRegionAround(initialPoint, FRAMED_RADIUS_M)}
        onRegionChange={({ lat, lon }) => onChange({ lat, lon })}
      >
        <BarClusters bars={data?.items ?? NO_BARS} />
      </MapCanvas>
      <View style={styles.hint}>
        <Text variant="captionStrong" align="center" maxFontSizeMultiplier={maxFontScales.pinned}>
          Move the map to pin its door
        </Text>
      </View>
      <View style={styles.pin}>
        <MapPin size={PIN_SIZE} color={colors.text} fill={colors.primary} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.card,
  },
  hint: {
    pointerEvents: 'none',
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    padding: spacing.sm,
    backgroundColor: colors.surfaceRaised,
  },
  // The icon's tip, 2 of its 24 units above its bottom edge, marks the centre.
  pin: { pointerEvents: 'none', marginBottom: PIN_SIZE * (20 / 24) },
});
