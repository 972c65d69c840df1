import Snowflake from 'lucide-react-native/icons/snowflake';

import { useAuth } from '../../context/AuthContext';
import { colors } from '../../styles';
import { formatTime } from '../../utils/format';
import { findTeam } from '../../utils/liveView';
import Scorecard from '../golf/Scorecard';
import ListRow from '../ListRow';
import RowGroup from '../RowGroup';
import SectionLabel from '../SectionLabel';
import PlayerList from './PlayerList';
import TeamResultCard from './TeamResultCard';

/** Everything below the podium: teams and sabotages, or the golf card, and then every player. */
export default function ResultDetails({ results, standings }) {
  const { crawl, players, golf } = results;
  const { id: userId } = useAuth().user;
  const playerListTitle = crawl.mode === 'race' ? 'Points earned' : 'Standings';
  if (players.length === 0) return null;

  return (
    <>
      {crawl.mode === 'race' && <RaceDetails results={results} standings={standings} />}
      <SectionLabel>{playerListTitle}</SectionLabel>
      <PlayerList title={playerListTitle} crawl={crawl} players={players} userId={userId} />
      {golf && (
        <>
          <SectionLabel>The card</SectionLabel>
          <Scorecard
            card={{ ...golf, rows: golf.rows.filter((row) => row.scores.length > 0) }}
            stops={crawl.stops}
            usersById={Object.fromEntries(players.map((player) => [player.userId, player.user]))}
            userId={userId}
          />
        </>
      )}
    </>
  );
}

function RaceDetails({ results: { crawl, sabotages }, standings }) {
  const getTeamName = (teamId) => findTeam(crawl.teams, teamId).name;
  return (
    <>
      <SectionLabel>Standings</SectionLabel>
      {standings.map((standing) => (
        <TeamResultCard
          key={standing.id}
          standing={standing}
          standings={standings}
          stops={crawl.stops}
        />
      ))}
      {sabotages.length > 0 && (
        <>
          <SectionLabel>Sabotages</SectionLabel>
          <RowGroup>
            {sabotages.map(({ id, fromTeamId, toTeamId, createdAt }) => (
              <ListRow
                key={id}
                icon={Snowflake}
                iconColor={colors.frozen}
                title={`${getTeamName(fromTeamId)} froze ${getTeamName(toTeamId)}`}
                subtitle={formatTime(createdAt)}
              />
            ))}
          </RowGroup>
        </>
      )}
    </>
  );
}
