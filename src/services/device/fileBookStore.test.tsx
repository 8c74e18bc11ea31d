import { Directory, File, Paths } from 'expo-file-system';

import { createMemoryBookStore } from '@dev/fakes/createMemoryBookStore';

import { fileBookStore } from './fileBookStore';

const BYTES = new Uint8Array([1, 2, 3]);

afterEach(() => jest.restoreAllMocks());

// The fake has to keep the same contract, or tests on it would prove nothing.
describe.each([
  ['fileBookStore', fileBookStore],
  ['the in-memory BookStore', createMemoryBookStore()],
])('%s', (_name, store) => {
  beforeEach(() => Promise.all(['ada', 'ada2'].map(store.deleteAll)));

  test('returns the latest bytes put under a key', async () => {
    await store.put('ada/book/text', new Uint8Array([9]));
    await store.put('ada/book/text', BYTES);

    expect([...(await store.get('ada/book/text'))]).toEqual([...BYTES]);
  });

  test.each(['ada/book/text', 'ada/book'])('removes a file when %s is deleted', async (key) => {
    await store.put('ada/book/text', BYTES);

    await store.delete(key);

    await expect(store.get('ada/book/text')).rejects.toThrow();
  });

  test('ignores the deletion of a missing key', async () => {
    await expect(store.delete('ada/missing')).resolves.toBeUndefined();
  });

  test("deleteAll keeps another user's files", async () => {
    await store.put('ada/book/text', BYTES);
    await store.put('ada2/book/text', BYTES);

    await store.deleteAll('ada');

    await expect(store.get('ada/book/text')).rejects.toThrow();
    await expect(store.get('ada2/book/text')).resolves.toHaveLength(BYTES.length);
  });

  test.each(['ada/../ada2/text', '/ada/text', 'ada/%2e%2e/text', 'ada\\..\\text', 'ada', 'ada/'])(
    "rejects the key %p, which is not below a user's directory",
    async (key) => {
      await expect(store.put(key, BYTES)).rejects.toThrow('Invalid BookStore path');
    },
  );

  test.each(['', '..', 'ada/book'])('deleteAll rejects the user id %p', async (userId) => {
    await expect(store.deleteAll(userId)).rejects.toThrow('Invalid BookStore path');
  });
});

test('resolves a URI inside the document directory', () => {
  expect(fileBookStore.getUri('ada/book/cover')).toBe(`${Paths.document.uri}users/ada/book/cover`);
});

test('leaves no file behind when the disk is full', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error('No space left on device.');
  });

  await expect(fileBookStore.put('grace/book/text', BYTES)).rejects.toThrow('No space');

  expect(new Directory(Paths.document, 'users/grace/book').list()).toEqual([]);
});
