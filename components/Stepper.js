import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { fonts, sizes, spacing } from '../styles';
import { playSelectionHaptic } from '../utils/haptics';
import IconButton from './IconButton';
import Text from './Text';

/** The buttons are labelled "Decrease {label}" and "Increase {label}". */
export default function Stepper({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  formatValue = String,
  large = false,
  disabled = false,
  style,
}) {
  const buttonSize = large ? 60 : sizes.touchTarget;

  function changeBy(delta) {
    playSelectionHaptic();
    onChange(Math.min(max, Math.max(min, value + delta)));
  }

  return (
    <View style={[styles.stepper, large && styles.large, style]}>
      <IconButton
        icon={Minus}
        label={`Decrease ${label}`}
        size={buttonSize}
        disabled={disabled || value <= min}
        onPress={() => changeBy(-step)}
      />
      <Text
        variant={large ? 'display' : 'subheading'}
        maxFontSizeMultiplier={large ? 1.3 : 1.5}
        align="center"
        aria-live="polite"
        aria-label={`${label}: ${formatValue(value)}`}
        style={[styles.value, large && styles.largeValue]}
      >
        {formatValue(value)}
      </Text>
      <IconButton
        icon={Plus}
        label={`Increase ${label}`}
        variant="primary"
        size={buttonSize}
        disabled={disabled || value >= max}
        onPress={() => changeBy(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  large: { justifyContent: 'space-between', paddingHorizontal: spacing.lg },
  value: { minWidth: 64, fontVariant: ['tabular-nums'] },
  largeValue: { fontFamily: fonts.bold, fontSize: 64, lineHeight: 76 },
});
