import type { Account } from '@/storage/account';
import { removeBookRecords } from '@/storage/books';

import { deleteBookFiles, setNeedsCleanup } from './fileCleanup';

/** Removes the records at once, and the files after any import that is running. */
export async function deleteBook(account: Account, bookId: string): Promise<void> {
  // Marked first, in case the process is killed between the two steps.
  void setNeedsCleanup(account, bookId, true);
  await removeBookRecords(account, bookId);
  await deleteBookFiles(account, bookId);
}
