import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { applyOpacity, colors, sizes, spacing } from '../../styles';
import BackButton from '../BackButton';
import IconButton from '../IconButton';
import Screen from '../Screen';
import ElapsedTime from './ElapsedTime';
import LiveHeaderActions from './LiveHeaderActions';
import LiveMap from './LiveMap';
import { TRACK_HEIGHT } from './StopTrack';

const MAP_HEIGHT_RATIO = 0.36;
const HEADER_HEIGHT = sizes.touchTarget + 2 * spacing.sm;
const HEADER_FADE = [
  colors.background,
  applyOpacity(colors.background, 0.85),
  applyOpacity(colors.background, 0),
];

/** The frame of plain and race mode: a map that scrolls away under a floating header. */
export default function MapLayout({ live, footer, onOpenSheet, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const scrollRef = useRef(null);
  const mapHeight = Math.round(useWindowDimensions().height * MAP_HEIGHT_RATIO);
  const headerBottom = insets.top + HEADER_HEIGHT;
  const crawlId = live.crawl.id;

  // The clue and its field need the room that the keyboard leaves.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollRef.current.scrollTo({ y: mapHeight - headerBottom + TRACK_HEIGHT }),
    );
    return () => subscription.remove();
  }, [mapHeight, headerBottom]);

  return (
    <View style={styles.screen}>
      <Screen underStatusBar padded={false} scrollRef={scrollRef} footer={footer}>
        <View>
          <LiveMap
            live={live}
            interactive={false}
            padding={{ top: headerBottom + spacing.xl, bottom: 44, left: 72, right: 72 }}
            style={{ height: mapHeight }}
          />
          <IconButton
            icon={Maximize2}
            label="Open the map"
            style={styles.expand}
            onPress={() => navigation.navigate('LiveMap', { crawlId })}
          />
        </View>
        <View style={styles.panel}>{children}</View>
      </Screen>
      <LinearGradient
        colors={HEADER_FADE}
        locations={[0, 0.6, 1]}
        style={[styles.header, { paddingTop: insets.top + spacing.sm }]}
      >
        <BackButton kind="down" />
        <View style={styles.time}>
          <ElapsedTime crawl={live.crawl} stoppedAt={live.myTeam?.finishedAt} />
        </View>
        <LiveHeaderActions crawlId={crawlId} onOpenSheet={onOpenSheet} />
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.gutter,
    pointerEvents: 'box-none',
  },
  time: { flex: 1, alignItems: 'flex-start' },
  expand: { position: 'absolute', right: spacing.gutter, bottom: 40 },
  panel: {
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
