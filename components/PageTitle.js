import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles';
import Text from './Text';

/** The question of a wizard step, with one line of explanation. */
export default function PageTitle({ title, subtitle }) {
  return (
    <View style={styles.container}>
      <Text role="heading" variant="largeTitle">
        {title}
      </Text>
      {subtitle ? <Text muted>{subtitle}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6, paddingTop: spacing.lg, paddingBottom: spacing.md },
});
