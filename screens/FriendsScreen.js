import Share2 from 'lucide-react-native/icons/share-2';
import Users from 'lucide-react-native/icons/users';
import EmptyState from '../components/EmptyState';
import AddFriendForm from '../components/friends/AddFriendForm';
import FriendshipRow from '../components/friends/FriendshipRow';
import Header from '../components/Header';
import IconButton from '../components/IconButton';
import QueryList from '../components/QueryList';
import Screen from '../components/Screen';
import SectionLabel from '../components/SectionLabel';
import SkeletonRows from '../components/SkeletonRows';
import { useAuth } from '../context/AuthContext';
import { useServices } from '../context/ServicesContext';
import { useFriendships } from '../hooks/useFriends';
import useToast from '../hooks/useToast';
import { formatCount } from '../utils/format';

function createListItems({ incoming, accepted, outgoing }) {
  const sections = [
    { id: 'incoming', heading: 'Requests', friendships: incoming },
    { id: 'outgoing', heading: 'Waiting for an answer', friendships: outgoing },
    { id: 'accepted', heading: formatCount(accepted.length, 'friend'), friendships: accepted },
  ];
  return sections
    .filter(({ friendships }) => friendships.length > 0)
    .flatMap(({ id, heading, friendships }) => [{ id, heading }, ...friendships]);
}

export default function FriendsScreen() {
  const { user } = useAuth();
  const { sharing } = useServices();
  const { showError } = useToast();
  const friendships = useFriendships();

  function shareUsername() {
    sharing.shareText(`Add me on Hopline: @${user.username}`).catch(showError);
  }

  const shareButton = (
    <IconButton icon={Share2} label="Share your username" onPress={shareUsername} />
  );

  return (
    <Screen header={<Header title="Friends" right={shareButton} />} scroll={false} padded={false}>
      <QueryList
        query={friendships}
        items={friendships.data && createListItems(friendships.data)}
        header={<AddFriendForm />}
        skeleton={<SkeletonRows round />}
        empty={
          <EmptyState
            icon={Users}
            title="No friends yet"
            message="Add a friend by their username, or send them yours."
            actionLabel="Share my username"
            actionIcon={Share2}
            onAction={shareUsername}
          />
        }
        renderItem={({ item }) =>
          item.heading ? (
            <SectionLabel>{item.heading}</SectionLabel>
          ) : (
            <FriendshipRow friendship={item} />
          )
        }
      />
    </Screen>
  );
}
