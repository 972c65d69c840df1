import Snowflake from 'lucide-react-native/icons/snowflake';
import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';

import { FREEZE_DURATION_MS } from '../../constants/checkIn';
import { useServerTime } from '../../hooks/useServerTime';
import { applyOpacity, colors, getTint, radius, sizes, spacing } from '../../styles';
import { formatTimer } from '../../utils/format';
import Text from '../Text';

/** The check-in button of a frozen team, with a ring that counts down to `frozenUntil`. */
export default function FrozenButton({ frozenUntil, style }) {
  const remainingMs = Date.parse(frozenUntil) - useServerTime(1000);
  const countdown = formatTimer(remainingMs / 1000);

  return (
    <View
      accessible
      role="button"
      aria-disabled
      aria-label={`Check-in frozen for ${countdown}`}
      style={[styles.button, style]}
    >
      <CircularProgress
        size={36}
        width={3}
        rotation={0}
        lineCap="round"
        fill={(100 * remainingMs) / FREEZE_DURATION_MS}
        tintColor={colors.frozen}
        backgroundColor={applyOpacity(colors.frozen, 0.2)}
      >
        {() => <Snowflake size={18} color={colors.frozen} />}
      </CircularProgress>
      <Text variant="button" color={colors.frozen} style={styles.countdown}>
        {countdown}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: applyOpacity(colors.frozen, 0.4),
    borderRadius: radius.pill,
    backgroundColor: getTint(colors.frozen),
  },
  countdown: { minWidth: 44, fontVariant: ['tabular-nums'] },
});
