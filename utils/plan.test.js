import { BARS, buildCrawl } from '../test/planning';
import {
  addStop,
  addTeam,
  applyClueDrafts,
  changeMode,
  createPlan,
  getPublishProblem,
  insertStop,
  orderStops,
  replaceStopBar,
  toCrawlInput,
  toPlan,
  updateStop,
} from './plan';

const PLAN = toPlan(buildCrawl());
const listKeys = (plan) => plan.stops.map((stop) => stop.key);

it('starts a new plan at the next multiple of five minutes', () => {
  expect(createPlan(Date.parse('2027-01-15T17:01:30Z')).startAt).toBe('2027-01-15T17:05:00.000Z');
});

it('keeps each bar once', () => {
  expect(addStop(PLAN, BARS[0])).toBe(PLAN);
});

it('refuses a 19th stop', () => {
  const bars = Array.from({ length: 18 }, (_, index) => ({ id: `w-${index}` }));
  const fullPlan = toPlan(buildCrawl({ bars }));

  expect(insertStop(fullPlan, PLAN.stops[0], 0)).toBe(fullPlan);
});

it('puts a stop that an order does not list last', () => {
  expect(listKeys(orderStops(PLAN, ['n-3', 'n-2']))).toEqual(['n-3', 'n-2', 'n-1']);
});

it('drops the clue of a replaced bar and keeps its other settings', () => {
  const plan = updateStop(PLAN, 'n-1', { clue: 'Reeds', minutes: 20 });

  expect(replaceStopBar(plan, 'n-1', BARS[3]).stops[0]).toMatchObject({
    key: 'n-4',
    clue: '',
    minutes: 20,
  });
});

it('drafts only the clues that are empty', () => {
  const drafts = BARS.map(({ id }) => ({ barId: id, clue: 'Drafted', challengeText: 'Sing' }));
  const plan = updateStop(PLAN, 'n-2', { clue: 'Mine' });

  const { stops } = applyClueDrafts(plan, drafts, { replaceClues: false });

  expect(stops.map((stop) => stop.clue)).toEqual(['Drafted', 'Mine', 'Drafted']);
});

it('gives eight teams distinct names and colours', () => {
  let teams = [{ name: 'Foxes', color: 'teal' }];
  while (teams.length < 8) teams = addTeam(teams);

  expect(new Set(teams.map((team) => team.name)).size).toBe(8);
  expect(new Set(teams.map((team) => team.color)).size).toBe(8);
});

it('sends teams only for a race', () => {
  const race = changeMode(PLAN, 'race');

  expect(toCrawlInput(race).teams).toHaveLength(2);
  expect(toCrawlInput(changeMode(race, 'golf')).teams).toEqual([]);
});

it.each([
  [{ bars: [] }, 'Add 2 stops to publish.'],
  [{ bars: [BARS[0]] }, 'Add 1 more stop to publish.'],
  [{ title: '  ' }, 'Give the crawl a title.'],
  [{ mode: 'race', teams: [{ name: ' ' }] }, 'Give every team a name.'],
  [{}, null],
])('explains why a plan cannot be published (%#)', (fields, expected) => {
  expect(getPublishProblem(toPlan(buildCrawl(fields)))).toBe(expected);
});
