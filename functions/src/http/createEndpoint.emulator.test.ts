import { readFile } from 'node:fs/promises';

import { endpoints } from '@contracts/endpoints';

import { createTestUser, functionsBaseUrl, postToFunction } from '../../testing/emulators';
import { createTestBook, getErrorCode } from '../../testing/testBook';

describe.each(Object.keys(endpoints))('%s', (name) => {
  it.each([
    ['a missing', undefined],
    ['an invalid', 'not-a-token'],
  ])('rejects %s token', async (_, idToken) => {
    const response = await postToFunction(name, {}, idToken);

    expect([response.status, getErrorCode(response)]).toEqual([401, 'unauthenticated']);
  });

  it("rejects a deleted user's token", async () => {
    const user = await createTestUser();
    await user.deleteAccount();

    const response = await user.post(name, {});

    expect([response.status, getErrorCode(response)]).toEqual([401, 'accountDeleted']);
  });
});

describe('the request wrapper', () => {
  let book;

  beforeEach(async () => {
    book = await createTestBook();
  });

  it.each([
    ['a bookId that is a path', { bookId: '../other' }],
    ['a negative chapterIndex', { chapterIndex: -1 }],
    ['a missing uptoChapter', { uptoChapter: undefined }],
    ['blank text', { text: ' \n' }],
    ['text of 60,001 characters', { text: 'a'.repeat(60_001) }],
    ['an unknown timezone', { timezone: 'Mars/Olympus' }],
  ])('rejects %s before any LLM call', async (_, fields) => {
    const response = await book.summariseChapter(1, fields);

    expect([response.status, getErrorCode(response)]).toEqual([400, 'invalidRequest']);
    expect(await book.user.getDocuments('usage')).toEqual([]);
  });

  it('rejects a body above 8 MiB', async () => {
    const response = await book.summariseChapter(1, { padding: 'a'.repeat(8 * 1024 * 1024) });

    expect([response.status, getErrorCode(response)]).toEqual([413, 'requestTooLarge']);
  });

  it('rejects a method other than POST', async () => {
    const response = await fetch(`${functionsBaseUrl}/summariseChapter`, {
      headers: { Authorization: `Bearer ${book.user.idToken}` },
    });

    expect(response.status).toBe(400);
  });

  it('logs a failure without book text', async () => {
    await book.setLlmRule({ mode: 'malformed' });

    await book.summariseChapter(1);

    let log = '';
    while (!log.includes('The corrected LLM output is malformed.')) {
      log = await readFile(process.env.EMULATOR_LOG_PATH, 'utf8');
    }
    expect(log).not.toContain(book.marker);
  });
});
