import { MAX_EPUB_BYTE_COUNT } from '@contracts/limits';

export type EpubErrorCode = 'damaged' | 'protected' | 'fileTooLarge' | 'limitExceeded';

/** The reason why a file cannot be imported. `message` is technical; see `getUserMessage`. */
export class EpubError extends Error {
  readonly code: EpubErrorCode;

  constructor(code: EpubErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'EpubError';
    this.code = code;
  }
}

const CANNOT_OPEN_MESSAGE = "This file can't be opened (protected or damaged).";

const USER_MESSAGES: Record<EpubErrorCode, string> = {
  damaged: CANNOT_OPEN_MESSAGE,
  protected: CANNOT_OPEN_MESSAGE,
  fileTooLarge: `This file is too large. Books can be up to ${MAX_EPUB_BYTE_COUNT / 1024 / 1024} MB.`,
  limitExceeded: 'This book is too large or complex to open.',
};

export function getUserMessage(error: EpubError): string {
  return USER_MESSAGES[error.code];
}
