import { useAuth } from '../../context/AuthContext';
import { teamColors } from '../../styles';
import Avatar from '../Avatar';
import ListRow from '../ListRow';
import StatusTag from './StatusTag';

/** `onPress` applies to everyone but the signed-in user. */
export default function ParticipantRow({ crawl, participant, onPress }) {
  const { user, teamId, role, status } = participant;
  const isMe = useAuth().user.id === user.id;
  const team = crawl.teams.find(({ id }) => id === teamId);
  const isRace = crawl.mode === 'race';

  return (
    <ListRow
      title={isMe ? `${user.displayName} (you)` : user.displayName}
      subtitle={isRace ? (team?.name ?? 'No team') : `@${user.username}`}
      subtitleLineCount={1}
      subtitleColor={isRace ? teamColors[team?.color] : undefined}
      left={<Avatar user={user} size={40} />}
      right={
        (role === 'organiser' || status !== 'joined') && <StatusTag participant={participant} />
      }
      onPress={isMe ? undefined : onPress}
    />
  );
}
