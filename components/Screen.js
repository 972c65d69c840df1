import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MaxFontScaleContext } from '../context/MaxFontScaleContext';
import { colors, maxFontScales, spacing } from '../styles';
import PullToRefresh from './PullToRefresh';

/**
 * The frame of every screen. `header` and `footer` are pinned nodes, and the footer stays above the
 * keyboard. Use `scroll={false}` around a virtualised list or a map, `padded={false}` to drop the
 * gutter and gap, and `underStatusBar` to start the content at the top edge of the display.
 */
export default function Screen({
  header,
  footer,
  scroll = true,
  padded = true,
  underStatusBar = false,
  onRefresh,
  scrollRef,
  contentStyle,
  style,
  children,
}) {
  const insets = useSafeAreaInsets();
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isInsideTabs ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;

  return (
    // Android draws edge to edge and does not resize the window, so both platforms need padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, !underStatusBar && { paddingTop: insets.top }, style]}
    >
      {header}
      {scroll ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
          contentContainerStyle={[
            styles.scrollContent,
            padded && styles.padded,
            { paddingBottom: contentInset + spacing.xl },
            contentStyle,
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View
          style={[
            styles.content,
            padded && styles.padded,
            { paddingBottom: contentInset },
            contentStyle,
          ]}
        >
          {children}
        </View>
      )}
      {footer && (
        <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>
          <MaxFontScaleContext value={maxFontScales.pinned}>{footer}</MaxFontScaleContext>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  padded: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
});
