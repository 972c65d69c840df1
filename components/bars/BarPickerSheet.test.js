import { screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { mockApi } from '../../test/api';
import { buildBar, buildBarList, KALLIO, POSITION, typeSearch } from '../../test/bars';
import { pressControl } from '../../test/planning';
import { renderWithProviders } from '../../test/render';
import BarPickerSheet from './BarPickerSheet';

const KAISLA = buildBar('Kaisla', 100);
const VENN = buildBar('Venn', 200);

async function renderPicker(props, bars = [KAISLA, VENN]) {
  const api = mockApi({
    'GET /bars': buildBarList(bars),
    'GET /places': { items: [KALLIO, { ...KALLIO, ...KAISLA, kind: 'bar', bar: KAISLA }] },
  });
  const handlers = { onSelect: jest.fn(), onClose: jest.fn() };
  await renderWithProviders(<BarPickerSheet visible {...handlers} {...props} />);
  await screen.findByText('Venn');
  return { ...handlers, getLastQuery: () => api.getRequests('GET /bars').at(-1).query };
}

test('a bar near the device is picked and closes the sheet', async () => {
  const { onSelect, onClose, getLastQuery } = await renderPicker();
  await pressControl(/Venn/);
  expect(getLastQuery()).toMatchObject(POSITION);
  expect(onSelect).toHaveBeenCalledWith(VENN);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('every nearby bar is in the list, and only the nearest are rendered', async () => {
  const farBars = Array.from({ length: 99 }, (_, index) => buildBar(`Bar ${index}`, 300 + index));
  await renderPicker({}, [...farBars, VENN]);
  expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(100);
  expect(screen.queryByText('Bar 98')).toBeNull();
});

test('center and openAt scope the nearby bars', async () => {
  const openAt = '2027-02-12T22:00:00.000Z';
  const { getLastQuery } = await renderPicker({ center: VENN, openAt });
  expect(getLastQuery()).toMatchObject({ lat: VENN.lat, openAt });
});

test('an excluded bar is not listed, and is refused when found by search', async () => {
  const { onSelect } = await renderPicker({ excludeBarIds: [KAISLA.id] });
  expect(screen.queryByText('Kaisla')).toBeNull();
  await typeSearch('ka');
  await pressControl(/Kaisla/);
  expect(await screen.findByText('Kaisla is already on this crawl.')).toBeOnTheScreen();
  expect(onSelect).not.toHaveBeenCalled();
});

test('a searched place moves the nearby list there', async () => {
  const { getLastQuery } = await renderPicker();
  await typeSearch('ka');
  await pressControl(/Kallio/);
  await screen.findByText('Near Kallio');
  await waitFor(() => expect(getLastQuery()).toMatchObject({ lat: KALLIO.lat, lon: KALLIO.lon }));
});
