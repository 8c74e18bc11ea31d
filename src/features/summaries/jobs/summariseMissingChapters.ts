import type { AiErrorCode } from '../aiErrors';
import type { JobFailure } from './job';

const CONCURRENT_REQUEST_COUNT = 4;

/** During an outage, every chapter of a long book would otherwise wait for its own timeout. */
const MAX_CONSECUTIVE_SERVICE_FAILURE_COUNT = 6;

/** Every other chapter would fail in the same way. */
const FATAL_CODES: AiErrorCode[] = ['offline', 'dailyLimitReached', 'unauthenticated'];
/** Caused by the chapter's text, so they say nothing about the service. */
const CHAPTER_CODES: AiErrorCode[] = ['generationFailed', 'invalidRequest'];

interface Options {
  signal: AbortSignal;
  /** Called before each request, so that the work follows changes of read state. */
  getMissingIndexes(): number[];
  /** Resolves with null on success. */
  summariseChapter(chapterIndex: number): Promise<AiErrorCode | null>;
}

/** Resolves with null once no chapter is missing. One failed chapter does not stop the others. */
export async function summariseMissingChapters({
  signal,
  getMissingIndexes,
  summariseChapter,
}: Options): Promise<JobFailure | null> {
  const startedIndexes = new Set<number>();
  let fatalCode: AiErrorCode | undefined;
  let lastErrorCode: AiErrorCode | undefined;
  let serviceFailureCount = 0;

  async function runWorker(): Promise<void> {
    while (!signal.aborted && !fatalCode) {
      const chapterIndex = getMissingIndexes().find((index) => !startedIndexes.has(index));
      if (chapterIndex === undefined) return;
      startedIndexes.add(chapterIndex);

      const errorCode = await summariseChapter(chapterIndex);
      if (errorCode === null) {
        serviceFailureCount = 0;
        continue;
      }
      lastErrorCode = errorCode;
      if (!CHAPTER_CODES.includes(errorCode)) serviceFailureCount += 1;
      const isOutage = serviceFailureCount >= MAX_CONSECUTIVE_SERVICE_FAILURE_COUNT;
      if (isOutage || FATAL_CODES.includes(errorCode)) fatalCode ??= errorCode;
    }
  }
  await Promise.all(Array.from({ length: CONCURRENT_REQUEST_COUNT }, runWorker));

  if (fatalCode) return { errorCode: fatalCode, chapterIndexes: [] };
  const chapterIndexes = getMissingIndexes();
  if (!lastErrorCode || chapterIndexes.length === 0) return null;
  return { errorCode: lastErrorCode, chapterIndexes };
}
