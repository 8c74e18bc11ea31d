import pLimit from 'p-limit';
import { z } from 'zod';

import type { Account } from '@/storage/account';
import { hasBookFile } from '@/storage/bookFiles';
import type { DeviceValue } from '@/storage/deviceValues';

/**
 * Books whose directory may hold files that no record refers to. An id is stored before an import
 * or a deletion starts, so the next start-up can clean up after a process that was killed.
 */
const BOOK_IDS_TO_CLEAN: DeviceValue<string[]> = {
  name: 'bookIdsToClean',
  schema: z.array(z.string()),
  defaultValue: [],
};

/** One task at a time: only one archive is in memory, and a cleanup never overlaps an import. */
export const enqueueFileTask = pLimit(1);

export function getFileKey({ user }: Account, bookId: string): string {
  return `${user.id}/${bookId}`;
}

/** Resolves with whether the mark reached the disk. */
export function setNeedsCleanup(
  { storage: { deviceValues } }: Account,
  bookId: string,
  needsCleanup: boolean,
): Promise<boolean> {
  const otherIds = deviceValues.get(BOOK_IDS_TO_CLEAN).filter((id) => id !== bookId);
  return deviceValues.set(BOOK_IDS_TO_CLEAN, needsCleanup ? [...otherIds, bookId] : otherIds);
}

/** Must run inside a file task. Never rejects. */
export async function cleanBookDirectory(account: Account, bookId: string): Promise<void> {
  try {
    if (!hasBookFile(account, bookId)) {
      await account.services.bookStore.delete(getFileKey(account, bookId));
    }
    await setNeedsCleanup(account, bookId, false);
  } catch {
    // The mark stays, so the next start-up tries again.
  }
}

/** For a book whose records were discarded. A failure is retried at the next start-up. */
export function deleteBookFiles(account: Account, bookId: string): Promise<void> {
  void setNeedsCleanup(account, bookId, true);
  return enqueueFileTask(() => cleanBookDirectory(account, bookId));
}

/** Deletes the files that unfinished imports and deletions left. */
export function removeOrphanFiles(account: Account): Promise<void> {
  return enqueueFileTask(async () => {
    for (const bookId of account.storage.deviceValues.get(BOOK_IDS_TO_CLEAN)) {
      await cleanBookDirectory(account, bookId);
    }
  });
}
