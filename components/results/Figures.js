import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { listFigures } from '../../utils/results';
import StatTile from '../StatTile';

export default function Figures({ results }) {
  return (
    <View style={styles.figures}>
      {listFigures(results).map((figure) => (
        <StatTile key={figure.label} {...figure} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', gap: spacing.sm },
});
