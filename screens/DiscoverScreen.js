import { useCallback, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AddBarRow from '../components/bars/AddBarRow';
import PlaceSearchSheet from '../components/bars/PlaceSearchSheet';
import BarListSheet from '../components/discover/BarListSheet';
import DiscoverMap from '../components/discover/DiscoverMap';
import FilterSheet from '../components/discover/FilterSheet';
import GoNowSheet from '../components/discover/GoNowSheet';
import NoAreaState from '../components/discover/NoAreaState';
import QuickFilters from '../components/discover/QuickFilters';
import SearchBar from '../components/discover/SearchBar';
import { useDiscoverBars } from '../hooks/useDiscoverBars';
import { useSearchCenter } from '../hooks/useSearchCenter';
import { colors, sizes, spacing } from '../styles';
import { countActiveFilters, DEFAULT_FILTERS } from '../utils/barFilters';

const CONTROLS_HEIGHT = spacing.sm + sizes.control + spacing.xs + sizes.touchTarget;
const RESTING_LIST_RATIO = 0.38;
// An empty or failed list needs this height to show its action without a drag.
const STATE_LIST_HEIGHT = 290;

export default function DiscoverScreen({ navigation }) {
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(useWindowDimensions().height);
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [openSheet, setOpenSheet] = useState(null);
  const { center, pinCenter, position, permission, isLocating } = useSearchCenter();
  const { query, mapBars, listBars, origin, now } = useDiscoverBars({ center, position, filters });

  const closeSheet = () => setOpenSheet(null);
  const openBar = useCallback(
    (bar) => navigation.navigate('BarDetail', { barId: bar.id }),
    [navigation],
  );

  // A screen that another covers can lay out at height 0, which is no valid snap point.
  function measureHeight({ nativeEvent: { layout } }) {
    if (layout.height > 0) setHeight(layout.height);
  }

  function openAddBar() {
    closeSheet();
    navigation.navigate('AddBar', { lat: origin.lat, lon: origin.lon });
  }

  function selectPlace({ bar, name, lat, lon }) {
    if (bar) openBar(bar);
    else pinCenter({ name, lat, lon });
  }

  const topInset = insets.top + CONTROLS_HEIGHT;
  const openListHeight = height - topInset - spacing.xs;
  const minListHeight = listBars.length === 0 && !query.isPending ? STATE_LIST_HEIGHT : 0;
  const restingListHeight = Math.max(Math.round(height * RESTING_LIST_RATIO), minListHeight);

  return (
    <View style={styles.screen} onLayout={measureHeight}>
      {center || isLocating ? (
        <>
          <DiscoverMap
            center={center}
            radiusM={filters.radiusM}
            position={position}
            bars={mapBars}
            topInset={topInset}
            style={{ height: height - restingListHeight }}
            onChangeCenter={pinCenter}
            onPressBar={openBar}
            onGoNow={() => setOpenSheet('goNow')}
          />
          <View style={[styles.controls, { top: insets.top + spacing.sm }]}>
            <SearchBar
              placeName={center?.name}
              filterCount={countActiveFilters(filters)}
              onSearch={() => setOpenSheet('search')}
              onOpenFilters={() => setOpenSheet('filters')}
            />
            <QuickFilters filters={filters} onChange={setFilters} />
          </View>
          <BarListSheet
            snapPoints={[restingListHeight, Math.max(openListHeight, restingListHeight + 1)]}
            query={query}
            bars={listBars}
            now={now}
            filters={filters}
            hasLocationNotice={permission === 'undetermined' || (!position && !center?.name)}
            onChangeFilters={setFilters}
            onOpenFilters={() => setOpenSheet('filters')}
            onPressBar={openBar}
            onAddBar={openAddBar}
          />
        </>
      ) : (
        <NoAreaState onSearch={() => setOpenSheet('search')} />
      )}
      <PlaceSearchSheet
        visible={openSheet === 'search'}
        title="Search"
        center={center}
        footer={center && <AddBarRow onPress={openAddBar} />}
        onSelect={selectPlace}
        onClose={closeSheet}
      />
      <FilterSheet
        visible={openSheet === 'filters'}
        filters={filters}
        barCount={listBars.length}
        onChange={setFilters}
        onClose={closeSheet}
      />
      <GoNowSheet
        visible={openSheet === 'goNow'}
        origin={origin}
        onStarted={({ id }) =>
          navigation.navigate('LiveCrawl', { crawlId: id, showJoinCode: true })
        }
        onClose={closeSheet}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  controls: { position: 'absolute', left: 0, right: 0, gap: spacing.xs, pointerEvents: 'box-none' },
});
