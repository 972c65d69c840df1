import { findTeam, isTeamFrozen } from './liveView';

/**
 * Returns the most important change between two results of buildLiveView as `{ message, tone }`,
 * or null when there is nothing to announce.
 */
export function getAnnouncement(previous, current, now) {
  const { myTeam, winnerTeam, race, teams } = current;

  if (winnerTeam && winnerTeam.id !== previous.winnerTeam?.id) {
    return winnerTeam === myTeam
      ? { message: 'Your team won the race!', tone: 'success' }
      : { message: `${winnerTeam.name} won. Race on for the podium.`, tone: 'info' };
  }
  if (myTeam && isTeamFrozen(myTeam, now) && myTeam.frozenUntil !== previous.myTeam?.frozenUntil) {
    return { message: `${formatFreeze(current)} for 5 minutes.`, tone: 'frozen' };
  }
  if (race && race.reveals.length > previous.race.reveals.length) {
    return { message: formatReveal(race.reveals.at(-1), teams), tone: 'info' };
  }
  if (myTeam && !previous.myTeam) {
    return { message: `You're racing with ${myTeam.name}.`, tone: 'success' };
  }
  if (getStopKey(current) !== getStopKey(previous) || hasSwappedBar(previous, current)) {
    return { message: 'The plan changed. The route is up to date.', tone: 'info' };
  }
  return null;
}

export function formatFreeze({ myTeam, teams }) {
  return `${findTeam(teams, myTeam.frozenByTeamId)?.name ?? 'A rival'} froze your team`;
}

export function formatReveal({ teamId, stopOrder }, teams) {
  return `The organiser revealed stop ${stopOrder} to ${findTeam(teams, teamId).name}.`;
}

const getStopKey = ({ stops }) => stops.map((stop) => stop.id).join();

// A hidden stop that gains a bar was solved, not swapped.
function hasSwappedBar(previous, current) {
  return previous.stops.some(
    (stop, index) => stop.barId && stop.barId !== current.stops[index].barId,
  );
}
