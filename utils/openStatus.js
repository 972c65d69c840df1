import { formatDuration, formatTime, formatWeekday } from './format';

const MS_PER_HOUR = 3_600_000;
// A time further away than this needs its weekday.
const SAME_NIGHT_MS = 20 * MS_PER_HOUR;

function formatChange(time, timeZone, now) {
  const clockTime = formatTime(time, timeZone);
  return Date.parse(time) - now < SAME_NIGHT_MS
    ? clockTime
    : `${formatWeekday(time, timeZone)} ${clockTime}`;
}

/**
 * Returns the state of `bar` at `now`: open, closingSoon, closed or unknown. A cached bar whose
 * opening time has passed is unknown, because its closing time was never sent.
 */
export function getOpenState({ openStatus, closesAt, opensAt }, now) {
  if (openStatus === 'open' && closesAt) {
    const remainingMs = Date.parse(closesAt) - now;
    if (remainingMs <= 0) return 'closed';
    if (remainingMs < MS_PER_HOUR) return 'closingSoon';
  }
  return openStatus === 'closed' && Date.parse(opensAt) <= now ? 'unknown' : openStatus;
}

/** "Open until 02:00", "Closes in 40 min" or "Opens at 22:00", on the bar's own clock. */
export function formatOpenStatus(bar, now) {
  const { closesAt, opensAt, timeZone } = bar;
  switch (getOpenState(bar, now)) {
    case 'open':
      return closesAt ? `Open until ${formatChange(closesAt, timeZone, now)}` : 'Open now';
    case 'closingSoon':
      return `Closes in ${formatDuration((Date.parse(closesAt) - now) / 1000)}`;
    case 'closed': {
      if (!opensAt) return 'Closed';
      const preposition = Date.parse(opensAt) - now < SAME_NIGHT_MS ? 'at ' : '';
      return `Opens ${preposition}${formatChange(opensAt, timeZone, now)}`;
    }
    default:
      return 'Hours unknown';
  }
}
