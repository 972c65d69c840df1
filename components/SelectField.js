import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, spacing } from '../styles';
import Text from './Text';
import Touchable from './Touchable';

/** Looks like a TextField and opens a picker. */
export default function SelectField({ label, value, placeholder, icon: Icon, onPress, style }) {
  return (
    <View style={[styles.container, style]}>
      <Text variant="smallStrong" muted aria-hidden>
        {label}
      </Text>
      <Touchable
        aria-label={`${label}: ${value ?? placeholder}`}
        style={styles.field}
        onPress={onPress}
      >
        {Icon && <Icon size={sizes.icon} color={colors.textMuted} />}
        <Text muted={!value} style={styles.value}>
          {value ?? placeholder}
        </Text>
        <ChevronDown size={sizes.icon} color={colors.textMuted} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  field: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.input,
    backgroundColor: colors.surface,
  },
  value: { flex: 1 },
});
