import { StyleSheet } from 'react-native';

import { colors } from '../../styles';
import { formatOrdinal } from '../../utils/format';
import Text from '../Text';

export default function Rank({ rank, isWinner }) {
  return (
    <Text
      variant="button"
      align="center"
      color={isWinner ? colors.points : colors.textMuted}
      aria-label={formatOrdinal(rank)}
      style={styles.rank}
    >
      {rank}
    </Text>
  );
}

const styles = StyleSheet.create({
  rank: { minWidth: 20 },
});
