import Flag from 'lucide-react-native/icons/flag';
import { StyleSheet, View } from 'react-native';

import { CRAWL_MODES } from '../../constants/crawlModes';
import { colors, spacing, teamColors } from '../../styles';
import { formatCount, formatDateTime } from '../../utils/format';
import Avatar from '../Avatar';
import Card from '../Card';
import OptionCard from '../OptionCard';
import SectionLabel from '../SectionLabel';
import Tag from '../Tag';
import Text from '../Text';

/** What a join code leads to, and in a race the choice of a team. */
export default function JoinPreview({ preview, teamId, onChangeTeam }) {
  const { organiser, teams } = preview;
  const canChooseTeam = teams.length > 0 && !preview.joinedCrawlId;

  return (
    <>
      <Card variant="highlight" style={styles.card}>
        <Avatar user={organiser} size={56} />
        <View style={styles.text}>
          <Text variant="small" muted align="center">
            {preview.joinedCrawlId
              ? 'You are already in'
              : `${organiser.displayName} invites you to`}
          </Text>
          <Text role="heading" variant="title" align="center">
            {preview.title}
          </Text>
          <Text variant="small" muted align="center">
            {formatDateTime(preview.startAt)}
          </Text>
        </View>
        <View style={styles.tags}>
          {preview.state === 'live' && <Tag label="Live now" color={colors.success} />}
          <Tag {...CRAWL_MODES[preview.mode]} />
          <Tag label={formatCount(preview.stopCount, 'stop')} />
          <Tag label={`${preview.participantCount} coming`} />
        </View>
      </Card>
      {canChooseTeam && (
        <>
          <SectionLabel>Pick a team</SectionLabel>
          {teams.map((team) => (
            <OptionCard
              key={team.id}
              title={team.name}
              left={<Flag size={22} color={teamColors[team.color]} />}
              selected={team.id === teamId}
              onPress={() => onChangeTeam(team.id)}
              style={styles.team}
            />
          ))}
          <OptionCard
            title="Let the organiser pick"
            selected={teamId === undefined}
            onPress={() => onChangeTeam(undefined)}
            style={styles.team}
          />
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xl },
  text: { gap: spacing.xs },
  tags: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
  team: { minHeight: 60 },
});
