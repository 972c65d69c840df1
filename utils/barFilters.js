import { getDistanceM } from './geo';
import { getOpenState } from './openStatus';

export const RADIUS_OPTIONS_M = [500, 1000, 2000, 5000];

export const DEFAULT_FILTERS = { isOpenNow: false, kinds: [], tags: [], radiusM: 1000 };

/** Counts the filters other than the radius. */
export function countActiveFilters({ isOpenNow, kinds, tags }) {
  return Number(isOpenNow) + kinds.length + tags.length;
}

/** Returns `filters` with `value` added to or removed from the list `field`. */
export function toggleFilter(filters, field, value) {
  const values = filters[field];
  return {
    ...filters,
    [field]: values.includes(value) ? values.filter((item) => item !== value) : [...values, value],
  };
}

/** Keeps the bars of any chosen kind that have every chosen tag. Unknown hours are never closed. */
export function filterBars(bars, { isOpenNow, kinds, tags, radiusM }, center, now) {
  return bars.filter(
    (bar) =>
      (kinds.length === 0 || kinds.includes(bar.kind)) &&
      tags.every((tag) => bar.tags.includes(tag)) &&
      (!isOpenNow || getOpenState(bar, now) !== 'closed') &&
      getDistanceM(center, bar) <= radiusM,
  );
}

/** Returns `bars` nearest first, with `distanceM` measured from `origin`. */
export function sortByDistance(bars, origin) {
  return bars
    .map((bar) => ({ ...bar, distanceM: Math.round(getDistanceM(origin, bar)) }))
    .sort((a, b) => a.distanceM - b.distanceM);
}
