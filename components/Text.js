import { useContext } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';
import { MaxFontScaleContext } from '../context/MaxFontScaleContext';
import { colors, typography } from '../styles';

// Headings are already large, so they grow less than body text with the system font scale.
const VARIANT_MAX_FONT_SCALES = {
  display: 1.3,
  largeTitle: 1.4,
  title: 1.5,
  heading: 1.7,
  subheading: 1.8,
  lead: 1.8,
};

/** `variant` is a key of `typography`. `muted` is short for `color={colors.textMuted}`. */
export default function Text({
  variant = 'body',
  muted,
  color,
  align = 'left',
  style,
  ...textProps
}) {
  const maxFontScale = useContext(MaxFontScaleContext);
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(VARIANT_MAX_FONT_SCALES[variant] ?? Infinity, maxFontScale)}
      style={[
        typography[variant],
        { color: color ?? (muted ? colors.textMuted : colors.text), textAlign: align },
        styles.direction,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // The interface is English, so a sentence that starts with an Arabic name still runs left to right.
  direction: { writingDirection: 'ltr' },
});
