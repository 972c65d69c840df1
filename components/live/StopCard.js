import Footprints from 'lucide-react-native/icons/footprints';
import { StyleSheet, View } from 'react-native';

import { BAR_KINDS } from '../../constants/barKinds';
import { spacing } from '../../styles';
import { formatWalk } from '../../utils/liveSchedule';
import AvatarStack from '../AvatarStack';
import Tag from '../Tag';
import Text from '../Text';
import CheckedInTag from './CheckedInTag';
import PromptCard from './PromptCard';

/** A visible stop that the user is at or is walking to, with who has checked in there. */
export default function StopCard({ overline, stop, usersById, memberCount, children }) {
  const { bar, leg } = stop;
  const users = stop.checkedInUserIds.map((userId) => usersById[userId]).filter(Boolean);

  return (
    <PromptCard overline={overline} title={bar.name} right={<CheckedInTag stop={stop} />}>
      <View style={styles.row}>
        <Tag {...BAR_KINDS[bar.kind]} />
        {leg && !stop.isReached && <Tag icon={Footprints} label={formatWalk(leg)} />}
        {bar.address ? (
          <Text variant="small" muted>
            {bar.address}
          </Text>
        ) : null}
      </View>
      {users.length > 0 && memberCount > 1 && (
        <View style={[styles.row, styles.people]}>
          <AvatarStack users={users} max={5} />
          <Text variant="small" muted>
            {users.length} of {memberCount} here
          </Text>
        </View>
      )}
      {children}
    </PromptCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  people: { marginTop: spacing.xs },
});
