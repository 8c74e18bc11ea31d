import * as indexedDb from 'idb-keyval';

import type { KeyValueStore } from '@/services/services';
import { createMemoryBookStore } from '@dev/fakes/createMemoryBookStore';

/** IndexedDB, because localStorage holds only 5 MB. */
export function createBrowserKeyValueStore(): KeyValueStore {
  const store = indexedDb.createStore('hitherto-records', 'records');
  return {
    getAllKeys: () => indexedDb.keys<string>(store),
    async multiGet(keys) {
      const values = await indexedDb.getMany<string>(keys, store);
      return keys.map((key, index) => [key, values[index] ?? null]);
    },
    multiSet: (entries) => indexedDb.setMany(entries, store),
    multiRemove: (keys) => indexedDb.delMany(keys, store),
  };
}

/** The in-memory BookStore, mirrored to IndexedDB so that books survive a reload. */
export async function loadBrowserBookStore() {
  const store = indexedDb.createStore('hitherto-files', 'files');
  const objectUrls = new WeakMap<Uint8Array, string>();

  function createUri(key: string, bytes: Uint8Array): string {
    // Browsers detect every image format from its bytes except SVG.
    const type = key.endsWith('.svg') ? 'image/svg+xml' : '';
    const url =
      objectUrls.get(bytes) ?? URL.createObjectURL(new Blob([bytes as BlobPart], { type }));
    objectUrls.set(bytes, url);
    return url;
  }

  return createMemoryBookStore({
    files: new Map(await indexedDb.entries<string, Uint8Array>(store)),
    persistFile: (key, bytes) => indexedDb.set(key, bytes, store),
    persistDeletion: (keys) => indexedDb.delMany(keys, store),
    createUri,
  });
}
