import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';

import { countActiveFilters, DEFAULT_FILTERS, RADIUS_OPTIONS_M } from '../../utils/barFilters';
import { formatDistance } from '../../utils/format';
import EmptyState from '../EmptyState';

/** Why the list is empty, with the step most likely to fill it. */
export default function NoBarsState({ hasMapData, filters, onChangeFilters, onAddBar, style }) {
  const widerRadiusM = RADIUS_OPTIONS_M.find((radiusM) => radiusM > filters.radiusM);
  const addBarProps = { actionLabel: 'Add a bar', actionIcon: MapPinPlus, onAction: onAddBar };

  function getStateProps() {
    if (!hasMapData) {
      return {
        title: 'No map data here yet',
        message: 'Add the bars you know, and plan your night with them.',
        ...addBarProps,
      };
    }
    if (countActiveFilters(filters) > 0) {
      return {
        title: 'No bars match your filters',
        actionLabel: 'Clear filters',
        onAction: () => onChangeFilters({ ...DEFAULT_FILTERS, radiusM: filters.radiusM }),
      };
    }
    if (!widerRadiusM) {
      return { title: `No bars found within ${formatDistance(filters.radiusM)}`, ...addBarProps };
    }
    return {
      title: 'No bars found here — widen the radius.',
      actionLabel: `Widen to ${formatDistance(widerRadiusM)}`,
      onAction: () => onChangeFilters({ ...filters, radiusM: widerRadiusM }),
    };
  }

  return <EmptyState icon={MapPinOff} style={style} {...getStateProps()} />;
}
