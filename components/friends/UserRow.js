import Avatar from '../Avatar';
import ListRow from '../ListRow';

/** A ListRow card with the avatar, display name and username of `user`. */
export default function UserRow({ user, ...rowProps }) {
  return (
    <ListRow
      card
      title={user.displayName}
      subtitle={`@${user.username}`}
      subtitleLineCount={1}
      left={<Avatar user={user} />}
      {...rowProps}
    />
  );
}
