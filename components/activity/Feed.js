import { useNavigation } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import Zap from 'lucide-react-native/icons/zap';
import { StyleSheet, View } from 'react-native';
import { useAuth } from '../../context/AuthContext';
import { useFeed, useLeaderboard } from '../../hooks/useActivity';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { colors, spacing } from '../../styles';
import { describeStanding, getDayHeading } from '../../utils/activity';
import EmptyState from '../EmptyState';
import HighlightRow from '../HighlightRow';
import QueryList from '../QueryList';
import SectionLabel from '../SectionLabel';
import SkeletonRows from '../SkeletonRows';
import FeedCard from './FeedCard';
import NoFriendsCard from './NoFriendsCard';

export default function Feed({ onOpenLeaderboard }) {
  const navigation = useNavigation();
  const feed = useFeed();
  const leaderboard = useLeaderboard('week');
  useRefetchOnFocus(feed);
  useRefetchOnFocus(leaderboard);

  return (
    <QueryList
      query={feed}
      onRefresh={() => Promise.all([feed.refetch(), leaderboard.refetch()])}
      header={
        leaderboard.data && <Standing entries={leaderboard.data} onPress={onOpenLeaderboard} />
      }
      skeleton={<SkeletonRows count={5} round />}
      empty={
        <EmptyState
          icon={Zap}
          title="A quiet night so far"
          message="Check-ins, results and photos from you and your friends show up here."
          actionLabel="Find a bar"
          onAction={() => navigation.navigate('Home', { screen: 'Discover' })}
        />
      }
      renderItem={({ item, index }) => {
        const heading = getDayHeading(feed.data, index);
        return (
          <View style={styles.item}>
            {heading && <SectionLabel style={styles.heading}>{heading}</SectionLabel>}
            <FeedCard item={item} />
          </View>
        );
      }}
    />
  );
}

function Standing({ entries, onPress }) {
  const standing = describeStanding(entries, useAuth().user.id);
  if (!standing) return <NoFriendsCard />;
  return <HighlightRow icon={Trophy} iconColor={colors.points} {...standing} onPress={onPress} />;
}

const styles = StyleSheet.create({
  item: { gap: spacing.md },
  heading: { marginTop: spacing.xs },
});
