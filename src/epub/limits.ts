import { MAX_EPUB_BYTE_COUNT } from '@contracts/limits';

import { EpubError } from './EpubError';

const MEGABYTE = 1024 * 1024;

/** Each limit is many times the largest value in a real book. */
export const LIMITS = {
  entryCount: 10_000,
  uncompressedByteCount: 500 * MEGABYTE,
  entryByteCount: 64 * MEGABYTE,
  spineItemCount: 10_000,
  chapterCount: 10_000,
  spineByteCount: 64 * MEGABYTE,
  nestingDepth: 200,
};

export function assertWithinLimit(name: keyof typeof LIMITS, value: number): void {
  if (value > LIMITS[name]) {
    throw new EpubError('limitExceeded', `${name} ${value} exceeds the limit ${LIMITS[name]}`);
  }
}

/** Callers that know a file's size call this before they read the file. */
export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_EPUB_BYTE_COUNT) {
    throw new EpubError('fileTooLarge', `byteCount ${byteCount} exceeds ${MAX_EPUB_BYTE_COUNT}`);
  }
}
