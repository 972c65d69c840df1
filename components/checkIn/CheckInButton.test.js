import { act, screen } from '@testing-library/react-native';

import { useCheckIn } from '../../hooks/useCheckIn';
import { SAMPLE_TIMEOUT_MS } from '../../services/location/samplePosition';
import { apiError, mockApi, networkError } from '../../test/api';
import { BARS, getTimeFromNow } from '../../test/playFixtures';
import { renderWithProviders } from '../../test/render';
import { press } from '../../test/renderLiveCrawl';
import CheckInButton from './CheckInButton';
import CheckInHint from './CheckInHint';

const [BAR] = BARS;
const METRES_PER_DEGREE = 111_195;
const getPointAt = (distanceM) => ({ lat: BAR.lat + distanceM / METRES_PER_DEGREE, lon: BAR.lon });

function CheckIn(options) {
  const checkIn = useCheckIn({ bar: BAR, ...options });
  return (
    <>
      <CheckInHint checkIn={checkIn} />
      <CheckInButton checkIn={checkIn} />
    </>
  );
}

async function renderCheckIn({ location, reply = { bar: BAR, points: 10 }, ...options } = {}) {
  const api = mockApi({ 'POST /check-ins': reply });
  const { services } = await renderWithProviders(<CheckIn {...options} />, {
    location: { position: getPointAt(50), ...location },
  });
  return { location: services.location, getRequests: () => api.getRequests('POST /check-ins') };
}

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('acceptance 1: a check-in at 50 m is sent and reports its points', async () => {
  const { getRequests } = await renderCheckIn();

  await press('Check in');

  expect(await screen.findByText('Checked in at Kaisla · +10 points')).toBeOnTheScreen();
  expect(getRequests()[0].body).toMatchObject({ barId: BAR.id, ...getPointAt(50), accuracyM: 10 });
});

test('acceptance 2: at 300 m the button is disabled and the hint states the distance', async () => {
  await renderCheckIn({ location: { position: getPointAt(300) } });

  expect(await screen.findByText(/You're (300 m|980 ft) away/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Check in' })).toBeDisabled();
});

test("acceptance 3: a second check-in after 10 minutes shows the server's cooldown", async () => {
  await renderCheckIn({
    lastCheckInAt: getTimeFromNow(-10),
    reply: apiError(409, 'cooldown', 'You checked in here 10 minutes ago.'),
  });
  expect(screen.getByText('You can check in here again in 20 min.')).toBeOnTheScreen();

  await press('Checked in');

  expect(await screen.findByText('You checked in here 10 minutes ago.')).toBeOnTheScreen();
});

test.each([
  ['denied', /Location is off for Hopline/],
  ['approximate', /Turn on precise location/],
  ['servicesOff', /switched off on this phone/],
])('acceptance 10: %s disables the button and links to Settings', async (permission, message) => {
  const { location } = await renderCheckIn({ location: { permission } });

  await press('Settings');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Check in' })).toBeDisabled();
  expect(location.getState().settingsOpenCount).toBe(1);
});

test('recovers when the permission is granted in Settings', async () => {
  const { location } = await renderCheckIn({ location: { permission: 'denied' } });
  await screen.findByRole('button', { name: 'Settings' });

  await act(async () => location.setState({ permission: 'granted' }));

  expect(await screen.findByRole('button', { name: 'Check in', disabled: false })).toBeEnabled();
});

test('explains the prompt first, and one tap both asks and checks in', async () => {
  const { location } = await renderCheckIn({ location: { permission: 'undetermined' } });
  expect(await screen.findByText(/Hopline uses your location/)).toBeOnTheScreen();
  expect(location.getState().permission).toBe('undetermined');

  await press('Check in');

  expect(await screen.findByText(/Checked in at Kaisla/)).toBeOnTheScreen();
});

test.each([
  ['an inaccurate fix', { accuracyM: 120 }, /Try again from the doorway/],
  ['no fix', { position: null }, /couldn't find your position/],
])('%s for 15 s sends nothing and offers Retry', async (_, location, message) => {
  const { getRequests } = await renderCheckIn({ location });

  await press('Check in');
  await advanceTime(SAMPLE_TIMEOUT_MS);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(getRequests()).toHaveLength(0);
});

test('occurredAt is the time of the tap, not of the fix', async () => {
  const { location, getRequests } = await renderCheckIn({ location: { accuracyM: 120 } });
  const tapTime = new Date().toISOString();

  await press('Check in');
  await advanceTime(8000);
  await act(async () => location.setState({ accuracyM: 20 }));
  await screen.findByText(/Checked in at Kaisla/);

  expect(getRequests()[0].body.occurredAt).toBe(tapTime);
});

test('a check-in that gets no reply shows as pending', async () => {
  await renderCheckIn({ reply: networkError() });

  await press('Check in');

  expect(await screen.findByRole('button', { name: 'Pending' })).toBeDisabled();
});

test('a freeze counts down and then gives the button back', async () => {
  await renderCheckIn({ frozenUntil: getTimeFromNow(2) });

  await advanceTime(30_000);
  expect(screen.getByRole('button', { name: 'Check-in frozen for 1:30' })).toBeDisabled();

  await advanceTime(90_000);
  expect(screen.getByRole('button', { name: 'Check in' })).toBeEnabled();
});
