import { MAX_LLM_CALLS_PER_DAY } from '@contracts/limits';

import { createTestBook, getErrorCode } from '../../testing/testBook';
import { getUserReference } from '../firestore/database';

let book;

beforeEach(async () => {
  book = await createTestBook();
});

function regenerateSummary({ chapterIndex, createdAt }, fields?) {
  return book.summariseChapter(chapterIndex, { replacesCreatedAt: createdAt, ...fields });
}

async function useAllRegenerations(chapterIndex, fields?) {
  let summary = await book.getSummary(chapterIndex);
  for (let count = 0; count < 3; count += 1) {
    summary = (await regenerateSummary(summary, fields)).body.summary;
  }
  return summary;
}

describe('regeneration', () => {
  it('stores a newer version and counts it', async () => {
    const first = await book.getSummary(2);

    const { body } = await regenerateSummary(first);

    expect(body.remainingRegenerationCount).toBe(2);
    expect(body.summary.createdAt).toBeGreaterThan(first.createdAt);
    expect(await book.getSummary(2)).toEqual(body.summary);
  });

  it('takes one LLM call for a retried request', async () => {
    const first = await book.getSummary(2);
    const response = await regenerateSummary(first);

    expect(await regenerateSummary(first)).toEqual(response);
    expect(await book.countLlmCalls()).toBe(2);
  });

  it('stops at 3 under concurrent requests', async () => {
    let summary = await book.getSummary(2);
    let responses;
    for (let round = 0; round < 4; round += 1) {
      responses = await Promise.all([
        regenerateSummary(summary),
        regenerateSummary(summary),
        regenerateSummary(summary),
      ]);
      summary = responses[0].body.summary;
    }

    expect(responses.map(getErrorCode)).toEqual(Array(3).fill('regenerationLimitReached'));
    expect(await book.countLlmCalls()).toBe(4);
  });

  it('stays at its limit after a change to a timezone with a later date', async () => {
    const summary = await useAllRegenerations(2, { timezone: 'Pacific/Pago_Pago' });

    const response = await regenerateSummary(summary, { timezone: 'Pacific/Kiritimati' });

    expect(getErrorCode(response)).toBe('regenerationLimitReached');
  });

  it('has a separate limit for each chapter', async () => {
    await useAllRegenerations(2);

    expect(
      (await regenerateSummary(await book.getSummary(3))).body.remainingRegenerationCount,
    ).toBe(2);
  });

  it('keeps the stored version and its count when it fails', async () => {
    const first = await book.getSummary(2);
    await book.setLlmRule({ mode: 'refusal' });

    await regenerateSummary(first);

    expect(await book.getSummary(2)).toEqual(first);
  });
});

describe('the daily cap', () => {
  function setCallCount(llmCallCount) {
    const utcDate = new Date().toISOString().slice(0, 10);
    return getUserReference(book.user.id).collection('usage').doc(utcDate).set({ llmCallCount });
  }

  it('allows the last call and rejects the next', async () => {
    await setCallCount(MAX_LLM_CALLS_PER_DAY - 1);

    const responses = [await book.summariseChapter(1), await book.summariseChapter(2)];

    expect(responses.map(getErrorCode)).toEqual([undefined, 'dailyLimitReached']);
    expect(await book.countLlmCalls()).toBe(1);
  });

  it('leaves cached summaries available', async () => {
    const first = await book.getSummary(2);
    await setCallCount(MAX_LLM_CALLS_PER_DAY);

    expect(await book.getSummary(2)).toEqual(first);
  });
});
