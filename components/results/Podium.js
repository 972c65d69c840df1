import { LinearGradient } from 'expo-linear-gradient';
import Crown from 'lucide-react-native/icons/crown';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { applyOpacity, colors, motion, radius, spacing } from '../../styles';
import { formatOrdinal } from '../../utils/format';
import AvatarStack from '../AvatarStack';
import Text from '../Text';

const HEIGHTS_BY_RANK = { 1: 116, 2: 88, 3: 68 };
// On two lines, a longer word would break in the middle.
const MAX_WRAPPED_WORD_LENGTH = 7;

/** The best three of `standings`, with the first in the middle. Tied ranks are equally tall. */
export default function Podium({ standings: [first, second, third] }) {
  return (
    <View style={styles.podium}>
      {[second, first, third].filter(Boolean).map((standing) => (
        <Step key={standing.id} {...standing} />
      ))}
    </View>
  );
}

function Step({ name, rank, color, users, score, isWinner }) {
  const canWrap = name.split(' ').every((word) => word.length <= MAX_WRAPPED_WORD_LENGTH);
  return (
    <Animated.View
      accessible
      aria-label={`${formatOrdinal(rank)}: ${name}, ${score}`}
      entering={FadeInDown.duration(motion.spring).delay((3 - rank) * motion.fade)}
      style={styles.step}
    >
      {isWinner && <Crown size={30} color={colors.points} />}
      <AvatarStack
        users={users}
        max={2}
        size={users.length > 1 ? 34 : 44}
        borderColor={colors.background}
      />
      <Text
        variant="bodyStrong"
        color={color}
        align="center"
        numberOfLines={canWrap ? 2 : 1}
        maxFontSizeMultiplier={1.3}
      >
        {name}
      </Text>
      <LinearGradient
        colors={[applyOpacity(color, 0.4), applyOpacity(color, 0.03)]}
        style={[styles.block, { minHeight: HEIGHTS_BY_RANK[rank] }]}
      >
        <Text variant="largeTitle">{rank}</Text>
        <Text variant="captionStrong" align="center" maxFontSizeMultiplier={1.3}>
          {score}
        </Text>
      </LinearGradient>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  podium: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.md,
  },
  step: { flex: 1, maxWidth: 140, alignItems: 'center', gap: spacing.xs },
  block: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
});
