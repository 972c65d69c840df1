import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { mockApi } from '../test/api';
import { renderScreen } from '../test/render';
import { MIA } from '../test/social';
import BlockedUsersScreen from './BlockedUsersScreen';

async function unblockMia() {
  const api = mockApi({
    'GET /blocks': { items: [MIA] },
    'DELETE /blocks/user-mia': {},
    'PUT /blocks/user-mia': {},
  });
  await renderScreen(BlockedUsersScreen);
  const unblockButton = await screen.findByRole('button', { name: 'Unblock Mia' });
  mockApi({ 'GET /blocks': { items: [] } });
  fireEvent.press(unblockButton);
  return api;
}

test('Unblock removes the user from the list', async () => {
  const api = await unblockMia();

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
  expect(api.getRequests('DELETE /blocks/user-mia')).toHaveLength(1);
});

test('Undo blocks the user again', async () => {
  const api = await unblockMia();
  fireEvent.press(await screen.findByRole('button', { name: 'Undo' }));

  await waitFor(() => expect(api.getRequests('PUT /blocks/user-mia')).toHaveLength(1));
});
