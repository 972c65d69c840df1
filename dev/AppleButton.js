import { StyleSheet } from 'react-native';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import { colors, radius, sizes } from '../styles';

export default function AppleButton({ onPress, style }) {
  return (
    <Touchable onPress={onPress} style={[styles.button, style]}>
      <Text variant="button" color={colors.black} allowFontScaling={false}>
        Continue with Apple
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
});
