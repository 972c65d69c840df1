import { formatDuration, formatTime } from './format';

/** "6 min walk", or "about 6 min walk" for a straight-line estimate. */
export function formatWalk({ durationS, isEstimate }) {
  return `${isEstimate ? 'about ' : ''}${formatDuration(Math.max(1, durationS))} walk`;
}

/** "Leave at 21:25", or "Time to go" once `leaveAt` has passed. */
export function formatDeparture(leaveAt, now, timeZone) {
  return Date.parse(leaveAt) <= now ? 'Time to go' : `Leave at ${formatTime(leaveAt, timeZone)}`;
}

/** The projected or actual arrival at a visible stop, in its bar's time zone. */
export function formatArrival({ arrivalAt, bar }) {
  return formatTime(arrivalAt, bar.timeZone);
}

export const isClosedAhead = (stop) => Boolean(stop.isClosedOnArrival) && !stop.isReached;

/** "Arrived 19:05", "20:40 · 45 min" or "20:40 · will be closed" */
export function formatVisit(stop) {
  const arrival = formatArrival(stop);
  if (stop.isReached) return `Arrived ${arrival}`;
  return stop.isClosedOnArrival
    ? `${arrival} · will be closed`
    : `${arrival} · ${stop.minutes} min`;
}

export const listBarIds = (stops) => stops.map((stop) => stop.barId).filter(Boolean);
