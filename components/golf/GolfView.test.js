import { screen } from '@testing-library/react-native';

import { apiError, networkError } from '../../test/api';
import {
  ALEX,
  createGolfRow,
  createGolfState,
  createParticipant,
  JON,
  MIA,
} from '../../test/playFixtures';
import { press, renderLiveCrawl } from '../../test/renderLiveCrawl';

const SCORE_ROUTE = 'PUT /crawls/:id/stops/:stopId/golf-score';
const WITHOUT_SIGNAL = { routes: { [SCORE_ROUTE]: networkError() } };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('acceptance 6: sips 4, 2, 3 on pars 3, 2, 4 total 0, also without signal', async () => {
  await renderLiveCrawl(createGolfState(), WITHOUT_SIGNAL);

  await press('Increase sips');
  await press('Save score');
  await press('Next hole');
  await press('Save score');
  await press('Next hole');
  await press('Decrease sips');
  await press('Save score');

  expect(await screen.findByLabelText('You: par, hole 1 4, hole 2 2, hole 3 3')).toBeOnTheScreen();
  expect(screen.getByText('Score pending')).toBeOnTheScreen();
});

test('a skipped hole counts par + 3 and stays editable', async () => {
  const { api } = await renderLiveCrawl(createGolfState(), WITHOUT_SIGNAL);

  await press('Skip hole');
  expect(await screen.findByLabelText('You: 3 over, hole 1 skipped')).toBeOnTheScreen();
  expect(api.getRequests(SCORE_ROUTE)[0].body).toMatchObject({ isSkipped: true });

  await press('Decrease sips');
  await press('Save score');
  expect(await screen.findByLabelText('You: 2 over, hole 1 5')).toBeOnTheScreen();
});

test("a refused score shows the server's message and leaves the card", async () => {
  await renderLiveCrawl(createGolfState(), {
    routes: { [SCORE_ROUTE]: apiError(409, 'finished', 'This crawl is over.') },
  });

  await press('Save score');

  expect(await screen.findByText('This crawl is over.')).toBeOnTheScreen();
  expect(await screen.findByLabelText('You: no scores')).toBeOnTheScreen();
});

test('the hole follows the group', async () => {
  const { setState, poll } = await renderLiveCrawl(createGolfState({ reachedCount: 1 }));

  setState(createGolfState({ reachedCount: 2 }));
  await poll();

  expect(await screen.findByText('Hole 2 of 3 · Par 2')).toBeOnTheScreen();
});

test('unsaved sips keep their hole when the group moves on', async () => {
  const { setState, poll } = await renderLiveCrawl(createGolfState({ reachedCount: 1 }));
  await press('Increase sips');

  setState(createGolfState({ reachedCount: 2 }));
  await poll();
  await screen.findByText('Next: Ateljée Bar');

  expect(screen.getByText('Hole 1 of 3 · Par 3')).toBeOnTheScreen();
  expect(screen.getByLabelText('sips: 4')).toBeOnTheScreen();
});

test('says that any drink counts', async () => {
  await renderLiveCrawl(createGolfState());

  expect(screen.getByText('Any drink counts, water too.')).toBeOnTheScreen();
});

test("a card of 30 players starts with the leaders and the user's own row", async () => {
  const others = Array.from({ length: 29 }, (_, index) => ({
    ...MIA,
    id: `p${index}`,
    displayName: `P${index}`,
  }));
  const users = [...others, ALEX];
  await renderLiveCrawl(
    createGolfState({
      rows: users.map((user) => createGolfRow(user)),
      crawl: { participants: users.map((user) => createParticipant(user)) },
    }),
  );
  expect(screen.getAllByLabelText(/: no scores$/)).toHaveLength(9);
  expect(screen.getByLabelText('You: no scores')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'See all 30' })).toBeOnTheScreen();
});

describe('the organiser', () => {
  const rows = [createGolfRow(ALEX, [3, 2, 4]), createGolfRow(MIA, [3, 2]), createGolfRow(JON)];
  const state = createGolfState({ reachedCount: 3, rows, crawl: { myRole: 'organiser' } });

  test("enters another player's score, and the card says so", async () => {
    const { api } = await renderLiveCrawl(state, WITHOUT_SIGNAL);

    await press(/^Mia:/);
    await press('Set score');
    await press('Done');

    expect(await screen.findByLabelText(/^Mia: .*hole 3 4 by the organiser/)).toBeOnTheScreen();
    expect(api.getRequests(SCORE_ROUTE)[0].body).toMatchObject({ userId: MIA.id, sips: 4 });
  });

  test('Fill in starts at the missing hole even when nobody has checked in', async () => {
    await renderLiveCrawl(createGolfState({ rows, crawl: { myRole: 'organiser' } }));
    await press('Crawl menu');
    await press('End crawl');

    await press('Fill in scores for Mia');

    expect(screen.getByText('Hole 3 of 3 · Par 4')).toBeOnTheScreen();
  });

  test('End crawl lists the missing scores and lets them be filled in', async () => {
    await renderLiveCrawl(state, WITHOUT_SIGNAL);
    await press('End crawl');
    expect(screen.getByText('Hole 3 missing')).toBeOnTheScreen();

    await press('Fill in scores for Mia');
    await press('Set score');
    await press('Done');

    expect(screen.getByText('No scores, so not ranked')).toBeOnTheScreen();
    expect(screen.queryByText('Hole 3 missing')).toBeNull();
  });
});
