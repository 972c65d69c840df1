import CloudOff from 'lucide-react-native/icons/cloud-off';
import { isConnectionError } from '../api/client';
import { useIsOnline } from '../hooks/useIsOnline';
import { formatRelativeTime } from '../utils/format';
import Banner from './Banner';

/** States the age of a query's cached data while the device is offline or the query is failing. */
export default function StaleDataBanner({ query, style }) {
  const isOnline = useIsOnline();
  if (query.data === undefined || (isOnline && !query.isError)) return null;

  const cause = !isOnline || isConnectionError(query.error) ? 'No signal.' : "Couldn't refresh.";
  return (
    <Banner
      tone="warning"
      icon={CloudOff}
      message={`${cause} Updated ${formatRelativeTime(query.dataUpdatedAt)}.`}
      actionLabel={isOnline ? 'Retry' : undefined}
      onAction={() => query.refetch()}
      style={style}
    />
  );
}
