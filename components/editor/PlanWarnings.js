import { getErrorMessage } from '../../api/client';
import { MAX_LIVE_HOURS } from '../../constants/crawlLimits';
import { getTotalDurationS, hasReorderedClues } from '../../utils/plan';
import Banner from '../Banner';

/** Reports a route that failed to load or is an estimate, a plan too long, and outdated clues. */
export default function PlanWarnings({ plan, route, routeError, onRetryRoute }) {
  return (
    <>
      {routeError && (
        <Banner
          tone="warning"
          message={`No route yet. ${getErrorMessage(routeError)}`}
          actionLabel="Retry"
          onAction={() => onRetryRoute()}
        />
      )}
      {route?.isEstimate && (
        <Banner message="Dotted walks are estimates, because we have no street map there." />
      )}
      {getTotalDurationS(plan.stops, route?.durationS) > MAX_LIVE_HOURS * 3600 && (
        <Banner
          tone="warning"
          message={`Over the ${MAX_LIVE_HOURS}-hour limit. Plan fewer or shorter stops.`}
        />
      )}
      {hasReorderedClues(plan) && (
        <Banner message="The route changed. Saving updates the directions in drafted clues." />
      )}
    </>
  );
}
