import { screen } from '@testing-library/react-native';

import { mockApi } from '../test/api';
import { layOutMap } from '../test/bars';
import { BARS, CRAWL_ID, createLiveState, createRaceState, JON, MIA } from '../test/playFixtures';
import { renderScreen } from '../test/render';
import LiveMapScreen from './LiveMapScreen';

test('draws the user and the visible stops, and leaves hidden stops out', async () => {
  const state = createRaceState({ visibleCount: 2 });
  mockApi({ 'GET /crawls/:id/live': { revision: '1', positions: [], state } });
  await renderScreen(LiveMapScreen, { params: { crawlId: CRAWL_ID } });
  await screen.findByRole('button', { name: 'Show the whole route' });

  layOutMap();

  expect(await screen.findByLabelText('Your position')).toBeOnTheScreen();
  expect(screen.getByLabelText('Stop 1, Kaisla, done')).toBeOnTheScreen();
  expect(screen.getByLabelText('Stop 2, Teerenpeli, current')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Stop 3/)).toBeNull();
});

describe("friends' pins", () => {
  const createPosition = (user, { lat, lon }, ageMinutes) => ({
    userId: user.id,
    lat,
    lon,
    unixTime: Date.now() / 1000 - ageMinutes * 60,
  });

  async function renderPositions(positions) {
    mockApi({ 'GET /crawls/:id/live': { revision: '1', positions, state: createLiveState() } });
    await renderScreen(LiveMapScreen, { params: { crawlId: CRAWL_ID } });
    await screen.findByRole('button', { name: 'Show the whole route' });
    layOutMap();
  }

  test('friends at one bar share a pin with the age of the oldest position', async () => {
    await renderPositions([createPosition(MIA, BARS[0], 2), createPosition(JON, BARS[0], 4)]);

    expect(await screen.findByLabelText('Mia and Jon, 4 min ago')).toBeOnTheScreen();
  });

  test('friends at different bars have a pin each', async () => {
    await renderPositions([createPosition(MIA, BARS[0], 2), createPosition(JON, BARS[2], 4)]);

    expect(await screen.findByLabelText('Mia, 2 min ago')).toBeOnTheScreen();
    expect(screen.getByLabelText('Jon, 4 min ago')).toBeOnTheScreen();
  });
});
