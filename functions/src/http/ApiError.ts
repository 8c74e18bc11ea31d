import type { ErrorCode } from '@contracts/errors';

/** `message` is logged and returned, so it must hold no book text and no model output. */
export class ApiError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
  }
}
