import UserPlus from 'lucide-react-native/icons/user-plus';

import { useFriends } from '../../hooks/useFriends';
import { useInviteFriends } from '../../hooks/useMembers';
import useToast from '../../hooks/useToast';
import { formatSearchText } from '../../utils/formatNames';
import Avatar from '../Avatar';
import Button from '../Button';
import ListPreview from '../ListPreview';
import ListRow from '../ListRow';
import QueryView from '../QueryView';
import SectionLabel from '../SectionLabel';
import SkeletonRows from '../SkeletonRows';
import StatusTag from './StatusTag';

/** The user's friends, each with an Invite button or their answer. */
export default function FriendInvitations({ crawl, onAddFriends }) {
  const friendsQuery = useFriends();
  return (
    <>
      <SectionLabel>Your friends</SectionLabel>
      <QueryView query={friendsQuery} skeleton={<SkeletonRows count={2} round />}>
        {(friends) =>
          friends.length > 0 ? (
            <ListPreview
              title="Your friends"
              items={friends}

              getKey={(friend) => friend.id}
              getSearchText={formatSearchText}
              renderRow={(friend) => <FriendRow crawl={crawl} friend={friend} />}
            />
          ) : (
            <ListRow
              card
              icon={UserPlus}
              title="Add friends"
              subtitle="Then invite them with one tap"
              onPress={onAddFriends}
            />
          )
        }
      </QueryView>
    </>
  );
}

function FriendRow({ crawl, friend }) {
  const invitation = useInviteFriends(crawl.id);
  const { showError } = useToast();
  const participant = crawl.participants.find(({ user }) => user.id === friend.id);
  const canInvite = !participant || participant.status === 'declined';

  return (
    <ListRow
      title={friend.displayName}
      subtitle={participant?.status === 'declined' ? 'Declined' : `@${friend.username}`}
      subtitleLineCount={1}
      left={<Avatar user={friend} size={40} />}
      right={!canInvite && <StatusTag participant={participant} />}
      actions={
        canInvite && (
          <Button
            label="Invite"
            aria-label={`Invite ${friend.displayName}`}
            variant="secondary"
            compact
            loading={invitation.isPending}
            onPress={() => invitation.mutate([friend.id], { onError: showError })}
          />
        )
      }
    />
  );
}
