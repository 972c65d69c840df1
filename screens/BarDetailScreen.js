import Heart from 'lucide-react-native/icons/heart';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import BackButton from '../components/BackButton';
import BarActions from '../components/barDetail/BarActions';
import BarFacts from '../components/barDetail/BarFacts';
import BarHeading from '../components/barDetail/BarHeading';
import IconButton from '../components/IconButton';
import BarPin from '../components/map/BarPin';
import MapCanvas from '../components/map/MapCanvas';
import RangeCircle from '../components/map/RangeCircle';
import UserDot from '../components/map/UserDot';
import QueryView from '../components/QueryView';
import Screen from '../components/Screen';
import Skeleton from '../components/Skeleton';
import SkeletonRows from '../components/SkeletonRows';
import { CHECK_IN_RADIUS_M } from '../constants/checkIn';
import { useBar, useListedBar, useSetFavourite } from '../hooks/useBars';
import { usePosition } from '../hooks/usePosition';
import { colors, spacing } from '../styles';
import { getRegionAround } from '../utils/geo';
import { playSelectionHaptic } from '../utils/haptics';

const MAP_HEIGHT_RATIO = 0.22;
// Keeps the map's credit link clear of the buttons above it.
const MIN_MAP_HEIGHT = 100;
const MAP_RADIUS_M = CHECK_IN_RADIUS_M * 1.2;

export default function BarDetailScreen({ route }) {
  const { barId } = route.params;
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const { position } = usePosition();
  const query = useBar(barId);
  const listedBar = useListedBar(barId);
  const detail = query.data;
  const bar = detail?.bar ?? listedBar;
  // The map does not scroll, so it gives way to large text.
  const mapHeight = Math.max(
    MIN_MAP_HEIGHT,
    Math.round((height * MAP_HEIGHT_RATIO) / Math.max(1, fontScale)),
  );

  return (
    <Screen
      underStatusBar
      contentStyle={styles.content}
      onRefresh={query.refetch}
      header={
        <View>
          <MapCanvas
            style={{ height: insets.top + mapHeight }}
            region={bar && getRegionAround(bar, MAP_RADIUS_M)}
            padding={{ top: insets.top }}
            interactive={false}
          >
            <RangeCircle center={bar} radiusM={CHECK_IN_RADIUS_M} />
            <BarPin bar={bar} />
            {position && <UserDot point={position} />}
          </MapCanvas>
          <View style={[styles.buttons, { top: insets.top + spacing.sm }]}>
            <BackButton />
            {detail && <FavouriteButton detail={detail} />}
          </View>
        </View>
      }
      footer={bar && <BarActions bar={bar} lastCheckInAt={detail?.myCheckInTimes[0]} />}
    >
      {bar && <BarHeading bar={bar} position={position} />}
      {!bar && !query.isError && <Skeleton width="60%" height={32} />}
      <QueryView query={query} skeleton={<SkeletonRows count={2} />}>
        {() => <BarFacts detail={detail} />}
      </QueryView>
    </Screen>
  );
}

function FavouriteButton({ detail: { id, isFavourite } }) {
  const favourite = useSetFavourite(id);
  return (
    <IconButton
      icon={Heart}
      label={isFavourite ? 'Remove from favourites' : 'Add to favourites'}
      color={colors.danger}
      filled={isFavourite}
      onPress={() => {
        playSelectionHaptic();
        favourite.mutate(!isFavourite);
      }}
    />
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  content: { paddingTop: spacing.lg },
});
