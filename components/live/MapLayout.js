import { useNavigation } from '@react-navigation/native';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHeaderBackdrop } from '../../hooks/useHeaderBackdrop';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { colors, spacing } from '../../styles';
import { listLegPoints } from '../../utils/liveView';
import IconButton from '../IconButton';
import Confetti from '../results/Confetti';
import Screen from '../Screen';
import ElapsedTime from './ElapsedTime';
import FloatingHeader, { FLOATING_HEADER_HEIGHT } from './FloatingHeader';
import LiveHeaderActions from './LiveHeaderActions';
import LiveMap from './LiveMap';
import MapScrim from './MapScrim';
import StopTrack from './StopTrack';

const MAP_HEIGHT_RATIO = 0.36;
const MIN_MAP_HEIGHT = 264;
// Keeps the stops of the current walk clear of the map credit and the Open the map button.
const MAP_PADDING = { bottom: 46, left: 80, right: 80 };

/**
 * The frame of plain and race mode: a map that scrolls away under a floating header.
 * `inputBottom` is the y among `children` that must stay above the keyboard.
 */
export default function MapLayout({ live, inputBottom, footer, onOpenSheet, children }) {
  const { crawl, myTeam, winnerTeam } = live;
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const mapHeight = Math.max(MIN_MAP_HEIGHT, Math.round(windowHeight * MAP_HEIGHT_RATIO));
  const isSpectator = crawl.mode === 'race' && !myTeam;
  // A short screen has room for the map and the first card only without the stop track.
  const isShortScreen = useIsShortScreen();
  const hasTrack = !isSpectator && !isShortScreen;
  const headerBottom = insets.top + FLOATING_HEADER_HEIGHT;
  const { handleScroll, backdropStyle } = useHeaderBackdrop();
  const scrollRef = useRef(null);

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
            padding={{ ...MAP_PADDING, top: headerBottom + spacing.gutter }}
            style={{ height: mapHeight }}
          />
          <MapScrim height={headerBottom + spacing.md} />
          {myTeam && myTeam === winnerTeam && <Confetti height={mapHeight} />}
          <IconButton
            icon={Maximize2}
            label="Open the map"
            style={styles.expand}
            onPress={() => navigation.navigate('LiveMap', { crawlId: crawl.id })}
          />
        </View>
        <View style={[styles.panel, hasTrack && styles.panelWithTrack]}>
          {hasTrack && <StopTrack stops={live.stops} currentStop={live.currentStop} />}
          {children}
        </View>
      </Animated.ScrollView>
      <FloatingHeader
        back="down"
        backdropStyle={backdropStyle}
        right={<LiveHeaderActions crawlId={crawl.id} onOpenSheet={onOpenSheet} />}
      >
        <ElapsedTime crawl={crawl} stoppedAt={myTeam?.finishedAt} />
      </FloatingHeader>
    </Screen>
  );
}

const styles = StyleSheet.create({
  expand: { position: 'absolute', right: spacing.gutter, bottom: 28 },
  panel: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.xl,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  panelWithTrack: { paddingTop: spacing.sm },
});
