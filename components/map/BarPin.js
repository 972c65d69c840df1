import { BAR_KINDS } from '../../constants/barKinds';
import { useServices } from '../../context/ServicesContext';
import KindDisc from './KindDisc';
import { MARKER_LAYERS } from './markerLayers';
import { memoByValue } from './memoByValue';

function BarPin({ bar, onPress }) {
  const { Marker } = useServices().map;
  return (
    <Marker
      point={bar}
      appearanceKey={bar.kind}
      zIndex={MARKER_LAYERS.pin}
      accessibilityLabel={`${bar.name}, ${BAR_KINDS[bar.kind].label}`}
      onPress={onPress && (() => onPress(bar))}
    >
      <KindDisc kind={bar.kind} />
    </Marker>
  );
}

export default memoByValue(BarPin);
