import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import useAnnouncement from '../../hooks/useAnnouncement';
import { colors, spacing } from '../../styles';
import { formatDate } from '../../utils/format';
import { playSuccessHaptic } from '../../utils/haptics';
import { formatHeadline } from '../../utils/results';
import AvatarStack from '../AvatarStack';
import { FLOATING_HEADER_HEIGHT } from '../live/FloatingHeader';
import Text from '../Text';
import Confetti from './Confetti';
import Glow from './Glow';
import Headline from './Headline';
import Podium from './Podium';
import RouteSketch from './RouteSketch';

export default function ResultsHero({ results, standings }) {
  const { crawl, players } = results;
  const insets = useSafeAreaInsets();
  const headline = formatHeadline(results, standings);
  const hasWinner = standings.some(({ isWinner }) => isWinner);
  const hasPodium = crawl.mode !== 'plain' && standings.length > 1;

  useAnnouncement(`Results. ${headline}`);
  useEffect(() => {
    if (hasWinner) playSuccessHaptic();
  }, [hasWinner]);

  return (
    <View style={{ paddingTop: insets.top + FLOATING_HEADER_HEIGHT }}>
      <Glow />
      {(hasWinner || crawl.mode === 'plain') && <Confetti height={insets.top + 230} />}
      <View style={styles.content}>
        <Text
          variant="overline"
          color={colors.textAccent}
          align="center"
          maxFontSizeMultiplier={1.4}
        >
          {crawl.title}
        </Text>
        <Headline text={headline} align="center" />
        {hasPodium ? (
          <Podium standings={standings} />
        ) : (
          <>
            <View style={styles.players}>
              <AvatarStack users={players.map(({ user }) => user)} max={6} />
              <Text variant="small" muted>
                {formatDate(crawl.startedAt)}
              </Text>
            </View>
            <RouteSketch stops={crawl.stops} height={172} />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter },
  players: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginVertical: spacing.sm,
  },
});
