import { screen, waitFor } from '@testing-library/react-native';

import { apiError, mockApi, networkError } from '../test/api';
import { buildBar, buildBarDetail, getTimeInMinutes } from '../test/bars';
import { MIA, pressControl } from '../test/planning';
import { renderScreen } from '../test/render';
import { formatDistance } from '../utils/format';
import BarDetailScreen from './BarDetailScreen';

const KAISLA = buildBar('Kaisla', 50, { tags: ['food'] });

async function renderBar({ bar = KAISLA, routes, location, ...detailFields } = {}) {
  const api = mockApi({ 'GET /bars/:id': buildBarDetail(bar, detailFields), ...routes });
  const rendered = await renderScreen(BarDetailScreen, { params: { barId: bar.id }, location });
  await screen.findByRole('heading', { name: bar.name });
  return { ...rendered, api };
}

test('shows the kind, the distance, the amenities and the visits', async () => {
  const lastCheckInAt = getTimeInMinutes(-125);
  await renderBar({
    friendVisits: [{ user: MIA, lastCheckInAt }],
    myCheckInCount: 2,
    myCheckInTimes: [lastCheckInAt, getTimeInMinutes(-9000)],
  });
  for (const text of [
    'Pub',
    'Food',
    `${formatDistance(50)} away`,
    '1 friend has been',
    'Mia was here 2 h ago',
    'You have checked in twice',
  ]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test("today's hours expand to the week", async () => {
  await renderBar({
    week: [
      { date: '2027-02-13', spans: [{ startMinute: 0, endMinute: 1440 }] },
      { date: '2027-02-14', spans: [] },
    ],
  });
  await pressControl(/Today all day/);
  expect(screen.getByText('Sunday')).toBeOnTheScreen();
  expect(screen.getByText('Closed')).toBeOnTheScreen();
});

test('hours that did not parse show as the map has them', async () => {
  await renderBar({ bar: { ...KAISLA, openingHours: 'sunset-sunrise' } });
  expect(screen.getByText('The map says: sunset-sunrise')).toBeOnTheScreen();
});

test('the heart saves a favourite', async () => {
  const { api } = await renderBar({ routes: { 'PUT /bars/:id/favourite': {} } });
  await pressControl('Add to favourites');
  await screen.findByRole('button', { name: 'Remove from favourites' });
  await waitFor(() => expect(api.getRequests('PUT /bars/n-kaisla/favourite')).toHaveLength(1));
});

test('a failed favourite is undone and reported', async () => {
  await renderBar({ routes: { 'PUT /bars/:id/favourite': networkError() } });
  await pressControl('Add to favourites');
  await screen.findByText(/^Needs a connection/);
  expect(screen.getByRole('button', { name: 'Add to favourites' })).toBeOnTheScreen();
});

test('tags take no vote before a check-in', async () => {
  await renderBar();
  expect(screen.getByText('Check in here to add your vote.')).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { name: 'Dive' })).toBeNull();
});

test('a vote counts at once after a check-in', async () => {
  const { api } = await renderBar({
    myCheckInCount: 1,
    myCheckInTimes: [getTimeInMinutes(-60)],
    routes: { 'PUT /bars/:id/votes/:tag': {} },
  });
  await pressControl('Dive', 'checkbox');
  expect(await screen.findByRole('checkbox', { name: 'Dive · 1' })).toBeChecked();
  await waitFor(() => expect(api.getRequests('PUT /bars/n-kaisla/votes/dive')).toHaveLength(1));
});

test('acceptance 2: at 300 m Check in is disabled and the message states the distance', async () => {
  await renderBar({ bar: buildBar('Kaisla', 300) });
  await screen.findByText(`You're ${formatDistance(300)} away`, { exact: false });
  expect(screen.getByRole('button', { name: 'Check in' })).toBeDisabled();
});

test('acceptance 10: with location denied, Check in is disabled with a Settings link', async () => {
  const { services } = await renderBar({ location: { permission: 'denied' } });
  await pressControl('Settings');
  expect(screen.getByRole('button', { name: 'Check in' })).toBeDisabled();
  expect(services.location.getState().settingsOpenCount).toBe(1);
});

test('a bar that cannot be found shows the cause and a way back', async () => {
  mockApi({ 'GET /bars/:id': apiError(404, 'bar_not_found', "We can't find that bar.") });
  await renderScreen(BarDetailScreen, { params: { barId: 'u-9' } });
  expect(await screen.findByText("We can't find that bar.")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Back' })).toBeOnTheScreen();
});
