import { useNavigation } from '@react-navigation/native';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHeaderBackdrop } from '../../hooks/useHeaderBackdrop';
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

const MAP_HEIGHT_RATIO = 0.36;

/**
 * The frame of plain and race mode: a map that scrolls away under a floating header.
 * `inputBottom` is the y among `children` that must stay above the keyboard.
 */
export default function MapLayout({ live, inputBottom, footer, onOpenSheet, children }) {
  const { crawl, myTeam, winnerTeam } = live;
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const mapHeight = Math.round(useWindowDimensions().height * MAP_HEIGHT_RATIO);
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
            padding={{ top: headerBottom + spacing.xl, bottom: 28, left: 72, right: 72 }}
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
        <View style={styles.panel}>{children}</View>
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
    paddingTop: spacing.sm,
    paddingBottom: spacing.xl,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
