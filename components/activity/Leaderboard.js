import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAuth } from '../../context/AuthContext';
import { useLeaderboard } from '../../hooks/useActivity';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { applyOpacity, colors, spacing } from '../../styles';
import { formatNumber } from '../../utils/format';
import Avatar from '../Avatar';
import ChoiceChips from '../ChoiceChips';
import ListRow from '../ListRow';
import QueryList from '../QueryList';
import SkeletonRows from '../SkeletonRows';
import Text from '../Text';
import LeaderboardTop, { getEntryLabel, TOP_ENTRY_COUNT } from './LeaderboardTop';
import NoFriendsCard from './NoFriendsCard';

const PERIODS = { week: { label: 'This week' }, all: { label: 'All time' } };

export default function Leaderboard() {
  const navigation = useNavigation();
  const { user } = useAuth();
  const [period, setPeriod] = useState('week');
  const leaderboard = useLeaderboard(period);
  useRefetchOnFocus(leaderboard);

  const entries = leaderboard.data ?? [];
  const scoringEntries = entries.slice(0, TOP_ENTRY_COUNT).filter(({ points }) => points > 0);
  const topEntries = scoringEntries.length > 1 ? scoringEntries : [];
  const getName = (entry) => (entry.userId === user.id ? 'You' : entry.user.displayName);

  function openProfile({ userId }) {
    if (userId === user.id) navigation.navigate('Home', { screen: 'Profile' });
    else navigation.navigate('UserProfile', { userId });
  }

  return (
    <QueryList
      query={leaderboard}
      items={entries.slice(topEntries.length)}
      keyExtractor={(entry) => entry.userId}
      skeleton={<SkeletonRows count={5} round />}
      header={
        <>
          <ChoiceChips
            label="Period"
            options={PERIODS}
            value={period}
            onChange={setPeriod}
            style={styles.periods}
          />
          {entries.length === 1 && <NoFriendsCard />}
          {topEntries.length > 0 && (
            <LeaderboardTop entries={topEntries} getName={getName} onPressEntry={openProfile} />
          )}
        </>
      }
      renderItem={({ item: entry }) => (
        <ListRow
          card
          aria-label={getEntryLabel(entry, getName(entry))}
          title={getName(entry)}
          style={entry.userId === user.id && styles.ownRow}
          left={
            <>
              <Text variant="smallStrong" muted align="center" style={styles.rank}>
                {entry.rank}
              </Text>
              <Avatar user={entry.user} size={36} />
            </>
          }
          right={
            <Text variant="button" color={entry.points > 0 ? colors.points : colors.textMuted}>
              {formatNumber(entry.points)}
            </Text>
          }
          onPress={() => openProfile(entry)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  periods: { marginVertical: -spacing.xs },
  rank: { minWidth: 20 },
  ownRow: {
    borderColor: applyOpacity(colors.glow, 0.5),
    backgroundColor: applyOpacity(colors.glow, 0.12),
  },
});
