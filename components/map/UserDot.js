import { useServices } from '../../context/ServicesContext';
import { colors } from '../../styles';
import MarkerDisc from './MarkerDisc';
import { MARKER_LAYERS } from './markerLayers';
import { memoByValue } from './memoByValue';

function UserDot({ point }) {
  const { Marker } = useServices().map;
  return (
    <Marker point={point} zIndex={MARKER_LAYERS.user} accessibilityLabel="Your position">
      <MarkerDisc
        size={18}
        color={colors.position}
        borderColor={colors.text}
        haloColor={colors.position}
      />
    </Marker>
  );
}

export default memoByValue(UserDot);
