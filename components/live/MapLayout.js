import { useNavigation } from '@react-navigation/native';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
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

const MAP_HEIGHT_RATIO = 0.36;
const HEADER_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

/**
 * The frame of plain and race mode: a map that scrolls away under a floating header.
 * `inputBottom` is the y among `children` that must stay above the keyboard.
 */
export default function MapLayout({ live, inputBottom, footer, onOpenSheet, children }) {
  const { crawl, myTeam, winnerTeam } = live;
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const mapHeight = Math.round(useWindowDimensions().height * MAP_HEIGHT_RATIO);
  const headerBottom = insets.top + HEADER_HEIGHT;
  const panelOffset = mapHeight - headerBottom;

  const scrollRef = useRef(null);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollOffset.set(event.contentOffset.y));
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: interpolate(scrollOffset.get(), [0, panelOffset], [0, 1], 'clamp'),
  }));

  const [viewportHeight, setViewportHeight] = useState(0);
  useEffect(() => {
    if (!inputBottom) return undefined;
    const revealInput = () =>
      scrollRef.current.scrollTo({ y: mapHeight + inputBottom + spacing.sm - viewportHeight });
    // The viewport shrinks before keyboardDidShow on iOS, and after it on Android.
    if (Keyboard.isVisible()) revealInput();
    const subscription = Keyboard.addListener('keyboardDidShow', revealInput);
    return () => subscription.remove();
  }, [mapHeight, inputBottom, viewportHeight]);

  return (
    <Screen underStatusBar scroll={false} padded={false} footer={footer}>
      <Animated.ScrollView
        ref={scrollRef}
        onScroll={handleScroll}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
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
