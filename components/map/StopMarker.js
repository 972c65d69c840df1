import Check from 'lucide-react-native/icons/check';

import { useServices } from '../../context/ServicesContext';
import { colors } from '../../styles';
import MarkerDisc from './MarkerDisc';
import { MARKER_LAYERS } from './markerLayers';
import { memoByValue } from './memoByValue';

const DISCS_BY_STATUS = {
  upcoming: { size: 28, color: colors.primary, borderColor: colors.text },
  current: { size: 34, color: colors.primary, borderColor: colors.text, haloColor: colors.glow },
  done: { size: 28, color: colors.success },
  hidden: { size: 28, color: colors.surfaceRaised, borderColor: colors.textMuted },
};

function StopMarker({ point, number, name, status = 'upcoming' }) {
  const { Marker } = useServices().map;
  const label = { upcoming: String(number), current: String(number), hidden: '?' }[status];
  return (
    <Marker
      point={point}
      appearanceKey={`${number}:${status}`}
      zIndex={status === 'current' ? MARKER_LAYERS.selected : MARKER_LAYERS.stop}
      accessibilityLabel={[`Stop ${number}`, name, status !== 'upcoming' && status]
        .filter(Boolean)
        .join(', ')}
    >
      <MarkerDisc {...DISCS_BY_STATUS[status]} label={label}>
        <Check size={15} strokeWidth={3} color={colors.textInverse} />
      </MarkerDisc>
    </Marker>
  );
}

export default memoByValue(StopMarker);
