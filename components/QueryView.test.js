import { useQuery } from '@tanstack/react-query';
import { fireEvent, screen } from '@testing-library/react-native';
import { apiClient } from '../api/client';
import { apiError, mockApi, networkError } from '../test/api';
import { renderWithProviders } from '../test/render';
import Button from './Button';
import QueryView from './QueryView';
import Text from './Text';

function BarName() {
  const query = useQuery({
    queryKey: ['barName'],
    queryFn: async () => (await apiClient.get('/bar-name')).data,
    retry: false,
  });
  return (
    <QueryView query={query}>
      {(name) => (
        <>
          <Text>{name}</Text>
          <Button label="Refresh" onPress={() => query.refetch()} />
        </>
      )}
    </QueryView>
  );
}

test('shows a skeleton until the first reply', async () => {
  mockApi({ 'GET /bar-name': () => new Promise(() => {}) });
  await renderWithProviders(<BarName />);

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('shows the cause of an error and recovers on Retry', async () => {
  mockApi({ 'GET /bar-name': apiError(503, 'unavailable', 'Try again shortly.') });
  await renderWithProviders(<BarName />);
  await screen.findByText('Try again shortly.');

  mockApi({ 'GET /bar-name': 'Kaisla' });
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Kaisla')).toBeOnTheScreen();
});

test('keeps cached data and states its age when a refetch gets no reply', async () => {
  mockApi({ 'GET /bar-name': 'Kaisla' });
  await renderWithProviders(<BarName />);
  await screen.findByText('Kaisla');

  mockApi({ 'GET /bar-name': networkError() });
  fireEvent.press(screen.getByRole('button', { name: 'Refresh' }));

  expect(await screen.findByText('No signal. Updated just now.')).toBeOnTheScreen();
  expect(screen.getByText('Kaisla')).toBeOnTheScreen();
});
