import { useServices } from '../../context/ServicesContext';
import { colors } from '../../styles';
import MarkerDisc from './MarkerDisc';
import { MARKER_LAYERS } from './markerLayers';
import { memoByValue } from './memoByValue';

// Wide enough to show around a stop's marker when the user is at the stop.
const HALO_WIDTH = 14;

function UserDot({ point }) {
  const { Marker } = useServices().map;
  return (
    <Marker point={point} zIndex={MARKER_LAYERS.user} accessibilityLabel="Your position">
      <MarkerDisc
        size={18}
        color={colors.position}
        borderColor={colors.text}
        haloColor={colors.position}
        haloWidth={HALO_WIDTH}
      />
    </Marker>
  );
}

export default memoByValue(UserDot);
