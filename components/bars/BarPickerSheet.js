import { useIsFocused, useNavigation } from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { View } from 'react-native';

import { useNearbyBars } from '../../hooks/useBars';
import { usePosition } from '../../hooks/usePosition';
import { useLastCenter } from '../../hooks/useSearchCenter';
import useToast from '../../hooks/useToast';
import { sortByDistance } from '../../utils/barFilters';
import { formatTime } from '../../utils/format';
import EmptyState from '../EmptyState';
import QueryView from '../QueryView';
import SectionLabel from '../SectionLabel';
import Sheet from '../Sheet';
import SkeletonRows from '../SkeletonRows';
import AddBarRow from './AddBarRow';
import BarRow from './BarRow';
import PlaceSearch from './PlaceSearch';

const RADIUS_M = 2000;
const MAX_ROW_COUNT = 30;

/**
 * Picks one bar, by search or from those near `center` (default: the area that Discover shows).
 * `openAt` is a time; nearby bars known to be closed then are left out. A pick calls `onSelect(bar)`
 * and then `onClose()`.
 */
export default function BarPickerSheet({ visible, ...pickerProps }) {
  return visible ? <OpenPicker {...pickerProps} /> : null;
}

function OpenPicker({
  title = 'Add a stop',
  center,
  openAt,
  excludeBarIds = [],
  onSelect,
  onClose,
}) {
  const navigation = useNavigation();
  // The sheet hides while Add a bar is open, and returns with the new bar in its list.
  const isFocused = useIsFocused();
  const { showToast } = useToast();
  const { position } = usePosition();
  const lastCenter = useLastCenter();
  // The area and time are fixed once known, so that the list does not change under the thumb.
  const [area, setArea] = useState(null);
  const [fixedOpenAt] = useState(openAt && new Date(openAt).toISOString());
  const defaultArea = center ?? lastCenter ?? position;
  if (!area && defaultArea) setArea(defaultArea);

  function selectBar(bar) {
    if (excludeBarIds.includes(bar.id)) {
      showToast(`${bar.name} is already on this crawl.`, { tone: 'warning' });
      return;
    }
    onSelect(bar);
    onClose();
  }

  function openAddBar() {
    navigation.navigate('AddBar', { lat: area.lat, lon: area.lon, returnsOnSave: true });
  }

  const addBarRow = area && <AddBarRow onPress={openAddBar} />;
  return (
    <Sheet visible={isFocused} tall title={title} onClose={onClose}>
      <PlaceSearch
        center={area}
        footer={addBarRow}
        onSelect={(place) => (place.bar ? selectBar(place.bar) : setArea(place))}
      >
        {area ? (
          <NearbyBars
            area={area}
            openAt={fixedOpenAt}
            excludeBarIds={excludeBarIds}
            footer={addBarRow}
            onSelect={selectBar}
          />
        ) : (
          <EmptyState
            icon={Search}
            title="Where are you going?"
            message="Search for a bar, or for a town to see the bars there."
          />
        )}
      </PlaceSearch>
    </Sheet>
  );
}

function NearbyBars({ area, openAt, excludeBarIds, footer, onSelect }) {
  const query = useNearbyBars({ center: area, radiusM: RADIUS_M, openAt });
  const heading = area.name ? `Near ${area.name}` : 'Nearby';

  function renderBars({ items }) {
    const bars = items.filter((bar) => !excludeBarIds.includes(bar.id));
    return (
      <View>
        {sortByDistance(bars, area)
          .slice(0, MAX_ROW_COUNT)
          .map((bar) => (
            <BarRow key={bar.id} bar={bar} now={openAt && Date.parse(openAt)} onPress={onSelect} />
          ))}
        {bars.length === 0 && (
          <EmptyState
            icon={MapPinOff}
            title="No more bars around here"
            message="Search for a bar or another area."
          />
        )}
        {footer}
      </View>
    );
  }

  return (
    <>
      <SectionLabel>
        {openAt ? `${heading} · not closed at ${formatTime(openAt, area.timeZone)}` : heading}
      </SectionLabel>
      <QueryView query={query} skeleton={<SkeletonRows card={false} count={6} />}>
        {renderBars}
      </QueryView>
    </>
  );
}
