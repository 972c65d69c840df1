import { useState } from 'react';

import { findHoleScore } from '../utils/golf';
import { useSaveGolfScore } from './useQueuedPlay';

/**
 * The hole that is being scored for `playerId`. It follows the group, except that a hole chosen by
 * hand stays until the group next moves, and a hole with unsaved sips stays until it is saved.
 */
export function useGolfHole({ crawl, stops, golf, groupStop, userId }, playerId, initialStop) {
  const saveGolfScore = useSaveGolfScore(crawl.id);
  const groupStopId = groupStop?.id;
  const [selection, setSelection] = useState({ stopId: initialStop?.id, groupStopId });

  const isSelectionActive = selection.sips !== undefined || selection.groupStopId === groupStopId;
  const selectedStop = isSelectionActive && stops.find(({ id }) => id === selection.stopId);
  const stop = selectedStop || groupStop || stops[0];
  const draftSips = selectedStop ? selection.sips : undefined;
  const score = findHoleScore(
    golf.rows.find((row) => row.userId === playerId),
    stop,
  );
  const sips = draftSips ?? score?.sips ?? stop.par;

  function submitScore(values) {
    saveGolfScore({ stop, ...values, userId: playerId === userId ? undefined : playerId });
    setSelection({
      stopId: stop.id,
      groupStopId: selectedStop ? selection.groupStopId : groupStopId,
    });
  }

  return {
    stop,
    score,
    sips,
    isSaved: Boolean(score) && sips === score.sips,
    selectStop: ({ id }) => setSelection({ stopId: id, groupStopId }),
    setSips: (nextSips) => setSelection({ stopId: stop.id, groupStopId, sips: nextSips }),
    save: () => submitScore({ sips }),
    skip: () => submitScore({ isSkipped: true }),
  };
}
