import { useKeepAwake } from 'expo-keep-awake';
import { createContext, use, useEffect, useMemo, type PropsWithChildren } from 'react';
import { useStore } from 'zustand';

import { useAccount } from '@/storage/AccountContext';

import type { BookRunner } from './createBookRunner';
import { createSummaryRunner, type SummaryRunner } from './createSummaryRunner';

const SummaryRunnerContext = createContext<SummaryRunner | null>(null);

export function useBookRunner(bookId: string): BookRunner {
  const runner = use(SummaryRunnerContext);
  if (!runner) throw new Error('useBookRunner requires a SummaryRunnerProvider.');
  return runner.getBookRunner(bookId);
}

/** A locked phone suspends the app, and with it the job. */
function KeepAwake() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Runs the account's summary jobs until the user signs out. */
export function SummaryRunnerProvider({ children }: PropsWithChildren) {
  const account = useAccount();
  const runner = useMemo(() => createSummaryRunner(account), [account]);
  const hasRunningJob = useStore(runner.store, (state) => state.hasRunningJob);
  useEffect(() => runner.startRunner(), [runner]);

  return (
    <SummaryRunnerContext value={runner}>
      {hasRunningJob && <KeepAwake />}
      {children}
    </SummaryRunnerContext>
  );
}
