import { createStore } from 'zustand/vanilla';

import type { Unsubscribe } from '@/services/services';
import type { Account } from '@/storage/account';
import { AI_PERMISSION } from '@/storage/deviceSettings';

import { createBookRunner, type BookRunner } from './createBookRunner';
import { PENDING_JOBS, type PendingJob } from './job';

/** A request can fail for lack of a connection while the system reports one, and no event follows. */
const RECONNECTION_INTERVAL_MS = 20_000;

export type SummaryRunner = ReturnType<typeof createSummaryRunner>;

/** Owns the AI work of one account, so that it continues across screens and restarts. */
export function createSummaryRunner(account: Account) {
  const { books, deviceValues } = account.storage;
  const store = createStore(() => ({ hasRunningJob: false }));
  const bookRunners = new Map<string, BookRunner>();
  let isStarted = false;

  function listJobs() {
    return [...bookRunners].flatMap(([bookId, runner]) => {
      const { job } = runner.store.getState();
      return job ? [{ bookId, runner, job }] : [];
    });
  }

  function handleJobChange(): void {
    const jobs = listJobs();
    store.setState({ hasRunningJob: jobs.some(({ job }) => job.status === 'running') });
    if (!isStarted) return;

    // A failed job waits for the reader's decision, so a restart does not repeat it.
    const pendingJobs: Record<string, PendingJob> = Object.fromEntries(
      jobs.filter(({ job }) => job.status !== 'failed').map(({ bookId, job }) => [bookId, job]),
    );
    void deviceValues.set(PENDING_JOBS, pendingJobs);
  }

  function getBookRunner(bookId: string): BookRunner {
    const existingRunner = bookRunners.get(bookId);
    if (existingRunner) return existingRunner;

    const runner = createBookRunner(account, bookId);
    runner.store.subscribe((state, previousState) => {
      if (state.job !== previousState.job) handleJobChange();
    });
    bookRunners.set(bookId, runner);
    return runner;
  }

  function resumeWaitingJobs(): void {
    for (const { runner, job } of listJobs()) {
      if (job.status === 'waitingForNetwork') void runner.resumeJob();
    }
  }

  function cancelDisallowedWork(): void {
    const isPermitted = deviceValues.get(AI_PERMISSION) === 'granted';
    for (const [bookId, runner] of bookRunners) {
      if (!isPermitted || !books.get(bookId)) runner.cancelWork();
    }
  }

  /** Resumes stored jobs. The returned function aborts all work and keeps those jobs stored. */
  function startRunner(): Unsubscribe {
    for (const [bookId, job] of Object.entries(deviceValues.get(PENDING_JOBS))) {
      const runner = getBookRunner(bookId);
      if (books.get(bookId) && !runner.store.getState().job) void runner.runJob(job);
    }
    isStarted = true;
    handleJobChange();

    const timer = setInterval(resumeWaitingJobs, RECONNECTION_INTERVAL_MS);
    const subscriptions = [
      account.services.network.subscribe(resumeWaitingJobs),
      books.store.subscribe(cancelDisallowedWork),
      deviceValues.store.subscribe(cancelDisallowedWork),
    ];
    return () => {
      isStarted = false;
      clearInterval(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
      bookRunners.forEach((runner) => runner.cancelWork());
    };
  }

  return { store, getBookRunner, startRunner };
}
