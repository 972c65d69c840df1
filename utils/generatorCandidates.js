import { VIBES } from '../constants/vibes';

export const MAX_CANDIDATE_COUNT = 40;
const MAX_CLUB_COUNT = 10;
// A bar that matches the vibe ranks as if it were this much nearer.
const VIBE_BONUS_M = 600;

function matchesVibe(bar, vibe) {
  const isCocktailBar = vibe === 'cocktails' && bar.kind === 'cocktail';
  return isCocktailBar || VIBES[vibe].tags.some((tag) => bar.tags.includes(tag));
}

/**
 * Chooses the generator's candidates: the nearest `clubs`, then `bars` by distance and vibe.
 * Both lists are nearest first and have `distanceM`.
 */
export function selectCandidates({ vibe, bars, clubs }) {
  const getRank = (bar) => bar.distanceM - (matchesVibe(bar, vibe) ? VIBE_BONUS_M : 0);
  return [...clubs.slice(0, MAX_CLUB_COUNT), ...[...bars].sort((a, b) => getRank(a) - getRank(b))]
    .slice(0, MAX_CANDIDATE_COUNT)
    .map(({ id, name, kind, distanceM }) => ({ id, name, kind, distanceM }));
}
