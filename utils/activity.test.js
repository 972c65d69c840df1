import { TEST_USER as ME } from '../test/render';
import { buildLeaderboard, JON, MIA } from '../test/social';
import { describeStanding, getDayHeading } from './activity';

// prettier-ignore
test.each([
  [[[MIA, 90], [JON, 60], [ME, 35]], 'You are 3rd this week', '25 points behind Jon'],
  [[[MIA, 90], [JON, 35], [ME, 35]], 'You are 2nd this week', '55 points behind Mia'],
  [[[ME, 40], [MIA, 30]], 'You are 1st this week', '10 points ahead of Mia'],
  [[[MIA, 40], [ME, 40]], 'You are 1st this week', 'Level with Mia'],
  [[[MIA, 0], [ME, 0]], 'The week is wide open', 'One check-in takes the lead'],
])('describeStanding case %#', (rows, title, subtitle) => {
  expect(describeStanding(buildLeaderboard(rows), ME.id)).toEqual({ title, subtitle });
});

test('describeStanding is null for a user without friends', () => {
  expect(describeStanding(buildLeaderboard([[ME, 10]]), ME.id)).toBeNull();
});

test('getDayHeading labels only the first item of each day', () => {
  const today = new Date();
  const yesterday = new Date(today).setDate(today.getDate() - 1);
  const items = [today, today, yesterday].map((occurredAt) => ({ occurredAt }));
  const headings = items.map((_, index) => getDayHeading(items, index));
  expect(headings).toEqual(['Today', null, 'Yesterday']);
});
