import { ALEX, createLiveState, createRaceState } from '../test/playFixtures';
import { buildLiveView, getStopStatus } from './liveView';

test.each([
  ['the meeting point before a check-in', createLiveState(), ['current', 'upcoming', 'upcoming']],
  [
    'the stop where the group is',
    createLiveState({ reachedCount: 2 }),
    ['done', 'current', 'upcoming'],
  ],
  ['the stop that a race team is looking for', createRaceState(), ['done', 'current', 'hidden']],
])('highlights %s', (_, state, expectedStatuses) => {
  const { stops, currentStop } = buildLiveView(state, ALEX.id);

  expect(stops.map((stop) => getStopStatus(stop, currentStop))).toEqual(expectedStatuses);
});
