import { screen } from '@testing-library/react-native';

import { apiError, mockApi } from '../test/api';
import { buildCrawl, buildCrawlSummary, getTimeInHours, pressControl } from '../test/planning';
import { renderScreen } from '../test/render';
import CrawlsScreen from './CrawlsScreen';

const CRAWLS = [
  { id: 'later', state: 'upcoming', startAt: getTimeInHours(72) },
  { id: 'invitation', state: 'live', myStatus: 'invited', myRole: 'member' },
  { id: 'draft', state: 'draft' },
  { id: 'finished', state: 'finished' },
  { id: 'cancelled', state: 'cancelled' },
].map((fields) => buildCrawlSummary({ ...fields, title: `Night ${fields.id}` }));

function renderCrawls(crawls) {
  const isListed = (crawl, state) =>
    state ? crawl.state === state : !['finished', 'cancelled'].includes(crawl.state);
  mockApi({
    'GET /crawls': ({ query }) => ({
      items: crawls.filter((crawl) => isListed(crawl, query.state)),
    }),
  });
  return renderScreen(CrawlsScreen);
}

const listTitles = () => screen.getAllByText(/^Night /).map(({ props }) => props.children);

it('prompts to create or generate a crawl when there is none', async () => {
  await renderCrawls([]);

  expect(await screen.findByText(/Create a crawl or generate one/)).toBeOnTheScreen();
});

it('lists upcoming crawls and invitations, soonest first', async () => {
  await renderCrawls(CRAWLS);

  await screen.findByText('Invited · Live now');
  expect(listTitles()).toEqual(['Night invitation', 'Night later']);
});

it('lists cancelled crawls after the finished ones', async () => {
  await renderCrawls(CRAWLS);

  await pressControl('Finished', 'tab');

  await screen.findByText('Cancelled');
  expect(listTitles()).toEqual(['Night finished', 'Night cancelled']);
});

it.each([
  ['Upcoming', 'later', 'CrawlOverview'],
  ['Upcoming', 'invitation', 'CrawlOverview'],
  ['Drafts', 'draft', 'CrawlEditor'],
  ['Finished', 'finished', 'Results'],
])('under %s, opens the crawl "%s" in %s', async (section, crawlId, name) => {
  const { getRoute } = await renderCrawls(CRAWLS);

  await pressControl(section, 'tab');
  await pressControl(new RegExp(`^Night ${crawlId}`));

  expect(getRoute()).toEqual({ name, params: { crawlId } });
});

it.each([
  ['New crawl', 'CrawlEditor'],
  ['Generate', 'Generator'],
  ['Join with a code', 'JoinCrawl'],
])('%s opens %s', async (label, name) => {
  const { getRoute } = await renderCrawls([]);

  await pressControl(label);

  expect(getRoute().name).toBe(name);
});

it('shows the progress of a live crawl and opens it', async () => {
  const crawl = buildCrawl({ state: 'live' });
  const stops = crawl.stops.map(({ id }, index) => ({ stopId: id, isReached: index < 2 }));
  const state = { crawl, stops, groupStopId: 'stop-2', nextStopId: 'stop-3' };
  mockApi({ 'GET /crawls/:id/live': { revision: '1', positions: [], state } });
  const { getRoute } = await renderCrawls([buildCrawlSummary({ state: 'live' })]);

  await pressControl('Friday in Kluuvi, live, Stop 2 of 3 · Teerenpeli');

  expect(getRoute()).toEqual({ name: 'LiveCrawl', params: { crawlId: crawl.id } });
});

it('shows the cause when the list cannot be loaded', async () => {
  mockApi({ 'GET /crawls': apiError(400, 'invalid_request', 'The list is unavailable.') });
  await renderScreen(CrawlsScreen);

  expect(await screen.findByText('The list is unavailable.')).toBeOnTheScreen();
});
