import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { listNotifications, markNotificationsRead } from '../api/activity';
import { getCrawl } from '../api/crawls';
import { useServices } from '../context/ServicesContext';
import { getCrawlRoute } from '../navigation/crawlRoute';
import { crawlKeys } from './useCrawls';
import { usePagedQuery } from './usePagedQuery';
import useToast from './useToast';

export const notificationKeys = {
  latest: ['notifications', 'latest'],
  inbox: ['notifications', 'inbox'],
  permission: ['notificationPermission'],
};

/** The first page of the inbox, which carries `unreadCount`. */
export const latestNotificationsQuery = {
  queryKey: notificationKeys.latest,
  queryFn: () => listNotifications(),
};

export function useUnreadCount() {
  const { data } = useQuery({ ...latestNotificationsQuery, select: (page) => page.unreadCount });
  return data ?? 0;
}

export function useInbox() {
  return usePagedQuery(notificationKeys.inbox, listNotifications, { refetchOnMount: 'always' });
}

/** Leaves the inbox query alone, so that new items stay highlighted while they are on screen. */
export function useMarkNotificationsRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (until) => markNotificationsRead(until),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: notificationKeys.latest }),
  });
}

/** `permission` is read again on a return from the phone's Settings. */
export function useNotificationPermission() {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: notificationKeys.permission,
    queryFn: () => push.getPermission(),
    staleTime: 0,
    meta: { persist: false },
  });
  const { mutate: requestPermission } = useMutation({
    mutationFn: () => push.register(),
    onSuccess: (result) => queryClient.setQueryData(notificationKeys.permission, result),
  });
  return { permission, requestPermission };
}

/** The part of a notification that decides which screen it opens. */
export function getNotificationTarget({ kind, crawlId, actor }) {
  return { kind, crawlId, userId: actor?.id };
}

/** Returns a function that opens the screen of a notification target. */
export function useOpenNotification() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { showError } = useToast();

  return useCallback(
    async ({ kind, crawlId, userId }) => {
      if (kind === 'friend_request') return navigation.navigate('Friends');
      if (kind === 'friend_accepted' && userId)
        return navigation.navigate('UserProfile', { userId });
      if (!crawlId) return navigation.navigate('Notifications');
      try {
        // The crawl may have started or finished since the notification was created.
        const crawl = await queryClient.fetchQuery({
          queryKey: crawlKeys.detail(crawlId),
          queryFn: () => getCrawl(crawlId),
          staleTime: 0,
          retry: false,
        });
        return navigation.navigate(...getCrawlRoute(crawl));
      } catch (error) {
        return showError(error);
      }
    },
    [navigation, queryClient, showError],
  );
}
