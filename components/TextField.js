import { useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import useAnnouncement from '../hooks/useAnnouncement';
import { colors, fonts, maxFontScales, radius, sizes, spacing } from '../styles';
import Text from './Text';

/**
 * `label` is always the accessibility label; `hideLabel` only removes the visible one.
 * `right` is a node inside the field. `showCount` displays the length against `maxLength`.
 */
export default function TextField({
  label,
  hideLabel = false,
  icon: Icon,
  right,
  error,
  hint,
  showCount = false,
  pill = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  // Null outside a sheet. A sheet moves above the keyboard only while it knows the focused input.
  const keyboardState = useBottomSheetInternal(true)?.animatedKeyboardState;
  const message = error || hint;
  useAnnouncement(error);

  function handleFocus(event) {
    const target = event?.nativeEvent.target;
    keyboardState?.set({ ...keyboardState.get(), target });
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    if (keyboardState && keyboardState.get().target === event?.nativeEvent.target) {
      keyboardState.set({ ...keyboardState.get(), target: undefined });
    }
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.container, style]}>
      {!hideLabel && (
        <Text variant="smallStrong" muted aria-hidden>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.field,
          pill && styles.pill,
          isFocused && styles.focused,
          error && styles.invalid,
          right && styles.withAccessory,
        ]}
      >
        {Icon && <Icon size={sizes.icon} color={colors.textMuted} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.textAccent}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={pill ? maxFontScales.pinned : maxFontScales.content}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          onFocus={handleFocus}
          onBlur={handleBlur}
          {...inputProps}
        />
        {right}
      </View>
      {message || showCount ? (
        <View style={styles.messages}>
          <Text
            variant="small"
            role={error ? 'alert' : undefined}
            color={error ? colors.danger : colors.textMuted}
            style={styles.message}
          >
            {message}
          </Text>
          {showCount && (
            <Text variant="small" muted>
              {[...inputProps.value].length}/{inputProps.maxLength}
            </Text>
          )}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.input,
    backgroundColor: colors.surface,
  },
  pill: { borderRadius: radius.pill, borderColor: colors.border },
  focused: { borderColor: colors.glow },
  invalid: { borderColor: colors.danger },
  withAccessory: { paddingRight: 6 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    color: colors.text,
    fontFamily: fonts.medium,
    fontSize: 16,
    // The field's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, paddingVertical: spacing.lg, textAlignVertical: 'top' },
  messages: { flexDirection: 'row', gap: spacing.md },
  message: { flex: 1 },
});
