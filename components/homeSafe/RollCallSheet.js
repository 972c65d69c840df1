import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { formatRelativeTime } from '../../utils/format';
import { formatSearchText } from '../../utils/formatNames';
import Avatar from '../Avatar';
import ChoiceChips from '../ChoiceChips';
import ListRow from '../ListRow';
import ListSheet from '../ListSheet';
import Tag from '../Tag';
import Text from '../Text';
import { ROLL_CALL_STATUSES } from './rollCallStatuses';

const STATUS_OPTIONS = Object.fromEntries(
  Object.entries(ROLL_CALL_STATUSES).map(([status, { actionLabel }]) => [
    status,
    { label: actionLabel },
  ]),
);

export default function RollCallSheet({ entries, userId, myStatus, onChangeStatus, onClose }) {
  return (
    <ListSheet
      title="Home safe"
      header={<StatusPicker status={myStatus} onChange={onChangeStatus} />}
      items={entries}
      getKey={({ user }) => user.id}
      getSearchText={({ user }) => formatSearchText(user)}
      renderRow={(entry) => <EntryRow entry={entry} isOwn={entry.user.id === userId} />}
      onClose={onClose}
    />
  );
}

function StatusPicker({ status, onChange }) {
  return (
    <View style={styles.picker}>
      <Text variant="small" muted>
        No location is shared, and the list clears after a day.
      </Text>
      <ChoiceChips
        label="Your status"
        options={STATUS_OPTIONS}
        value={status}
        onChange={onChange}
      />
    </View>
  );
}

function EntryRow({ entry: { user, status, updatedAt }, isOwn }) {
  const { label, icon, color } = ROLL_CALL_STATUSES[status];
  return (
    <ListRow
      left={<Avatar user={user} size={36} />}
      title={isOwn ? 'You' : user.displayName}
      subtitle={status !== 'out' && formatRelativeTime(updatedAt)}
      right={<Tag label={label} icon={icon} color={color} />}
    />
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
});
