import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, spacing } from '../../styles';
import Card from '../Card';
import Text from '../Text';
import StopBadge, { STOP_BADGE_SIZE } from './StopBadge';

const BADGE_COUNT = 4;
const BADGE_SPACING = 64;
const ARC_HEIGHT = 30;
const WIDTH = (BADGE_COUNT - 1) * BADGE_SPACING + STOP_BADGE_SIZE;
const ARC = `q${BADGE_SPACING / 2} ${-ARC_HEIGHT * 1.8} ${BADGE_SPACING} 0`;

/** Stands in for the map when there is no stop to show: none yet, or all of them hidden. */
export default function RouteArtwork({ title, message, isHidden = false, style }) {
  return (
    <Card variant="highlight" style={[styles.card, style]}>
      <View aria-hidden>
        <Svg width={WIDTH} height={ARC_HEIGHT}>
          <Path
            d={`M${STOP_BADGE_SIZE / 2} ${ARC_HEIGHT}${ARC.repeat(BADGE_COUNT - 1)}`}
            fill="none"
            stroke={colors.routeLine}
            strokeWidth={3}
            strokeLinecap="round"
            strokeDasharray="1 7"
          />
        </Svg>
        <View style={styles.badges}>
          {Array.from({ length: BADGE_COUNT }, (_, index) => (
            <StopBadge key={index} number={index + 1} isHidden={isHidden} />
          ))}
        </View>
      </View>
      <View style={styles.text}>
        <Text variant="subheading" align="center">
          {title}
        </Text>
        <Text variant="small" muted align="center">
          {message}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.xl },
  badges: { flexDirection: 'row', justifyContent: 'space-between' },
  text: { gap: spacing.xs },
});
