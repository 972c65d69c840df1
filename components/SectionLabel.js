import { StyleSheet } from 'react-native';
import { spacing } from '../styles';
import Text from './Text';

export default function SectionLabel({ style, ...textProps }) {
  return (
    <Text role="heading" variant="overline" muted style={[styles.label, style]} {...textProps} />
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.sm },
});
