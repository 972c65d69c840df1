import BottomSheet, { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import Zap from 'lucide-react-native/icons/zap';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MaxFontScaleContext } from '../../context/MaxFontScaleContext';
import useAndroidBack from '../../hooks/useAndroidBack';
import { colors, maxFontScales, radius, sizes, spacing } from '../../styles';
import { formatCount, formatDate } from '../../utils/format';
import AddBarRow from '../bars/AddBarRow';
import BarRow from '../bars/BarRow';
import Button from '../Button';
import ErrorState from '../ErrorState';
import LocationNotice from '../location/LocationNotice';
import SkeletonRows from '../SkeletonRows';
import StaleDataBanner from '../StaleDataBanner';
import Text from '../Text';
import Touchable from '../Touchable';
import NoBarsState from './NoBarsState';

/** The list under the map. It rests at `restingHeight`, and opens to `topInset` below the top. */
export default function BarListSheet({
  restingHeight,
  topInset,
  query,
  bars,
  now,
  filters,
  hasLocationNotice,
  onChangeFilters,
  onGoNow,
  onPressBar,
  onAddBar,
}) {
  const sheetRef = useRef(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const snapPoints = useMemo(() => [restingHeight, '100%'], [restingHeight]);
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
      topInset={topInset}
      enableDynamicSizing={false}
      animateOnMount={false}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backgroundComponent={Background}
      handleComponent={Handle}
      onChange={(index) => setIsExpanded(index > 0)}
    >
      <MaxFontScaleContext value={maxFontScales.pinned}>
        <View style={styles.header}>
          <Touchable aria-expanded={isExpanded} style={styles.title} onPress={toggleSheet}>
            <Text variant="subheading" numberOfLines={2}>
              {bars.length > 0 ? `${formatCount(bars.length, 'bar')} nearby` : 'Bars nearby'}
            </Text>
          </Touchable>
          {bars.length > 0 && <Button label="Go now" icon={Zap} compact onPress={onGoNow} />}
        </View>
      </MaxFontScaleContext>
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
        ListEmptyComponent={
          <MaxFontScaleContext value={maxFontScales.pinned}>
            {renderEmptyState()}
          </MaxFontScaleContext>
        }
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
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.gutter,
  },
  title: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  list: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  notices: { gap: spacing.sm },
  state: { flexGrow: 0, gap: spacing.md, paddingVertical: spacing.sm },
});
