import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles';
import Text from './Text';

/**
 * Lays buttons side by side and stacks them when the labels do not fit.
 * `note` is displayed above the row, for example the reason that a button is disabled.
 */
export default function ButtonRow({ note, children, style }) {
  return (
    <View style={[styles.container, style]}>
      {note ? (
        <Text variant="small" muted align="center">
          {note}
        </Text>
      ) : null}
      <View style={styles.row}>
        {Children.toArray(children).map((child) => (
          <View key={child.key} style={styles.cell}>
            {child}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: spacing.md },
  cell: { flexGrow: 1, minWidth: '36%', maxWidth: '100%' },
});
