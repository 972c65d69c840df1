import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { colors, radius } from '../styles';

const PULSE_DURATION_MS = 800;

/** A placeholder block. Reanimated skips the pulse when the system asks for reduced motion. */
export default function Skeleton({
  width = '100%',
  height = 16,
  borderRadius = radius.tag,
  style,
}) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[
        { width, height, borderRadius, backgroundColor: colors.surfaceRaised },
        pulseStyle,
        style,
      ]}
    />
  );
}
