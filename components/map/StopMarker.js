import Check from 'lucide-react-native/icons/check';

import { useServices } from '../../context/ServicesContext';
import { colors } from '../../styles';
import MarkerDisc from './MarkerDisc';
import { MARKER_LAYERS } from './markerLayers';
import { memoByValue } from './memoByValue';

const DOT_SIZE = 12;
const DISCS_BY_STATUS = {
  upcoming: { size: 25, color: colors.primary, borderColor: colors.text },
  current: { size: 32, color: colors.primary, borderColor: colors.text, haloColor: colors.glow },
  done: { size: 25, color: colors.success },
  hidden: { size: 25, color: colors.surfaceRaised, borderColor: colors.textMuted },
};

function StopMarker({ point, number, name, status = 'upcoming', isDot = false }) {
  const { Marker } = useServices().map;
  const label = { upcoming: String(number), current: String(number), hidden: '?' }[status];
  const discLayer = status === 'current' ? MARKER_LAYERS.currentStop : MARKER_LAYERS.stop;
  return (
    <Marker
      point={point}
      appearanceKey={`${number}:${status}:${isDot}`}
      zIndex={isDot ? MARKER_LAYERS.pin : discLayer}
      accessibilityLabel={[`Stop ${number}`, name, status !== 'upcoming' && status]
        .filter(Boolean)
        .join(', ')}
    >
      {isDot ? (
        <MarkerDisc {...DISCS_BY_STATUS[status]} size={DOT_SIZE} />
      ) : (
        <MarkerDisc {...DISCS_BY_STATUS[status]} label={label}>
          <Check size={14} strokeWidth={3} color={colors.textInverse} />
        </MarkerDisc>
      )}
    </Marker>
  );
}

export default memoByValue(StopMarker);
