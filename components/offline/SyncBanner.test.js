import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { focusManager } from '@tanstack/react-query';
import { useOfflineQueue } from '../../hooks/useOfflineQueue';
import { apiError, mockApi, networkError } from '../../test/api';
import { CHECK_IN, GOLF_SCORE, ROUTES } from '../../test/queue';
import { renderWithProviders } from '../../test/render';
import Button from '../Button';
import SyncBanner from './SyncBanner';

function SubmitButtons() {
  const { submit } = useOfflineQueue();
  return [CHECK_IN, GOLF_SCORE].map((action) => (
    <Button key={action.kind} label={action.kind} onPress={() => void submit(action)} />
  ));
}

const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

function renderBanner(isAirplaneMode) {
  return renderWithProviders(
    <>
      <SyncBanner />
      <SubmitButtons />
    </>,
    { device: { isAirplaneMode } },
  );
}

test('it counts the queued items, and goes once they are sent on reconnect', async () => {
  mockApi({ [ROUTES.checkIn]: {}, [ROUTES.golfScore]: '' });
  const { device } = await renderBanner(true);
  await press('checkIn');
  await press('golfScore');
  expect(screen.getByText('No signal. 1 check-in and 1 score will send later.')).toBeOnTheScreen();

  await act(async () => device.setState({ isAirplaneMode: false }));
  await waitFor(() => expect(screen.queryByRole('alert')).toBeNull());
});

test('it stays away while the submitting button is still waiting', async () => {
  mockApi({ [ROUTES.checkIn]: () => new Promise(() => {}) });
  await renderBanner(false);
  await press('checkIn');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a return to the foreground replays the queue', async () => {
  const api = mockApi({ [ROUTES.checkIn]: networkError() });
  await renderBanner(false);
  await press('checkIn');
  await act(async () => focusManager.setFocused(true));
  expect(api.getRequests(ROUTES.checkIn)).toHaveLength(2);
});

test("it shows the server's refusal until the user dismisses it", async () => {
  mockApi({ [ROUTES.checkIn]: apiError(409, 'frozen', 'Your team was frozen.') });
  const { device } = await renderBanner(true);
  await press('checkIn');
  await act(async () => device.setState({ isAirplaneMode: false }));
  await screen.findByText("1 check-in didn't count.");

  await press('View');
  expect(screen.getByText('Your team was frozen.')).toBeOnTheScreen();
  await press('Dismiss');
  expect(screen.queryByText(/frozen|didn't count/)).toBeNull();
});
