import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../styles';
import Skeleton from '../Skeleton';

export default function LiveSkeleton() {
  return (
    <View style={styles.skeleton}>
      <Skeleton height={190} borderRadius={radius.card} />
      <Skeleton height={32} borderRadius={radius.pill} />
      <Skeleton height={160} borderRadius={radius.card} />
      <Skeleton height={72} borderRadius={radius.card} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
