import { useServices } from '../../context/ServicesContext';
import { colors } from '../../styles';
import MarkerDisc from './MarkerDisc';
import { MARKER_LAYERS } from './markerLayers';
import { memoByValue } from './memoByValue';

function ClusterMarker({ cluster, onPress }) {
  const { Marker } = useServices().map;
  const label = String(cluster.barCount);
  return (
    <Marker
      point={cluster}
      appearanceKey={label}
      zIndex={MARKER_LAYERS.cluster}
      accessibilityLabel={`${label} bars, zoom in`}
      onPress={() => onPress(cluster)}
    >
      <MarkerDisc
        size={28 + 6 * label.length}
        color={colors.primary}
        borderColor={colors.primary}
        haloColor={colors.primary}
        label={label}
      />
    </Marker>
  );
}

export default memoByValue(ClusterMarker);
