import { useState } from 'react';

import { getServerTime } from '../api/serverClock';
import { createPlan, toCrawlInput, toPlan } from '../utils/plan';
import { useSaveCrawl } from './useCrawls';

const serializePlan = (plan) => JSON.stringify(toCrawlInput(plan));

/**
 * Holds unsaved edits on top of `crawl`, which is undefined for a new one. Edits remember the
 * version that they started from, so a refetch neither discards them nor hides that they are stale.
 */
export function usePlanEditor(crawl, firstBar) {
  const [newPlan] = useState(() => createPlan(getServerTime(), firstBar));
  const [edits, setEdits] = useState(null);
  const saveCrawl = useSaveCrawl();

  const savedPlan = crawl ? toPlan(crawl) : newPlan;
  const plan = edits?.plan ?? savedPlan;
  const isDirty = serializePlan(plan) !== serializePlan(savedPlan);

  /** Applies `transform(plan)`. It may run long after this render, as Undo does. */
  function editPlan(transform) {
    setEdits((current) => ({
      version: current?.version ?? crawl?.version,
      plan: transform(current?.plan ?? savedPlan),
    }));
  }

  /** Resolves to the saved crawl. Passing the latest `version` overwrites changes made elsewhere. */
  async function savePlan(version = edits?.version) {
    if (crawl && !isDirty) return crawl;
    const input = toCrawlInput(plan);
    const savedCrawl = await saveCrawl.mutateAsync({ crawlId: crawl?.id, version, input });
    // Edits made while the request was in flight stay unsaved.
    setEdits((current) =>
      current && current.plan !== plan ? { ...current, version: savedCrawl.version } : null,
    );
    return savedCrawl;
  }

  return { plan, isDirty, editPlan, savePlan, discardEdits: () => setEdits(null) };
}
