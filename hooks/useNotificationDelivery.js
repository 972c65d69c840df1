import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { getNotificationKind } from '../constants/notificationKinds';
import { useAuth } from '../context/AuthContext';
import { useServices } from '../context/ServicesContext';
import { formatTime } from '../utils/format';
import { crawlKeys, useActiveCrawls } from './useCrawls';
import { friendKeys } from './useFriends';
import {
  getNotificationTarget,
  latestNotificationsQuery,
  notificationKeys,
  useNotificationPermission,
  useOpenNotification,
} from './useNotifications';

// react-query pauses the interval while the app is in the background.
const POLL_INTERVAL_MS = 20_000;
const REMINDER_LEAD_TIME_MS = 30 * 60_000;

/** Connects the server's inbox to the PushService. Mount it once while a user is signed in. */
export function useNotificationDelivery() {
  const { push } = useServices();
  const { user } = useAuth();
  const { permission } = useNotificationPermission();
  const openNotification = useOpenNotification();
  const { dismissAll: dismissSheets } = useBottomSheetModal();
  const isEnabled = user.notificationsEnabled && permission === 'granted';

  useInboxPolling(isEnabled);
  useStartReminders(isEnabled);
  useEffect(
    () =>
      push.onMessage(({ data }) => {
        // An open sheet would cover the notification's screen.
        dismissSheets();
        openNotification(data);
      }),
    [push, dismissSheets, openNotification],
  );
}

function useInboxPolling(isEnabled) {
  const { push, crashReporter } = useServices();
  const queryClient = useQueryClient();
  const knownIds = useRef(null);
  const { data, isFetchedAfterMount } = useQuery({
    ...latestNotificationsQuery,
    refetchInterval: POLL_INTERVAL_MS,
    refetchOnMount: 'always',
  });

  useEffect(() => {
    if (!data || !isFetchedAfterMount) return;
    // What arrived before the app was opened only shows in the badge.
    const previousIds = knownIds.current;
    knownIds.current = new Set(data.items.map(({ id }) => id));
    const newItems = data.items.filter(({ id }) => previousIds && !previousIds.has(id));
    if (newItems.length === 0) return;

    for (const queryKey of [notificationKeys.inbox, friendKeys.all, crawlKeys.all]) {
      queryClient.invalidateQueries({ queryKey });
    }
    for (const item of newItems.filter(({ isRead }) => isEnabled && !isRead)) {
      const { title } = getNotificationKind(item.kind);
      push
        .show({ title, body: item.text, data: getNotificationTarget(item) })
        .catch(crashReporter.recordError);
    }
  }, [data, isFetchedAfterMount, isEnabled, push, crashReporter, queryClient]);
}

function createStartReminders(crawls) {
  return crawls
    .filter(({ state, myStatus }) => state === 'upcoming' && myStatus === 'joined')
    .map(({ id, title, startAt }) => ({
      id,
      at: new Date(Date.parse(startAt) - REMINDER_LEAD_TIME_MS),
      title,
      body: `Starts at ${formatTime(startAt)}. Time to get going.`,
      data: { kind: 'reminder', crawlId: id },
    }))
    .filter(({ at }) => at.getTime() > Date.now());
}

function useStartReminders(isEnabled) {
  const { push, crashReporter } = useServices();
  const { data: crawls } = useActiveCrawls();

  useEffect(() => {
    if (!crawls) return;
    const reminders = isEnabled ? createStartReminders(crawls) : [];
    push.setReminders(reminders).catch(crashReporter.recordError);
  }, [crawls, isEnabled, push, crashReporter]);
}
