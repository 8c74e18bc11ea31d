import { MAX_REGENERATIONS_PER_DAY } from '@contracts/limits';

import { FunctionError, type FunctionErrorCode } from '@/services/functionsClient';

export type AiErrorCode = FunctionErrorCode | 'fileUnavailable';

/** The chapter's text could not be read from this device. */
export class FileUnavailableError extends Error {}

export function getAiErrorCode(error: unknown): AiErrorCode {
  if (error instanceof FunctionError) return error.code;
  return error instanceof FileUnavailableError ? 'fileUnavailable' : 'internal';
}

const GENERATION_FAILURE_MESSAGES = {
  chapter: "Couldn't summarise this chapter.",
  story: "Couldn't put the story together.",
  insights: "Couldn't work out the insights.",
  personality: "Couldn't work out your reading personality.",
};

const MESSAGES: Partial<Record<AiErrorCode, string>> = {
  offline: 'Summaries need a connection.',
  timeout: 'That took too long.',
  providerUnavailable: "The AI service isn't answering right now.",
  regenerationLimitReached: `You've used today's ${MAX_REGENERATIONS_PER_DAY} regenerations. Try again tomorrow.`,
  dailyLimitReached: "You've reached today's limit for summaries. Try again tomorrow.",
  unauthenticated: 'Your session has ended. Sign out and sign in again.',
  fileUnavailable:
    "This book's file isn't on this device. Import it again to summarise more chapters.",
};

export function describeAiError(
  code: AiErrorCode,
  subject: keyof typeof GENERATION_FAILURE_MESSAGES,
): string {
  return MESSAGES[code] ?? GENERATION_FAILURE_MESSAGES[subject];
}

/** Whether the same request can succeed today. */
export function isRetryable(code: AiErrorCode): boolean {
  return code !== 'regenerationLimitReached' && code !== 'dailyLimitReached';
}
