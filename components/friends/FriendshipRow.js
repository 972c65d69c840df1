import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useFriendRequestActions } from '../../hooks/useFriendRequestActions';
import IconButton from '../IconButton';
import UserRow from './UserRow';

export default function FriendshipRow({ friendship }) {
  const navigation = useNavigation();
  const { user, status, isIncoming } = friendship;
  const openProfile = () => navigation.navigate('UserProfile', { userId: user.id });
  const isPending = status === 'pending';

  return (
    <UserRow
      user={user}
      // The server shows a profile only to someone whom its owner asked or accepted.
      onPress={isPending && !isIncoming ? undefined : openProfile}
      actions={isPending && <RequestButtons friendship={friendship} />}
    />
  );
}

function RequestButtons({ friendship }) {
  const { accept, decline, withdraw } = useFriendRequestActions(friendship);
  const { displayName } = friendship.user;

  if (!friendship.isIncoming) {
    return <IconButton icon={X} label={`Withdraw request to ${displayName}`} {...withdraw} />;
  }
  return (
    <>
      <IconButton icon={X} label={`Decline ${displayName}`} {...decline} />
      <IconButton icon={Check} label={`Accept ${displayName}`} variant="primary" {...accept} />
    </>
  );
}
