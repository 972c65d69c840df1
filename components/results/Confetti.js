import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { colors } from '../../styles';

const PIECE_COUNT = 34;
const FALL_DURATION_MS = 1600;
const PIECE_COLORS = [colors.danger, colors.success, colors.points, colors.textAccent];

// Multiples of irrational numbers spread the pieces evenly without forming a visible grid. The
// filter keeps the lower centre clear for a headline.
const PIECES = Array.from({ length: PIECE_COUNT }, (_, index) => ({
  leftRatio: (index * 0.618034) % 1,
  topRatio: ((index + 1) * 0.414214) % 1,
  angle: (index * 67) % 180,
  color: PIECE_COLORS[index % PIECE_COLORS.length],
})).filter(({ leftRatio, topRatio }) => topRatio < 0.3 || Math.abs(leftRatio - 0.5) > 0.3);

/** Falls once over the top `height` points of its parent. Under reduced motion it lies still. */
export default function Confetti({ height }) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: FALL_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);

  return (
    <View aria-hidden style={styles.confetti}>
      {PIECES.map((piece, index) => (
        <Piece key={index} {...piece} height={height} progress={progress} />
      ))}
    </View>
  );
}

function Piece({ leftRatio, topRatio, angle, color, height, progress }) {
  const fallStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: progress.get() * topRatio * height },
      { rotate: `${progress.get() * (angle + 360)}deg` },
    ],
  }));
  return (
    <Animated.View
      style={[styles.piece, { left: `${leftRatio * 100}%`, backgroundColor: color }, fallStyle]}
    />
  );
}

const styles = StyleSheet.create({
  confetti: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', top: 0, width: 5, height: 10, borderRadius: 2, opacity: 0.6 },
});
