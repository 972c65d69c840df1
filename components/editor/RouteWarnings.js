import { MAX_LIVE_HOURS } from '../../constants/crawlLimits';
import { getTotalDurationS } from '../../utils/plan';
import { getErrorMessage } from '../../api/client';
import Banner from '../Banner';

/** Says when the route could not be loaded, and when the plan would outlast a live crawl. */
export default function RouteWarnings({ stops, route, error, onRetry }) {
  return (
    <>
      {error && (
        <Banner
          tone="warning"
          message={`No route yet. ${getErrorMessage(error)}`}
          actionLabel="Retry"
          onAction={() => onRetry()}
        />
      )}
      {getTotalDurationS(stops, route?.durationS) > MAX_LIVE_HOURS * 3600 && (
        <Banner
          tone="warning"
          message={`A crawl ends by itself after ${MAX_LIVE_HOURS} hours. Plan fewer or shorter stops.`}
        />
      )}
    </>
  );
}
