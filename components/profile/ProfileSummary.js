import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';
import { useFriendships } from '../../hooks/useFriends';
import { useLargeTextLayout } from '../../hooks/useLargeTextLayout';
import { colors, radius, spacing } from '../../styles';
import { formatCount } from '../../utils/format';
import Avatar from '../Avatar';
import AvatarStack from '../AvatarStack';
import Banner from '../Banner';
import Card from '../Card';
import CountBadge from '../CountBadge';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import Skeleton from '../Skeleton';
import Tag from '../Tag';
import Text from '../Text';
import StatRow from './StatRow';

/** The top of the Profile tab. `stats` is the query of the user's ProfileStats. */
export default function ProfileSummary({ user, stats }) {
  const navigation = useNavigation();
  const { isLargeText } = useLargeTextLayout();
  const pointsTotal = stats.data?.pointsTotal ?? user.pointsTotal;

  return (
    <>
      <Card variant="highlight" style={isLargeText ? styles.stackedIdentity : styles.identity}>
        <Avatar user={user} size={68} />
        <View style={!isLargeText && styles.names}>
          <Text variant="heading" numberOfLines={2}>
            {user.displayName}
          </Text>
          <Text variant="small" muted numberOfLines={1}>
            @{user.username}
          </Text>
          <Tag
            label={formatCount(pointsTotal, 'point')}
            color={colors.points}
            style={styles.points}
          />
        </View>
        <IconButton
          icon={Pencil}
          label="Edit profile"
          style={isLargeText && styles.cornerButton}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </Card>
      {stats.isPending && <Skeleton height={68} borderRadius={radius.card} />}
      {stats.isError && !stats.data && (
        <Banner
          tone="warning"
          message="Couldn't load your totals."
          actionLabel="Retry"
          onAction={() => stats.refetch()}
        />
      )}
      {stats.data && (
        <StatRow
          stats={[
            { count: stats.data.checkInCount, noun: 'check-in' },
            { count: stats.data.barCount, noun: 'bar' },
            { count: stats.data.crawlCount, noun: 'crawl' },
            { count: stats.data.winCount, noun: 'win' },
          ]}
        />
      )}
      <FriendsRow onPress={() => navigation.navigate('Friends')} />
    </>
  );
}

function FriendsRow({ onPress }) {
  const { accepted = [], incoming = [] } = useFriendships().data ?? {};
  const friends = accepted.map(({ user }) => user);

  let subtitle = friends.length > 0 ? formatCount(friends.length, 'friend') : 'Add by username';
  if (incoming.length > 0) subtitle = `${formatCount(incoming.length, 'request')} waiting`;

  return (
    <ListRow
      card
      chevron
      icon={Users}
      iconColor={colors.textAccent}
      title="Friends"
      subtitle={subtitle}
      right={
        incoming.length > 0 ? (
          <CountBadge count={incoming.length} />
        ) : (
          <AvatarStack users={friends} max={3} />
        )
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedIdentity: { gap: spacing.sm },
  cornerButton: { position: 'absolute', top: spacing.lg, right: spacing.lg },
  names: { flex: 1 },
  points: { alignSelf: 'flex-start', marginTop: 6 },
});
