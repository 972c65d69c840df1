import Bell from 'lucide-react-native/icons/bell';
import { useEffect } from 'react';
import EmptyState from '../components/EmptyState';
import Header from '../components/Header';
import NotificationPermissionBanner from '../components/notifications/NotificationPermissionBanner';
import NotificationRow from '../components/notifications/NotificationRow';
import QueryList from '../components/QueryList';
import Screen from '../components/Screen';
import SkeletonRows from '../components/SkeletonRows';
import {
  getNotificationTarget,
  useInbox,
  useMarkNotificationsRead,
  useOpenNotification,
} from '../hooks/useNotifications';

export default function NotificationsScreen({ navigation }) {
  const inbox = useInbox();
  const openNotification = useOpenNotification();
  const { mutate: markRead } = useMarkNotificationsRead();
  const newestUnreadAt = inbox.data?.find(({ isRead }) => !isRead)?.createdAt;

  useEffect(() => {
    if (newestUnreadAt) markRead(newestUnreadAt);
  }, [newestUnreadAt, markRead]);

  return (
    <Screen header={<Header title="Notifications" />} scroll={false} padded={false}>
      <QueryList
        query={inbox}
        header={<NotificationPermissionBanner />}
        skeleton={<SkeletonRows round />}
        empty={
          <EmptyState
            icon={Bell}
            title="Nothing yet"
            message="Invitations, friend requests and results will show up here."
            actionLabel="Add friends"
            onAction={() => navigation.navigate('Friends')}
          />
        }
        renderItem={({ item }) => (
          <NotificationRow
            notification={item}
            onPress={() => openNotification(getNotificationTarget(item))}
          />
        )}
      />
    </Screen>
  );
}
