import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors, spacing } from '../styles';
import Text from './Text';

/** The Hopline mark and name. `size` is the mark's height. */
export default function Logo({ size = 34, style }) {
  return (
    <View accessible role="img" aria-label="Hopline" style={[styles.logo, style]}>
      <Svg width={size * 2} height={size} viewBox="0 0 64 32">
        <Path
          d="M6 26C12 -1 26 -1 32 26C38 -1 52 -1 58 26"
          fill="none"
          stroke={colors.routeLine}
          strokeWidth={4}
          strokeLinejoin="round"
        />
        <Circle cx={6} cy={26} r={5.5} fill={colors.text} />
        <Circle cx={32} cy={26} r={5.5} fill={colors.text} />
        <Circle cx={58} cy={26} r={5.5} fill={colors.points} />
      </Svg>
      <Text
        variant="display"
        allowFontScaling={false}
        style={{ fontSize: size * 1.1, lineHeight: size * 1.4 }}
      >
        Hopline
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
