import type { Book } from '@contracts/book';

import { TimeSlicer } from '@/epub/TimeSlicer';
import type { BookFile, ParsedEpub } from '@/epub/types';
import type { Account } from '@/storage/account';
import { addBook } from '@/storage/books';
import type { RecordFields } from '@/storage/collection';

import { cleanBookDirectory, setNeedsCleanup } from './fileCleanup';
import { ImportError } from './ImportError';
import { throwIfAborted } from './throwIfAborted';

const WRITE_BATCH_SIZE = 16;

export interface ProgressOptions {
  signal?: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress?(fraction: number): void;
}

/**
 * Writes the files and then the records, so a book never appears without its content. Removes the
 * files when a write fails or `signal` aborts. Must run inside a file task.
 */
export async function storeBook(
  account: Account,
  fields: RecordFields<Book>,
  { files, chapters }: ParsedEpub,
  options: ProgressOptions = {},
): Promise<Book> {
  try {
    if (!(await setNeedsCleanup(account, fields.id, true))) {
      throw new Error(`The cleanup mark of book ${fields.id} could not be written.`);
    }
    await writeFiles(account, fields.fileKey, files, options);
    return await addBook(account, fields, chapters);
  } catch (error) {
    throw new ImportError('writeFailed', error);
  } finally {
    await cleanBookDirectory(account, fields.id);
  }
}

async function writeFiles(
  { services: { bookStore } }: Account,
  fileKey: string,
  files: BookFile[],
  { signal, onProgress }: ProgressOptions,
): Promise<void> {
  const slicer = new TimeSlicer();
  for (let startIndex = 0; startIndex < files.length; startIndex += WRITE_BATCH_SIZE) {
    onProgress?.(startIndex / files.length);
    const batch = files.slice(startIndex, startIndex + WRITE_BATCH_SIZE);
    // Every write must settle before a failure is thrown, or one could land after the cleanup.
    const results = await Promise.allSettled(
      batch.map(({ name, bytes }) => bookStore.put(`${fileKey}/${name}`, bytes)),
    );
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
    await slicer.yieldIfNeeded();
    throwIfAborted(signal);
  }
}
