import { CHECK_IN_RADIUS_M, MAX_ACCURACY_M } from '../constants/checkIn';
import { formatDistance } from './format';
import { getDistanceM } from './geo';

/** True when `bar` is out of range even allowing for the error of an inaccurate `position`. */
export function isOutOfRange(position, bar) {
  const toleranceM = position.accuracyM > MAX_ACCURACY_M ? position.accuracyM : 0;
  return getDistanceM(position, bar) - toleranceM > CHECK_IN_RADIUS_M;
}

export function formatOutOfRange(position, bar) {
  const distance = formatDistance(getDistanceM(position, bar));
  return `You're ${distance} away. Get within ${formatDistance(CHECK_IN_RADIUS_M)} to check in.`;
}

/** Returns why the sampled `position` cannot check in at `bar`, or null when it can. */
export function getSampleRefusal(position, bar) {
  if (!position) return "We couldn't find your position. Step outside and try again.";
  if (position.accuracyM > MAX_ACCURACY_M) {
    const accuracy = formatDistance(position.accuracyM);
    return `Your position is only accurate to ${accuracy}. Try again from the doorway.`;
  }
  return bar && isOutOfRange(position, bar) ? formatOutOfRange(position, bar) : null;
}

/**
 * Chooses between the crawl's next bar, which is undefined while hidden, and `catchUpBar`, where
 * the group already is and the user has not checked in.
 */
export function selectCheckInBar({ bar, catchUpBar, position }) {
  if (!catchUpBar) return bar;
  if (!position || !isOutOfRange(position, catchUpBar)) return catchUpBar;
  return bar && getDistanceM(position, catchUpBar) < getDistanceM(position, bar) ? catchUpBar : bar;
}
