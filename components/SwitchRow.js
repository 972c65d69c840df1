import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { colors, motion, radius } from '../styles';
import { playSelectionHaptic } from '../utils/haptics';
import ListRow from './ListRow';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

/** A ListRow that is a switch as a whole, so its touch target is the full width. */
export default function SwitchRow({ value, onValueChange, ...rowProps }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: motion.fade }) }],
  }));

  return (
    <ListRow
      role="switch"
      aria-checked={value}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      {...rowProps}
      right={
        <View style={[styles.track, value && styles.trackOn, rowProps.disabled && styles.disabled]}>
          <Animated.View style={[styles.thumb, value && styles.thumbOn, thumbStyle]} />
        </View>
      }
      onPress={() => {
        playSelectionHaptic();
        onValueChange(!value);
      }}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radius.pill,
    backgroundColor: colors.borderStrong,
  },
  trackOn: { backgroundColor: colors.primary },
  disabled: { opacity: 0.5 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.textMuted,
  },
  thumbOn: { backgroundColor: colors.text },
});
