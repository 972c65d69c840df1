import { colors } from '../styles';

export const MIN_SIPS = 1;
export const MAX_SIPS = 20;
export const SKIP_PENALTY = 3;

const MAX_PAGE_HOLE_COUNT = 9;

export const findHoleScore = (row, stop) => row?.scores.find((score) => score.stopId === stop.id);

/** Returns sips minus par, summed over the holes that have a score. */
export function computeGolfScore(scores, stops) {
  return stops.reduce((total, stop) => {
    const score = findHoleScore({ scores }, stop);
    return score ? total + score.sips - stop.par : total;
  }, 0);
}

/** "1 under", "par", "2 over" */
export function formatAgainstPar(difference) {
  if (difference === 0) return 'par';
  return `${Math.abs(difference)} ${difference < 0 ? 'under' : 'over'}`;
}

/** "1 under par", "Level par", "2 over par" */
export function formatGolfResult(golfScore) {
  return golfScore === 0 ? 'Level par' : `${formatAgainstPar(golfScore)} par`;
}

export function getScoreColor(difference) {
  if (difference === 0) return colors.text;
  return difference < 0 ? colors.success : colors.danger;
}

/** Splits `stops` into the card's pages: one for up to nine holes, else two halves. */
export function paginateHoles(stops) {
  if (stops.length <= MAX_PAGE_HOLE_COUNT) return [stops];
  const pageSize = Math.ceil(stops.length / 2);
  return [stops.slice(0, pageSize), stops.slice(pageSize)];
}

/** Returns each row of the card that lacks a score, with the holes that it lacks. */
export function listMissingScores(rows, stops) {
  return rows
    .map((row) => ({ row, missingStops: stops.filter((stop) => !findHoleScore(row, stop)) }))
    .filter(({ missingStops }) => missingStops.length > 0);
}
