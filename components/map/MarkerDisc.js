import { StyleSheet, Text, View } from 'react-native';

import { applyOpacity, colors, sizes, typography } from '../../styles';

/** The round body of a marker, holding `label` or `children`, inside a full-size touch target. */
export default function MarkerDisc({
  size,
  color,
  borderColor = colors.mapLand,
  haloColor,
  haloWidth = 7,
  label,
  children,
}) {
  const haloSize = size + 2 * haloWidth;
  const targetSize = Math.max(sizes.touchTarget, haloSize);
  return (
    // Android sizes a marker's bitmap from its first child, which must not be flattened away.
    <View collapsable={false} style={[styles.center, { width: targetSize, height: targetSize }]}>
      <View
        style={[
          styles.center,
          getCircleStyle(haloSize),
          haloColor && { backgroundColor: applyOpacity(haloColor, 0.25) },
        ]}
      >
        <View style={[styles.disc, getCircleStyle(size), { backgroundColor: color, borderColor }]}>
          {label ? (
            <Text allowFontScaling={false} style={styles.label}>
              {label}
            </Text>
          ) : (
            children
          )}
        </View>
      </View>
    </View>
  );
}

const getCircleStyle = (size) => ({ width: size, height: size, borderRadius: size / 2 });

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
  disc: { alignItems: 'center', justifyContent: 'center', borderWidth: 2 },
  label: { ...typography.captionStrong, color: colors.text },
});
