import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiError, mockApi } from '../test/api';
import { buildBar, buildBarList, KALLIO, POSITION, typeSearch } from '../test/bars';
import { buildCrawl, pressControl } from '../test/planning';
import { renderScreen } from '../test/render';
import GeneratorScreen from './GeneratorScreen';

const BARS = Array.from({ length: 12 }, (_, index) => buildBar(`Bar ${index}`, 50 * index));
const GENERATE_ROUTE = 'POST /crawls/generate';

async function renderGenerator(routes, options) {
  const api = mockApi({
    'GET /bars': buildBarList(BARS),
    'GET /places': { items: [KALLIO] },
    [GENERATE_ROUTE]: buildCrawl(),
    ...routes,
  });
  const { getRoute } = await renderScreen(GeneratorScreen, options);

  /** Presses Generate, waits for the editor and returns the body that was sent. */
  async function generate() {
    await pressControl('Generate');
    await waitFor(() =>
      expect(getRoute()).toEqual({ name: 'CrawlEditor', params: { crawlId: 'crawl-1' } }),
    );
    return api.getRequests(GENERATE_ROUTE)[0].body;
  }
  return { generate, listBarQueries: () => api.getRequests('GET /bars').map(({ query }) => query) };
}

async function goToLastStep() {
  await pressControl('Next');
  await pressControl('Next');
}

test('acceptance 5: cocktails with 4 stops sends the nearby bars and opens the draft', async () => {
  const { generate, listBarQueries } = await renderGenerator();
  await pressControl('Cocktails', 'radio');
  await goToLastStep();

  const body = await generate();

  expect(body).toMatchObject({ ...POSITION, vibe: 'cocktails', stopCount: 4, isSurprise: false });
  expect(body.bars.map(({ id }) => id)).toEqual(BARS.map(({ id }) => id));
  expect(listBarQueries()).toMatchObject([{ kind: ['cocktail', 'bar'] }]);
});

test('sends the chosen stop count, surprise race and start time', async () => {
  const { generate } = await renderGenerator();
  await pressControl('Next');
  await pressControl('Increase stops');
  await pressControl(/Surprise race/, 'radio');
  await pressControl('Next');
  await pressControl('Start time: Now');
  fireEvent.changeText(await screen.findByLabelText('Start time'), '2099-01-16 19:00');
  await pressControl('Done');

  expect(await generate()).toMatchObject({
    stopCount: 5,
    isSurprise: true,
    startAt: new Date('2099-01-16T19:00').toISOString(),
  });
});

test('few bars nearby widen the search, and clubbing also looks for clubs', async () => {
  const { generate, listBarQueries } = await renderGenerator({
    'GET /bars': buildBarList(BARS.slice(0, 2)),
  });
  await pressControl('Clubbing', 'radio');
  await goToLastStep();
  await generate();

  expect(listBarQueries()).toMatchObject([{ radius: 1500 }, { kind: ['club'] }, { radius: 5000 }]);
});

test('without location, Generate waits for a searched place', async () => {
  const { generate } = await renderGenerator({}, { location: { permission: 'denied' } });
  await goToLastStep();
  expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();

  await pressControl('Start near: Search a place');
  await typeSearch('kallio');
  await pressControl(/Kallio/);

  expect(await generate()).toMatchObject({ lat: KALLIO.lat, lon: KALLIO.lon });
});

test('no plan shows the message and leads back to the vibes', async () => {
  const message = "Couldn't build a plan, try another vibe.";
  await renderGenerator({ [GENERATE_ROUTE]: apiError(400, 'no_plan', message) });
  await goToLastStep();
  await pressControl('Generate');
  await screen.findByText(message);

  await pressControl('Change vibe');

  expect(screen.getByText('What kind of night?')).toBeOnTheScreen();
});
