import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import AddBarRow from '../components/bars/AddBarRow';
import PlaceSearchSheet from '../components/bars/PlaceSearchSheet';
import BarListSheet from '../components/discover/BarListSheet';
import DiscoverMap from '../components/discover/DiscoverMap';
import FilterSheet from '../components/discover/FilterSheet';
import GoNowSheet from '../components/discover/GoNowSheet';
import NoAreaState from '../components/discover/NoAreaState';
import QuickFilters from '../components/discover/QuickFilters';
import SearchBar from '../components/discover/SearchBar';
import { MaxFontScaleContext } from '../context/MaxFontScaleContext';
import { useDiscoverBars } from '../hooks/useDiscoverBars';
import { useDiscoverLayout } from '../hooks/useDiscoverLayout';
import { useSearchCenter } from '../hooks/useSearchCenter';
import { colors, maxFontScales, spacing } from '../styles';
import { countActiveFilters, DEFAULT_FILTERS } from '../utils/barFilters';

export default function DiscoverScreen({ navigation }) {
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [openSheet, setOpenSheet] = useState(null);
  const { center, pinCenter, position, permission, isLocating } = useSearchCenter();
  const { query, mapBars, listBars, origin, now } = useDiscoverBars({ center, position, filters });
  const { controlsTop, topInset, hasQuickFilters, restingListHeight } = useDiscoverLayout({
    isListEmpty: listBars.length === 0 && !query.isPending,
  });

  const closeSheet = () => setOpenSheet(null);
  const openBar = useCallback(
    (bar) => navigation.navigate('BarDetail', { barId: bar.id }),
    [navigation],
  );

  function openAddBar() {
    closeSheet();
    navigation.navigate('AddBar', { lat: origin.lat, lon: origin.lon });
  }

  function selectPlace({ bar, name, lat, lon }) {
    if (bar) openBar(bar);
    else pinCenter({ name, lat, lon });
  }

  return (
    <View style={styles.screen}>
      {center || isLocating ? (
        <>
          <DiscoverMap
            center={center}
            radiusM={filters.radiusM}
            position={position}
            bars={mapBars}
            topInset={topInset}
            style={[styles.map, { marginBottom: restingListHeight }]}
            onChangeCenter={pinCenter}
            onPressBar={openBar}
          />
          <View style={[styles.controls, { top: controlsTop }]}>
            <MaxFontScaleContext value={maxFontScales.pinned}>
              <SearchBar
                placeName={center?.name}
                filterCount={countActiveFilters(filters)}
                onSearch={() => setOpenSheet('search')}
                onOpenFilters={() => setOpenSheet('filters')}
              />
              {hasQuickFilters && (
                <QuickFilters
                  filters={filters}
                  onChange={setFilters}
                  onOpenFilters={() => setOpenSheet('filters')}
                />
              )}
            </MaxFontScaleContext>
          </View>
          <BarListSheet
            restingHeight={restingListHeight}
            topInset={topInset + spacing.xs}
            query={query}
            bars={listBars}
            now={now}
            filters={filters}
            hasLocationNotice={permission === 'undetermined' || (!position && !center?.name)}
            onChangeFilters={setFilters}
            onGoNow={() => setOpenSheet('goNow')}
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
  map: { flex: 1 },
  controls: { position: 'absolute', left: 0, right: 0, gap: spacing.xs, pointerEvents: 'box-none' },
});
