import type { KeyValueStore } from '@/services/services';

import { getSegmentKey, isContinuationKey, splitIntoSegments } from './segmentedValues';

const KEY_PREFIX = 'hitherto/';
const FORMAT_VERSION = 1;
/**
 * iOS AsyncStorage keeps every value of up to 1,024 characters in one manifest, which it rewrites
 * whole. A longer value has its own file, so writing it costs the same at any library size.
 */
const MIN_VALUE_LENGTH = 1_025;

/** One user's part of the key-value store. A key has the form `<directory>/<name>`. */
export interface Namespace {
  listKeys(directory: string): string[];
  readValues(keys: string[]): Promise<[key: string, value: string][]>;
  /** A null value removes its key. */
  writeValues(values: [key: string, value: string | null][]): Promise<void>;
}

function getUserPrefix(userId: string): string {
  return `${KEY_PREFIX}${encodeURIComponent(userId)}/`;
}

export async function openNamespace(store: KeyValueStore, userId: string): Promise<Namespace> {
  const prefix = `${getUserPrefix(userId)}v${FORMAT_VERSION}/`;
  const keysByDirectory = new Map<string, Set<string>>();

  function getSiblingKeys(key: string): Set<string> {
    const directory = key.slice(0, key.lastIndexOf('/'));
    const keys = keysByDirectory.get(directory) ?? new Set();
    keysByDirectory.set(directory, keys);
    return keys;
  }

  function listSegmentKeys(key: string): string[] {
    const segmentKeys: string[] = [];
    while (getSiblingKeys(key).has(getSegmentKey(key, segmentKeys.length))) {
      segmentKeys.push(getSegmentKey(key, segmentKeys.length));
    }
    return segmentKeys;
  }

  for (const storeKey of await store.getAllKeys()) {
    if (!storeKey.startsWith(prefix)) continue;
    const key = storeKey.slice(prefix.length);
    getSiblingKeys(key).add(key);
  }

  return {
    listKeys: (directory) =>
      [...(keysByDirectory.get(directory) ?? [])].filter((key) => !isContinuationKey(key)),

    async readValues(keys) {
      if (keys.length === 0) return [];
      const storeKeyGroups = keys.map((key) => listSegmentKeys(key).map((part) => prefix + part));
      const segments = new Map(await store.multiGet(storeKeyGroups.flat()));
      return keys.map((key, index) => [
        key,
        (storeKeyGroups[index] ?? [])
          .map((storeKey) => segments.get(storeKey))
          .join('')
          .trimEnd(),
      ]);
    },

    async writeValues(values) {
      const entries: [string, string][] = [];
      const obsoleteKeys: string[] = [];
      for (const [key, value] of values) {
        const segments = value === null ? [] : splitIntoSegments(value.padEnd(MIN_VALUE_LENGTH));
        segments.forEach((segment, index) => entries.push([getSegmentKey(key, index), segment]));
        obsoleteKeys.push(...listSegmentKeys(key).slice(segments.length));
      }

      if (entries.length > 0) {
        await store.multiSet(entries.map(([key, segment]) => [prefix + key, segment]));
        entries.forEach(([key]) => getSiblingKeys(key).add(key));
      }
      if (obsoleteKeys.length > 0) {
        await store.multiRemove(obsoleteKeys.map((key) => prefix + key));
        obsoleteKeys.forEach((key) => getSiblingKeys(key).delete(key));
      }
    },
  };
}

/** Every user who has keys on this device. */
export async function listStoredUserIds(store: KeyValueStore): Promise<string[]> {
  const encodedIds = (await store.getAllKeys())
    .filter((key) => key.startsWith(KEY_PREFIX))
    .map((key) => key.slice(KEY_PREFIX.length, key.indexOf('/', KEY_PREFIX.length)));
  return [...new Set(encodedIds)].map(decodeURIComponent);
}

/** Removes the keys of every format version. */
export async function deleteNamespace(store: KeyValueStore, userId: string): Promise<void> {
  const keys = (await store.getAllKeys()).filter((key) => key.startsWith(getUserPrefix(userId)));
  if (keys.length > 0) await store.multiRemove(keys);
}
