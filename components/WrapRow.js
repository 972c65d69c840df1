import { StyleSheet, View } from 'react-native';

import { spacing } from '../styles';

/** Lays chips or tags out in lines. */
export default function WrapRow({ style, ...viewProps }) {
  return <View style={[styles.row, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
