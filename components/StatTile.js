import { StyleSheet } from 'react-native';
import { spacing } from '../styles';
import Card from './Card';
import Text from './Text';

/** A figure above its label. Tiles in one row share its width equally. */
export default function StatTile({ value, label, color, style, ...cardProps }) {
  return (
    <Card
      accessible
      aria-label={`${value} ${label}`}
      padded={false}
      style={[styles.tile, style]}
      {...cardProps}
    >
      <Text variant="heading" color={color} align="center" maxFontSizeMultiplier={1.3}>
        {value}
      </Text>
      <Text variant="caption" muted align="center" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
