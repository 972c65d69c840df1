import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radius, shadows, spacing } from '../../styles';
import Text from '../Text';

export const CODE_LENGTH = 6;

/** Keeps the first CODE_LENGTH digits of typed or pasted `text`, such as "123 456". */
function extractCode(text) {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH);
}

/** Six boxes under one invisible input, so that paste and the system's autofill work. */
export default function CodeInput({ value, onChange, isInvalid }) {
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);

  return (
    <View>
      <View aria-hidden style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.box,
              isInvalid && styles.invalid,
              isFocused && index === activeIndex && styles.active,
            ]}
          >
            <Text variant="title">{value[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label="Six-digit code"
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance="dark"
        selectionColor={colors.transparent}
        value={value}
        onChangeText={(text) => onChange(extractCode(text))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radius.tile,
    backgroundColor: colors.surface,
  },
  active: { borderWidth: 2, borderColor: colors.glow, ...shadows.softGlow },
  invalid: { borderColor: colors.danger },
  // iOS does not deliver touches to a view with an opacity under 0.01.
  input: { position: 'absolute', inset: 0, color: colors.transparent, opacity: 0.02 },
});
