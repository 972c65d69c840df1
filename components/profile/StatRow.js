import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles';
import { formatNumber } from '../../utils/format';
import StatTile from '../StatTile';

/** `stats` is `[{ count, noun, color? }]`, with each noun in the singular. */
export default function StatRow({ stats }) {
  return (
    <View style={styles.row}>
      {stats.map(({ count, noun, color }) => (
        <StatTile
          key={noun}
          value={formatNumber(count)}
          label={count === 1 ? noun : `${noun}s`}
          color={color}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
});
