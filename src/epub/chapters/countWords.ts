import { UNSPACED_SCRIPT_RANGES } from '../language';

/** On Hermes, testing a sticky pattern is several times faster than allocating each word. */
const WORDS_PER_BATCH = 8;
const WORD_BATCH_PATTERN = new RegExp('\\s*\\S+(?!\\S)'.repeat(WORDS_PER_BATCH), 'y');
const WORD_PATTERN = /\s*\S+/y;
const UNSPACED_CHARACTER_PATTERN = new RegExp(`[${UNSPACED_SCRIPT_RANGES}]`);
const UNSPACED_RUN_PATTERN = new RegExp(`[${UNSPACED_SCRIPT_RANGES}]+`, 'g');
const SPACED_WORD_PATTERN = /[\w\u00c0-\u1fff\uac00-\ud7af]+/g;

/** Counts runs of non-space characters. A Han or kana character counts as one word. */
export function countWords(text: string): number {
  if (UNSPACED_CHARACTER_PATTERN.test(text)) {
    const unspacedCount = text.match(UNSPACED_RUN_PATTERN)?.join('').length ?? 0;
    return unspacedCount + (text.match(SPACED_WORD_PATTERN)?.length ?? 0);
  }

  let wordCount = 0;
  let offset = 0;
  WORD_BATCH_PATTERN.lastIndex = 0;
  while (WORD_BATCH_PATTERN.test(text)) {
    wordCount += WORDS_PER_BATCH;
    offset = WORD_BATCH_PATTERN.lastIndex;
  }
  WORD_PATTERN.lastIndex = offset;
  while (WORD_PATTERN.test(text)) wordCount++;
  return wordCount;
}
