import { StyleSheet, View } from 'react-native';
import { colors, maxFontScales, radius, spacing } from '../styles';
import BackButton from './BackButton';
import Text from './Text';

/** `step` counts from 1. */
export default function WizardHeader({
  step,
  stepCount,
  back = step === 1 ? 'close' : 'back',
  onBack,
}) {
  return (
    <View style={styles.header}>
      <BackButton kind={back} onPress={onBack} />
      <View
        accessible
        role="progressbar"
        aria-label={`Step ${step} of ${stepCount}`}
        style={styles.progress}
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.segment, index < step && styles.reached]} />
        ))}
      </View>
      <Text variant="overline" muted aria-hidden maxFontSizeMultiplier={maxFontScales.pinned}>
        {step} of {stepCount}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  progress: { flex: 1, flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 8, borderRadius: radius.pill, backgroundColor: colors.border },
  reached: { backgroundColor: colors.glow },
});
