import CloudOff from 'lucide-react-native/icons/cloud-off';
import { formatRelativeTime } from '../utils/format';
import Banner from './Banner';

/** States the age of a query's cached data while the query is offline or failing. */
export default function StaleDataBanner({ query, style }) {
  const isOffline = query.fetchStatus === 'paused';
  if (query.data === undefined || !(isOffline || query.isError)) return null;

  const cause = isOffline ? 'No signal.' : "Couldn't refresh.";
  return (
    <Banner
      tone="warning"
      icon={CloudOff}
      message={`${cause} Updated ${formatRelativeTime(query.dataUpdatedAt)}.`}
      actionLabel={isOffline ? undefined : 'Retry'}
      onAction={() => query.refetch()}
      style={style}
    />
  );
}
