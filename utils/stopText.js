import { formatDistance, formatDuration, formatTime } from './format';

/** "5 min · 440 m", or "about 8 min · 600 m" for a straight-line estimate. */
export function formatLeg({ durationS, distanceM, isEstimate }) {
  return `${isEstimate ? 'about ' : ''}${formatDuration(durationS)} · ${formatDistance(distanceM)}`;
}

/** "19:00 · 45 min" in the bar's time zone, or "Closed at 19:00". */
export function formatStopSlot({ bar, minutes, arrivalAt, isClosedOnArrival }) {
  const stay = formatDuration(minutes * 60);
  if (!arrivalAt) return stay;
  const time = formatTime(arrivalAt, bar?.timeZone);
  return isClosedOnArrival ? `Closed at ${time}` : `${time} · ${stay}`;
}

/** True when the clocks at the first visible bar differ from the phone's at `startAt`. */
export function isInOtherTimeZone({ stops, startAt }) {
  const timeZone = stops.find((stop) => stop.bar)?.bar.timeZone;
  return formatTime(startAt, timeZone) !== formatTime(startAt);
}
