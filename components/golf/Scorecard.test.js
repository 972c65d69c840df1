import { fireEvent, render, screen } from '@testing-library/react-native';

import { ALEX } from '../../test/playFixtures';
import Scorecard from './Scorecard';

const STOPS = Array.from({ length: 18 }, (_, index) => ({
  id: `stop-${index + 1}`,
  order: index + 1,
  par: 3,
}));
const ROW = { userId: ALEX.id, golfScore: 17, scores: [{ stopId: 'stop-18', sips: 20 }] };

const buildScorecard = (props) => (
  <Scorecard
    card={{ totalPar: 54, rows: [ROW] }}
    stops={STOPS}
    usersById={{ [ALEX.id]: ALEX }}
    userId={ALEX.id}
    {...props}
  />
);
const getTab = (name) => screen.getByRole('tab', { name });

test('nine holes need no tabs', () => {
  render(buildScorecard({ stops: STOPS.slice(0, 9) }));

  expect(screen.queryByRole('tab')).toBeNull();
});

test('a tab shows the other nine holes', () => {
  render(buildScorecard());
  expect(screen.queryByText('20')).toBeNull();

  fireEvent.press(getTab('Holes 10–18'));

  expect(screen.getByText('20')).toBeOnTheScreen();
});

test('the card returns to the current hole when that changes', () => {
  render(buildScorecard({ currentStopId: 'stop-10' }));
  fireEvent.press(getTab('Holes 1–9'));

  screen.rerender(buildScorecard({ currentStopId: 'stop-11' }));

  expect(getTab('Holes 10–18')).toBeSelected();
});
