import type { BookStore } from '@/services/services';

export type BookStoreMode = 'normal' | 'slow' | 'unreachable' | 'refusing';

export interface ControllableBookStore extends BookStore {
  /** `slow` delays every call, `unreachable` rejects every call and `refusing` rejects `put`. */
  setMode(mode: BookStoreMode): void;
}

export const SLOW_MODE_DELAY_MS = 2_000;

export function addFailureModes(store: BookStore): ControllableBookStore {
  let mode: BookStoreMode = 'normal';

  async function applyMode<Result>(operation: () => Promise<Result>): Promise<Result> {
    if (mode === 'unreachable') throw new Error('BookStore is unreachable.');
    if (mode === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_MODE_DELAY_MS));
    return operation();
  }

  return {
    async put(key, bytes) {
      if (mode === 'refusing') throw new Error(`BookStore refused to write "${key}".`);
      await applyMode(() => store.put(key, bytes));
    },
    get: (key) => applyMode(() => store.get(key)),
    delete: (key) => applyMode(() => store.delete(key)),
    deleteAll: (userId) => applyMode(() => store.deleteAll(userId)),
    getUri: store.getUri,
    setMode(nextMode) {
      mode = nextMode;
    },
  };
}
