import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { loadSession } from '../services/sessionStore';
import { apiError, mockApi } from '../test/api';
import { renderScreen, TEST_USER } from '../test/render';
import CreateProfileScreen from './CreateProfileScreen';

const AGE = { birthDate: '1996-03-14', country: 'FI' };

async function submitProfile(reply) {
  const api = mockApi({ 'POST /auth/sign-up': reply });
  const params = { signUpToken: 'sign-up-token', age: AGE, displayName: 'Alex' };
  const rendered = await renderScreen(CreateProfileScreen, { user: null, params });
  fireEvent.changeText(screen.getByLabelText('Username'), 'alex');
  fireEvent.press(screen.getByRole('radio', { name: 'Pink' }));
  fireEvent.press(screen.getByRole('button', { name: 'Create account' }));
  return { ...rendered, api };
}

test('creates the account and starts the session', async () => {
  const session = { token: 'session-token', user: TEST_USER };
  const { api, services } = await submitProfile(session);

  await waitFor(async () => expect(await loadSession(services)).toEqual(session));
  expect(api.getRequests('POST /auth/sign-up')[0].body).toMatchObject({
    ...AGE,
    signUpToken: 'sign-up-token',
    displayName: 'Alex',
    username: 'alex',
    avatarColor: 7,
  });
});

test("a taken username replaces the field's hint until it is edited", async () => {
  await submitProfile(apiError(409, 'username_taken', 'That username is taken.'));
  await screen.findByText('That username is taken.');
  expect(screen.queryByText(/3 to 20 characters/)).toBeNull();

  fireEvent.changeText(screen.getByLabelText('Username'), 'alex2');

  expect(await screen.findByText(/3 to 20 characters/)).toBeOnTheScreen();
});
