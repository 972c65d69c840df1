import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, ScrollView, StyleSheet } from 'react-native';

import { apiError, mockApi, networkError } from '../../test/api';
import {
  ALEX,
  BARS,
  CRAWL_ID,
  createParticipant,
  createRaceState,
  getTimeFromNow,
  JON,
  MIA,
  RACE_FIELDS,
} from '../../test/playFixtures';
import { press, renderLiveCrawl } from '../../test/renderLiveCrawl';

const SABOTAGE_ROUTE = 'POST /crawls/:id/sabotages';

async function guess(name) {
  fireEvent.changeText(screen.getByLabelText('Name the bar'), name);
  await press('Guess');
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('clues', () => {
  test('shows the unlocked clue and keeps later stops locked', async () => {
    await renderLiveCrawl(createRaceState());

    expect(screen.getByText('Clue for stop 2')).toBeOnTheScreen();
    expect(screen.getByText('Locked')).toBeOnTheScreen();
  });

  test('a correct guess reveals the bar', async () => {
    const { setState } = await renderLiveCrawl(createRaceState());
    mockApi({
      'POST /crawls/:id/guesses': () => {
        setState(createRaceState({ visibleCount: 2 }));
        return { isCorrect: true, bar: BARS[1] };
      },
    });

    await guess('teerenpeli');

    expect(await screen.findByRole('heading', { name: 'Teerenpeli' })).toBeOnTheScreen();
    expect(screen.getByText("Solved! It's Teerenpeli.")).toBeOnTheScreen();
  });

  test.each([
    [{ isCorrect: false }, 'Not that one. Try another name.'],
    [apiError(429, 'rate_limited', 'Too many guesses.'), 'Too many guesses.'],
  ])('a failed guess keeps the text and says why (%#)', async (reply, message) => {
    await renderLiveCrawl(createRaceState(), { routes: { 'POST /crawls/:id/guesses': reply } });

    await guess('Molly');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name the bar')).toHaveDisplayValue('Molly');
  });

  test('the clue card scrolls to just above the keyboard', async () => {
    await renderLiveCrawl(createRaceState());
    const card = screen.getByTestId('race-card');
    const scrollView = screen.UNSAFE_getByType(ScrollView);
    const mapHeight = StyleSheet.flatten(screen.getByTestId('map-canvas').props.style).height;
    fireEvent(card, 'layout', { nativeEvent: { layout: { y: 70, height: 200 } } });
    fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 300 } } });

    act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 400 } }));

    expect(scrollView.instance.scrollTo).toHaveBeenLastCalledWith({ y: mapHeight + 278 - 300 });
    act(() => DeviceEventEmitter.emit('keyboardDidHide'));
  });

  test(`"We're here" checks in by crawlId alone`, async () => {
    const { api } = await renderLiveCrawl(createRaceState(), {
      routes: { 'POST /check-ins': apiError(422, 'wrong_location', 'Not here.') },
    });

    await press("We're here");

    expect(await screen.findByText('Not here.')).toBeOnTheScreen();
    const { body } = api.getRequests('POST /check-ins')[0];
    expect([body.crawlId, body.barId]).toEqual([CRAWL_ID, undefined]);
  });
});

describe('sabotage', () => {
  test('acceptance 7: a freeze leaves 1 sabotage and greys out the frozen team', async () => {
    const { setState } = await renderLiveCrawl(createRaceState());
    const foxes = { frozenUntil: getTimeFromNow(5), frozenByTeamId: 'owls' };
    const api = mockApi({
      [SABOTAGE_ROUTE]: () => setState(createRaceState({ owls: { sabotageLeft: 1 }, foxes })),
    });

    await press('Sabotage, 2 left');
    await press('Freeze Foxes');
    await screen.findByText('You froze Foxes for 5 minutes.');
    await press('Sabotage, 1 left');

    expect(api.getRequests(SABOTAGE_ROUTE)[0].body).toEqual({ toTeamId: 'foxes' });
    expect(screen.getByRole('radio', { name: /Foxes/ })).toBeDisabled();
  });

  test('a frozen team sees and hears who did it, and gets a countdown', async () => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
    const { setState, poll } = await renderLiveCrawl(createRaceState());

    setState(
      createRaceState({ owls: { frozenUntil: getTimeFromNow(5), frozenByTeamId: 'foxes' } }),
    );
    await poll();

    expect(await screen.findByRole('button', { name: /Check-in frozen/ })).toBeDisabled();
    expect(screen.getByText(/Foxes froze your team\. You can/)).toBeOnTheScreen();
    expect(announce).toHaveBeenCalledWith('Foxes froze your team for 5 minutes.');
  });

  test('is disabled in airplane mode', async () => {
    const { device } = await renderLiveCrawl(createRaceState());
    await act(async () => device.setState({ isAirplaneMode: true }));

    await press('Sabotage, 2 left');

    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Freeze Foxes' })).toBeDisabled();
  });

  test('one that gets no reply needs a connection and never fires later', async () => {
    const { api, poll } = await renderLiveCrawl(createRaceState(), {
      routes: { [SABOTAGE_ROUTE]: networkError() },
    });
    await press('Sabotage, 2 left');
    await press('Freeze Foxes');
    await screen.findByText(/Needs a connection/);

    await poll();
    await act(() => jest.advanceTimersByTimeAsync(30_000));

    expect(api.getRequests(SABOTAGE_ROUTE)).toHaveLength(1);
  });
});

describe('the finish', () => {
  test('names who is missing at the final stop', async () => {
    const owls = { missingUserIds: [ALEX.id, MIA.id] };
    await renderLiveCrawl(createRaceState({ reachedCount: 2, visibleCount: 3, owls }));

    expect(screen.getByText('Waiting for you and Mia to check in.')).toBeOnTheScreen();
  });

  test('the win and its points show at once', async () => {
    const { setState, poll } = await renderLiveCrawl(createRaceState());
    const owls = { finishedAt: getTimeFromNow(0) };

    setState(createRaceState({ reachedCount: 3, owls, race: { winnerTeamId: 'owls' } }));
    await poll();

    expect(await screen.findByText('Owls win!')).toBeOnTheScreen();
    expect(screen.getByText('+50')).toBeOnTheScreen();
    expect(screen.getByText('Your team won the race!')).toBeOnTheScreen();
  });
});

describe('the organiser', () => {
  const renderAsOrganiser = (route, crawl) =>
    renderLiveCrawl(
      createRaceState({
        visibleCount: 3,
        crawl: { myRole: 'organiser', myTeamId: undefined, ...crawl },
      }),
      { routes: { [route]: {} } },
    );

  test("reveals a team's stop after a confirmation", async () => {
    const route = 'POST /crawls/:id/teams/foxes/reveal';
    const { api } = await renderAsOrganiser(route);

    await press(/^Foxes/);
    await press('Reveal stop 2');
    await press('Reveal');

    await waitFor(() => expect(api.getRequests(route)).toHaveLength(1));
  });

  test('withdraws a racer after a confirmation', async () => {
    const route = `POST /crawls/:id/participants/${JON.id}/withdraw`;
    const { api } = await renderAsOrganiser(route);

    await press(/^Foxes/);
    await press('Withdraw Jon');
    await press('Withdraw from the race');

    await waitFor(() => expect(api.getRequests(route)).toHaveLength(1));
  });

  test('puts a late joiner on a team in one tap', async () => {
    const route = 'PUT /crawls/:id/team-assignments';
    const sam = createParticipant({ id: 'sam', displayName: 'Sam', avatarColor: 3 });
    const { api } = await renderAsOrganiser(route, {
      participants: [...RACE_FIELDS.participants, sam],
    });

    await press('Sam: Foxes', 'checkbox');

    expect(api.getRequests(route)[0].body.assignments).toEqual([
      { userId: 'sam', teamId: 'foxes' },
    ]);
  });

  test('every team sees a reveal and a racing organiser', async () => {
    const race = { reveals: [{ teamId: 'foxes', stopOrder: 2 }], isOrganiserRacing: true };
    await renderLiveCrawl(createRaceState({ race }));

    expect(screen.getByText('The organiser revealed stop 2 to Foxes.')).toBeOnTheScreen();
    expect(screen.getByText(/knows the route and is on a team/)).toBeOnTheScreen();
  });

  test('a member without a team is told to wait', async () => {
    await renderLiveCrawl(createRaceState({ crawl: { myTeamId: undefined } }));

    expect(screen.getByText('Waiting for a team')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Sabotage/ })).toBeNull();
  });
});
