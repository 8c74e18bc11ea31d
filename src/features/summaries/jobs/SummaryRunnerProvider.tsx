import { createContext, use, useEffect, useMemo, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';

import { KeepAwake } from '@/components/KeepAwake';
import { useAccount } from '@/storage/AccountContext';

import type { BookRunner } from './createBookRunner';
import { createSummaryRunner, type SummaryRunner } from './createSummaryRunner';

const SummaryRunnerContext = createContext<SummaryRunner | null>(null);

export function useBookRunner(bookId: string): BookRunner {
  const runner = use(SummaryRunnerContext);
  if (!runner) throw new Error('useBookRunner requires a SummaryRunnerProvider.');
  return runner.getBookRunner(bookId);
}

/** Runs the account's summary jobs until the user signs out. */
export function SummaryRunnerProvider({ children }: PropsWithChildren) {
  const account = useAccount();
  const runner = useMemo(() => createSummaryRunner(account), [account]);
  const hasRunningJob = useStore(runner.store, (state) => state.hasRunningJob);
  useEffect(() => runner.startRunner(), [runner]);

  return (
    <SummaryRunnerContext value={runner}>
      {/* A locked phone suspends the app, and with it the job. */}
      {hasRunningJob && <KeepAwake />}
      {children}
    </SummaryRunnerContext>
  );
}
