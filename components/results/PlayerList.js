import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { colors } from '../../styles';
import { formatCount, formatSignedNumber, joinDetails } from '../../utils/format';
import { formatSearchText } from '../../utils/formatNames';
import { formatGolfResult } from '../../utils/golf';
import { findTeam } from '../../utils/liveView';
import Avatar from '../Avatar';
import ListPreview from '../ListPreview';
import ListRow from '../ListRow';
import Tag from '../Tag';
import Rank from './Rank';

/** The players, best first, with the points that each earned. The user's row is always shown. */
export default function PlayerList({ title, crawl, players, userId }) {
  const unit = useIsNarrowScreen() ? '' : ' pts';
  return (
    <ListPreview
      title={title}
      items={players}
      getKey={(player) => player.userId}
      getSearchText={({ user }) => formatSearchText(user)}
      isPinned={(player) => player.userId === userId}
      renderRow={(player) => (
        <ListRow
          testID="player-result"
          left={
            <>
              {crawl.mode !== 'race' && <Rank rank={player.rank} isWinner={player.isWinner} />}
              <Avatar user={player.user} size={36} />
            </>
          }
          title={player.userId === userId ? 'You' : player.user.displayName}
          subtitle={describePlayer(crawl, player)}
          right={
            <Tag label={`${formatSignedNumber(player.points)}${unit}`} color={colors.points} />
          }
        />
      )}
    />
  );
}

function describePlayer(crawl, { golfScore, teamId, checkInCount, challengeCount }) {
  if (crawl.mode === 'golf') return formatGolfResult(golfScore);
  return joinDetails(
    findTeam(crawl.teams, teamId)?.name,
    formatCount(checkInCount, 'check-in'),
    challengeCount > 0 && formatCount(challengeCount, 'challenge'),
  );
}
