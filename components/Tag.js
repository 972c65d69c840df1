import { StyleSheet, View } from 'react-native';
import { colors, getTint, radius, spacing } from '../styles';
import Text from './Text';

/** A small tinted label. `color` is a #RRGGBB token. */
export default function Tag({ label, icon: Icon, color = colors.textAccent, style }) {
  return (
    <View style={[styles.tag, { backgroundColor: getTint(color) }, style]}>
      {Icon && <Icon size={13} color={color} />}
      <Text variant="captionStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.tag,
  },
  label: { flexShrink: 1 },
});
