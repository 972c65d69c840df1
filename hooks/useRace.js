import { assignTeams } from '../api/members';
import { guessStop, revealStop, sabotageTeam, withdrawRacer } from '../api/play';
import { playSuccessHaptic, playWarningHaptic } from '../utils/haptics';
import { useLiveMutation } from './useLiveCrawl';
import useToast from './useToast';

export function useGuessStop(crawlId) {
  const { showToast } = useToast();
  return useLiveMutation(async (name) => {
    const result = await guessStop(crawlId, name);
    if (result.isCorrect) {
      playSuccessHaptic();
      showToast(`Solved! It's ${result.bar.name}.`);
    } else {
      playWarningHaptic();
    }
    return result;
  });
}

export const useRevealStop = (crawlId) => useLiveMutation((teamId) => revealStop(crawlId, teamId));

/** Bypasses the offline queue: a sabotage that cannot be sent now fails and never fires later. */
export const useSabotageTeam = (crawlId) =>
  useLiveMutation((toTeamId) => sabotageTeam(crawlId, toTeamId));

export const useWithdrawRacer = (crawlId) =>
  useLiveMutation((userId) => withdrawRacer(crawlId, userId));

export const useAssignLateJoiner = (crawlId) =>
  useLiveMutation((assignment) => assignTeams(crawlId, [assignment]));
