import { SLOW_MODE_DELAY_MS } from './addFailureModes';
import { createMemoryBookStore } from './createMemoryBookStore';

const KEY = 'ada/book/text';
const BYTES = new Uint8Array([1]);

async function createStoreInMode(mode) {
  const store = createMemoryBookStore();
  await store.put(KEY, BYTES);
  store.setMode(mode);
  return store;
}

afterEach(() => jest.useRealTimers());

test('the refusing mode rejects writes', async () => {
  const store = await createStoreInMode('refusing');

  await expect(store.put(KEY, BYTES)).rejects.toThrow('refused');
});

test('the refusing mode serves reads', async () => {
  const store = await createStoreInMode('refusing');

  await expect(store.get(KEY)).resolves.toBe(BYTES);
});

test('the unreachable mode rejects reads', async () => {
  const store = await createStoreInMode('unreachable');

  await expect(store.get(KEY)).rejects.toThrow('unreachable');
});

test('the slow mode answers after its delay', async () => {
  jest.useFakeTimers();
  const onRead = jest.fn();
  (await createStoreInMode('slow')).get(KEY).then(onRead);

  await jest.advanceTimersByTimeAsync(SLOW_MODE_DELAY_MS - 1);
  expect(onRead).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onRead).toHaveBeenCalledWith(BYTES);
});
