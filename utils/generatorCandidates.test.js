import { buildBar } from '../test/bars';
import { selectCandidates } from './generatorCandidates';

const BARS = Array.from({ length: 60 }, (_, index) => buildBar(`Bar ${index}`, 10 * index));
const listNames = (candidates) => candidates.map((candidate) => candidate.name);

test('the 40 nearest bars are sent with the fields of the API', () => {
  const candidates = selectCandidates({ vibe: 'mixed', bars: BARS, clubs: [] });
  expect(candidates).toHaveLength(40);
  expect(candidates[39]).toEqual({ id: 'n-bar39', name: 'Bar 39', kind: 'pub', distanceM: 390 });
});

test.each([
  ['dive', { tags: ['dive'] }],
  ['cocktails', { kind: 'cocktail' }],
])('a farther bar that matches %s displaces a nearer one', (vibe, fields) => {
  const bars = [...BARS, buildBar('Match', 800, fields)];
  expect(listNames(selectCandidates({ vibe, bars, clubs: [] }))).toContain('Match');
});

test('clubs are sent however far they are', () => {
  const clubs = [buildBar('Club', 4000, { kind: 'club' })];
  expect(listNames(selectCandidates({ vibe: 'clubbing', bars: BARS, clubs }))).toContain('Club');
});
