import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '../styles';

/** A `refreshControl` that spins until `onRefresh` settles, and never for a background refetch. */
export default function PullToRefresh({ onRefresh, ...controlProps }) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.textAccent}
      colors={[colors.textAccent]}
      progressBackgroundColor={colors.surfaceRaised}
      {...controlProps}
    />
  );
}
