import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import LiveCrawlScreen from '../screens/LiveCrawlScreen';
import { mockApi } from './api';
import { CRAWL_ID } from './playFixtures';
import { renderScreen } from './render';

export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await act(async () => {});
}

export async function layOutMap() {
  fireEvent(screen.getByTestId('map-canvas'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 300 } },
  });
  await act(async () => {});
}

/**
 * Renders Live Crawl against a poll that follows the revision protocol. `setState` changes what the
 * server answers, and `poll` makes the app ask.
 */
export async function renderLiveCrawl(initialState, { routes, positions = [], ...options } = {}) {
  let state = initialState;
  let revision = 1;
  const api = mockApi({
    'GET /crawls/:id/live': ({ query }) => ({
      revision: String(revision),
      positions: structuredClone(positions),
      state: query.revision === String(revision) ? undefined : state,
    }),
    'GET /crawls/:id/roll-call': { isOpen: false, items: [] },
    ...routes,
  });
  const rendered = await renderScreen(LiveCrawlScreen, {
    ...options,
    params: { crawlId: CRAWL_ID, ...options.params },
  });
  await screen.findByLabelText('Crawl menu', { includeHiddenElements: true });

  return {
    ...rendered,
    api,
    setState(nextState) {
      state = nextState;
      revision += 1;
    },
    poll: () =>
      act(async () => {
        focusManager.setFocused(false);
        focusManager.setFocused(true);
      }),
  };
}
