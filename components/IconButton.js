import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, sizes } from '../styles';
import CountBadge from './CountBadge';
import Touchable from './Touchable';

/** `label` is the accessibility label. `variant`: raised, primary or plain. */
export default function IconButton({
  icon: Icon,
  label,
  variant = 'raised',
  color = colors.text,
  filled = false,
  size = sizes.touchTarget,
  badgeCount,
  loading = false,
  disabled = false,
  style,
  ...pressableProps
}) {
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[
        styles.button,
        styles[variant],
        { width: size, height: size },
        disabled && styles.disabled,
        style,
      ]}
      {...pressableProps}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        <Icon size={Math.round(size * 0.46)} color={color} fill={filled ? color : 'none'} />
      )}
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  raised: { backgroundColor: colors.surfaceRaised, borderWidth: 1, borderColor: colors.border },
  primary: { backgroundColor: colors.primary },
  plain: {},
  disabled: { opacity: 0.4 },
  badge: { position: 'absolute', top: -4, right: -4 },
});
