import { computeGolfScore, SKIP_PENALTY } from './golf';

/**
 * Returns the LiveState as it will be once the offline queue's items are sent, with `isPending`
 * on each stop and score that is still waiting. Applying an item twice changes nothing.
 */
export function applyPendingItems(state, { checkIns, scores, challenges }, userId) {
  let nextState = state;
  for (const item of checkIns) nextState = applyCheckIn(nextState, item, userId);
  for (const item of scores) nextState = applyScore(nextState, item, userId);
  for (const { payload, status } of challenges) {
    nextState = updateStop(nextState, payload.stopId, {
      isChallengeDone: true,
      isChallengePending: status === 'pending',
    });
  }
  return nextState;
}

function updateStop(state, stopId, changes) {
  const stops = state.stops.map((stop) =>
    stop.stopId === stopId ? { ...stop, ...changes } : stop,
  );
  return { ...state, stops };
}

function applyCheckIn(state, { payload, status }, userId) {
  const { crawl } = state;
  const isPending = status === 'pending';
  // Only the server knows whether a check-in at a hidden stop hit the right bar.
  if (!payload.barId) {
    const isForThisCrawl = isPending && payload.crawlId === crawl.id;
    return isForThisCrawl ? updateStop(state, state.nextStopId, { isPending }) : state;
  }

  const index = crawl.stops.findIndex((stop) => stop.barId === payload.barId);
  const stop = state.stops[index];
  if (!state.checkInStopIds.includes(stop?.stopId)) return state;

  const checkedInState = {
    ...updateStop(state, stop.stopId, {
      hasCheckedIn: true,
      isPending,
      checkedInUserIds: [...stop.checkedInUserIds, userId],
    }),
    checkInStopIds: state.checkInStopIds.slice(state.checkInStopIds.indexOf(stop.stopId) + 1),
  };
  // A race cannot advance offline, because the server holds the next clue.
  if (crawl.mode === 'race' || stop.stopId !== state.nextStopId) return checkedInState;
  return advanceGroup(checkedInState, index, payload.occurredAt);
}

function advanceGroup(state, index, arrivalAt) {
  const { id: groupStopId, minutes } = state.crawl.stops[index];
  const nextStopId = state.crawl.stops[index + 1]?.id;
  return {
    ...updateStop(state, groupStopId, { isReached: true, arrivalAt }),
    groupStopId,
    nextStopId,
    checkInStopIds: nextStopId ? [nextStopId] : [],
    leaveAt: new Date(Date.parse(arrivalAt) + minutes * 60_000).toISOString(),
  };
}

function applyScore(state, { payload, status }, userId) {
  const { stops } = state.crawl;
  const stop = stops.find(({ id }) => id === payload.stopId);
  if (!stop) return state;

  const playerId = payload.userId ?? userId;
  const score = {
    stopId: stop.id,
    sips: payload.isSkipped ? stop.par + SKIP_PENALTY : payload.sips,
    isSkipped: Boolean(payload.isSkipped),
    isCorrected: playerId !== userId,
    isPending: status === 'pending',
  };
  const rows = state.golf.rows.map((row) => {
    if (row.userId !== playerId) return row;
    const scores = [...row.scores.filter(({ stopId }) => stopId !== stop.id), score];
    return { ...row, scores, golfScore: computeGolfScore(scores, stops) };
  });
  return { ...state, golf: { ...state.golf, rows } };
}
