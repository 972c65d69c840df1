import { useQueryClient } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';
import { mockApi } from '../test/api';
import { renderHookWithProviders, TEST_USER } from '../test/render';
import { buildNotification } from '../test/social';
import { useNotificationDelivery } from './useNotificationDelivery';
import { notificationKeys, useUnreadCount } from './useNotifications';

const HOUR_MS = 3_600_000;
const OLD_NOTIFICATION = buildNotification({ id: 'old' });
const NEW_NOTIFICATION = buildNotification({
  id: 'new',
  kind: 'freeze',
  text: 'Foxes froze your team.',
  crawlId: 'crawl-1',
});

function buildCrawl(id, offsetMs, fields) {
  const startAt = new Date(Date.now() + offsetMs).toISOString();
  return { id, title: 'Nine holes', state: 'upcoming', myStatus: 'joined', startAt, ...fields };
}

async function renderDelivery({ crawls = [], user } = {}) {
  mockApi({
    'GET /notifications': { items: [OLD_NOTIFICATION], unreadCount: 1 },
    'GET /crawls': { items: crawls },
  });
  const rendered = await renderHookWithProviders(
    () => {
      useNotificationDelivery();
      return { queryClient: useQueryClient(), unreadCount: useUnreadCount() };
    },
    { user, device: { notificationPermission: 'granted' } },
  );
  await waitFor(() => expect(rendered.result.current.unreadCount).toBe(1));

  const getEvents = (type) =>
    rendered.device.getState().events.filter((event) => event.type === type);
  async function pollInbox(items) {
    mockApi({ 'GET /notifications': { items, unreadCount: items.length } });
    const { queryClient } = rendered.result.current;
    await act(() => queryClient.refetchQueries({ queryKey: notificationKeys.latest }));
    await waitFor(() => expect(rendered.result.current.unreadCount).toBe(items.length));
  }
  return { ...rendered, getEvents, pollInbox };
}

test('shows a notification that arrives while the app is open, exactly once', async () => {
  const { getEvents, pollInbox } = await renderDelivery();
  await pollInbox([NEW_NOTIFICATION, OLD_NOTIFICATION]);
  await pollInbox([NEW_NOTIFICATION]);

  expect(getEvents('showNotification')).toMatchObject([
    { title: 'Frozen!', body: 'Foxes froze your team.', data: { crawlId: 'crawl-1' } },
  ]);
});

test('shows and schedules nothing when notifications are turned off', async () => {
  const { getEvents, pollInbox } = await renderDelivery({
    user: { ...TEST_USER, notificationsEnabled: false },
    crawls: [buildCrawl('joined', 2 * HOUR_MS)],
  });
  await pollInbox([NEW_NOTIFICATION, OLD_NOTIFICATION]);

  expect(getEvents('showNotification')).toEqual([]);
  expect(getEvents('setReminders').at(-1).reminders).toEqual([]);
});

test('schedules a reminder 30 minutes before each joined upcoming crawl', async () => {
  const joinedCrawl = buildCrawl('joined', 2 * HOUR_MS);
  const { getEvents } = await renderDelivery({
    crawls: [
      joinedCrawl,
      buildCrawl('invited', 2 * HOUR_MS, { myStatus: 'invited' }),
      buildCrawl('draft', 2 * HOUR_MS, { state: 'draft' }),
      buildCrawl('imminent', HOUR_MS / 4),
    ],
  });

  await waitFor(() =>
    expect(getEvents('setReminders').at(-1).reminders).toMatchObject([
      { id: 'joined', at: new Date(Date.parse(joinedCrawl.startAt) - HOUR_MS / 2) },
    ]),
  );
});

test('keeps the reminders when Android unmounts the closed app', async () => {
  const { getEvents, unmount } = await renderDelivery({
    crawls: [buildCrawl('joined', 2 * HOUR_MS)],
  });
  await waitFor(() => expect(getEvents('setReminders').at(-1).reminders).toHaveLength(1));
  unmount();

  expect(getEvents('setReminders').at(-1).reminders).toHaveLength(1);
});

test('a tap on a notification opens its screen', async () => {
  const { services, getRoute } = await renderDelivery();
  act(() => services.push.emitMessage({ data: { kind: 'friend_request' } }));

  await waitFor(() => expect(getRoute().name).toBe('Friends'));
});
