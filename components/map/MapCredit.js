import { Pressable, StyleSheet, Text } from 'react-native';

import { useOpenLink } from '../../hooks/useOpenLink';
import { applyOpacity, colors, radius, sizes, spacing, typography } from '../../styles';

const LICENCE_URL = 'https://www.openstreetmap.org/copyright';

/** Sits on the right, because Apple and Google draw their own logo on the left. */
export default function MapCredit({ bottom }) {
  const openLink = useOpenLink();
  return (
    <Pressable
      accessibilityRole="link"
      onPress={() => openLink(LICENCE_URL)}
      style={({ pressed }) => [styles.link, { bottom }, pressed && styles.pressed]}
    >
      <Text maxFontSizeMultiplier={1.3} style={styles.text}>
        © OpenStreetMap contributors
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: {
    position: 'absolute',
    right: 0,
    minHeight: sizes.touchTarget,
    justifyContent: 'flex-end',
    padding: spacing.xs,
  },
  pressed: { opacity: 0.6 },
  text: {
    ...typography.caption,
    fontSize: 10,
    color: colors.textMuted,
    backgroundColor: applyOpacity(colors.mapLand, 0.8),
    borderRadius: radius.tag,
    paddingHorizontal: spacing.xs,
    overflow: 'hidden',
  },
});
