import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../styles';
import { formatCount, formatSignedNumber } from '../../utils/format';
import { formatAgainstPar } from '../../utils/golf';
import { findTeam } from '../../utils/liveView';
import Avatar from '../Avatar';
import Button from '../Button';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';
import Tag from '../Tag';
import Rank from './Rank';

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 25;

/** The players, best first, with the points that each earned. The user's row is always shown. */
export default function PlayerList({ crawl, players, userId }) {
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_COUNT);
  const visiblePlayers = players.filter(
    (player, index) => index < rowLimit || player.userId === userId,
  );
  const hiddenCount = players.length - visiblePlayers.length;

  return (
    <RowGroup>
      {visiblePlayers.map((player) => (
        <ListRow
          key={player.userId}
          testID="player-result"
          left={
            <>
              {crawl.mode !== 'race' && <Rank rank={player.rank} isWinner={player.isWinner} />}
              <Avatar user={player.user} size={36} />
            </>
          }
          title={player.userId === userId ? 'You' : player.user.displayName}
          subtitle={describePlayer(crawl, player)}
          right={<Tag label={`${formatSignedNumber(player.points)} pts`} color={colors.points} />}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          compact
          variant="text"
          label={`Show more (${hiddenCount})`}
          style={styles.more}
          onPress={() => setRowLimit(rowLimit + PAGE_SIZE)}
        />
      )}
    </RowGroup>
  );
}

function describePlayer(crawl, { golfScore, teamId, checkInCount, challengeCount }) {
  if (crawl.mode === 'golf') {
    return golfScore === 0 ? 'Level par' : `${formatAgainstPar(golfScore)} par`;
  }
  return [
    findTeam(crawl.teams, teamId)?.name,
    formatCount(checkInCount, 'check-in'),
    challengeCount > 0 && formatCount(challengeCount, 'challenge'),
  ]
    .filter(Boolean)
    .join(' · ');
}

const styles = StyleSheet.create({
  more: { paddingVertical: spacing.xs },
});
