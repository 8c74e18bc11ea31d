import type { Book } from '@contracts/book';

import { importBook, restoreBookFile, type ImportResult } from '@/features/import/importBook';
import { ImportError } from '@/features/import/ImportError';
import { startImportPhase, type TransferContext } from '@/features/import/transfers';
import type { Account } from '@/storage/account';

import { downloadEpub } from './downloadEpub';
import { fetchCataloguePage, type CatalogueBook } from './gutendex';

export async function addCatalogueBook(
  account: Account,
  { sourceId, epubUrl }: CatalogueBook,
  context: TransferContext,
): Promise<ImportResult> {
  const file = await downloadEpub(account.services.files, epubUrl, context);
  const result = await importBook(account, file, { ...startImportPhase(context), sourceId });
  // The reader may have imported the same file by hand, without a `sourceId`.
  void account.storage.books.update(result.book.id, { source: 'catalogue', sourceId });
  return result;
}

/** Fetches the file of a catalogue book that was added on another device. */
export async function downloadBookAgain(
  account: Account,
  book: Book,
  sourceId: string,
  context: TransferContext,
): Promise<Book> {
  const { catalogueBaseUrl, files } = account.services;
  const page = await fetchCataloguePage(catalogueBaseUrl, { ids: sourceId }, context.signal).catch(
    (error: unknown) => {
      throw new ImportError('downloadFailed', error);
    },
  );
  const [catalogueBook] = page.books;
  if (!catalogueBook) throw new ImportError('notInCatalogue');

  const file = await downloadEpub(files, catalogueBook.epubUrl, context);
  return restoreBookFile(account, book, file, { ...startImportPhase(context), sourceId });
}
