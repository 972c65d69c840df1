import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../styles';
import Card from './Card';
import Skeleton from './Skeleton';

/** Placeholders in the layout of ListRow. `round` matches rows that start with an avatar. */
export default function SkeletonRows({ count = 4, card = true, round = false }) {
  const Row = card ? Card : View;
  return (
    <View style={styles.rows}>
      {Array.from({ length: count }, (_, index) => (
        <Row key={index} style={[styles.row, !card && styles.plainRow]}>
          <Skeleton width={44} height={44} borderRadius={round ? radius.pill : radius.tile} />
          <View style={styles.lines}>
            <Skeleton width={index % 2 ? '55%' : '72%'} height={14} />
            <Skeleton width="38%" height={12} />
          </View>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  plainRow: { paddingVertical: spacing.sm },
  lines: { flex: 1, gap: spacing.sm },
});
