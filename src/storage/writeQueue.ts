import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Namespace } from './namespace';

export const WRITE_RETRY_DELAY_MS = 5_000;

/** Returns the key's current value, or null to remove the key. */
type Serialize = () => string | null;

export interface WriteQueue {
  status: StoreApi<{ hasFailedWrite: boolean }>;
  /** Writes made in the same task share one batch. Resolves like `flush`. */
  enqueueWrite(key: string, serialize: Serialize): Promise<boolean>;
  /** Resolves with whether everything queued so far is stored. Never rejects. */
  flush(): Promise<boolean>;
  /** Flushes, then ignores further writes. */
  close(): Promise<boolean>;
}

export function createWriteQueue(namespace: Namespace): WriteQueue {
  const status = createStore(() => ({ hasFailedWrite: false }));
  let queuedWrites = new Map<string, Serialize>();
  let lastBatch = Promise.resolve(true);
  let isBatchScheduled = false;
  let isClosed = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function writeBatch(): Promise<boolean> {
    const batch = queuedWrites;
    queuedWrites = new Map();
    isBatchScheduled = false;
    clearTimeout(retryTimer);
    try {
      await namespace.writeValues([...batch].map(([key, serialize]) => [key, serialize()]));
      status.setState({ hasFailedWrite: false });
      return true;
    } catch {
      queuedWrites = new Map([...batch, ...queuedWrites]);
      status.setState({ hasFailedWrite: true });
      if (!isClosed) retryTimer = setTimeout(flush, WRITE_RETRY_DELAY_MS);
      return false;
    }
  }

  function flush(): Promise<boolean> {
    if (!isBatchScheduled && !isClosed) {
      isBatchScheduled = true;
      lastBatch = lastBatch.then(writeBatch);
    }
    return lastBatch;
  }

  return {
    status,
    flush,
    async enqueueWrite(key, serialize) {
      if (isClosed) return false;
      queuedWrites.set(key, serialize);
      return flush();
    },
    close() {
      const finalBatch = flush();
      isClosed = true;
      return finalBatch;
    },
  };
}
