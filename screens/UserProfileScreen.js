import MoonStar from 'lucide-react-native/icons/moon-star';
import { StyleSheet, View } from 'react-native';
import Avatar from '../components/Avatar';
import EmptyState from '../components/EmptyState';
import FriendshipStatus from '../components/friends/FriendshipStatus';
import UserMenu from '../components/friends/UserMenu';
import Header from '../components/Header';
import PastCrawlRow from '../components/profile/PastCrawlRow';
import StatRow from '../components/profile/StatRow';
import QueryList from '../components/QueryList';
import Screen from '../components/Screen';
import SectionLabel from '../components/SectionLabel';
import Skeleton from '../components/Skeleton';
import SkeletonRows from '../components/SkeletonRows';
import Text from '../components/Text';
import { useAuth } from '../context/AuthContext';
import { useUserProfile } from '../hooks/useFriends';
import { applyOpacity, avatarColors, colors, radius, spacing } from '../styles';

const AVATAR_SIZE = 96;

export default function UserProfileScreen({ navigation, route }) {
  const { userId } = route.params;
  const profile = useUserProfile(userId);
  const isOwn = useAuth().user.id === userId;
  const menu = profile.data && !isOwn && (
    <UserMenu user={profile.data.user} friendship={profile.data.friendship} />
  );

  return (
    <Screen header={<Header right={menu} />} scroll={false} padded={false}>
      <QueryList
        query={profile}
        items={profile.data?.sharedCrawls ?? []}
        renderItem={({ item }) => <PastCrawlRow crawl={item} />}
        header={profile.data && <UserSummary profile={profile.data} isOwn={isOwn} />}
        skeleton={<ProfileSkeleton />}
        empty={
          <EmptyState
            icon={MoonStar}
            title="No nights together yet"
            message="Crawls that you both finish will show up here."
            actionLabel="Plan a crawl"
            onAction={() => navigation.navigate('CrawlEditor', {})}
          />
        }
      />
    </Screen>
  );
}

function UserSummary({ profile, isOwn }) {
  const { user, friendship, pointsTotal, checkInCount, sharedCrawls } = profile;
  return (
    <>
      <Identity user={user} />
      {!isOwn && <FriendshipStatus user={user} friendship={friendship} />}
      {pointsTotal !== undefined && (
        <StatRow
          stats={[
            { count: pointsTotal, noun: 'point', color: colors.points },
            { count: checkInCount, noun: 'check-in' },
            { count: sharedCrawls.length, noun: 'shared night' },
          ]}
        />
      )}
      {sharedCrawls.length > 0 && <SectionLabel>Nights together</SectionLabel>}
    </>
  );
}

function Identity({ user }) {
  const glow = { boxShadow: `0 0 28px ${applyOpacity(avatarColors[user.avatarColor], 0.25)}` };
  return (
    <View style={styles.identity}>
      <Avatar user={user} size={AVATAR_SIZE} style={[styles.avatar, glow]} />
      <Text role="heading" variant="title" align="center">
        {user.displayName}
      </Text>
      <Text muted align="center">
        @{user.username}
      </Text>
    </View>
  );
}

function ProfileSkeleton() {
  return (
    <View style={styles.skeleton}>
      <View style={[styles.identity, styles.skeleton, styles.centered]}>
        <Skeleton width={AVATAR_SIZE} height={AVATAR_SIZE} borderRadius={radius.pill} />
        <Skeleton width={140} height={24} />
      </View>
      <Skeleton height={68} borderRadius={radius.card} />
      <SkeletonRows count={2} />
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { paddingTop: spacing.lg },
  avatar: { alignSelf: 'center', marginBottom: spacing.md },
  centered: { alignItems: 'center' },
  skeleton: { gap: spacing.lg },
});
