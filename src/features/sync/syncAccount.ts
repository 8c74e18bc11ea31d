import { COLLECTION_NAMES, type CollectionName } from '@contracts/collections';
import type { SyncCursor, SyncResponse } from '@contracts/sync';

import type { Account } from '@/storage/account';
import { IS_SYNC_ENABLED, SYNC_CURSOR } from '@/storage/deviceSettings';
import { refreshTimezone } from '@/storage/profile';

import { applyServerRecord, prepareServerRecords } from './serverRecords';
import {
  collectUploads,
  isCurrentVersion,
  lowerTimestamps,
  type PendingUpload,
  type RejectedRecords,
} from './uploads';

const INITIAL_CURSOR: SyncCursor = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, 0]));
const DELETION_COLLECTIONS: CollectionName[] = ['bookDeletions'];

export interface SyncOptions {
  rejectedRecords?: RejectedRecords;
  signal?: AbortSignal;
}

/** Returns false when the response is out of date and the request has to be repeated. */
async function applyResponse(
  account: Account,
  uploads: PendingUpload[],
  { results, downloads }: Extract<SyncResponse, { status: 'applied' }>,
  rejectedRecords: RejectedRecords,
): Promise<boolean> {
  const { storage } = account;
  const winners = uploads.flatMap(({ collection }, index) => {
    const result = results[index];
    return result?.status === 'superseded' ? [{ collection, record: result.record }] : [];
  });
  const serverRecords = await prepareServerRecords(account, [...winners, ...downloads]);

  // The response predates a book's deletion on this device, and could restore its records.
  const sentRecords = new Set(uploads.map(({ record }) => record));
  const deletions = await storage.bookDeletions.replica.loadUnsyncedRecords(Infinity);
  const isOutdated = deletions.some(
    (deletion) => !sentRecords.has(deletion) && !rejectedRecords.has(deletion),
  );

  uploads.forEach((upload, index) => {
    const { collection, record } = upload;
    if (isOutdated && collection !== 'bookDeletions') return;
    if (results[index]?.status === 'invalid') rejectedRecords.set(record, collection);
    else if (isCurrentVersion(storage, upload)) {
      storage[collection].replica.setEntry({ record, isUnsynced: false });
    }
  });
  if (isOutdated) return false;
  storage.batchChanges(() => serverRecords.forEach((record) => applyServerRecord(account, record)));
  return true;
}

/**
 * Exchanges batches until neither side has anything left. With sync off it sends book deletions
 * only and downloads nothing. Any failure leaves a state from which the next call continues.
 */
export async function syncAccount(
  account: Account,
  { rejectedRecords = new Map(), signal }: SyncOptions = {},
): Promise<void> {
  const { storage } = account;
  const { deviceValues, writeQueue } = storage;
  let hasMoreDownloads = true;

  while (!signal?.aborted) {
    await writeQueue.flush();
    const isEnabled = deviceValues.get(IS_SYNC_ENABLED);
    const collections = isEnabled ? COLLECTION_NAMES : DELETION_COLLECTIONS;
    const uploads = await collectUploads(storage, collections, rejectedRecords);
    if (isEnabled !== deviceValues.get(IS_SYNC_ENABLED)) continue;
    if (uploads.length === 0 && !(isEnabled && hasMoreDownloads)) return;

    const storedCursor = deviceValues.get(SYNC_CURSOR);
    const cursor = isEnabled ? { ...INITIAL_CURSOR, ...storedCursor } : {};
    const response = await account.callFunction('syncRecords', { uploads, cursor }, { signal });
    if (response.status === 'clockAhead') {
      lowerTimestamps(storage, uploads, response.maxUpdatedAt);
      continue;
    }

    const isApplied = await applyResponse(account, uploads, response, rejectedRecords);
    refreshTimezone(account);
    if (!(await writeQueue.flush())) throw new Error('Synced records could not be written.');

    // Finding a damaged record resets the cursor, and that reset must stand.
    const canAdvance = isEnabled && isApplied && deviceValues.get(SYNC_CURSOR) === storedCursor;
    if (canAdvance) await deviceValues.set(SYNC_CURSOR, response.cursor);
    hasMoreDownloads = response.hasMore || !canAdvance;
  }
}
