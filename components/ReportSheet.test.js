import { fireEvent, screen } from '@testing-library/react-native';
import { mockApi, networkError } from '../test/api';
import { renderWithProviders } from '../test/render';
import ReportSheet from './ReportSheet';

async function submitBarReport(reply) {
  const api = mockApi({ 'POST /reports': reply });
  const onClose = jest.fn();
  const target = { type: 'bar', id: 'n-1', name: 'Kaisla' };
  await renderWithProviders(<ReportSheet visible target={target} onClose={onClose} />);
  fireEvent.press(screen.getByRole('radio', { name: 'Closed for good' }));
  fireEvent.changeText(screen.getByLabelText('Details (optional)'), ' Now a bakery ');
  fireEvent.press(screen.getByRole('button', { name: 'Send report' }));
  return { api, onClose };
}

test('sends the target, reason and trimmed details, then closes', async () => {
  const { api, onClose } = await submitBarReport({});
  await screen.findByText(/Report sent/);

  expect(api.getRequests('POST /reports')[0].body).toEqual({
    targetKind: 'bar',
    targetId: 'n-1',
    reason: 'closed',
    details: 'Now a bakery',
  });
  expect(onClose).toHaveBeenCalled();
});

test('keeps the typed details when the request fails', async () => {
  const { onClose } = await submitBarReport(networkError());
  await screen.findByText(/Needs a connection/);

  expect(screen.getByLabelText('Details (optional)')).toHaveDisplayValue(' Now a bakery ');
  expect(onClose).not.toHaveBeenCalled();
});
