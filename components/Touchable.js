import { Pressable, StyleSheet } from 'react-native';

/** A Pressable with the button role and the app's pressed feedback. */
export default function Touchable({ style, role = 'button', ...pressableProps }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
