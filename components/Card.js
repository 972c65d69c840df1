import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { applyOpacity, colors, gradients, radius, shadows, spacing } from '../styles';
import Touchable from './Touchable';

/** `variant`: plain, highlight (purple gradient) or glow. Pressable when `onPress` is set. */
export default function Card({ variant = 'plain', padded = true, style, children, ...viewProps }) {
  const Container = viewProps.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, styles[variant], padded && styles.padded, style]}
      {...viewProps}
    >
      {variant === 'highlight' && (
        <LinearGradient
          colors={gradients.highlight}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={styles.gradient}
        />
      )}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  plain: { borderColor: colors.border },
  highlight: { borderColor: applyOpacity(colors.glow, 0.3), zIndex: 0 },
  glow: { borderColor: applyOpacity(colors.glow, 0.5), ...shadows.softGlow },
  padded: { padding: spacing.lg },
  gradient: { position: 'absolute', inset: 0, zIndex: -1 },
});
