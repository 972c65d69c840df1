import { useLivePositions } from '../../hooks/useLiveCrawl';
import { useOfflineQueue } from '../../hooks/useOfflineQueue';
import SyncBanner from '../offline/SyncBanner';
import StaleDataBanner from '../StaleDataBanner';

/** One line about the connection: the unsent items, or else the age of the last poll. */
export default function ConnectionBanner({ crawlId }) {
  const query = useLivePositions(crawlId);
  const { pendingItems, refusedItems } = useOfflineQueue();
  const hasItems = pendingItems.length + refusedItems.length > 0;
  return hasItems ? <SyncBanner /> : <StaleDataBanner query={query} />;
}
