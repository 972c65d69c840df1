import { StyleSheet, View } from 'react-native';
import { useLargeTextLayout } from '../hooks/useLargeTextLayout';
import { colors, maxFontScales, radius, sizes, spacing } from '../styles';
import { playSelectionHaptic } from '../utils/haptics';
import Text from './Text';
import Touchable from './Touchable';

/** `options` is `[{ value, label }]`. `label` names the whole control for screen readers. */
export default function SegmentedControl({ label, options, value, onChange, disabled, style }) {
  const { isLargeText } = useLargeTextLayout();
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, isLargeText && styles.wrapping, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            disabled={disabled}
            style={[styles.target, options.length === 2 && !isLargeText && styles.half]}
            onPress={() => {
              playSelectionHaptic();
              onChange(option.value);
            }}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="smallStrong"
                muted={!isSelected}
                numberOfLines={1}
                maxFontSizeMultiplier={maxFontScales.pinned}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.sheet, backgroundColor: colors.surface },
  wrapping: { flexWrap: 'wrap' },
  target: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, padding: spacing.xs },
  half: { width: '50%' },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
  },
  selected: { backgroundColor: colors.primary },
});
