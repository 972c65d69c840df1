import { getCalendars, getLocales } from 'expo-localization';
import {
  formatCount,
  formatDate,
  formatDay,
  formatDistance,
  formatDuration,
  formatIsoDate,
  formatOrdinal,
  formatRelativeTime,
  formatSignedNumber,
  formatTime,
  formatTimer,
} from './format';

jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));

const NOW = new Date(2027, 0, 10, 0, 30);

function setLocale(languageTag, { measurementSystem = 'metric', uses24hourClock = true } = {}) {
  getLocales.mockReturnValue([{ languageTag, measurementSystem }]);
  getCalendars.mockReturnValue([{ uses24hourClock }]);
}

beforeEach(() => setLocale('en-GB'));

test.each([
  [0, '0 m'],
  [101, '101 m'],
  [444, '440 m'],
  [996, '1 km'],
  [1740, '1.7 km'],
])('formatDistance(%d) is %s', (distanceM, expected) => {
  expect(formatDistance(distanceM)).toBe(expected);
});

test('formatDistance uses the decimal separator of the locale', () => {
  setLocale('fi-FI');
  expect(formatDistance(1740)).toBe('1,7 km');
});

test('formatDistance uses feet and miles with US units', () => {
  setLocale('en-US', { measurementSystem: 'us' });
  expect([formatDistance(100), formatDistance(1740)]).toEqual(['330 ft', '1.1 mi']);
});

test.each([
  [0, '0 min'],
  [10, '1 min'],
  [3590, '1 h'],
  [14_700, '4 h 05'],
])('formatDuration(%d) is %s', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

test.each([
  [-3, '0:00'],
  [222, '3:42'],
  [4360, '1:12:40'],
])('formatTimer(%d) is %s', (durationS, expected) => {
  expect(formatTimer(durationS)).toBe(expected);
});

test.each([
  ['en-US', true, /^19:05$/],
  ['en-GB', false, /^7:05\spm$/],
  ['en-US', null, /^7:05\sPM$/],
  ['en-GB', null, /^19:05$/],
])('formatTime in %s with uses24hourClock %s', (languageTag, uses24hourClock, expected) => {
  setLocale(languageTag, { uses24hourClock });
  expect(formatTime('2027-01-09T17:05:00Z', 'Europe/Helsinki')).toMatch(expected);
});

test('formatDate adds the year only for another year', () => {
  expect(formatDate(new Date(2027, 0, 16), NOW)).toBe('Sat 16 Jan');
  expect(formatDate(new Date(2026, 11, 12), NOW)).toBe('12 Dec 2026');
});

test('formatDay compares calendar days rather than 24-hour spans', () => {
  expect(formatDay(new Date(2027, 0, 9, 23, 50), NOW)).toBe('Yesterday');
  expect(formatDay(new Date(2027, 0, 10, 23, 50), NOW)).toBe('Today');
});

test.each([
  [new Date(2027, 0, 10, 0, 29, 30), 'just now'],
  [new Date(2027, 0, 10, 0, 26), '4 min ago'],
  [new Date(2027, 0, 9, 21, 0), '3 h ago'],
  [new Date(2027, 0, 8, 20, 0), '2 days ago'],
  [new Date(2027, 0, 16, 19, 0), 'in 6 days'],
])('formatRelativeTime(%s) is %s', (time, expected) => {
  expect(formatRelativeTime(time, NOW)).toBe(expected);
});

test('formatIsoDate keeps the local date just before midnight', () => {
  expect(formatIsoDate(new Date(2006, 0, 9, 23, 59))).toBe('2006-01-09');
});

test('formatCount uses the singular only for 1', () => {
  const counts = [0, 1, 1200].map((count) => formatCount(count, 'stop'));
  expect(counts).toEqual(['0 stops', '1 stop', '1,200 stops']);
});

test('formatOrdinal gives 11 to 13 the suffix "th"', () => {
  const ordinals = [1, 2, 3, 4, 11, 13, 22, 112].map(formatOrdinal);
  expect(ordinals.join(' ')).toBe('1st 2nd 3rd 4th 11th 13th 22nd 112th');
});

test('formatSignedNumber gives 0 no sign', () => {
  expect([-2, 0, 3].map(formatSignedNumber)).toEqual(['−2', '0', '+3']);
});

test("a time zone that the system does not know falls back to the phone's", () => {
  expect(formatTime(NOW, 'Europe/Unlisted')).toBe('00:30');
});
