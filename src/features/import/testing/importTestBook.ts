import { buildEpub } from '@/epub/testing/buildEpub';
import { setHasBookFile } from '@/storage/bookFiles';
import { createMemoryFile } from '@dev/fakes/createMemoryFile';

import { importBook } from '../importBook';

/** `description` is that of `buildEpub`. Equal descriptions give equal bytes. */
export async function createEpubFile(description = {}, name = 'book.epub') {
  return createMemoryFile(name, await buildEpub(description));
}

/** Imports a real EPUB, so that the book has files. Returns its record. */
export async function importTestBook(account, description = {}) {
  return (await importBook(account, await createEpubFile(description))).book;
}

/** Leaves the records without the files, as sync does on a second device. */
export async function importWithoutFile(account, description = {}) {
  const book = await importTestBook(account, description);
  await account.services.bookStore.delete(book.fileKey);
  await setHasBookFile(account, book.id, false);
  return book;
}
