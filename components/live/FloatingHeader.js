import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from '../../styles';
import BackButton from '../BackButton';

export const FLOATING_HEADER_HEIGHT = sizes.touchTarget + 2 * spacing.sm;

/** A header pinned over scrolling content. `backdropStyle` comes from useHeaderBackdrop. */
export default function FloatingHeader({ back, right, backdropStyle, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <Animated.View style={[styles.backdrop, backdropStyle]} />
      <BackButton kind={back} />
      <View style={styles.content}>{children}</View>
      {right}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  backdrop: {
    position: 'absolute',
    inset: 0,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
  },
  content: { flex: 1, alignItems: 'flex-start' },
});
