import { formatCount, formatDay, formatOrdinal, joinDetails } from './format';

/** Returns the day label to display above `items[index]`, or null inside a day. */
export function getDayHeading(items, index) {
  const day = formatDay(items[index].occurredAt);
  return index > 0 && formatDay(items[index - 1].occurredAt) === day ? null : day;
}

/** Describes the position of `userId` in the week's leaderboard `entries`, sorted best first. */
export function describeStanding(entries, userId) {
  const own = entries.find((entry) => entry.userId === userId);
  const rivals = entries.filter((entry) => entry.userId !== userId);
  if (!own || rivals.length === 0) return null;

  if (entries[0].points === 0) {
    return { title: 'The week is wide open', subtitle: 'One check-in takes the lead' };
  }
  const nextAhead = rivals.findLast(({ points }) => points > own.points);
  if (nextAhead) {
    const gap = formatCount(nextAhead.points - own.points, 'point');
    return {
      title: `You are ${formatOrdinal(own.rank)} this week`,
      subtitle: `${gap} behind ${nextAhead.user.displayName}`,
    };
  }
  const [{ points, user }] = rivals;
  return {
    title: 'You are 1st this week',
    subtitle:
      points === own.points
        ? `Level with ${user.displayName}`
        : `${formatCount(own.points - points, 'point')} ahead of ${user.displayName}`,
  };
}

/** Returns the sentence parts of a feed item: `{action, subject, detail}`. */
export function describeFeedItem({ kind, bar, crawl, result, photoCount }) {
  if (kind === 'check_in') {
    return { action: 'checked in at', subject: bar.name, detail: crawl?.title };
  }
  if (kind === 'photos') {
    const photos = photoCount === 1 ? 'a photo' : formatCount(photoCount, 'photo');
    return { action: `added ${photos} to`, subject: crawl.title };
  }
  const stops = formatCount(result.stopCount, crawl.mode === 'golf' ? 'hole' : 'stop');
  const players = formatCount(result.playerCount, 'player');
  return {
    action: result.isWinner ? 'won' : 'finished',
    subject: crawl.title,
    detail: joinDetails(result.teamName, stops, players),
  };
}
