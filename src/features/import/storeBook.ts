import type { Book } from '@contracts/book';

import { TimeSlicer } from '@/epub/TimeSlicer';
import type { ParsedEpub } from '@/epub/types';
import type { Account } from '@/storage/account';
import { addBook } from '@/storage/books';
import type { RecordFields } from '@/storage/collection';

import { cleanBookDirectory, setNeedsCleanup } from './fileCleanup';
import { ImportError } from './ImportError';
import { throwIfAborted } from './throwIfAborted';

/**
 * Writes the files and then the records, so a book never appears without its content. Removes the
 * files when a write fails or `signal` aborts. Must run inside a file task.
 */
export async function storeBook(
  account: Account,
  fields: RecordFields<Book>,
  { files, chapters }: ParsedEpub,
  { signal, onProgress }: { signal?: AbortSignal; onProgress?(fraction: number): void },
): Promise<Book> {
  try {
    if (!(await setNeedsCleanup(account, fields.id, true))) {
      throw new Error(`The cleanup mark of book ${fields.id} could not be written.`);
    }
    const slicer = new TimeSlicer();
    for (const [fileIndex, { name, bytes }] of files.entries()) {
      await account.services.bookStore.put(`${fields.fileKey}/${name}`, bytes);
      if (slicer.isSliceOver()) onProgress?.((fileIndex + 1) / files.length);
      await slicer.yieldIfNeeded();
      throwIfAborted(signal);
    }
    return await addBook(account, fields, chapters);
  } catch (error) {
    throw new ImportError('writeFailed', error);
  } finally {
    await cleanBookDirectory(account, fields.id);
  }
}
