import Bell from 'lucide-react-native/icons/bell';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Feed from '../components/activity/Feed';
import Leaderboard from '../components/activity/Leaderboard';
import Header from '../components/Header';
import IconButton from '../components/IconButton';
import Screen from '../components/Screen';
import SegmentedControl from '../components/SegmentedControl';
import { useUnreadCount } from '../hooks/useNotifications';
import { spacing } from '../styles';

const VIEWS = [
  { value: 'feed', label: 'Feed' },
  { value: 'leaderboard', label: 'Leaderboard' },
];

export default function ActivityScreen({ navigation }) {
  const [view, setView] = useState('feed');
  const unreadCount = useUnreadCount();
  const notificationsButton = (
    <IconButton
      icon={Bell}
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );

  return (
    <Screen
      header={<Header large title="Activity" right={notificationsButton} />}
      scroll={false}
      padded={false}
    >
      <View style={styles.controls}>
        <SegmentedControl label="View" options={VIEWS} value={view} onChange={setView} />
      </View>
      {view === 'feed' ? (
        <Feed onOpenLeaderboard={() => setView('leaderboard')} />
      ) : (
        <Leaderboard />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
});
