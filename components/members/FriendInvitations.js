import Search from 'lucide-react-native/icons/search';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';

import { useFriends } from '../../hooks/useFriends';
import { useInviteFriends } from '../../hooks/useMembers';
import useToast from '../../hooks/useToast';
import Avatar from '../Avatar';
import Button from '../Button';
import ListRow from '../ListRow';
import QueryView from '../QueryView';
import RowGroup from '../RowGroup';
import SectionLabel from '../SectionLabel';
import SkeletonRows from '../SkeletonRows';
import Text from '../Text';
import TextField from '../TextField';
import StatusTag from './StatusTag';

const MAX_VISIBLE_FRIENDS = 12;

/** The user's friends, each with an Invite button or their answer. A long list gets a search box. */
export default function FriendInvitations({ crawl, onAddFriends }) {
  const friendsQuery = useFriends();
  return (
    <>
      <SectionLabel>Your friends</SectionLabel>
      <QueryView query={friendsQuery} skeleton={<SkeletonRows count={2} round />}>
        {(friends) =>
          friends.length > 0 ? (
            <FriendList crawl={crawl} friends={friends} />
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

function FriendList({ crawl, friends }) {
  const [searchText, setSearchText] = useState('');
  const matches = friends.filter(({ displayName, username }) =>
    `${displayName} @${username}`.toLowerCase().includes(searchText.trim().toLowerCase()),
  );
  const hiddenCount = matches.length - MAX_VISIBLE_FRIENDS;

  return (
    <>
      {friends.length > MAX_VISIBLE_FRIENDS && (
        <TextField
          label="Search friends"
          placeholder="Search friends"
          hideLabel
          icon={Search}
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      {matches.length > 0 && (
        <RowGroup>
          {matches.slice(0, MAX_VISIBLE_FRIENDS).map((friend) => (
            <FriendRow key={friend.id} crawl={crawl} friend={friend} />
          ))}
        </RowGroup>
      )}
      {(hiddenCount > 0 || matches.length === 0) && (
        <Text variant="small" muted align="center">
          {hiddenCount > 0 ? `Search to find ${hiddenCount} more.` : 'No friend has that name.'}
        </Text>
      )}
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
