import { screen } from '@testing-library/react-native';

import { mockApi } from '../test/api';
import { layOutMap } from '../test/bars';
import { CRAWL_ID, createRaceState } from '../test/playFixtures';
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
