import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../styles';
import Card from '../Card';
import Text from '../Text';

/** The highlighted card that says what to do now. `right` is a node beside the overline. */
export default function PromptCard({ overline, title, right, message, children }) {
  return (
    <Card variant="highlight" style={styles.card}>
      <View style={styles.overlineRow}>
        <Text variant="overline" color={colors.textAccent} style={styles.overline}>
          {overline}
        </Text>
        {right}
      </View>
      {title ? (
        <Text role="heading" variant="title">
          {title}
        </Text>
      ) : null}
      {message ? <Text muted>{message}</Text> : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  overlineRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  overline: { flexGrow: 1, flexShrink: 1 },
});
