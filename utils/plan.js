import { STOP_COUNT, STOP_MINUTES, STOP_PAR, TEAM_COUNT } from '../constants/crawlLimits';
import { formatDistance, formatDuration, formatWeekday } from './format';

/**
 * The editable part of a crawl. A stop's `key` is its bar's id, or its own id while it is hidden.
 * `clueOriginKey` is the key of the stop that preceded it when its clue was drafted or saved.
 * @typedef {{ key: string, bar?: object, minutes: number, par: number, clue: string,
 *   clueOriginKey?: string, challengeText: string }} PlanStop
 * @typedef {{ id?: string, name: string, color: string }} PlanTeam
 * @typedef {{ title: string, mode: string, startAt: string, stops: PlanStop[],
 *   teams: PlanTeam[] }} Plan
 */

const START_STEP_MS = 5 * 60 * 1000;
const DEFAULT_TEAMS = [
  { name: 'Owls', color: 'teal' },
  { name: 'Foxes', color: 'amber' },
  { name: 'Bats', color: 'coral' },
  { name: 'Moths', color: 'violet' },
  { name: 'Cats', color: 'yellow' },
  { name: 'Wolves', color: 'blue' },
  { name: 'Otters', color: 'pink' },
  { name: 'Frogs', color: 'green' },
];

/** @returns {PlanStop} */
function createStop({
  id,
  bar,
  minutes = STOP_MINUTES.initial,
  par = STOP_PAR.initial,
  clue = '',
  challengeText = '',
}) {
  return { key: bar?.id ?? id, bar, minutes, par, clue, challengeText };
}

/** @returns {Plan} */
export function createPlan(now, firstBar) {
  return {
    title: `${formatWeekday(now, undefined, 'long')} night out`,
    mode: 'plain',
    startAt: new Date(Math.ceil(now / START_STEP_MS) * START_STEP_MS).toISOString(),
    stops: firstBar ? [createStop({ bar: firstBar })] : [],
    teams: [],
  };
}

/** @returns {Plan} */
export function toPlan({ title, mode, startAt, stops, teams }) {
  const planStops = stops
    .map(createStop)
    .map((stop, index, createdStops) =>
      stop.clue ? { ...stop, clueOriginKey: createdStops[index - 1]?.key } : stop,
    );
  return { title, mode, startAt, stops: planStops, teams };
}

export const hasHiddenStops = ({ stops }) => stops.some((stop) => !stop.bar);

/** True when a stop of a race follows another stop than the one that its clue starts from. */
export function hasReorderedClues({ mode, stops }) {
  const isReordered = ({ clue, clueOriginKey }, index) =>
    Boolean(clue && clueOriginKey) && clueOriginKey !== stops[index - 1]?.key;
  return mode === 'race' && stops.some(isReordered);
}

/** Returns the request body that saves `plan`. Hidden stops are omitted, which keeps them. */
export function toCrawlInput(plan) {
  const toStopInput = ({ bar, minutes, par, clue, challengeText }) => ({
    barId: bar.id,
    minutes,
    par,
    clue: clue.trim() || undefined,
    challengeText: challengeText.trim() || undefined,
  });
  const teams = plan.mode === 'race' ? plan.teams : [];
  return {
    title: plan.title.trim(),
    mode: plan.mode,
    startAt: plan.startAt,
    stops: hasHiddenStops(plan) ? undefined : plan.stops.map(toStopInput),
    teams: teams.map(({ id, name, color }) => ({ id, name: name.trim(), color })),
  };
}

/** Returns why `plan` cannot be saved, or null. */
export function getSaveProblem({ title, mode, teams }) {
  if (!title.trim()) return 'Give the crawl a title.';
  if (mode === 'race' && teams.some((team) => !team.name.trim())) return 'Give every team a name.';
  return null;
}

/** Returns why `plan` cannot be a published crawl, or null. */
export function getPublishProblem(plan) {
  const missingCount = STOP_COUNT.min - plan.stops.length;
  if (missingCount > 0) {
    const amount = missingCount === 1 ? '1 more stop' : `${missingCount} stops`;
    return `Add ${amount} to publish.`;
  }
  return getSaveProblem(plan);
}

/** Inserts `stop` at `index`, unless the plan is full or already has its bar. */
export function insertStop(plan, stop, index) {
  if (plan.stops.length >= STOP_COUNT.max || plan.stops.some(({ key }) => key === stop.key)) {
    return plan;
  }
  return { ...plan, stops: [...plan.stops.slice(0, index), stop, ...plan.stops.slice(index)] };
}

export const addStop = (plan, bar) => insertStop(plan, createStop({ bar }), plan.stops.length);

export function removeStop(plan, stopKey) {
  return { ...plan, stops: plan.stops.filter((stop) => stop.key !== stopKey) };
}

export function updateStop(plan, stopKey, changes) {
  const stops = plan.stops.map((stop) => (stop.key === stopKey ? { ...stop, ...changes } : stop));
  return { ...plan, stops };
}

/** Drops the clue, which described the old bar. */
export function replaceStopBar(plan, stopKey, bar) {
  return updateStop(plan, stopKey, { key: bar.id, bar, clue: '', clueOriginKey: undefined });
}

export function moveStop(plan, stopKey, toIndex) {
  const stop = plan.stops.find(({ key }) => key === stopKey);
  return insertStop(removeStop(plan, stopKey), stop, toIndex);
}

/** Sorts the stops by `stopKeys`. Stops that it does not list go last. */
export function orderStops(plan, stopKeys) {
  const getRank = ({ key }) => (stopKeys.includes(key) ? stopKeys.indexOf(key) : stopKeys.length);
  return { ...plan, stops: [...plan.stops].sort((a, b) => getRank(a) - getRank(b)) };
}

/** Fills empty clues and challenges from `drafts`. `replaceClues` overwrites written clues too. */
export function applyClueDrafts(plan, drafts, { replaceClues }) {
  const stops = plan.stops.map((stop, index) => {
    const draft = drafts.find(({ barId }) => barId === stop.key);
    if (!draft) return stop;
    const keepsClue = !replaceClues && stop.clue.trim() !== '';
    return {
      ...stop,
      ...(!keepsClue && { clue: draft.clue, clueOriginKey: plan.stops[index - 1]?.key }),
      challengeText: stop.challengeText.trim() || draft.challengeText,
    };
  });
  return { ...plan, stops };
}

/** Appends a team whose name and colour are not in use. */
export function addTeam(teams) {
  const { name } = DEFAULT_TEAMS.find((option) => teams.every((team) => team.name !== option.name));
  const { color } = DEFAULT_TEAMS.find((option) =>
    teams.every((team) => team.color !== option.color),
  );
  return [...teams, { name, color }];
}

/** Sets the mode. A race gets the teams that it needs to start. */
export function changeMode(plan, mode) {
  let { teams } = plan;
  while (mode === 'race' && teams.length < TEAM_COUNT.min) {
    teams = addTeam(teams);
  }
  return { ...plan, mode, teams };
}

/** Returns the seconds from the first arrival to leaving the last stop. */
export function getTotalDurationS(stops, walkDurationS = 0) {
  return stops.reduce((total, stop) => total + stop.minutes * 60, walkDurationS);
}

/** The `distance` and total `duration` of `route` as text, or null while there is no walk. */
export function formatRouteTotals(stops, route) {
  if (!route || stops.length < 2) return null;
  const prefix = route.isEstimate ? '~' : '';
  return {
    distance: prefix + formatDistance(route.distanceM),
    duration: prefix + formatDuration(getTotalDurationS(stops, route.durationS)),
  };
}
