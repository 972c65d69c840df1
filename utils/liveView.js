import { teamColors } from '../styles';
import { decodePolyline } from './geo';

/** @typedef {import('../api/schema').components['schemas']} Schemas */
/** @typedef {ReturnType<typeof buildLiveView>} LiveView */

export const findTeam = (teams, teamId) => teams.find((team) => team.id === teamId);

export const isTeamFrozen = (team, now) => Date.parse(team.frozenUntil) > now;

/**
 * Resolves the ids of a LiveState into the objects that the Live Crawl components display.
 *
 * @param {Schemas['LiveState']} state
 */
export function buildLiveView(state, userId) {
  const { crawl, race } = state;
  const stops = crawl.stops.map((stop, index) => ({ ...stop, ...state.stops[index] }));
  const findStop = (stopId) => stops.find((stop) => stop.id === stopId);
  const checkInStops = state.checkInStopIds.map(findStop);
  const members = crawl.participants.filter(({ status }) =>
    ['joined', 'withdrawn'].includes(status),
  );
  const teams = (race?.teams ?? []).map((progress) => buildTeam(progress, crawl));
  const isRacing = crawl.myStatus === 'joined';
  const groupStop = findStop(state.groupStopId);
  const nextStop = findStop(state.nextStopId);

  return {
    ...state,
    userId,
    isOrganiser: crawl.myRole === 'organiser',
    // An organiser who cannot see the whole route may only drop stops.
    canChooseBars: crawl.myRole === 'organiser' && !stops.some((stop) => stop.isHidden),
    stops,
    groupStop,
    nextStop,
    // The highlighted stop: the one that a race team is looking for, else where the group is.
    currentStop: race ? nextStop : (groupStop ?? nextStop),
    checkInStop: checkInStops.at(-1),
    // Where the group already is, for a user who has not checked in there.
    catchUpStop: checkInStops.at(-2),
    members,
    usersById: Object.fromEntries(members.map(({ user }) => [user.id, user])),
    teams,
    myTeam: isRacing ? findTeam(teams, crawl.myTeamId) : undefined,
    winnerTeam: findTeam(teams, race?.winnerTeamId),
  };
}

function buildTeam(progress, crawl) {
  const team = findTeam(crawl.teams, progress.teamId);
  const users = crawl.participants
    .filter(({ teamId, status }) => teamId === team.id && status === 'joined')
    .map(({ user }) => user);
  return { ...progress, ...team, color: teamColors[team.color], users };
}

/** Returns done, current, hidden or upcoming, as StopMarker and StopBadge draw them. */
export function getStopStatus(stop, currentStop) {
  if (stop.id === currentStop?.id) return 'current';
  if (stop.isReached) return 'done';
  return stop.isHidden ? 'hidden' : 'upcoming';
}

/**
 * Returns the points of the walk that matters now: the one to the next stop, or else the last one
 * taken. A spectator of a race gets every visible stop.
 */
export function listLegPoints({ crawl, stops, groupStop, nextStop, myTeam }) {
  const target = nextStop?.bar ? nextStop : groupStop;
  if (!target || (crawl.mode === 'race' && !myTeam)) {
    return stops.map((stop) => stop.bar).filter(Boolean);
  }
  return [target.bar, ...decodePolyline(target.leg?.geometry)];
}

/** Returns the options of useCheckIn for the stops at which the user may check in now. */
export function getCheckInOptions({ crawl, checkInStop, catchUpStop, myTeam }) {
  return {
    crawlId: crawl.id,
    bar: checkInStop?.bar,
    catchUpBar: catchUpStop?.bar,
    frozenUntil: myTeam?.frozenUntil,
  };
}
