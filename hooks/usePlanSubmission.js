import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { getErrorCode } from '../api/client';
import { getSaveProblem } from '../utils/plan';
import useToast from './useToast';

/**
 * Runs the editor's actions that first save the plan, one at a time, and reports their failures.
 * After a `stale_edit` refusal `isStale` holds until the user chooses one of the two plans.
 */
export function usePlanSubmission({ plan, savePlan, discardEdits }, crawlQuery) {
  const navigation = useNavigation();
  const { showToast, showError } = useToast();
  const [pendingAction, setPendingAction] = useState(null);
  const [isStale, setIsStale] = useState(false);

  async function runAction(actionName, action) {
    if (pendingAction) return;
    setPendingAction(actionName);
    try {
      await action();
      setIsStale(false);
    } catch (error) {
      if (getErrorCode(error) === 'stale_edit') setIsStale(true);
      else showError(error);
    } finally {
      setPendingAction(null);
    }
  }

  /** Saves, then awaits `onSaved(crawl)`. */
  function submitPlan(actionName, onSaved) {
    const problem = getSaveProblem(plan);
    if (problem) {
      showToast(problem, { tone: 'danger' });
      return;
    }
    runAction(actionName, async () => {
      const crawl = await savePlan();
      navigation.setParams({ crawlId: crawl.id });
      await onSaved(crawl);
    });
  }

  const fetchLatestCrawl = async () => (await crawlQuery.refetch({ throwOnError: true })).data;

  return {
    pendingAction,
    submitPlan,
    isStale,
    dismissStale: () => setIsStale(false),
    loadLatestPlan: () =>
      runAction('loadLatest', async () => {
        await fetchLatestCrawl();
        discardEdits();
      }),
    overwriteLatestPlan: () =>
      runAction('overwrite', async () => {
        await savePlan((await fetchLatestCrawl()).version);
        showToast('Your plan is saved');
      }),
  };
}
