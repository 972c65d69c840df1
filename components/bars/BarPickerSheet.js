import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useState } from 'react';

import { useNearbyBars } from '../../hooks/useBars';
import { usePosition } from '../../hooks/usePosition';
import { useLastCenter } from '../../hooks/useSearchCenter';
import useToast from '../../hooks/useToast';
import { sortByDistance } from '../../utils/barFilters';
import { formatTime } from '../../utils/format';
import EmptyState from '../EmptyState';
import SectionLabel from '../SectionLabel';
import Sheet from '../Sheet';
import AddBarRow from './AddBarRow';
import BarRow from './BarRow';
import PlaceSearch from './PlaceSearch';
import ResultList from './ResultList';

const RADIUS_M = 2000;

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
    <Sheet visible={isFocused} scroll={false} title={title} onClose={onClose}>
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
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <EmptyState
              icon={Search}
              title="Where are you going?"
              message="Search for a bar, or for a town to see the bars there."
            />
          </BottomSheetScrollView>
        )}
      </PlaceSearch>
    </Sheet>
  );
}

function NearbyBars({ area, openAt, excludeBarIds, footer, onSelect }) {
  const query = useNearbyBars({ center: area, radiusM: RADIUS_M, openAt });
  const heading = area.name ? `Near ${area.name}` : 'Nearby';

  const items = query.data?.items;
  const bars = useMemo(() => sortByDistance(items ?? [], area), [items, area]);

  return (
    <ResultList
      query={query}
      items={bars.filter((bar) => !excludeBarIds.includes(bar.id))}
      renderItem={({ item }) => (
        <BarRow bar={item} now={openAt && Date.parse(openAt)} onPress={onSelect} />
      )}
      header={
        <SectionLabel>
          {openAt ? `${heading} · not closed at ${formatTime(openAt, area.timeZone)}` : heading}
        </SectionLabel>
      }
      empty={
        <EmptyState
          icon={MapPinOff}
          title="No more bars around here"
          message="Search for a bar or another area."
        />
      }
      footer={footer}
    />
  );
}
