import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { loadSession } from '../services/sessionStore';
import { apiError, mockApi, networkError } from '../test/api';
import { renderScreen, TEST_USER } from '../test/render';
import EmailCodeScreen from './EmailCodeScreen';

const EMAIL = 'alex@example.com';
const getCodeInput = () => screen.getByLabelText('Six-digit code');

async function enterCode(text, reply, params) {
  const api = mockApi({ 'POST /auth/email/verify': reply });
  const rendered = await renderScreen(EmailCodeScreen, {
    user: null,
    params: { email: EMAIL, ...params },
  });
  fireEvent.changeText(getCodeInput(), text);
  return { ...rendered, api };
}

afterEach(() => jest.useRealTimers());

test('a pasted code with a space is submitted at once and starts the session', async () => {
  const session = { token: 'session-token', user: TEST_USER };
  const { api, services } = await enterCode('481 516', session);

  await waitFor(async () => expect(await loadSession(services)).toEqual(session));
  expect(api.getRequests('POST /auth/email/verify').map(({ body }) => body)).toEqual([
    { email: EMAIL, code: '481516' },
  ]);
});

test.each([
  ['CreateProfile', { age: { birthDate: '1996-03-14', country: 'FI' } }],
  ['AgeCheck', {}],
])('a new user continues to %s with params %j', async (name, params) => {
  const { getRoute } = await enterCode('481516', { signUpToken: 'sign-up-token' }, params);

  await waitFor(() =>
    expect(getRoute()).toEqual({ name, params: { ...params, signUpToken: 'sign-up-token' } }),
  );
});

test('a wrong code is cleared and the refusal is shown', async () => {
  await enterCode('000000', apiError(400, 'wrong_code', "That code isn't right."));

  expect(await screen.findByText("That code isn't right.")).toBeOnTheScreen();
  expect(getCodeInput()).toHaveDisplayValue('');
});

test('the code is kept when the request gets no reply', async () => {
  await enterCode('481516', networkError());
  await screen.findByText(/Needs a connection/);

  expect(getCodeInput()).toHaveDisplayValue('481516');
  expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
});

test('a new code can be requested after a 30 s countdown', async () => {
  jest.useFakeTimers();
  const api = mockApi({ 'POST /auth/email/code': {} });
  await renderScreen(EmailCodeScreen, { user: null, params: { email: EMAIL } });
  expect(screen.getByRole('button', { name: 'Send a new code in 0:30' })).toBeDisabled();

  act(() => jest.advanceTimersByTime(30_000));
  fireEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

  await screen.findByText('A new code is on its way.');
  expect(api.getRequests('POST /auth/email/code')).toHaveLength(1);
});
