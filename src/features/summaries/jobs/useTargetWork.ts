import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { useAiPermissionGate } from '../permission/useAiPermissionGate';
import type { Target } from '../planning/summaryPlan';
import { useSummaryPlan } from '../planning/useSummaryPlan';
import { useBookRunner } from './SummaryRunnerProvider';

export type TargetWork = ReturnType<typeof useTargetWork>;

/**
 * The state of Story so far or Insights for the view that shows it. Opening the view refreshes an
 * outdated result. The first result needs a tap: `startTarget`, or the tap that `isRequested` reports.
 */
export function useTargetWork(bookId: string, target: Target, { isRequested = false } = {}) {
  const plan = useSummaryPlan(bookId);
  const runner = useBookRunner(bookId);
  const gate = useAiPermissionGate();
  const job = useStore(runner.store, (state) =>
    state.job?.targets.includes(target) ? state.job : null,
  );

  function startTarget(replacesCreatedAt?: number): void {
    gate.runWithPermission(() => void runner.startJob(target, replacesCreatedAt));
  }

  const handleOpen = useEffectEvent(() => {
    if (!plan || plan.uptoChapter === null || job || gate.isAiDeclined) return;
    const status = plan.statuses[target];
    if (status === 'current') return;
    if (isRequested || (status !== 'absent' && gate.isAiAllowed)) startTarget();
  });
  const isLoaded = plan !== undefined;
  useEffect(() => {
    if (isLoaded) handleOpen();
  }, [isLoaded, bookId]);

  return { target, plan, job, runner, gate, startTarget };
}
