import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { StyleSheet } from 'react-native';
import { useFriendRequestActions } from '../../hooks/useFriendRequestActions';
import { useRequestFriendship } from '../../hooks/useFriends';
import useToast from '../../hooks/useToast';
import { colors } from '../../styles';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Tag from '../Tag';

/** The state of the friendship with `user`, and the buttons that move it on. */
export default function FriendshipStatus({ user, friendship }) {
  if (!friendship) return <AddFriendButton user={user} />;
  if (friendship.status === 'pending') return <RequestButtons friendship={friendship} />;
  return <Tag label="Friends" icon={UserCheck} color={colors.success} style={styles.tag} />;
}

function AddFriendButton({ user }) {
  const requestFriendship = useRequestFriendship();
  const { showError } = useToast();
  return (
    <Button
      label="Add friend"
      icon={UserPlus}
      loading={requestFriendship.isPending}
      onPress={() => requestFriendship.mutate(user.username, { onError: showError })}
    />
  );
}

function RequestButtons({ friendship }) {
  const { accept, decline, withdraw } = useFriendRequestActions(friendship);
  if (!friendship.isIncoming) {
    return (
      <ButtonRow note="Your friend request is waiting for an answer.">
        <Button label="Withdraw request" variant="secondary" {...withdraw} />
      </ButtonRow>
    );
  }
  return (
    <ButtonRow note={`${friendship.user.displayName} wants to be friends.`}>
      <Button label="Decline" variant="secondary" {...decline} />
      <Button label="Accept" {...accept} />
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  tag: { alignSelf: 'center' },
});
