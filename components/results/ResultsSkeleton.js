import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../styles';
import Skeleton from '../Skeleton';

export default function ResultsSkeleton() {
  return (
    <View style={styles.skeleton}>
      <Skeleton width="60%" height={40} />
      <View style={styles.podium}>
        {[110, 150, 84].map((height) => (
          <Skeleton key={height} width="31%" height={height} borderRadius={radius.card} />
        ))}
      </View>
      <Skeleton height={66} borderRadius={radius.card} />
      <Skeleton height={140} borderRadius={radius.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center', gap: spacing.md },
  podium: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    marginTop: spacing.xxl,
  },
});
