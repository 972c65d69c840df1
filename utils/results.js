import { avatarColors, teamColors } from '../styles';
import { formatCount, formatDistance, formatDuration, formatTimer } from './format';
import { formatNames } from './formatNames';
import { formatGolfResult } from './golf';
import { findTeam } from './liveView';

/** @typedef {import('../api/schema').components['schemas']['Results']} Results */

/**
 * Returns the teams of a race, or else the ranked players, best first and in one shape.
 *
 * @param {Results} results
 */
export function listStandings(results) {
  return results.crawl.mode === 'race' ? listTeamStandings(results) : listPlayerStandings(results);
}

function listTeamStandings({ crawl, teams, players, winnerTeamId }) {
  return teams.map(({ teamId, rank, progress, finishedAt, stopTimes }) => {
    const { name, color } = findTeam(crawl.teams, teamId);
    const raceTimeS = (Date.parse(finishedAt) - Date.parse(crawl.startedAt)) / 1000;
    return {
      id: teamId,
      name,
      rank,
      color: teamColors[color],
      users: players.filter((player) => player.teamId === teamId).map(({ user }) => user),
      isWinner: teamId === winnerTeamId,
      score: finishedAt ? formatTimer(raceTimeS) : `${progress} of ${crawl.stops.length}`,
      stopTimes,
    };
  });
}

function listPlayerStandings({ crawl, players }) {
  const isGolf = crawl.mode === 'golf';
  return players.map(({ userId, user, rank, isWinner, points, golfScore }) => ({
    id: userId,
    name: user.displayName,
    rank,
    color: avatarColors[user.avatarColor],
    users: [user],
    isWinner,
    score: isGolf ? formatGolfResult(golfScore) : `${points} pts`,
  }));
}

/** "Owls win!", "Mia wins!", "Mia and Jon share the win!", or a line for a night with no winner. */
export function formatHeadline({ crawl }, standings) {
  const winnerNames = standings.filter(({ isWinner }) => isWinner).map(({ name }) => name);
  if (winnerNames.length > 1) return `${formatNames(winnerNames)} share the win!`;
  if (winnerNames.length === 1)
    return `${winnerNames[0]} ${crawl.mode === 'race' ? 'win' : 'wins'}!`;
  return { plain: 'What a night!', race: 'Nobody finished', golf: 'Round complete' }[crawl.mode];
}

/** The night in three figures, as StatTile props. */
export function listFigures({ walkedDistanceM, reachedStopCount, durationS, players }) {
  return [
    { value: formatDistance(walkedDistanceM), label: 'walked' },
    { value: String(reachedStopCount), label: reachedStopCount === 1 ? 'stop' : 'stops' },
    {
      value: formatDuration(Math.max(1, durationS)),
      label: players.length > 1 ? 'together' : 'out',
    },
  ];
}

export function formatPointLine({ reason, count }) {
  return {
    checkin: formatCount(count, 'check-in'),
    challenge: formatCount(count, 'challenge'),
    race_win: 'Race win',
    golf_win: 'Golf win',
  }[reason];
}
