import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiError, mockApi } from '../test/api';
import { buildBar, buildBarList, layOutMap, panMap, POSITION } from '../test/bars';
import { pressControl } from '../test/planning';
import { renderScreen } from '../test/render';
import AddBarScreen from './AddBarScreen';

async function renderWithName(reply = buildBar('Cellar', 0, { id: 'u-1' }), params) {
  const api = mockApi({ 'GET /bars': buildBarList([]), 'POST /bars': reply });
  const rendered = await renderScreen(AddBarScreen, { params: { ...POSITION, ...params } });
  fireEvent.changeText(screen.getByLabelText('Name'), ' Cellar ');
  return { ...rendered, api };
}

test('saves the name, the kind and the moved pin, and opens the bar', async () => {
  const { api, getRoute } = await renderWithName();
  await pressControl('Club', 'radio');
  layOutMap();
  panMap({ lat: 60.171, lon: 24.946 });
  await pressControl('Add bar');

  await waitFor(() => expect(getRoute()).toEqual({ name: 'BarDetail', params: { barId: 'u-1' } }));
  expect(api.getRequests('POST /bars')[0].body).toEqual({
    name: 'Cellar',
    kind: 'club',
    lat: 60.171,
    lon: 24.946,
  });
});

test('saving without a name asks for one and sends nothing', async () => {
  const { api } = await renderWithName();
  fireEvent.changeText(screen.getByLabelText('Name'), ' ');
  await pressControl('Add bar');
  expect(screen.getByText("Enter the bar's name.")).toBeOnTheScreen();
  expect(api.getRequests('POST /bars')).toHaveLength(0);
});

test('with returnsOnSave, saving goes back', async () => {
  const { getRoute } = await renderWithName(undefined, { returnsOnSave: true });
  await pressControl('Add bar');
  await waitFor(() => expect(getRoute().name).toBe('Home'));
});

test.each([
  [409, 'duplicate_bar', 'The Cellar is already on the map here.'],
  [429, 'rate_limited', "You've added 10 bars today."],
])('a %i %s refusal is shown and the name is kept', async (status, code, message) => {
  await renderWithName(apiError(status, code, message));
  await pressControl('Add bar');
  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(' Cellar ')).toBeOnTheScreen();
});

test('leaving with a typed name asks first', async () => {
  const { getRoute } = await renderWithName();
  await pressControl('Close');
  await pressControl('Discard');
  await waitFor(() => expect(getRoute().name).toBe('Home'));
});
