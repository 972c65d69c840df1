import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import Radar from 'lucide-react-native/icons/radar';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import useAndroidBack from '../../hooks/useAndroidBack';
import { colors, maxFontScales, radius, spacing } from '../../styles';
import { formatCount, formatDate, formatDistance } from '../../utils/format';
import AddBarRow from '../bars/AddBarRow';
import BarRow from '../bars/BarRow';
import Chip from '../Chip';
import ErrorState from '../ErrorState';
import LocationNotice from '../location/LocationNotice';
import SkeletonRows from '../SkeletonRows';
import StaleDataBanner from '../StaleDataBanner';
import Text from '../Text';
import Touchable from '../Touchable';
import NoBarsState from './NoBarsState';

/** The list under the map. It rests at `snapPoints[0]` and opens to `snapPoints[1]`. */
export default function BarListSheet({
  snapPoints,
  query,
  bars,
  now,
  filters,
  hasLocationNotice,
  onChangeFilters,
  onOpenFilters,
  onPressBar,
  onAddBar,
}) {
  const sheetRef = useRef(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleSheet = () => sheetRef.current.snapToIndex(isExpanded ? 0 : 1);
  useAndroidBack(toggleSheet, useIsFocused() && isExpanded);

  // An empty list is final only once its own request has answered, not while another area stands in.
  const hasResult =
    bars.length > 0 || (query.data !== undefined && !query.isPending && !query.isLoadingError);

  function renderEmptyState() {
    if (hasResult) {
      return (
        <NoBarsState
          hasMapData={query.data.hasMapData}
          filters={filters}
          onChangeFilters={onChangeFilters}
          onAddBar={onAddBar}
          style={styles.state}
        />
      );
    }
    if (query.isError) {
      return <ErrorState error={query.error} onRetry={query.refetch} style={styles.state} />;
    }
    return (
      <View accessible role="progressbar" aria-label="Loading">
        <SkeletonRows card={false} />
      </View>
    );
  }

  return (
    <BottomSheet
      ref={sheetRef}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      animateOnMount={false}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backgroundComponent={Background}
      handleComponent={Handle}
      onChange={(index) => setIsExpanded(index > 0)}
    >
      <View style={styles.header}>
        <Touchable aria-expanded={isExpanded} style={styles.title} onPress={toggleSheet}>
          <Text variant="subheading" numberOfLines={1} maxFontSizeMultiplier={maxFontScales.pinned}>
            {bars.length > 0 ? `${formatCount(bars.length, 'bar')} nearby` : 'Bars nearby'}
          </Text>
        </Touchable>
        <Chip
          label={formatDistance(filters.radiusM)}
          aria-label={`Radius: ${formatDistance(filters.radiusM)}`}
          icon={Radar}
          onPress={onOpenFilters}
        />
      </View>
      <BottomSheetFlatList
        data={bars}
        keyExtractor={(bar) => bar.id}
        renderItem={({ item }) => <BarRow bar={item} now={now} onPress={onPressBar} />}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.notices}>
            {hasResult && <StaleDataBanner query={query} />}
            {hasLocationNotice && <LocationNotice purpose="see the bars around you" />}
          </View>
        }
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={
          bars.length > 0 ? (
            <>
              <AddBarRow onPress={onAddBar} />
              <Text variant="caption" muted align="center">
                Map data from {formatDate(getOldestFetchTime(bars))}
              </Text>
            </>
          ) : null
        }
      />
    </BottomSheet>
  );
}

function getOldestFetchTime(bars) {
  return bars.reduce(
    (oldest, { fetchedAt }) => (fetchedAt < oldest ? fetchedAt : oldest),
    bars[0].fetchedAt,
  );
}

function Background({ style }) {
  return <View style={[style, styles.background]} />;
}

function Handle() {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  background: { pointerEvents: 'none', backgroundColor: colors.surface },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.borderStrong,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'stretch',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  title: { flex: 1, justifyContent: 'center' },
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  notices: { gap: spacing.sm },
  state: { flexGrow: 0, gap: spacing.md, paddingVertical: spacing.sm },
});
