import { StyleSheet, View } from 'react-native';
import { colors, getTint, radius } from '../styles';

/** An icon on a tinted square, or on a circle when `round` is set. */
export default function IconTile({
  icon: Icon,
  color = colors.textAccent,
  size = 48,
  round,
  style,
}) {
  const shape = { width: size, height: size, borderRadius: round ? radius.pill : radius.tile };
  return (
    <View style={[styles.tile, shape, { backgroundColor: getTint(color) }, style]}>
      <Icon size={Math.round(size * 0.48)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
