import { z } from 'zod';

export const errorCodeSchema = z.enum([
  /** The ID token is missing, invalid or revoked. */
  'unauthenticated',
  /** The ID token's user is deleted, or is being deleted. */
  'accountDeleted',
  'invalidRequest',
  'requestTooLarge',
  /** The request holds a `chapterIndex` above its `uptoChapter`. */
  'beyondUptoChapter',
  /** The model's output was a refusal, or was empty, truncated, malformed or ungrounded. */
  'generationFailed',
  /** The LLM provider was unreachable or answered with an HTTP error. */
  'providerUnavailable',
  'timeout',
  'regenerationLimitReached',
  'dailyLimitReached',
  /** The book was deleted while its result was being generated. */
  'bookDeleted',
  'internal',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

/** `message` is for developers. The app chooses the user's text by `code`. */
export const errorResponseSchema = z.object({
  error: z.object({ code: errorCodeSchema, message: z.string() }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
