import { formatTime, formatWeekday } from './format';
import { formatOpenStatus, formatSpans } from './openStatus';

const NOW = Date.parse('2027-02-12T18:00:00Z');
const timeZone = 'Europe/Helsinki';
const formatClock = (time) => formatTime(`2027-01-01T${time}:00Z`, 'UTC');

test.each([
  [{ openStatus: 'open', closesAt: '2027-02-13T00:00:00Z' }, `Open until ${formatClock('02:00')}`],
  [{ openStatus: 'open', closesAt: '2027-02-12T18:40:00Z' }, 'Closes in 40 min'],
  [{ openStatus: 'open' }, 'Open now'],
  [{ openStatus: 'closed', opensAt: '2027-02-12T20:00:00Z' }, `Opens at ${formatClock('22:00')}`],
  [
    { openStatus: 'closed', opensAt: '2027-02-15T16:00:00Z' },
    `Opens ${formatWeekday('2027-02-15', 'UTC')} ${formatClock('18:00')}`,
  ],
  [{ openStatus: 'closed' }, 'Closed'],
  [{ openStatus: 'unknown' }, 'Hours unknown'],
])('%j reads as "%s" on the clock of the bar', (bar, expected) => {
  expect(formatOpenStatus({ ...bar, timeZone }, NOW)).toBe(expected);
});

test('a cached status does not outlive its closing or opening time', () => {
  const passedAt = '2027-02-12T17:00:00Z';
  expect(formatOpenStatus({ openStatus: 'open', closesAt: passedAt }, NOW)).toBe('Closed');
  expect(formatOpenStatus({ openStatus: 'closed', opensAt: passedAt }, NOW)).toBe('Hours unknown');
});

test.each([
  [{ startMinute: 780, endMinute: 1560 }, `${formatClock('13:00')} – ${formatClock('02:00')}`],
  [{ startMinute: 1080 }, `from ${formatClock('18:00')}`],
  [{ startMinute: 0, endMinute: 1440 }, 'all day'],
])('the span %j reads as "%s"', (span, expected) => {
  expect(formatSpans([span])).toBe(expected);
});
