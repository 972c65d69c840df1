import { StyleSheet, View } from 'react-native';

import { radius, sizes, spacing } from '../../styles';
import Skeleton from '../Skeleton';
import SkeletonRows from '../SkeletonRows';

/** The placeholder of a map above a list of stops. */
export default function CrawlSkeleton() {
  return (
    <View style={styles.skeleton}>
      <Skeleton width="100%" height={190} borderRadius={radius.card} />
      <Skeleton width="100%" height={sizes.touchTarget} borderRadius={radius.pill} />
      <SkeletonRows count={3} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
