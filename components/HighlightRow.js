import { StyleSheet } from 'react-native';
import { spacing } from '../styles';
import Card from './Card';
import ListRow from './ListRow';

/** A ListRow on the highlight gradient, for the one prompt that a screen leads with. */
export default function HighlightRow({ style, ...rowProps }) {
  return (
    <Card variant="highlight" padded={false} style={[styles.card, style]}>
      <ListRow {...rowProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingVertical: 2 },
});
