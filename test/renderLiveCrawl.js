import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import LiveCrawlScreen from '../screens/LiveCrawlScreen';
import { mockApi } from './api';
import { pressControl } from './planning';
import { CRAWL_ID } from './playFixtures';
import { flushPromises, renderScreen } from './render';

/** Presses a control and lets its request finish. */
export async function press(name, role) {
  await pressControl(name, role);
  await flushPromises();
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
