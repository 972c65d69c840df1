import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { apiError, mockApi } from '../test/api';
import { renderScreen } from '../test/render';
import { buildNotification } from '../test/social';
import NotificationsScreen from './NotificationsScreen';

async function renderInbox(items, { routes, device } = {}) {
  const api = mockApi({
    'GET /notifications': { items, unreadCount: items.length },
    'POST /notifications/read': {},
    ...routes,
  });
  return { ...(await renderScreen(NotificationsScreen, { device })), api };
}

test('marks everything up to the newest notification as read', async () => {
  const { api } = await renderInbox([
    buildNotification({ id: 'newer', createdAt: '2027-01-09T20:00:00.123456Z' }),
    buildNotification({ id: 'older' }),
  ]);

  await waitFor(() =>
    expect(api.getRequests('POST /notifications/read').map(({ body }) => body)).toEqual([
      { until: '2027-01-09T20:00:00.123456Z' },
    ]),
  );
});

test.each([
  ['friend_request', undefined, 'Friends'],
  ['friend_accepted', undefined, 'UserProfile'],
  ['invitation', { state: 'live', myStatus: 'invited' }, 'CrawlOverview'],
  ['crawl_started', { state: 'live', myStatus: 'joined' }, 'LiveCrawl'],
  ['crawl_started', { state: 'finished', myStatus: 'joined' }, 'Results'],
])('%s with crawl %j opens %s', async (kind, crawl, routeName) => {
  const notification = buildNotification({ kind, crawlId: crawl && 'crawl-1' });
  const routes = { 'GET /crawls/:id': { id: 'crawl-1', ...crawl } };
  const { getRoute } = await renderInbox([notification], { routes });
  fireEvent.press(await screen.findByText(notification.text));

  await waitFor(() => expect(getRoute().name).toBe(routeName));
});

test('a notification of a crawl that the user has left shows the refusal', async () => {
  const notification = buildNotification({ kind: 'plan_changed', crawlId: 'crawl-1' });
  const routes = { 'GET /crawls/:id': apiError(404, 'crawl_not_found', 'No such crawl.') };
  await renderInbox([notification], { routes });
  fireEvent.press(await screen.findByText(notification.text));

  expect(await screen.findByText('No such crawl.')).toBeOnTheScreen();
});

test('the permission is requested only after the explanation is accepted', async () => {
  const { services } = await renderInbox([], {
    device: { notificationPermission: 'undetermined' },
  });
  const allowButton = await screen.findByRole('button', { name: 'Allow' });
  expect(await services.push.getPermission()).toBe('undetermined');

  fireEvent.press(allowButton);

  await waitFor(() => expect(screen.queryByRole('button', { name: 'Allow' })).toBeNull());
  expect(await services.push.getPermission()).toBe('granted');
});

test("a denied permission links to the phone's settings", async () => {
  const { device } = await renderInbox([], { device: { notificationPermission: 'denied' } });
  fireEvent.press(await screen.findByRole('button', { name: 'Settings' }));

  expect(device.getState().events).toContainEqual(
    expect.objectContaining({ type: 'openSettings' }),
  );
});
