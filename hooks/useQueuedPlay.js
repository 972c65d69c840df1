import { useMutation } from '@tanstack/react-query';

import { playSuccessHaptic, playWarningHaptic } from '../utils/haptics';
import { useOfflineQueue } from './useOfflineQueue';
import useToast from './useToast';

/** Submits `createAction(variables)` to the offline queue and shows a refusal in a toast. */
function useQueuedAction(createAction) {
  const { submit } = useOfflineQueue();
  const { showToast, showError } = useToast();
  return useMutation({
    mutationFn: (variables) => submit(createAction(variables)),
    onMutate: playSuccessHaptic,
    onError: showError,
    onSuccess: ({ status, message }) => {
      if (status !== 'refused') return;
      playWarningHaptic();
      showToast(message, { tone: 'danger' });
    },
  }).mutate;
}

/** Returns a function of `{ stop, sips | isSkipped, userId? }`. Only the organiser sets `userId`. */
export function useSaveGolfScore(crawlId) {
  return useQueuedAction(({ stop, ...score }) => ({
    kind: 'golfScore',
    label: `Score for hole ${stop.order}`,
    payload: { crawlId, stopId: stop.id, ...score },
  }));
}

/** Returns a function of the stop whose challenge is done. */
export function useCompleteChallenge(crawlId) {
  return useQueuedAction((stop) => ({
    kind: 'challenge',
    label: `Challenge at ${stop.bar.name}`,
    payload: { crawlId, stopId: stop.id },
  }));
}
