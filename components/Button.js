import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, getTint, gradients, radius, shadows, sizes, spacing } from '../styles';
import Text from './Text';
import Touchable from './Touchable';

const LABEL_COLORS = {
  primary: colors.text,
  secondary: colors.text,
  danger: colors.danger,
  text: colors.textAccent,
};

/**
 * `variant`: primary, secondary, danger or text. `compact` is 44 pt high.
 * A non-empty `disabledReason` disables the button and is displayed above it.
 */
export default function Button({
  label,
  icon: Icon,
  variant = 'primary',
  compact = false,
  loading = false,
  disabled = false,
  disabledReason,
  style,
  ...pressableProps
}) {
  const isDisabled = disabled || Boolean(disabledReason);
  const labelColor = isDisabled ? colors.textMuted : LABEL_COLORS[variant];
  const hasGradient = variant === 'primary' && !isDisabled;

  return (
    <View style={[styles.container, style]}>
      {disabledReason ? (
        <Text variant="small" muted align="center">
          {disabledReason}
        </Text>
      ) : null}
      <Touchable
        aria-label={label}
        aria-busy={loading}
        disabled={isDisabled || loading}
        style={[
          styles.button,
          compact && styles.compact,
          isDisabled && variant !== 'text' ? styles.disabled : styles[variant],
        ]}
        {...pressableProps}
      >
        {hasGradient && (
          <LinearGradient
            colors={gradients.primary}
            start={{ x: 0, y: 0.5 }}
            end={{ x: 1, y: 0.5 }}
            style={styles.gradient}
          />
        )}
        <View style={[styles.content, loading && styles.hidden]}>
          {Icon && <Icon size={compact ? 18 : sizes.icon} color={labelColor} />}
          <Text
            variant={compact ? 'smallStrong' : 'button'}
            color={labelColor}
            align="center"
            style={styles.label}
          >
            {label}
          </Text>
        </View>
        {loading && (
          <ActivityIndicator aria-hidden color={labelColor} style={StyleSheet.absoluteFill} />
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  button: {
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  compact: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget },
  primary: { backgroundColor: colors.primary, ...shadows.glow },
  secondary: { backgroundColor: colors.surfaceRaised, borderWidth: 1, borderColor: colors.border },
  danger: {
    backgroundColor: getTint(colors.danger),
    borderWidth: 1,
    borderColor: getTint(colors.danger),
  },
  text: { paddingHorizontal: spacing.sm },
  disabled: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  gradient: { position: 'absolute', inset: 0, borderRadius: radius.pill },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  hidden: { opacity: 0 },
  label: { flexShrink: 1 },
});
