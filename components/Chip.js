import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing } from '../styles';
import { playSelectionHaptic } from '../utils/haptics';
import Text from './Text';
import Touchable from './Touchable';

/**
 * A checkbox when `selected` is a boolean, a button when it is undefined, and static without
 * `onPress`. The pill is 36 pt high inside a 44 pt touch target.
 */
export default function Chip({ label, icon: Icon, selected, onPress, style, ...pressableProps }) {
  const pill = (
    <View style={[styles.pill, selected && styles.selected]}>
      {Icon && <Icon size={16} color={colors.text} />}
      <Text variant="smallStrong" numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
  if (!onPress) return <View style={[styles.target, style]}>{pill}</View>;

  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={label}
      style={[styles.target, pressableProps.disabled && styles.disabled, style]}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      {...pressableProps}
    >
      {pill}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  pill: {
    minHeight: 36,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 3,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceRaised,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1 },
});
