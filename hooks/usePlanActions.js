import {
  applyClueDrafts,
  insertStop,
  orderStops,
  removeStop,
  replaceStopBar,
  updateStop,
} from '../utils/plan';
import { formatDistance } from '../utils/format';
import { useDraftClues, useShortenRoute } from './usePlanRoute';
import useToast from './useToast';

/** The editor's changes that report in a toast and offer Undo. */
export function usePlanActions({ plan, editPlan }, route) {
  const { showToast, showError, showUndo } = useToast();
  const shortening = useShortenRoute();
  const clueDrafting = useDraftClues();

  function deleteStop(stopKey) {
    const index = plan.stops.findIndex(({ key }) => key === stopKey);
    const stop = plan.stops[index];
    editPlan((current) => removeStop(current, stop.key));
    showUndo(`Removed ${stop.bar.name}`, () =>
      editPlan((current) => insertStop(current, stop, index)),
    );
  }

  function swapBar(stopKey, bar) {
    const stop = plan.stops.find(({ key }) => key === stopKey);
    editPlan((current) => replaceStopBar(current, stop.key, bar));
    showUndo(`Swapped to ${bar.name}`, () =>
      editPlan((current) =>
        current.stops.some(({ key }) => key === stop.key)
          ? current
          : updateStop(current, bar.id, stop),
      ),
    );
  }

  function shortenRoute() {
    shortening.mutate(plan, {
      onError: showError,
      onSuccess(shortest) {
        const savedM = route.distanceM - shortest.distanceM;
        if (savedM <= 0) {
          showToast('This is already the shortest walk.');
          return;
        }
        editPlan((current) => orderStops(current, shortest.barIds));
        showUndo(`${formatDistance(savedM)} less walking`, () =>
          editPlan((current) => orderStops(current, route.barIds)),
        );
      },
    });
  }

  function draftClues() {
    const replaceClues = plan.stops.every((stop) => stop.clue.trim());
    const restoreTexts = (current) =>
      plan.stops.reduce(
        (restored, { key, clue, clueOriginKey, challengeText }) =>
          updateStop(restored, key, { clue, clueOriginKey, challengeText }),
        current,
      );
    clueDrafting.mutate(plan, {
      onError: showError,
      onSuccess(drafts) {
        editPlan((current) => applyClueDrafts(current, drafts, { replaceClues }));
        showUndo('Clues drafted', () => editPlan(restoreTexts));
      },
    });
  }

  return {
    deleteStop,
    swapBar,
    shortenRoute,
    isShortening: shortening.isPending,
    draftClues,
    isDraftingClues: clueDrafting.isPending,
  };
}
