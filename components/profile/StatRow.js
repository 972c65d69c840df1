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
          style={styles.tile}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // A long label widens its tile instead of wrapping.
  tile: { flexBasis: 'auto', minWidth: '20%' },
});
