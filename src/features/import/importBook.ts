import type { Book } from '@contracts/book';
import type { ChapterBoundary } from '@contracts/chapter';

import { assertFileSize } from '@/epub/limits';
import { parseEpub } from '@/epub/parseEpub';
import { openStoredBook } from '@/features/books/storedBook';
import type { SourceFile } from '@/services/services';
import type { Account } from '@/storage/account';
import { hasBookFile } from '@/storage/bookFiles';
import { getBookId } from '@/storage/books';
import { loadChapters } from '@/storage/chapters';

import { enqueueFileTask, getFileKey } from './fileCleanup';
import { ImportError } from './ImportError';
import { storeBook, type ProgressOptions } from './storeBook';
import { throwIfAborted } from './throwIfAborted';

/** The share of the reported progress that parsing takes; writing the files takes the rest. */
const PARSE_SHARE = 0.8;

export interface ImportOptions extends ProgressOptions {
  /** The catalogue's id of a downloaded file. */
  sourceId?: string;
}

export interface ImportResult {
  book: Book;
  isDuplicate: boolean;
}

/**
 * Adds `file` to the library and discards it. A book that sync delivered without its file keeps its
 * records. After a rejection nothing is stored; `describeImportError` gives the user's message.
 */
export function importBook(
  account: Account,
  file: SourceFile,
  options: ImportOptions = {},
): Promise<ImportResult> {
  return consumeFile(account, file, options, async (bytes, fileHash) => {
    const { user, storage, services } = account;
    const id = getBookId(user.id, fileHash);
    const storedBook = storage.books.get(id);
    if (storedBook && (await canOpenBook(account, storedBook)))
      return { book: storedBook, isDuplicate: true };

    const epub = await parseFile(bytes, file, options);
    const fileKey = getFileKey(account, id);
    const fields = {
      id,
      userId: user.id,
      title: epub.title,
      author: epub.author,
      language: epub.language,
      coverPath: epub.coverFileName && `${fileKey}/${epub.coverFileName}`,
      fileKey,
      fileHash,
      source: options.sourceId === undefined ? 'import' : 'catalogue',
      sourceId: options.sourceId ?? null,
      chapterCount: epub.chapters.length,
      status: 'unread',
      addedAt: services.clock.getTime(),
      finishedAt: null,
    } as const;
    return {
      book: await storeBook(account, fields, epub, getStoreOptions(options)),
      isDuplicate: false,
    };
  });
}

/**
 * Stores `file` as the content of `book` and discards it. Project Gutenberg rebuilds its files, which
 * changes their hash, so a download is also accepted when its chapters have the stored boundaries.
 */
export function restoreBookFile(
  account: Account,
  book: Book,
  file: SourceFile,
  options: ImportOptions = {},
): Promise<Book> {
  return consumeFile(account, file, options, async (bytes, fileHash) => {
    const isSameFile = fileHash === book.fileHash;
    if (!isSameFile && options.sourceId !== book.sourceId) throw new ImportError('hashMismatch');

    const epub = await parseFile(bytes, file, options);
    if (!isSameFile && !areBoundariesEqual(epub.chapters, await loadChapters(account, book.id))) {
      throw new ImportError('outlineMismatch');
    }
    return storeBook(account, book, epub, getStoreOptions(options));
  });
}

/** Checks the size before the file is read, runs `task` as a file task, and discards the file. */
async function consumeFile<Result>(
  { services }: Account,
  file: SourceFile,
  { signal }: ImportOptions,
  task: (bytes: Uint8Array, fileHash: string) => Promise<Result>,
): Promise<Result> {
  try {
    assertFileSize(file.byteCount);
    return await enqueueFileTask(async () => {
      throwIfAborted(signal);
      const bytes = await file.readBytes().catch((error: unknown) => {
        throw new ImportError('readFailed', error);
      });
      return task(bytes, await services.files.computeHash(bytes));
    });
  } finally {
    file.discard();
  }
}

/** A book whose files were lost is not a duplicate: importing it again repairs it. */
async function canOpenBook(account: Account, book: Book): Promise<boolean> {
  if (!hasBookFile(account, book.id)) return false;
  return openStoredBook(account, book).then(
    () => true,
    () => false,
  );
}

function parseFile(bytes: Uint8Array, { name }: SourceFile, { signal, onProgress }: ImportOptions) {
  return parseEpub(bytes, {
    fileName: name,
    onProgress(fraction) {
      throwIfAborted(signal);
      onProgress?.(fraction * PARSE_SHARE);
    },
  });
}

function getStoreOptions({ signal, onProgress }: ImportOptions): ProgressOptions {
  return {
    signal,
    onProgress: (fraction) => onProgress?.(PARSE_SHARE + fraction * (1 - PARSE_SHARE)),
  };
}

function areBoundariesEqual(first: ChapterBoundary[], second: ChapterBoundary[]): boolean {
  const listBoundaries = (chapters: ChapterBoundary[]) =>
    chapters
      .map(({ start, wordCount }) => [start.spineIndex, start.sourceOffset, wordCount])
      .join();
  return listBoundaries(first) === listBoundaries(second);
}
