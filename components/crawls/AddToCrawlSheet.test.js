import { screen } from '@testing-library/react-native';

import { mockApi } from '../../test/api';
import { BARS, buildCrawl, buildCrawlSummary, pressControl } from '../../test/planning';
import { renderWithProviders } from '../../test/render';
import AddToCrawlSheet from './AddToCrawlSheet';

async function renderSheet(bar) {
  const items = [
    buildCrawlSummary(),
    buildCrawlSummary({ id: 'crawl-2', title: 'Published', state: 'upcoming' }),
    buildCrawlSummary({ id: 'crawl-3', title: 'Surprise', isSurprise: true }),
  ];
  const api = mockApi({
    'GET /crawls': { items },
    'GET /crawls/:id': buildCrawl(),
    'PUT /crawls/:id': buildCrawl(),
  });
  const sheet = <AddToCrawlSheet bar={bar} visible onClose={() => {}} />;
  const rendered = await renderWithProviders(sheet);
  await screen.findByText('Your drafts');
  return { ...rendered, api };
}

it('offers only the drafts whose stops can be edited', async () => {
  await renderSheet(BARS[3]);

  expect(screen.queryByText(/Published|Surprise/)).toBeNull();
});

it('appends the bar to a draft', async () => {
  const { api } = await renderSheet(BARS[3]);

  await pressControl(/Friday in Kluuvi/);

  await screen.findByText('Added to Friday in Kluuvi');
  const [{ body }] = api.getRequests('PUT /crawls/:id');
  expect(body.stops.map((stop) => stop.barId)).toEqual(['n-1', 'n-2', 'n-3', 'n-4']);
});

it('does not add a bar twice', async () => {
  const { api } = await renderSheet(BARS[0]);

  await pressControl(/Friday in Kluuvi/);

  await screen.findByText('Already in Friday in Kluuvi');
  expect(api.getRequests('PUT /crawls/:id')).toEqual([]);
});

it('opens a new crawl that starts at the bar', async () => {
  const { getRoute } = await renderSheet(BARS[3]);

  await pressControl(/New crawl/);

  expect(getRoute()).toEqual({ name: 'CrawlEditor', params: { barId: 'n-4' } });
});
