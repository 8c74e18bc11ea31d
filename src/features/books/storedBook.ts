import type { Book } from '@contracts/book';

import { openBook } from '@/epub/openBook';
import type { OpenedBook } from '@/epub/types';
import type { Account } from '@/storage/account';
import { loadChapters } from '@/storage/chapters';

/** Opening reads one small index file. Callers keep the result for as long as they use the book. */
export async function openStoredBook(account: Account, book: Book): Promise<OpenedBook> {
  const chapters = await loadChapters(account, book.id);
  const readFile = (name: string) => account.services.bookStore.get(`${book.fileKey}/${name}`);
  return openBook({ readFile, chapters });
}
