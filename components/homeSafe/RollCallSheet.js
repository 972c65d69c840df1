import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { formatRelativeTime } from '../../utils/format';
import Avatar from '../Avatar';
import Chip from '../Chip';
import ListRow from '../ListRow';
import PagedRowGroup from '../live/PagedRowGroup';
import Sheet from '../Sheet';
import Tag from '../Tag';
import { ROLL_CALL_STATUSES } from './rollCallStatuses';

export default function RollCallSheet({ entries, userId, myStatus, onChangeStatus, onClose }) {
  return (
    <Sheet
      visible
      title="Home safe"
      subtitle="No location is shared, and the list clears after a day."
      onClose={onClose}
    >
      <View role="radiogroup" aria-label="Your status" style={styles.choices}>
        {Object.entries(ROLL_CALL_STATUSES).map(([status, { actionLabel }]) => (
          <Chip
            key={status}
            role="radio"
            label={actionLabel}
            selected={status === myStatus}
            onPress={() => onChangeStatus(status)}
          />
        ))}
      </View>
      <PagedRowGroup
        items={entries}
        renderRow={({ user, status, updatedAt }) => {
          const { label, icon, color } = ROLL_CALL_STATUSES[status];
          return (
            <ListRow
              key={user.id}
              left={<Avatar user={user} size={36} />}
              title={user.id === userId ? 'You' : user.displayName}
              subtitle={status !== 'out' && formatRelativeTime(updatedAt)}
              right={<Tag label={label} icon={icon} color={color} />}
            />
          );
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
