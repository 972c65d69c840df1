import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { colors, radius } from '../../styles';
import Text from '../Text';
import KindDisc from './KindDisc';
import MarkerDisc from './MarkerDisc';
import { MARKER_LAYERS } from './markerLayers';
import { memoByValue } from './memoByValue';

const MAX_BADGED_BAR_COUNT = 3;

/** A count of bars. A few neighbours keep the pin of one of them, with the count as a badge. */
function ClusterMarker({ cluster, onPress }) {
  const { Marker } = useServices().map;
  const [{ kind }] = cluster.points;
  const label = String(cluster.points.length);
  return (
    <Marker
      point={cluster}
      appearanceKey={`${label}:${kind}`}
      zIndex={MARKER_LAYERS.cluster}
      accessibilityLabel={`${label} bars, zoom in`}
      onPress={() => onPress(cluster)}
    >
      {cluster.points.length <= MAX_BADGED_BAR_COUNT ? (
        <View collapsable={false}>
          <KindDisc kind={kind} />
          <View style={styles.badge}>
            <Text variant="captionStrong" allowFontScaling={false} style={styles.count}>
              {label}
            </Text>
          </View>
        </View>
      ) : (
        <MarkerDisc
          size={28 + 6 * label.length}
          color={colors.primary}
          borderColor={colors.primary}
          haloColor={colors.primary}
          label={label}
        />
      )}
    </Marker>
  );
}

export default memoByValue(ClusterMarker);

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 1,
    right: 1,
    width: 19,
    height: 19,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.mapLand,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  count: { fontSize: 10, lineHeight: 13 },
});
