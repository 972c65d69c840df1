import { colors } from '../../styles';
import { formatCount, formatSignedNumber } from '../../utils/format';
import { formatGolfResult } from '../../utils/golf';
import { findTeam } from '../../utils/liveView';
import Avatar from '../Avatar';
import ListRow from '../ListRow';
import PagedRowGroup from '../live/PagedRowGroup';
import Tag from '../Tag';
import Rank from './Rank';

const INITIAL_ROW_COUNT = 5;

/** The players, best first, with the points that each earned. The user's row is always shown. */
export default function PlayerList({ crawl, players, userId }) {
  return (
    <PagedRowGroup
      items={players}
      initialCount={INITIAL_ROW_COUNT}
      isPinned={(player) => player.userId === userId}
      renderRow={(player) => (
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
      )}
    />
  );
}

function describePlayer(crawl, { golfScore, teamId, checkInCount, challengeCount }) {
  if (crawl.mode === 'golf') return formatGolfResult(golfScore);
  return [
    findTeam(crawl.teams, teamId)?.name,
    formatCount(checkInCount, 'check-in'),
    challengeCount > 0 && formatCount(challengeCount, 'challenge'),
  ]
    .filter(Boolean)
    .join(' · ');
}
