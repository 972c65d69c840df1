import { View } from 'react-native';
import ErrorState from './ErrorState';
import SkeletonRows from './SkeletonRows';
import StaleDataBanner from './StaleDataBanner';

/**
 * Renders the loading, offline and error states of a react-query result, and `children(data)`
 * once it has data. `inset` is a style for everything that is not `children`.
 */
export default function QueryView({ query, skeleton = <SkeletonRows />, inset, children }) {
  if (query.data !== undefined) {
    return (
      <>
        <StaleDataBanner query={query} style={inset} />
        {children(query.data)}
      </>
    );
  }
  if (query.isError) {
    return <ErrorState error={query.error} onRetry={query.refetch} style={inset} />;
  }
  return (
    <View accessible role="progressbar" aria-label="Loading" style={inset}>
      {skeleton}
    </View>
  );
}
