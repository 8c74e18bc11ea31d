import { createStore } from 'zustand/vanilla';

import type { Account } from '@/storage/account';
import { hasBookFile } from '@/storage/bookFiles';
import { AI_PERMISSION } from '@/storage/deviceSettings';

import { getAiErrorCode, type AiErrorCode } from '../aiErrors';
import { getOmittedIndexesValue, getSummaryPlan, loadPlanRecords } from '../planning/storedPlan';
import type { Target } from '../planning/summaryPlan';
import { requestChapterSummary, requestTarget } from './aiRequests';
import type { BookWorkState, ChapterRequest, Job, JobFailure, PendingJob } from './job';
import { summariseMissingChapters } from './summariseMissingChapters';

export type BookRunner = ReturnType<typeof createBookRunner>;

/** Makes every AI request for one book. Nothing starts without the user's permission. */
export function createBookRunner(account: Account, bookId: string) {
  const { deviceValues } = account.storage;
  const store = createStore<BookWorkState>(() => ({ job: null, chapterRequests: {} }));
  const pendingRequests = new Map<number, Promise<AiErrorCode | null>>();
  let controller = new AbortController();

  const getPlan = () => getSummaryPlan(account, bookId);
  const getJob = () => store.getState().job;
  const isPermitted = () => deviceValues.get(AI_PERMISSION) === 'granted';

  function updateJob(update: (job: Job) => Job | null): void {
    store.setState(({ job }) => ({ job: job && update(job) }));
  }

  function setChapterRequest(chapterIndex: number, request: ChapterRequest | undefined): void {
    store.setState(({ chapterRequests }) => ({
      chapterRequests: { ...chapterRequests, [chapterIndex]: request },
    }));
  }

  async function sendChapterRequest(chapterIndex: number, replacesCreatedAt?: number) {
    const { signal } = controller;
    setChapterRequest(chapterIndex, { status: 'pending' });
    const errorCode = await requestChapterSummary(
      account,
      { bookId, chapterIndex },
      { signal, replacesCreatedAt },
    ).then(() => null, getAiErrorCode);
    if (signal.aborted) return 'cancelled';

    pendingRequests.delete(chapterIndex);
    setChapterRequest(chapterIndex, errorCode ? { status: 'failed', errorCode } : undefined);
    return errorCode;
  }

  /** A double tap, or a job that reaches the chapter, joins the request in flight. */
  function joinChapterRequest(chapterIndex: number, replacesCreatedAt?: number) {
    const request =
      pendingRequests.get(chapterIndex) ?? sendChapterRequest(chapterIndex, replacesCreatedAt);
    pendingRequests.set(chapterIndex, request);
    return request;
  }

  async function completeChapters(signal: AbortSignal): Promise<JobFailure | null> {
    const { missingIndexes } = getPlan();
    if (missingIndexes.length > 0 && !hasBookFile(account, bookId)) {
      return { errorCode: 'fileUnavailable', chapterIndexes: missingIndexes };
    }
    return summariseMissingChapters({
      signal,
      getMissingIndexes: () => getPlan().missingIndexes,
      async summariseChapter(chapterIndex) {
        const errorCode = await joinChapterRequest(chapterIndex);
        // The job reports this itself and resumes, so the chapter's row shows no error.
        if (errorCode === 'offline') setChapterRequest(chapterIndex, undefined);
        return errorCode;
      },
    });
  }

  async function completeTargets(signal: AbortSignal): Promise<JobFailure | null> {
    await loadPlanRecords(account, bookId);
    while (!signal.aborted) {
      const failure = await completeChapters(signal);
      const job = getJob();
      const target = job?.targets[0];
      if (failure || signal.aborted || !target) return failure;

      const replacesCreatedAt = target === 'story' ? job.replacesCreatedAt : undefined;
      if (replacesCreatedAt !== undefined || getPlan().statuses[target] !== 'current') {
        await requestTarget(account, { bookId, target }, { signal, replacesCreatedAt });
      }
      if (signal.aborted || getJob()?.targets.length === 1) break;
      updateJob((current) => ({
        ...current,
        targets: current.targets.slice(1),
        replacesCreatedAt: target === 'story' ? undefined : current.replacesCreatedAt,
      }));
    }
    return null;
  }

  /** Runs `job` until it completes, fails or needs a connection. */
  async function runJob(job: PendingJob): Promise<void> {
    if (!isPermitted()) return;
    if (!account.services.network.isOnline()) {
      store.setState({ job: { ...job, status: 'waitingForNetwork' } });
      return;
    }
    const { signal } = controller;
    store.setState({ job: { ...job, status: 'running' } });
    const failure = await completeTargets(signal).catch((error: unknown): JobFailure => ({
      errorCode: getAiErrorCode(error),
      chapterIndexes: [],
    }));
    if (signal.aborted) return;

    updateJob((current) => {
      if (!failure) return null;
      if (failure.errorCode === 'offline') return { ...current, status: 'waitingForNetwork' };
      return { ...current, status: 'failed', failure };
    });
  }

  /** Adds `target` to the running job, or starts a job. Does not wait for a job that is running. */
  async function startJob(target: Target, replacesCreatedAt?: number): Promise<void> {
    await loadPlanRecords(account, bookId);
    const job = getJob();
    const activeJob = job?.status === 'failed' ? null : job;
    const pendingJob = {
      targets: [...new Set([...(activeJob?.targets ?? []), target])],
      replacesCreatedAt: replacesCreatedAt ?? activeJob?.replacesCreatedAt,
      chapterCount: activeJob?.chapterCount ?? getPlan().missingIndexes.length,
    };
    if (job?.status === 'running') store.setState({ job: { ...job, ...pendingJob } });
    else await runJob(pendingJob);
  }

  /** Runs a job that failed or is waiting for a connection again. */
  async function resumeJob(): Promise<void> {
    const job = getJob();
    if (job && job.status !== 'running') await runJob(job);
  }

  return {
    store,
    runJob,
    startJob,
    resumeJob,

    /** Summarises the chapter, or regenerates the summary that it has. */
    async summariseChapter(chapterIndex: number): Promise<void> {
      await loadPlanRecords(account, bookId);
      if (!isPermitted()) return;
      const summary = getPlan().chapterSummaries.get(chapterIndex);
      await joinChapterRequest(chapterIndex, summary?.createdAt);

      const job = getJob();
      const isBlockedByChapters = job?.status === 'failed' && job.failure.chapterIndexes.length > 0;
      if (isBlockedByChapters && getPlan().missingIndexes.length === 0) await resumeJob();
    },

    async continueWithoutFailedChapters(): Promise<void> {
      const job = getJob();
      if (job?.status !== 'failed') return;
      const omittedIndexes = [...getPlan().omittedIndexes, ...job.failure.chapterIndexes];
      void deviceValues.set(getOmittedIndexesValue(bookId), omittedIndexes);
      await resumeJob();
    },

    async includeOmittedChapters(target: Target): Promise<void> {
      void deviceValues.remove(getOmittedIndexesValue(bookId));
      await startJob(target);
    },

    /** Aborts the book's requests. Summaries that are already stored stay. */
    cancelWork(): void {
      controller.abort();
      controller = new AbortController();
      pendingRequests.clear();
      store.setState({ job: null, chapterRequests: {} });
    },
  };
}
