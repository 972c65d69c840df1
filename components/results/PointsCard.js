import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../styles';
import { formatSignedNumber } from '../../utils/format';
import { formatPointLine } from '../../utils/results';
import Card from '../Card';
import Text from '../Text';

export default function PointsCard({ total, lines }) {
  return (
    <Card style={styles.card}>
      <View accessible aria-label={`Your points: ${total}`} style={styles.row}>
        <Text variant="bodyStrong">Your points</Text>
        <Text variant="title" color={colors.points}>
          {formatSignedNumber(total)}
        </Text>
      </View>
      {lines.map((line) => (
        <View key={line.reason} accessible style={styles.row}>
          <Text variant="small" muted>
            {formatPointLine(line)}
          </Text>
          <Text variant="small" muted>
            {formatSignedNumber(line.points)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
