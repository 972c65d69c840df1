import { createContext, useMemo, useRef, useState } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getErrorMessage } from '../api/client';
import { useIsSheetOpen } from '../context/OpenSheetsContext';
import { colors, maxFontScales, radius, shadows, sizes, spacing, typography } from '../styles';
import { playWarningHaptic } from '../utils/haptics';
import { TONES } from './Banner';
import Text from './Text';

export const ToastContext = createContext(null);

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 6000;
// Clears the tab bar or a screen's pinned footer.
const BOTTOM_OFFSET = 80;

export default function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const isSheetOpen = useIsSheetOpen();
  const lastId = useRef(0);

  const toastApi = useMemo(() => {
    function showToast(message, { tone = 'success', actionLabel, onAction } = {}) {
      lastId.current += 1;
      setToast({ id: lastId.current, message, tone, actionLabel, onAction, visible: true });
      AccessibilityInfo.announceForAccessibility(message);
    }
    function showError(error) {
      playWarningHaptic();
      showToast(getErrorMessage(error), { tone: 'danger' });
    }
    function showUndo(message, onUndo) {
      showToast(message, { tone: 'info', actionLabel: 'Undo', onAction: onUndo });
    }
    return { showToast, showError, showUndo };
  }, []);

  function hideToast(id) {
    setToast((current) => (current.id === id ? { ...current, visible: false } : current));
  }

  return (
    <ToastContext value={toastApi}>
      {children}
      <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
        <View style={styles.anchor}>
          {toast && (
            <Toast
              key={toast.id}
              {...toast}
              isAtTop={isSheetOpen}
              onDismiss={() => hideToast(toast.id)}
            />
          )}
        </View>
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

function Toast({ message, tone, actionLabel, onAction, visible, isAtTop, onDismiss }) {
  const insets = useSafeAreaInsets();
  const { icon: Icon, color } = TONES[tone];
  const action = actionLabel && {
    label: actionLabel,
    onPress: () => onAction(),
    labelStyle: typography.smallStrong,
    contentStyle: styles.action,
    maxFontSizeMultiplier: maxFontScales.pinned,
  };

  return (
    <Snackbar
      visible={visible}
      duration={action || tone === 'danger' ? LONG_DURATION_MS : SHORT_DURATION_MS}
      action={action}
      onDismiss={onDismiss}
      // showToast has announced the message on both platforms.
      accessibilityLiveRegion="none"
      style={styles.toast}
      wrapperStyle={isAtTop && { top: insets.top }}
      pointerEvents={action ? 'box-none' : 'none'}
    >
      <View style={styles.content}>
        <Icon size={sizes.icon} color={color} />
        <Text
          variant="smallStrong"
          maxFontSizeMultiplier={maxFontScales.pinned}
          style={styles.message}
        >
          {message}
        </Text>
      </View>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  anchor: { flex: 1, marginBottom: BOTTOM_OFFSET, pointerEvents: 'box-none' },
  toast: {
    marginHorizontal: spacing.gutter,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.card,
    ...shadows.floating,
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: { flex: 1, minWidth: 0 },
  action: { minHeight: sizes.touchTarget },
});
