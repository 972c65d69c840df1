import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { avatarColors, colors, radius, sizes } from '../../styles';
import { playSelectionHaptic } from '../../utils/haptics';
import Touchable from '../Touchable';

const COLOR_NAMES = ['Teal', 'Yellow', 'Coral', 'Violet', 'Amber', 'Blue', 'Green', 'Pink'];

/** `value` is an index into `avatarColors`. */
export default function AvatarColorPicker({ value, onChange }) {
  return (
    <View role="radiogroup" aria-label="Avatar colour" style={styles.picker}>
      {avatarColors.map((color, index) => (
        <Touchable
          key={color}
          role="radio"
          aria-label={COLOR_NAMES[index]}
          aria-checked={index === value}
          style={[styles.target, index === value && { borderColor: color }]}
          onPress={() => {
            playSelectionHaptic();
            onChange(index);
          }}
        >
          <View style={[styles.swatch, { backgroundColor: color }]}>
            {index === value && <Check size={18} color={colors.textInverse} strokeWidth={3} />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { width: 4 * sizes.touchTarget, flexDirection: 'row', flexWrap: 'wrap' },
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    padding: 3,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: radius.pill,
  },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});
