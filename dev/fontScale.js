import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

function scaleTextStyle({ style, allowFontScaling = true, maxFontSizeMultiplier }, fontScale) {
  if (!allowFontScaling) return style;
  const multiplier = Math.min(fontScale, maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {};
  return [
    style,
    fontSize && { fontSize: fontSize * multiplier },
    lineHeight && { lineHeight: lineHeight * multiplier },
  ];
}

/**
 * Simulates the system's text size, which react-native-web ignores and has no setting for. Call it
 * before the first render, so that every `onLayout` measures the scaled text.
 */
export function installFontScale(fontScale) {
  for (const component of [Text, TextInput]) {
    const { render } = component;
    component.render = (props, ref) =>
      render({ ...props, style: scaleTextStyle(props, fontScale) }, ref);
  }

  // A resize replaces the dimensions object. This listener runs before those of the components.
  const reportFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);
}
