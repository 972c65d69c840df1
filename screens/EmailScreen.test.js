import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import AppleButton from '../dev/AppleButton';
import { apiError, mockApi } from '../test/api';
import { flushPromises, renderScreen } from '../test/render';
import EmailScreen from './EmailScreen';

const CREDENTIAL = { identityToken: 'jwt', authorizationCode: 'code', nonce: 'nonce' };

function renderWithApple({ isAvailable = true, credential = null }) {
  const appleSignIn = {
    isAvailable: async () => isAvailable,
    signIn: async () => credential,
    Button: AppleButton,
  };
  return renderScreen(EmailScreen, { user: null, services: { appleSignIn } });
}

function submitEmail(email) {
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

test('requests a code for the trimmed address and opens the code screen', async () => {
  const api = mockApi({ 'POST /auth/email/code': {} });
  const { getRoute } = await renderScreen(EmailScreen, { user: null });
  submitEmail(' mia@example.com ');

  await waitFor(() => expect(getRoute().name).toBe('EmailCode'));
  expect(api.getRequests('POST /auth/email/code')[0].body).toEqual({ email: 'mia@example.com' });
});

test('shows a refusal and keeps the typed address', async () => {
  mockApi({ 'POST /auth/email/code': apiError(400, 'invalid_email', 'Check that address.') });
  await renderScreen(EmailScreen, { user: null });
  submitEmail('mia@');

  expect(await screen.findByText('Check that address.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('mia@');
});

test('a new Apple user goes to the age check with their name', async () => {
  const api = mockApi({ 'POST /auth/apple': { signUpToken: 'sign-up-token' } });
  const { getRoute } = await renderWithApple({ credential: { ...CREDENTIAL, fullName: 'Mia' } });
  fireEvent.press(await screen.findByRole('button', { name: /Apple/ }));

  await waitFor(() =>
    expect(getRoute()).toEqual({
      name: 'AgeCheck',
      params: { signUpToken: 'sign-up-token', displayName: 'Mia' },
    }),
  );
  expect(api.getRequests('POST /auth/apple')[0].body).toEqual(CREDENTIAL);
});

test("cancelling Apple's dialog sends no request", async () => {
  const api = mockApi({});
  await renderWithApple({ credential: null });
  fireEvent.press(await screen.findByRole('button', { name: /Apple/ }));
  await flushPromises();

  expect(api.getRequests('POST /auth/apple')).toEqual([]);
});

test('there is no Apple button on a device without Sign in with Apple', async () => {
  await renderWithApple({ isAvailable: false });

  expect(screen.queryByRole('button', { name: /Apple/ })).toBeNull();
});
