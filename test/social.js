import { TEST_USER } from './render';

export const MIA = { id: 'user-mia', username: 'mia', displayName: 'Mia', avatarColor: 1 };
export const JON = { id: 'user-jon', username: 'jon', displayName: 'Jon', avatarColor: 2 };
export const SAM = { id: 'user-sam', username: 'sam', displayName: 'Sam', avatarColor: 3 };

export const EMPTY_INBOX = { items: [], unreadCount: 0 };

export function buildFriendship(user, fields) {
  return {
    id: `friendship-${user.username}`,
    user,
    status: 'accepted',
    isIncoming: false,
    createdAt: '2027-01-01T18:00:00Z',
    ...fields,
  };
}

/** `rows` is `[[user, points], ...]`, best first. Equal points share a rank. */
export function buildLeaderboard(rows = [[TEST_USER, 0]]) {
  return rows.map(([user, points]) => ({
    userId: user.id,
    user,
    points,
    rank: rows.findIndex(([, otherPoints]) => otherPoints === points) + 1,
  }));
}

export function buildNotification(fields) {
  return {
    id: 'notification-1',
    kind: 'friend_request',
    text: 'Mia wants to be friends.',
    actor: MIA,
    isRead: false,
    createdAt: '2027-01-09T18:00:00Z',
    ...fields,
  };
}
