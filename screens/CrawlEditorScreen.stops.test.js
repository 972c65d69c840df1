import { act, fireEvent, screen } from '@testing-library/react-native';

import { mockApi, networkError } from '../test/api';
import { listStopNames, renderEditor } from '../test/editor';
import { BARS, pressControl, replyWithRoute } from '../test/planning';
import { LARGE_TEXT_WINDOW, setWindow, SMALL_WINDOW } from '../test/window';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', measurementSystem: 'metric' }],
  getCalendars: () => [{ uses24hourClock: true }],
}));

const runStopAction = (name, actionName) =>
  fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

it('shows the distance, the total time and each walk', async () => {
  await renderEditor();

  expect(await screen.findByText('400 m')).toBeOnTheScreen();
  expect(screen.getByText('2 h 21')).toBeOnTheScreen();
  expect(screen.getAllByText('3 min · 200 m')).toHaveLength(2);
});

it('acceptance 12: dragging stop 3 to position 1 updates the order and the distance', async () => {
  await renderEditor();
  await screen.findByText('400 m');

  const grid = screen.UNSAFE_getByProps({ customHandle: true });
  act(() => grid.props.onDragEnd({ indexToKey: ['n-3', 'n-1', 'n-2'] }));

  expect(await screen.findByText('600 m')).toBeOnTheScreen();
  expect(listStopNames()).toEqual(['Ateljée', 'Kaisla', 'Teerenpeli']);
});

it('reorders with buttons', async () => {
  await renderEditor();

  await pressControl(/^Stop 3/);
  await pressControl('Move earlier');
  await pressControl('Done');

  await screen.findByText('600 m');
  expect(listStopNames()).toEqual(['Kaisla', 'Ateljée', 'Teerenpeli']);
});

it('reorders with a screen reader action', async () => {
  await renderEditor();

  runStopAction(/^Stop 1/, 'moveDown');

  await screen.findByText('600 m');
  expect(listStopNames()).toEqual(['Teerenpeli', 'Kaisla', 'Ateljée']);
});

it('puts a removed stop back in its place on Undo', async () => {
  await renderEditor();

  runStopAction(/^Stop 2/, 'delete');
  expect(listStopNames()).toEqual(['Kaisla', 'Ateljée']);
  await pressControl('Undo');

  expect(listStopNames()).toEqual(['Kaisla', 'Teerenpeli', 'Ateljée']);
});

it('saves the minutes, par and challenge of a stop', async () => {
  const { saveDraft } = await renderEditor({ mode: 'golf' });

  await pressControl(/^Stop 1/);
  await pressControl('Increase minutes');
  await pressControl('Decrease par');
  fireEvent.changeText(screen.getByLabelText(/^Challenge/), ' Sing ');
  await pressControl('Done');

  const { stops } = await saveDraft();
  expect(stops[0]).toEqual({ barId: 'n-1', minutes: 50, par: 2, challengeText: 'Sing' });
});

it('warns of a closed bar and swaps it for one that is open then', async () => {
  const routes = { 'POST /routes': (request) => replyWithRoute(request, ['n-2']) };
  const { api, crawl } = await renderEditor({}, routes);
  await screen.findByText(/^Closed at/);

  await pressControl('Swap Teerenpeli');
  await pressControl(/Bier-Bier/);

  await screen.findByText('Swapped to Bier-Bier');
  expect(listStopNames()).toEqual(['Kaisla', 'Bier-Bier', 'Ateljée']);
  expect(api.getRequests('GET /bars')[0].query).toMatchObject({
    lat: BARS[1].lat,
    openAt: crawl.startAt,
  });
});

it('shortens the walk and says by how much', async () => {
  await renderEditor({ bars: [BARS[0], BARS[2], BARS[1]] });

  await pressControl('Shorten');

  await screen.findByText('200 m less walking');
  expect(listStopNames()).toEqual(['Kaisla', 'Teerenpeli', 'Ateljée']);
});

it.each([
  ['a small screen', SMALL_WINDOW],
  ['large text', LARGE_TEXT_WINDOW],
])('collapses the map for %s, and opens it from the totals', async (_, dimensions) => {
  setWindow(dimensions);
  await renderEditor();
  const totals = await screen.findByText(/^400 m · /);
  expect(screen.queryByTestId('map-canvas')).toBeNull();

  fireEvent.press(totals);

  expect(screen.getByTestId('map-canvas')).toBeOnTheScreen();
});

it('says when the walk is already the shortest', async () => {
  await renderEditor();

  await pressControl('Shorten');

  expect(await screen.findByText('This is already the shortest walk.')).toBeOnTheScreen();
});

it('words an estimated walk as approximate', async () => {
  const leg = { distanceM: 600, durationS: 480, isEstimate: true, geometry: '' };
  const routes = { 'POST /routes': (request) => ({ ...replyWithRoute(request), legs: [leg] }) };
  await renderEditor({ bars: BARS.slice(0, 2) }, routes);

  expect(await screen.findByText('about 8 min · 600 m')).toBeOnTheScreen();
});

it('warns when the plan is longer than the 12 hours of a live crawl', async () => {
  const bars = Array.from({ length: 17 }, (_, index) => ({ ...BARS[0], id: `w-${index}` }));
  await renderEditor({ bars });

  expect(await screen.findByText(/^Over the 12-hour limit/)).toBeOnTheScreen();
});

it('retries a route that could not be loaded', async () => {
  await renderEditor({}, { 'POST /routes': networkError() });
  await screen.findByText(/^No route yet. Needs a connection/);

  mockApi({ 'POST /routes': replyWithRoute });
  await pressControl('Retry');

  expect(await screen.findByText('400 m')).toBeOnTheScreen();
});
