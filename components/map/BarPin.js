import { BAR_KINDS } from '../../constants/barKinds';
import { useServices } from '../../context/ServicesContext';
import { colors } from '../../styles';
import MarkerDisc from './MarkerDisc';
import { MARKER_LAYERS } from './markerLayers';
import { memoByValue } from './memoByValue';

function BarPin({ bar, isSelected = false, onPress }) {
  const { Marker } = useServices().map;
  const { icon: Icon, color, label } = BAR_KINDS[bar.kind];
  return (
    <Marker
      point={bar}
      appearanceKey={`${bar.kind}:${isSelected}`}
      zIndex={isSelected ? MARKER_LAYERS.selected : MARKER_LAYERS.pin}
      accessibilityLabel={`${bar.name}, ${label}`}
      onPress={onPress && (() => onPress(bar))}
    >
      <MarkerDisc
        size={isSelected ? 42 : 34}
        color={color}
        borderColor={isSelected ? colors.text : colors.mapLand}
        haloColor={isSelected ? color : undefined}
      >
        <Icon size={isSelected ? 22 : 17} color={colors.textInverse} />
      </MarkerDisc>
    </Marker>
  );
}

export default memoByValue(BarPin);
