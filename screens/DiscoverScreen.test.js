import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiError, mockApi, networkError } from '../test/api';
import {
  buildBar,
  buildBarList,
  getTimeInMinutes,
  KALLIO,
  layOutMap,
  panMap,
  POSITION,
  typeSearch,
} from '../test/bars';
import { buildCrawl, pressControl } from '../test/planning';
import { renderScreen } from '../test/render';
import { setWindow, SMALL_WINDOW } from '../test/window';
import DiscoverScreen from './DiscoverScreen';

const BARS = [
  buildBar('Kaisla', 100, { openStatus: 'open', closesAt: getTimeInMinutes(300), tags: ['dive'] }),
  buildBar('Venn', 400, { kind: 'bar' }),
  buildBar('Skohan', 800, { kind: 'club', openStatus: 'closed', opensAt: getTimeInMinutes(120) }),
];
const ANY_BAR_NAME = /^(Kaisla|Venn|Skohan)$/;

const listRowNames = () => screen.queryAllByText(ANY_BAR_NAME).map((text) => text.props.children);

async function renderDiscover(routes, options) {
  const api = mockApi({
    'GET /bars': buildBarList(BARS),
    'GET /places': { items: [KALLIO] },
    ...routes,
  });
  const rendered = await renderScreen(DiscoverScreen, options);
  return { ...rendered, api, getLastQuery: () => api.getRequests('GET /bars').at(-1)?.query };
}

test('lists the bars around the device with their status, and a row opens Bar Detail', async () => {
  const { getRoute, getLastQuery } = await renderDiscover();
  await screen.findByText('3 bars nearby');
  expect(getLastQuery()).toMatchObject({ ...POSITION, radius: 1000 });
  expect(screen.getByText(/^Open until/)).toBeOnTheScreen();

  await pressControl(/Venn/);
  await waitFor(() =>
    expect(getRoute()).toEqual({ name: 'BarDetail', params: { barId: 'n-venn' } }),
  );
});

test('a small screen has its filters in the filter sheet only', async () => {
  setWindow(SMALL_WINDOW);
  await renderDiscover();
  await screen.findByText('3 bars nearby');
  expect(screen.queryByRole('checkbox', { name: 'Club' })).toBeNull();

  await pressControl('Filters');
  await pressControl('Club', 'checkbox');
  await pressControl('Show 1 bar');
  await waitFor(() => expect(listRowNames()).toEqual(['Skohan']));
});

test('a pin opens Bar Detail', async () => {
  const { getRoute } = await renderDiscover();
  await screen.findByText('3 bars nearby');
  layOutMap();
  await pressControl('Kaisla, Pub');
  await waitFor(() => expect(getRoute().params).toEqual({ barId: 'n-kaisla' }));
});

test('the map widens to show a bar at the edge of the radius', async () => {
  await renderDiscover({ 'GET /bars': buildBarList([buildBar('Venn', 950)]) });
  await screen.findByText('1 bar nearby');
  layOutMap();
  const { lat, latDelta } = screen.getByTestId('map-view').props.region;
  expect(lat + latDelta / 2).toBeGreaterThan(buildBar('Venn', 950).lat);
});

test('the radius and Open now can be set in the filter sheet', async () => {
  const { getLastQuery } = await renderDiscover();
  await pressControl('Filters');
  fireEvent.press((await screen.findAllByRole('radio')).at(-1));
  await pressControl(/Open now/, 'switch');
  await pressControl('Show 2 bars');
  expect(getLastQuery().radius).toBe(5000);
});

test.each([
  [['Club'], ['Skohan']],
  [
    ['Pub', 'Bar'],
    ['Kaisla', 'Venn'],
  ],
  [['Dive'], ['Kaisla']],
  [['Open now'], ['Kaisla', 'Venn']],
])('the filters %j leave %j', async (labels, expectedNames) => {
  await renderDiscover();
  await screen.findByText('3 bars nearby');
  for (const label of labels) await pressControl(label, 'checkbox');
  expect(listRowNames()).toEqual(expectedNames);
});

test('filters that match nothing can be cleared', async () => {
  await renderDiscover();
  await pressControl('Cocktail', 'checkbox');
  await pressControl('Clear filters');
  expect(listRowNames()).toHaveLength(3);
});

test('an empty radius offers a wider one', async () => {
  await renderDiscover({
    'GET /bars': ({ query }) => buildBarList(query.radius > 1000 ? [buildBar('Venn', 1500)] : []),
  });
  await screen.findByText('No bars found here — widen the radius.');
  await pressControl(/^Widen to/);
  expect(await screen.findByText('1 bar nearby')).toBeOnTheScreen();
});

test('an area without map data says so and offers to add a bar', async () => {
  const { getRoute } = await renderDiscover({ 'GET /bars': buildBarList([], false) });
  await screen.findByText('No map data here yet');
  await pressControl('Add a bar');
  await waitFor(() => expect(getRoute()).toEqual({ name: 'AddBar', params: POSITION }));
});

test('a failed load shows its cause, and Retry recovers', async () => {
  await renderDiscover({ 'GET /bars': apiError(400, 'invalid', 'That radius is too wide.') });
  await screen.findByText('That radius is too wide.');
  mockApi({ 'GET /bars': buildBarList(BARS) });
  await pressControl('Retry');
  expect(await screen.findByText('3 bars nearby')).toBeOnTheScreen();
});

test('walking on without signal keeps the cached bars, with their age and date', async () => {
  const { services, api } = await renderDiscover();
  await screen.findByText('3 bars nearby');
  mockApi({ 'GET /bars': networkError() });

  act(() => services.location.setState({ position: BARS[2] }));

  expect(await screen.findByText('No signal. Updated just now.')).toBeOnTheScreen();
  expect(api.getRequests('GET /bars').at(-1).query.lat).toBe(BARS[2].lat);
  expect(listRowNames()).toEqual(['Skohan', 'Venn', 'Kaisla']);
  expect(screen.getByText(/^Map data from .*2019/)).toBeOnTheScreen();
});

test('panning away offers to search that area', async () => {
  const { getLastQuery } = await renderDiscover();
  await screen.findByText('3 bars nearby');
  layOutMap();
  panMap({ lat: 60.2, lon: 24.9 });
  await pressControl('Search this area');
  await waitFor(() => expect(getLastQuery()).toMatchObject({ lat: 60.2, lon: 24.9 }));
});

test('acceptance 10: with location denied, a searched place gives the bars there', async () => {
  const { getLastQuery } = await renderDiscover({}, { location: { permission: 'denied' } });
  await screen.findByText('Where are you going out?');
  expect(screen.getByRole('button', { name: 'Settings' })).toBeOnTheScreen();
  expect(getLastQuery()).toBeUndefined();

  await pressControl('Search a bar or place');
  await typeSearch(' kallio ');
  await pressControl(/Kallio/);

  await waitFor(() => expect(getLastQuery()).toMatchObject({ lat: KALLIO.lat, lon: KALLIO.lon }));
});

test('Go now starts a crawl in two taps and opens it on its join code', async () => {
  const { api, getRoute } = await renderDiscover({
    'POST /crawls/generate': buildCrawl({ state: 'live' }),
  });
  await pressControl('Go now');
  await pressControl('Start the night');

  await waitFor(() =>
    expect(getRoute()).toEqual({
      name: 'LiveCrawl',
      params: { crawlId: 'crawl-1', showJoinCode: true },
    }),
  );
  expect(api.getRequests('POST /crawls/generate')[0].body).toMatchObject({
    ...POSITION,
    vibe: 'mixed',
    startNow: true,
  });
});

test('Go now repeats its idempotency key after a lost reply', async () => {
  const { api } = await renderDiscover({ 'POST /crawls/generate': networkError() });
  await pressControl('Go now');
  await pressControl('Start the night');
  await screen.findByText(/^Needs a connection/);
  await pressControl('Start the night');

  const listKeys = () =>
    api.getRequests('POST /crawls/generate').map(({ headers }) => headers['Idempotency-Key']);
  await waitFor(() => expect(listKeys()).toEqual([expect.any(String), listKeys()[0]]));
});
