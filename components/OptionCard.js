import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { useLargeTextLayout } from '../hooks/useLargeTextLayout';
import { applyOpacity, colors, spacing } from '../styles';
import { playSelectionHaptic } from '../utils/haptics';
import Card from './Card';
import IconTile from './IconTile';
import Text from './Text';

/** One choice of a radio group. `left` replaces the icon. */
export default function OptionCard({
  title,
  subtitle,
  icon,
  color,
  left,
  selected = false,
  onPress,
  style,
  ...pressableProps
}) {
  const { rowStyle, textStyle } = useLargeTextLayout();
  return (
    <Card
      role="radio"
      aria-checked={selected}
      style={[
        styles.card,
        rowStyle,
        selected && styles.selected,
        pressableProps.disabled && styles.disabled,
        style,
      ]}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      {...pressableProps}
    >
      {icon && <IconTile icon={icon} color={color} size={52} round />}
      {left}
      <View style={[styles.content, textStyle]}>
        <View style={styles.text}>
          <Text variant="bodyStrong">{title}</Text>
          {subtitle ? (
            <Text variant="small" muted>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {selected && <CircleCheck size={24} color={colors.textAccent} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  selected: {
    borderColor: colors.glow,
    backgroundColor: applyOpacity(colors.glow, 0.12),
    boxShadow: `inset 0 0 0 1px ${colors.glow}`,
  },
  disabled: { opacity: 0.5 },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
