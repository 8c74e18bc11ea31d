import * as SecureStore from 'expo-secure-store';
import type { ReactNativeAsyncStorage } from 'firebase/auth';
import { v4 as createUuid } from 'uuid';

/** SecureStore can reject a value over 2,048 bytes, and a code point takes up to 4. */
const CHUNK_PATTERN = /[^]{1,512}/gu;

/** The session stays out of backups, and is readable while a locked phone finishes a sync. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** SecureStore keys match /^[\w.-]+$/, which Firebase's keys do not. */
const toIndexKey = (key: string) => key.replace(/[^\w.-]/g, '_');

async function readChunkKeys(key: string): Promise<string[]> {
  const index = await SecureStore.getItemAsync(toIndexKey(key), OPTIONS);
  return index ? index.split(',') : [];
}

async function writeChunk(chunk: string): Promise<string> {
  const chunkKey = createUuid();
  await SecureStore.setItemAsync(chunkKey, chunk, OPTIONS);
  return chunkKey;
}

async function deleteItems(keys: string[]): Promise<void> {
  await Promise.all(keys.map((key) => SecureStore.deleteItemAsync(key, OPTIONS)));
}

/**
 * Keychain or Keystore storage for values of any length. An index entry lists a value's chunks
 * and is written after them, so an interrupted write leaves the previous value intact.
 */
export const secureStorage: ReactNativeAsyncStorage = {
  async getItem(key) {
    const chunkKeys = await readChunkKeys(key);
    const chunks = await Promise.all(
      chunkKeys.map((chunkKey) => SecureStore.getItemAsync(chunkKey, OPTIONS)),
    );
    return chunks.length === 0 || chunks.includes(null) ? null : chunks.join('');
  },
  async setItem(key, value) {
    const previousChunkKeys = await readChunkKeys(key);
    const chunkKeys = await Promise.all((value.match(CHUNK_PATTERN) ?? ['']).map(writeChunk));
    await SecureStore.setItemAsync(toIndexKey(key), chunkKeys.join(','), OPTIONS);
    await deleteItems(previousChunkKeys);
  },
  async removeItem(key) {
    await deleteItems([toIndexKey(key), ...(await readChunkKeys(key))]);
  },
};
