import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { mockApi } from '../test/api';
import { renderScreen, TEST_USER } from '../test/render';
import EditProfileScreen from './EditProfileScreen';

async function editDisplayName(displayName) {
  const api = mockApi({ 'PATCH /me': ({ body }) => ({ ...TEST_USER, ...body }) });
  const rendered = await renderScreen(EditProfileScreen);
  fireEvent.changeText(screen.getByLabelText('Display name'), displayName);
  return { ...rendered, api };
}

test('Save sends only the changed fields and goes back', async () => {
  const { api, getRoute } = await editDisplayName('Alexandra');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(getRoute().name).toBe('Home'));
  expect(api.getRequests('PATCH /me')[0].body).toEqual({ displayName: 'Alexandra' });
});

test('a blank name disables Save', async () => {
  await editDisplayName('  ');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('going back with edits asks before discarding them', async () => {
  const { getRoute } = await editDisplayName('Alexandra');
  fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(getRoute().name).not.toBe('Home');

  fireEvent.press(screen.getByRole('button', { name: 'Discard changes' }));

  await waitFor(() => expect(getRoute().name).toBe('Home'));
});
