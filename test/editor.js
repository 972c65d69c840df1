import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import CrawlEditorScreen from '../screens/CrawlEditorScreen';
import { mockApi } from './api';
import { BARS, buildCrawl, pressControl, replyWithRoute } from './planning';
import { renderScreen } from './render';

// The sortable list observes its scroll view by native tag, which the test renderer lacks.
ScrollView.prototype.getScrollableNode = () => 1;

/** Opens the editor on a crawl with `fields`. `routes` adds to or replaces the API's replies. */
export async function renderEditor(fields, routes) {
  const crawl = buildCrawl(fields);
  const api = mockApi({
    'GET /crawls/:id': crawl,
    'PUT /crawls/:id': ({ body }) => ({ ...crawl, title: body.title, version: body.version + 1 }),
    'POST /routes': replyWithRoute,
    'GET /bars': { items: BARS },
    ...routes,
  });
  const rendered = await renderScreen(CrawlEditorScreen, { params: { crawlId: crawl.id } });
  await screen.findByRole('button', { name: /^Rename/ });

  /** Saves the draft and resolves to the request's body. */
  async function saveDraft() {
    await pressControl('Save draft');
    await waitFor(() => expect(api.getRequests('PUT /crawls/:id')).toHaveLength(1));
    await screen.findByText('Draft saved');
    return api.getRequests('PUT /crawls/:id')[0].body;
  }
  return { ...rendered, api, crawl, saveDraft };
}

export function typeTitle(title) {
  fireEvent.press(screen.getByRole('button', { name: /^Rename/ }));
  fireEvent.changeText(screen.getByLabelText('Title'), title);
  fireEvent(screen.getByLabelText('Title'), 'blur');
}

export const listStopNames = () =>
  screen
    .getAllByLabelText(/^Stop \d+,/)
    .map(({ props }) => props.accessibilityLabel.split(', ')[1]);
