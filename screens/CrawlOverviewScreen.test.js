import { act, screen, waitFor } from '@testing-library/react-native';

import { apiError, mockApi, networkError } from '../test/api';
import {
  BARS,
  buildCrawl,
  buildParticipant,
  getTimeInHours,
  MIA,
  pressControl,
  TEAMS,
} from '../test/planning';
import { renderScreen, TEST_USER } from '../test/render';
import CrawlOverviewScreen from './CrawlOverviewScreen';

const WITH_MIA = { members: [buildParticipant(MIA)] };
const AS_MEMBER = {
  myRole: 'member',
  participants: [buildParticipant(MIA, { role: 'organiser' }), buildParticipant(TEST_USER)],
};

const buildUpcoming = (fields) => buildCrawl({ state: 'upcoming', ...fields });
const getStartButton = () => screen.getByRole('button', { name: 'Start' });

async function renderOverview(fields, routes) {
  const api = mockApi({ 'GET /crawls/:id': buildUpcoming(fields), ...routes });
  const rendered = await renderScreen(CrawlOverviewScreen, { params: { crawlId: 'crawl-1' } });
  await screen.findByText('Friday in Kluuvi');
  return { ...rendered, api };
}

// The countdown ticks every second, which a real timer would do outside act() in a slow test.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('counts down as time passes', async () => {
  await renderOverview({ startAt: getTimeInHours(50.51) });

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByLabelText('Starts in 2 days 2 hours 29 min')).toBeOnTheScreen();
});

it('shows the countdown, who is coming and the plan', async () => {
  await renderOverview({ ...WITH_MIA, startAt: getTimeInHours(50.51) });

  expect(screen.getByLabelText('Starts in 2 days 2 hours 30 min')).toBeOnTheScreen();
  expect(screen.getByText('Who is coming · 2')).toBeOnTheScreen();
  expect(screen.getByText('Teerenpeli')).toBeOnTheScreen();
});

it('shows a racer the hidden stops as mysteries', async () => {
  await renderOverview({ ...AS_MEMBER, mode: 'race', teams: TEAMS, bars: [BARS[0], null] });

  expect(screen.getByText('Mystery stop 2')).toBeOnTheScreen();
});

it('says so when the user may no longer see the crawl', async () => {
  mockApi({ 'GET /crawls/:id': apiError(404, 'not_found', 'Not found.') });
  await renderScreen(CrawlOverviewScreen, { params: { crawlId: 'crawl-1' } });

  expect(await screen.findByText('This crawl is not available')).toBeOnTheScreen();
});

it('hands the calendar file to the share sheet', async () => {
  const routes = { 'GET /crawls/:id/calendar': 'BEGIN:VCALENDAR' };
  const { device } = await renderOverview(AS_MEMBER, routes);

  await pressControl('Add to calendar');

  await waitFor(() =>
    expect(device.getState().events).toContainEqual(
      expect.objectContaining({ contents: 'BEGIN:VCALENDAR', mimeType: 'text/calendar' }),
    ),
  );
});

describe('Start', () => {
  it('opens the live crawl', async () => {
    const routes = { 'POST /crawls/:id/start': buildCrawl({ state: 'live' }) };
    const { getRoute } = await renderOverview({}, routes);

    await pressControl('Start');

    await waitFor(() => expect(getRoute().name).toBe('LiveCrawl'));
  });

  it('is locked until an hour before the start time', async () => {
    await renderOverview({ startAt: getTimeInHours(1.1) });

    expect(getStartButton()).toBeDisabled();
    expect(screen.getByText('You can start from an hour before.')).toBeOnTheScreen();
  });

  it('needs a connection', async () => {
    const { device } = await renderOverview();

    act(() => device.setState({ isAirplaneMode: true }));

    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
    expect(getStartButton()).toBeDisabled();
  });

  it('is not sent again after a request that got no reply', async () => {
    const { api, device } = await renderOverview({}, { 'POST /crawls/:id/start': networkError() });

    await pressControl('Start');
    await screen.findByText(/^Needs a connection/);
    await act(async () => device.setState({ isAirplaneMode: true }));
    await act(async () => device.setState({ isAirplaneMode: false }));

    expect(api.getRequests('POST /crawls/:id/start')).toHaveLength(1);
  });

  it('needs players on two teams in a race', async () => {
    const members = [buildParticipant(MIA, { teamId: TEAMS[0].id })];
    await renderOverview({ mode: 'race', teams: TEAMS, members });

    expect(screen.getByText('A race needs players on two teams.')).toBeOnTheScreen();
  });

  it('is not offered to a member', async () => {
    await renderOverview(AS_MEMBER);

    expect(screen.queryByRole('button', { name: /^(Start|Edit plan)$/ })).toBeNull();
  });
});

describe('an invitation', () => {
  const INVITED = { ...AS_MEMBER, myStatus: 'invited' };

  it('can be accepted', async () => {
    await renderOverview(INVITED, { 'POST /crawls/:id/accept': buildUpcoming(AS_MEMBER) });

    await pressControl('Accept');

    await waitFor(() => expect(screen.queryByText('Mia invited you.')).toBeNull());
  });

  it('can be declined', async () => {
    const { getRoute } = await renderOverview(INVITED, { 'POST /crawls/:id/decline': {} });

    await pressControl('Decline');

    await waitFor(() => expect(getRoute().name).toBe('Home'));
  });
});

it.each([
  ['Leave crawl', AS_MEMBER, 'POST /crawls/:id/leave'],
  ['Cancel crawl', {}, 'POST /crawls/:id/cancel'],
])('%s asks first and then returns to the list', async (label, fields, route) => {
  const { api, getRoute } = await renderOverview(fields, { [route]: buildCrawl() });

  await pressControl('More options');
  await pressControl(label);
  expect(api.getRequests(route)).toEqual([]);
  await pressControl(label);

  await waitFor(() => expect(getRoute()).toEqual({ name: 'Home', params: { screen: 'Crawls' } }));
  expect(api.getRequests(route)).toHaveLength(1);
});

describe('the organiser', () => {
  it('removes a member', async () => {
    await renderOverview(WITH_MIA, { 'DELETE /crawls/:id/participants/user-mia': buildUpcoming() });

    await pressControl(/Mia/);
    await pressControl('Remove from crawl');
    await pressControl('Remove from crawl');

    expect(await screen.findByText('Who is coming · 1')).toBeOnTheScreen();
  });

  it('hands the role to a member', async () => {
    const route = 'PUT /crawls/:id/organiser';
    const { api } = await renderOverview(WITH_MIA, { [route]: buildUpcoming(AS_MEMBER) });

    await pressControl(/Mia/);
    await pressControl('Make organiser');
    await pressControl('Make organiser');

    await screen.findByText('Mia is now the organiser');
    expect(api.getRequests(route)[0].body).toEqual({ userId: MIA.id });
  });

  it.each([
    ['by hand', 'Mia: Foxes', 'checkbox', 'PUT /crawls/:id/team-assignments'],
    ['evenly', 'Balance teams', 'button', 'POST /crawls/:id/team-assignments/balance'],
  ])('assigns teams %s', async (_, name, role, route) => {
    const race = { mode: 'race', teams: TEAMS };
    const members = [buildParticipant(MIA, { teamId: TEAMS[1].id })];
    await renderOverview(
      { ...race, ...WITH_MIA },
      { [route]: buildUpcoming({ ...race, members }) },
    );

    await pressControl('Assign players');
    await pressControl(name, role);

    expect(await screen.findByText('Owls 0 · Foxes 1')).toBeOnTheScreen();
  });
});
