import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import { openTestAccount } from '@/storage/testing/openTestAccount';
import { SERVER_URLS, stubHttpRequests } from '@/testing/stubHttpRequests';

import { createSummaryRunner } from '../jobs/createSummaryRunner';
import { getSummaryPlan } from '../planning/storedPlan';
import { addReadBook } from './addReadBook';
import { AI_HANDLERS, holdResponses } from './aiHandlers';

const stopFunctions = [];
afterEach(() => {
  stopFunctions.splice(0).forEach((stopRunner) => stopRunner());
});

export async function waitUntil(isSatisfied) {
  while (!isSatisfied()) await yieldToEventLoop();
}

export function startRunner(account, bookId) {
  const summaryRunner = createSummaryRunner(account);
  const stopRunner = summaryRunner.startRunner();
  stopFunctions.push(stopRunner);
  const runner = summaryRunner.getBookRunner(bookId);
  return { summaryRunner, runner, stopRunner, getJob: () => runner.store.getState().job };
}

export async function setUpRunner(bookOptions, handlerOverrides = {}) {
  const handlers = { ...AI_HANDLERS, ...handlerOverrides };
  const getRequests = stubHttpRequests(handlers);
  const account = await openTestAccount(SERVER_URLS);
  const { id: bookId } = await addReadBook(account, { chapterCount: 12, ...bookOptions });
  return {
    ...startRunner(account, bookId),
    account,
    bookId,
    handlers,
    getRequests,
    getPlan: () => getSummaryPlan(account, bookId),
    getSentIndexes: () => getRequests('summariseChapter').map(({ chapterIndex }) => chapterIndex),
  };
}

/** Starts Story so far for 10 read chapters, and resolves once 4 requests await their response. */
export async function startHeldJob() {
  const held = holdResponses(AI_HANDLERS.summariseChapter);
  const context = await setUpRunner({ readCount: 10 }, { summariseChapter: held.handler });
  const completion = context.runner.startJob('story');
  await waitUntil(() => held.getHeldCount() === 4);

  async function completeJob() {
    held.releaseAll();
    await completion;
  }
  return { ...context, held, completeJob };
}
