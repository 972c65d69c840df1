import { formatDuration, formatTime, formatWeekday } from './format';

const MINUTES_PER_DAY = 1440;
const MS_PER_MINUTE = 60_000;
const MS_PER_HOUR = 60 * MS_PER_MINUTE;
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

function formatSpan({ startMinute, endMinute }) {
  const formatMinute = (minute) => formatTime(minute * MS_PER_MINUTE, 'UTC');
  if (endMinute === undefined) return `from ${formatMinute(startMinute)}`;
  if (startMinute === 0 && endMinute === MINUTES_PER_DAY) return 'all day';
  return `${formatMinute(startMinute)} – ${formatMinute(endMinute)}`;
}

/** "13:00 – 02:00", "from 18:00" or "all day" for each of a day's opening spans. */
export function formatSpans(spans) {
  return spans.map(formatSpan).join(', ');
}
