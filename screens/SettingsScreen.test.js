import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { useAuth } from '../context/AuthContext';
import { useOfflineQueue } from '../hooks/useOfflineQueue';
import { loadSession } from '../services/sessionStore';
import { mockApi, networkError } from '../test/api';
import { renderScreen, TEST_USER } from '../test/render';
import SettingsScreen from './SettingsScreen';

const CHECK_IN = {
  kind: 'checkIn',
  label: 'Check-in at Kaisla',
  payload: { barId: 'n-1', lat: 60.17, lon: 24.94, accuracyM: 10 },
};

async function renderSettings(routes) {
  const api = mockApi({ 'DELETE /auth/session': {}, ...routes });
  const onQueue = jest.fn();

  // The root navigator removes the screen on sign-out.
  function SignedInSettings(props) {
    onQueue(useOfflineQueue());
    return useAuth().user && <SettingsScreen {...props} />;
  }
  const rendered = await renderScreen(SignedInSettings);
  return { ...rendered, api, getQueue: () => onQueue.mock.lastCall[0] };
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test('turning location sharing on saves it', async () => {
  const { api, services } = await renderSettings({
    'PATCH /me': ({ body }) => ({ ...TEST_USER, ...body }),
  });
  fireEvent.press(screen.getByRole('switch', { name: 'Location sharing' }));

  await waitFor(async () => expect((await loadSession(services)).user.shareLocation).toBe(true));
  expect(api.getRequests('PATCH /me')[0].body).toEqual({ shareLocation: true });
});

test('a switch reverts and states the cause when the save fails', async () => {
  await renderSettings({ 'PATCH /me': networkError() });
  fireEvent.press(screen.getByRole('switch', { name: 'Notifications' }));

  expect(await screen.findByText(/Needs a connection/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Notifications' })).toBeChecked();
});

test('the export is shared as a JSON file', async () => {
  const { services } = await renderSettings({ 'GET /me/export': { checkIns: [] } });
  const shareTextFile = jest.spyOn(services.sharing, 'shareTextFile');
  pressButton('Export my data');

  await waitFor(() => expect(shareTextFile).toHaveBeenCalled());
  expect(JSON.parse(shareTextFile.mock.lastCall[0].contents)).toEqual({ checkIns: [] });
});

test("the privacy policy opens the server's page", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderSettings();
  fireEvent.press(screen.getByRole('link', { name: 'Privacy policy' }));

  expect(openUrl).toHaveBeenCalledWith('https://api.hopline.test/privacy');
});

test('with nothing unsent, Sign out ends the session at once', async () => {
  const { api, services } = await renderSettings();
  pressButton('Sign out');

  await waitFor(async () => expect(await loadSession(services)).toBeNull());
  expect(api.getRequests('DELETE /auth/session')).toHaveLength(1);
});

test('with an unsent item, Sign out asks first', async () => {
  const { services, getQueue } = await renderSettings({ 'POST /check-ins': networkError() });
  await act(() => getQueue().submit(CHECK_IN));
  pressButton('Sign out');
  expect(screen.getByText('Sign out with 1 unsent item?')).toBeOnTheScreen();
  expect(await loadSession(services)).not.toBeNull();

  pressButton('Sign out anyway');

  await waitFor(async () => expect(await loadSession(services)).toBeNull());
});

test('acceptance 11: confirming Delete account deletes it and signs out', async () => {
  const { api, services } = await renderSettings({ 'DELETE /me': {} });
  pressButton('Delete account');
  expect(api.getRequests('DELETE /me')).toHaveLength(0);

  pressButton('Delete my account');

  await waitFor(async () => expect(await loadSession(services)).toBeNull());
  expect(api.getRequests('DELETE /me')).toHaveLength(1);
});

test('a failed deletion states the cause and keeps the session', async () => {
  const { services } = await renderSettings({ 'DELETE /me': networkError() });
  pressButton('Delete account');
  pressButton('Delete my account');

  expect(await screen.findByText(/Needs a connection/)).toBeOnTheScreen();
  expect(await loadSession(services)).not.toBeNull();
});
