import { getCalendars, getLocales } from 'expo-localization';

const METRES_PER_MILE = 1609.344;
const METRES_PER_FOOT = 0.3048;
const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;

// Constructing an Intl formatter is slow on Hermes, and lists format a value in every row.
const formatters = new Map();

function getFormatter(Formatter, options) {
  const { languageTag } = getLocales()[0];
  const key = JSON.stringify([Formatter === Intl.NumberFormat, languageTag, options]);
  if (!formatters.has(key)) formatters.set(key, new Formatter(languageTag, options));
  return formatters.get(key);
}

// Hermes throws on a zone that the system does not list, such as Europe/Kyiv on an older Android.
function formatInTimeZone(time, options, timeZone) {
  const date = new Date(time);
  try {
    return getFormatter(Intl.DateTimeFormat, { ...options, timeZone }).format(date);
  } catch {
    return getFormatter(Intl.DateTimeFormat, options).format(date);
  }
}

function roundToStep(value, step) {
  return Math.round(value / step) * step;
}

/** Returns the count of local calendar days from `from` to `to`. */
export function countCalendarDays(from, to) {
  const [start, end] = [from, to].map((value) => new Date(value).setHours(0, 0, 0, 0));
  return Math.round((end - start) / MS_PER_DAY);
}

/** "1,250" */
export function formatNumber(value, maximumFractionDigits = 0) {
  return getFormatter(Intl.NumberFormat, { maximumFractionDigits }).format(value);
}

/** "1 stop", "5 stops" */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "1st", "12th", "22nd" */
export function formatOrdinal(rank) {
  const isTeen = Math.floor((rank % 100) / 10) === 1;
  return `${rank}${(!isTeen && ['th', 'st', 'nd', 'rd'][rank % 10]) || 'th'}`;
}

/** "+2", "0", "−1" */
export function formatSignedNumber(value) {
  if (value === 0) return '0';
  return `${value > 0 ? '+' : '−'}${formatNumber(Math.abs(value))}`;
}

/** "120 m" and "1.7 km", or "390 ft" and "1.1 mi" on a phone set to US units. */
export function formatDistance(distanceM) {
  if (getLocales()[0].measurementSystem === 'us') {
    const feet = roundToStep(distanceM / METRES_PER_FOOT, 10);
    return feet < 1000 ? `${feet} ft` : `${formatNumber(distanceM / METRES_PER_MILE, 1)} mi`;
  }
  const metres = roundToStep(distanceM, distanceM < 200 ? 1 : 10);
  return metres < 1000 ? `${metres} m` : `${formatNumber(distanceM / 1000, 1)} km`;
}

/** "5 min", "2 h", "4 h 05". A positive duration is at least "1 min". */
export function formatDuration(durationS) {
  const totalMinutes = durationS > 0 ? Math.max(1, Math.round(durationS / 60)) : 0;
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${String(minutes).padStart(2, '0')}`;
}

/** "3:42", "1:12:40" */
export function formatTimer(durationS) {
  const totalSeconds = Math.max(0, Math.floor(durationS));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  if (hours === 0) return `${minutes}:${seconds}`;
  return `${hours}:${String(minutes).padStart(2, '0')}:${seconds}`;
}

/** "19:00" or "7:00 PM", by the phone's clock setting. `timeZone` defaults to the phone's. */
export function formatTime(time, timeZone) {
  const { uses24hourClock } = getCalendars()[0];
  const clockOptions = {
    true: { hour: '2-digit', hourCycle: 'h23' },
    false: { hour: 'numeric', hourCycle: 'h12' },
    null: { timeStyle: 'short', minute: undefined },
  }[uses24hourClock ?? null];
  return formatInTimeZone(time, { minute: '2-digit', ...clockOptions }, timeZone);
}

/** "Sat 16 Jan", with the year when it is not the year of `now`. */
export function formatDate(time, now = Date.now()) {
  const date = new Date(time);
  const isThisYear = date.getFullYear() === new Date(now).getFullYear();
  const options = isThisYear ? { weekday: 'short' } : { year: 'numeric' };
  return getFormatter(Intl.DateTimeFormat, { day: 'numeric', month: 'short', ...options }).format(
    date,
  );
}

/** "Today", "Yesterday", "Tomorrow", or the date. */
export function formatDay(time, now = Date.now()) {
  const dayNames = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
  return dayNames[countCalendarDays(now, time)] ?? formatDate(time, now);
}

/** "Today, 19:00", "Sat 16 Jan, 19:00" */
export function formatDateTime(time, now = Date.now()) {
  return `${formatDay(time, now)}, ${formatTime(time)}`;
}

/** "just now", "4 min ago", "3 h ago", "2 days ago", "in 6 days" */
export function formatRelativeTime(time, now = Date.now()) {
  const offsetMs = new Date(time) - new Date(now);
  const minutes = Math.floor(Math.abs(offsetMs) / MS_PER_MINUTE);
  if (minutes < 1) return 'just now';

  let amount = formatCount(Math.max(1, Math.abs(countCalendarDays(now, time))), 'day');
  if (minutes < 60) amount = `${minutes} min`;
  else if (minutes < 24 * 60) amount = `${Math.floor(minutes / 60)} h`;
  return offsetMs < 0 ? `${amount} ago` : `in ${amount}`;
}

/** "2027-01-09": the local calendar date of `date`, as the API's `date` format. */
export function formatIsoDate(date) {
  const parts = [date.getFullYear(), date.getMonth() + 1, date.getDate()];
  return parts.map((part, index) => String(part).padStart(index === 0 ? 4 : 2, '0')).join('-');
}

/** "Fri", or "Friday" with `length` 'long'. `timeZone` defaults to the phone's. */
export function formatWeekday(time, timeZone, length = 'short') {
  return formatInTimeZone(time, { weekday: length }, timeZone);
}

/** Joins the non-empty `details` with middle dots. */
export function joinDetails(...details) {
  return details.filter(Boolean).join(' · ');
}
