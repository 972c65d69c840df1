import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { apiError, mockApi } from '../test/api';
import { renderScreen } from '../test/render';
import AgeCheckScreen from './AgeCheckScreen';

jest.mock('../utils/locale', () => ({
  getRegionCode: () => 'US',
  getTimeZone: () => 'America/Los_Angeles',
}));

const AGE = { birthDate: '1996-03-14', country: 'US' };

function submitBirthDate(birthDate) {
  fireEvent.press(screen.getByRole('button', { name: /^Date of birth/ }));
  fireEvent.changeText(screen.getByLabelText('Date of birth'), birthDate);
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
}

test('Continue is disabled, with the reason, until a date is chosen', async () => {
  await renderScreen(AgeCheckScreen, { user: null });

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  expect(screen.getByText('Choose your date of birth to continue.')).toBeOnTheScreen();
});

test("checks the age with the phone's country and time zone, then asks for the email", async () => {
  const api = mockApi({ 'POST /auth/age-check': {} });
  const { getRoute } = await renderScreen(AgeCheckScreen, { user: null });
  submitBirthDate(AGE.birthDate);

  await waitFor(() => expect(getRoute()).toEqual({ name: 'Email', params: { age: AGE } }));
  expect(api.getRequests('POST /auth/age-check')[0].body).toEqual({
    ...AGE,
    timeZone: 'America/Los_Angeles',
  });
});

test('the country can be changed through search', async () => {
  await renderScreen(AgeCheckScreen, { user: null });
  fireEvent.press(screen.getByRole('button', { name: 'Country: United States' }));
  fireEvent.changeText(screen.getByLabelText('Search countries'), 'jap');
  fireEvent.press(screen.getByRole('radio', { name: 'Japan' }));

  expect(screen.getByRole('button', { name: 'Country: Japan' })).toBeOnTheScreen();
});

test('an under-age user sees the refusal and stays on the screen', async () => {
  mockApi({ 'POST /auth/age-check': apiError(403, 'under_age', 'You need to be 21 or older.') });
  const { getRoute } = await renderScreen(AgeCheckScreen, { user: null });
  submitBirthDate('2015-01-10');

  expect(await screen.findByText('You need to be 21 or older.')).toBeOnTheScreen();
  expect(getRoute().name).not.toBe('Email');
});

test('a user with a sign-up token goes on to the profile step', async () => {
  mockApi({ 'POST /auth/age-check': {} });
  const params = { signUpToken: 'sign-up-token' };
  const { getRoute } = await renderScreen(AgeCheckScreen, { user: null, params });
  submitBirthDate(AGE.birthDate);

  await waitFor(() =>
    expect(getRoute()).toEqual({ name: 'CreateProfile', params: { ...params, age: AGE } }),
  );
});
