import { getCalendars, getLocales } from 'expo-localization';

/** The phone's IANA time zone, or undefined when the system reports none. */
export function getTimeZone() {
  return getCalendars()[0].timeZone ?? undefined;
}

/** The ISO 3166-1 code of the phone's region setting, or null. */
export function getRegionCode() {
  return getLocales()[0].regionCode;
}
