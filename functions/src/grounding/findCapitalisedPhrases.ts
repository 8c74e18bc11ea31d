import { isAbbreviation } from './titles';

/** Consecutive capitalised words, such as "Sir William Lucas". */
export interface Phrase {
  words: string[];
  /** Whether the first word would have a capital letter even if it were no name. */
  startsSentence: boolean;
  /** The text that directly follows the last word. */
  followingText: string;
}

const CASED_WORD = /\p{Cased}[\p{Cased}\p{M}\p{Cf}]*/gu;
const CONTRACTION = /\p{Cased}+n['’]t\b/gu;
const SENTENCE_BOUNDARY = /[.!?…:¿¡\n]|(?:^|\s)["'“‘«„(]\s*$/u;
const FOLLOWING_TEXT_LENGTH = 24;

export function findCasedWords(text: string): string[] {
  return text.match(CASED_WORD) ?? [];
}

export function isCapitalised(word: string): boolean {
  return /^[\p{Lu}\p{Lt}]/u.test(word);
}

export function findCapitalisedPhrases(markdown: string): Phrase[] {
  const text = markdown.replace(/[*_`]/g, '').replace(CONTRACTION, 'not');
  const phrases: Phrase[] = [];
  let previous: { word: string; end: number } | undefined;

  for (const { 0: word, index: start } of text.matchAll(CASED_WORD)) {
    const end = start + word.length;
    let separator = text.slice(previous?.end, start);
    if (previous && isAbbreviation(previous.word)) separator = separator.replace(/^\. ?/, ' ');

    if (isCapitalised(word)) {
      const followingText = text.slice(end, end + FOLLOWING_TEXT_LENGTH);
      const continuesPhrase =
        previous && isCapitalised(previous.word) && /^[ \u00a0-]$/.test(separator);
      const openPhrase = continuesPhrase ? phrases.pop() : undefined;
      phrases.push({
        words: [...(openPhrase?.words ?? []), word],
        startsSentence:
          openPhrase?.startsSentence ?? (!previous || SENTENCE_BOUNDARY.test(separator)),
        followingText,
      });
    }
    previous = { word, end };
  }
  return phrases;
}
