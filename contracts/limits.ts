export const MAX_EPUB_BYTE_COUNT = 50 * 1024 * 1024;

export const MAX_ANNOTATION_TEXT_LENGTH = 2_000;
export const MAX_NOTE_LENGTH = 5_000;

export const MAX_CHAPTER_TEXT_LENGTH = 60_000;
export const MAX_REGENERATIONS_PER_DAY = 3;
/** Per user. A 365-chapter book takes 385 calls, so two books leave room for retries. */
export const MAX_LLM_CALLS_PER_DAY = 1_200;
export const AI_TIMEOUT_MS = 45_000;
export const MAX_CHAPTER_SUMMARY_LENGTH = 1_200;
export const MAX_CHAPTER_CHARACTER_COUNT = 12;
export const MAX_CHARACTER_NAME_LENGTH = 80;
export const MAX_SUMMARISED_CHAPTER_COUNT = 5_000;
export const INSIGHT_REFRESH_CHAPTER_COUNT = 3;

export const FONT_SIZE_RANGE = { min: 12, max: 28 } as const;
export const LINE_HEIGHT_RANGE = { min: 1.2, max: 2 } as const;
export const DAILY_GOAL_MIN_RANGE = { min: 5, max: 120 } as const;
