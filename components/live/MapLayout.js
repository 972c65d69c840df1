import { useNavigation } from '@react-navigation/native';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useEffect } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedRef,
  useAnimatedStyle,
  useScrollOffset,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '../../styles';
import { listLegPoints } from '../../utils/liveView';
import BackButton from '../BackButton';
import IconButton from '../IconButton';
import Confetti from '../results/Confetti';
import Screen from '../Screen';
import ElapsedTime from './ElapsedTime';
import LiveHeaderActions from './LiveHeaderActions';
import LiveMap from './LiveMap';
import { TRACK_HEIGHT } from './StopTrack';

const MAP_HEIGHT_RATIO = 0.36;
const HEADER_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

/** The frame of plain and race mode: a map that scrolls away under a floating header. */
export default function MapLayout({ live, footer, onOpenSheet, children }) {
  const { crawl, myTeam, winnerTeam } = live;
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const mapHeight = Math.round(useWindowDimensions().height * MAP_HEIGHT_RATIO);
  const headerBottom = insets.top + HEADER_HEIGHT;
  const panelOffset = mapHeight - headerBottom;

  const scrollRef = useAnimatedRef();
  const scrollOffset = useScrollOffset(scrollRef);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [0, panelOffset], [0, 1], 'clamp'),
  }));

  // The clue and its field need the room that the keyboard leaves.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current.scrollTo({ y: panelOffset + TRACK_HEIGHT }),
    );
    return () => subscription.remove();
  }, [scrollRef, panelOffset]);

  return (
    <Screen underStatusBar scroll={false} padded={false} footer={footer}>
      <Animated.ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
      >
        <View>
          <LiveMap
            live={live}
            interactive={false}
            fitPoints={listLegPoints(live)}
            padding={{ top: headerBottom + spacing.gutter, bottom: 36, left: 72, right: 72 }}
            style={{ height: mapHeight }}
          />
          {myTeam && myTeam === winnerTeam && <Confetti height={mapHeight} />}
          <IconButton
            icon={Maximize2}
            label="Open the map"
            style={styles.expand}
            onPress={() => navigation.navigate('LiveMap', { crawlId: crawl.id })}
          />
        </View>
        <View style={styles.panel}>{children}</View>
      </Animated.ScrollView>
      <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
        <Animated.View style={[styles.backdrop, backdropStyle]} />
        <BackButton kind="down" />
        <View style={styles.time}>
          <ElapsedTime crawl={crawl} stoppedAt={myTeam?.finishedAt} />
        </View>
        <LiveHeaderActions crawlId={crawl.id} onOpenSheet={onOpenSheet} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  backdrop: {
    position: 'absolute',
    inset: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  time: { flex: 1, alignItems: 'flex-start' },
  expand: { position: 'absolute', right: spacing.gutter, bottom: 28 },
  panel: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
