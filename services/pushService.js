import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { toPermissionStatus } from './permissionStatus';

const CHANNEL_ID = 'crawls';

/** @typedef {{ title: string, body: string, data: object }} PushMessage */

function toMessage(response) {
  const { title, body, data } = response.notification.request.content;
  return { title, body, data };
}

async function register() {
  // Android shows its prompt only once the app has a channel.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Crawls and friends',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  return toPermissionStatus(await Notifications.requestPermissionsAsync());
}

/** Calls `listener` with each message that the user taps, also the one that started the app. */
function onMessage(listener) {
  function handleResponse(response) {
    Notifications.clearLastNotificationResponse();
    listener(toMessage(response));
  }
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

/** @param {PushMessage} message */
async function show({ title, body, data }) {
  await Notifications.scheduleNotificationAsync({
    content: { title, body, data },
    trigger: { channelId: CHANNEL_ID },
  });
}

/** Replaces every scheduled reminder. @param {(PushMessage & { id: string, at: Date })[]} reminders */
async function replaceReminders(reminders) {
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { id, at, title, body, data } of reminders) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: CHANNEL_ID,
      },
    });
  }
}

/** The PushService. It raises local notifications only, and registers with no push relay. */
export function createPushService() {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  // Interleaved replacements would keep a reminder that the later one has dropped.
  let lastReplacement = Promise.resolve();
  function setReminders(reminders) {
    const replace = () => replaceReminders(reminders);
    lastReplacement = lastReplacement.then(replace, replace);
    return lastReplacement;
  }

  return {
    getPermission: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
    register,
    onMessage,
    show,
    setReminders,
    /** Removes the scheduled reminders and the notifications on display. */
    async clear() {
      await Promise.all([setReminders([]), Notifications.dismissAllNotificationsAsync()]);
    },
  };
}
