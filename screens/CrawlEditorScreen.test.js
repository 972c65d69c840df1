import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiError, mockApi, networkError } from '../test/api';
import { listStopNames, renderEditor, typeTitle } from '../test/editor';
import { BARS, buildCrawl, pressControl, replyWithRoute } from '../test/planning';
import { renderScreen } from '../test/render';
import CrawlEditorScreen from './CrawlEditorScreen';

it('acceptance 4: Publish is blocked at 1 stop and works after adding a second', async () => {
  const routes = { 'POST /crawls/:id/publish': buildCrawl({ state: 'upcoming' }) };
  const { api, getRoute } = await renderEditor({ bars: [BARS[0]] }, routes);
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  expect(screen.getByText('Add 1 more stop to publish.')).toBeOnTheScreen();

  await pressControl('Add stop');
  await pressControl(/Teerenpeli/);
  await pressControl('Publish');

  await waitFor(() => expect(getRoute().name).toBe('CrawlOverview'));
  expect(api.getRequests('PUT /crawls/:id')[0].body.stops).toHaveLength(2);
  expect(api.getRequests('POST /crawls/:id/publish')).toHaveLength(1);
});

it('creates a draft from a bar once, and updates it from then on', async () => {
  const crawl = buildCrawl({ bars: [BARS[0]] });
  const api = mockApi({
    'GET /bars/:id': { bar: BARS[0] },
    'POST /routes': replyWithRoute,
    'POST /crawls': crawl,
    'GET /crawls/:id': crawl,
    'PUT /crawls/:id': crawl,
  });
  await renderScreen(CrawlEditorScreen, { params: { barId: 'n-1' } });

  await pressControl('Save draft');
  await screen.findByRole('button', { name: 'Saved' });
  typeTitle('Renamed');
  await pressControl('Save draft');

  await screen.findByRole('button', { name: 'Saved' });
  expect(api.getRequests('POST /crawls').map(({ body }) => body.stops[0].barId)).toEqual(['n-1']);
  expect(api.getRequests('PUT /crawls/:id')[0].body).toMatchObject({
    title: 'Renamed',
    version: 3,
  });
});

it('repeats the idempotency key when a new draft is saved again after a lost reply', async () => {
  const api = mockApi({ 'POST /crawls': networkError(), 'GET /crawls/:id': buildCrawl() });
  await renderScreen(CrawlEditorScreen);
  await pressControl('Save draft');
  await screen.findByText(/^Needs a connection/);

  mockApi({ 'POST /crawls': buildCrawl() });
  await pressControl('Save draft');

  await screen.findByText('Draft saved');
  const keys = api.getRequests('POST /crawls').map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

it('saves the chosen start time', async () => {
  const { saveDraft } = await renderEditor();

  await pressControl(/^Start time/);
  fireEvent.changeText(screen.getByLabelText('Start time'), '2040-01-16 19:00');
  await pressControl('Done');

  expect((await saveDraft()).startAt).toBe(new Date(2040, 0, 16, 19).toISOString());
});

it('does not save without a title', async () => {
  await renderEditor();

  typeTitle('  ');

  expect(screen.getByRole('button', { name: 'Save draft' })).toBeDisabled();
  expect(screen.getByText('Give the crawl a title.')).toBeOnTheScreen();
});

it('keeps the edits when saving fails', async () => {
  await renderEditor({}, { 'PUT /crawls/:id': networkError() });

  typeTitle('Renamed');
  await pressControl('Save draft');

  await screen.findByText(/^Needs a connection/);
  expect(screen.getByText('Renamed')).toBeOnTheScreen();
});

it('returns after saving a published crawl, without a prompt', async () => {
  const { getRoute } = await renderEditor({ state: 'upcoming' });

  typeTitle('Renamed');
  await pressControl('Save changes');

  await waitFor(() => expect(getRoute().name).toBe('Home'));
});

it('deletes a draft after a confirmation', async () => {
  const { api, getRoute } = await renderEditor({}, { 'DELETE /crawls/:id': {} });

  await pressControl('More options');
  await pressControl('Delete crawl');
  expect(api.getRequests('DELETE /crawls/:id')).toEqual([]);
  await pressControl('Delete crawl');

  await waitFor(() => expect(getRoute().name).toBe('Home'));
  expect(api.getRequests('DELETE /crawls/:id')).toHaveLength(1);
});

describe('leaving', () => {
  it('does not ask when nothing changed', async () => {
    const { getRoute } = await renderEditor();

    await pressControl('Back');

    expect(getRoute().name).toBe('Home');
  });

  it('asks before losing edits', async () => {
    const { getRoute } = await renderEditor();
    typeTitle('Renamed');

    await pressControl('Back');
    await pressControl('Keep editing');
    expect(screen.getByText('Renamed')).toBeOnTheScreen();

    await pressControl('Back');
    await pressControl('Discard changes');
    expect(getRoute().name).toBe('Home');
  });
});

describe('a stale edit', () => {
  async function saveStaleEdit() {
    const rendered = await renderEditor();
    const latest = buildCrawl({ title: 'Theirs', version: 4, bars: BARS.slice(2) });
    mockApi({
      'GET /crawls/:id': latest,
      'PUT /crawls/:id': ({ body }) =>
        body.version === 4
          ? buildCrawl({ title: body.title, version: 5 })
          : apiError(409, 'stale_edit', 'This crawl has changed.'),
    });
    typeTitle('Mine');
    await pressControl('Save draft');
    return rendered;
  }

  it('can give way to the latest plan', async () => {
    await saveStaleEdit();

    await pressControl('Load the latest plan');

    await screen.findByText('Theirs');
    expect(listStopNames()).toEqual(['Ateljée', 'Bier-Bier']);
  });

  it('replaces the latest plan only when the user says so', async () => {
    const { api } = await saveStaleEdit();

    await pressControl('Replace it with mine');

    await screen.findByText('Your plan is saved');
    expect(api.getRequests('PUT /crawls/:id').map(({ body }) => body.version)).toEqual([3, 4]);
  });
});
