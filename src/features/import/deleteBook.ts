import type { Account } from '@/storage/account';
import { removeBookRecords } from '@/storage/books';

import { cleanBookDirectory, enqueueFileTask, setNeedsCleanup } from './fileCleanup';

/** Removes the records at once, and the files after any import that is running. */
export async function deleteBook(account: Account, bookId: string): Promise<void> {
  void setNeedsCleanup(account, bookId, true);
  await removeBookRecords(account, bookId);
  await enqueueFileTask(() => cleanBookDirectory(account, bookId));
}
