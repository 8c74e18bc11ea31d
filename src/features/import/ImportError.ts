import { EpubError, getUserMessage } from '@/epub/EpubError';

const USER_MESSAGES = {
  readFailed: 'Couldn’t read this file. Save it to your phone and try again.',
  writeFailed: 'Couldn’t save this book. Free up some space on your phone and try again.',
  downloadFailed: 'Couldn’t download this book. Check your connection and try again.',
  notInCatalogue: 'Project Gutenberg no longer offers this book. Choose the file you first added.',
  hashMismatch: 'That isn’t the same file. Choose the one you first added.',
  outlineMismatch:
    'Project Gutenberg has revised this book, so your place and notes wouldn’t line up. Choose the file you first added.',
};

/** A failure around the parser; the parser's own failures are `EpubError`s. */
export class ImportError extends Error {
  readonly code: keyof typeof USER_MESSAGES;

  constructor(code: ImportError['code'], cause?: unknown) {
    super(`The import failed with code ${code}.`, { cause });
    this.code = code;
  }
}

/** What to tell the user about an error from importing, restoring or downloading a book. */
export function describeImportError(error: unknown): string {
  if (error instanceof EpubError) return getUserMessage(error);
  if (error instanceof ImportError) return USER_MESSAGES[error.code];
  return 'Couldn’t import this book. Try again.';
}
