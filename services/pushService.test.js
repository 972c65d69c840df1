import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createPushService } from './pushService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  requestPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const MESSAGE = { title: 'Friday', body: 'Mia started the crawl.', data: { crawlId: 'c1' } };
const RESPONSE = { notification: { request: { content: { ...MESSAGE, badge: null } } } };

beforeEach(() => jest.clearAllMocks());

test('register asks for permission, with a channel on Android only', async () => {
  expect(await createPushService().register()).toBe('granted');
  const expectedChannelCount = Platform.OS === 'android' ? 1 : 0;
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(expectedChannelCount);
});

test('a tapped notification reaches the listener', () => {
  const listener = jest.fn();
  createPushService().onMessage(listener);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](RESPONSE);
  expect(listener.mock.calls).toEqual([[MESSAGE]]);
});

test('the notification that started the app is delivered and then cleared', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(RESPONSE);
  const listener = jest.fn();
  createPushService().onMessage(listener);
  expect(listener.mock.calls).toEqual([[MESSAGE]]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('show raises a notification at once', async () => {
  await createPushService().show(MESSAGE);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: MESSAGE,
    trigger: { channelId: 'crawls' },
  });
});

test('setReminders replaces the scheduled ones', async () => {
  const at = new Date('2027-01-16T18:00:00Z');
  await createPushService().setReminders([{ ...MESSAGE, id: 'c1', at }]);
  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'c1',
    content: MESSAGE,
    trigger: { type: 'date', date: at, channelId: 'crawls' },
  });
});

test('clear also cancels the reminders that were still being scheduled', async () => {
  const push = createPushService();
  await Promise.all([push.setReminders([{ ...MESSAGE, id: 'c1', at: new Date() }]), push.clear()]);
  const getLastCallOrder = (mockFunction) => mockFunction.mock.invocationCallOrder.at(-1);
  expect(getLastCallOrder(Notifications.cancelAllScheduledNotificationsAsync)).toBeGreaterThan(
    getLastCallOrder(Notifications.scheduleNotificationAsync),
  );
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});
