import { isAbbreviation } from '../../../functions/src/grounding/titles';

export interface Sentence {
  text: string;
  /** Whether any of it is inside quotation marks. */
  isSpeech: boolean;
}

const segmenter = new Intl.Segmenter('en', { granularity: 'sentence' });
const SPEECH_MARK = /["“”«»「」『』]|^[—–‘']|[,.!?][’']/u;
const OPENS_SPEECH = /[“«「『][^”»」』]*$/u;
const CLOSES_SPEECH = /[”»」』][^“«「『]*$/u;

/** `Intl.Segmenter` ends a sentence after "Mr.", so such pieces are joined again. */
function splitParagraph(paragraph: string): string[] {
  const texts: string[] = [];
  for (const { segment } of segmenter.segment(paragraph)) {
    const lastWord = texts.at(-1)?.match(/(\p{L}+)\.\s*$/u)?.[1];
    texts.push(lastWord && isAbbreviation(lastWord) ? texts.pop() + segment : segment);
  }
  return texts.map((text) => text.trim());
}

export function splitSentences(text: string): Sentence[] {
  return text.split('\n').flatMap((paragraph) => {
    let isInsideSpeech = false;
    return splitParagraph(paragraph).map((sentence) => {
      const isSpeech = isInsideSpeech || SPEECH_MARK.test(sentence);
      isInsideSpeech =
        OPENS_SPEECH.test(sentence) || (isInsideSpeech && !CLOSES_SPEECH.test(sentence));
      return { text: sentence, isSpeech };
    });
  });
}

export function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

/** Approximates the length of `text` in English: a Han or kana character counts as 4. */
export function measureText(text: string): number {
  return text.length + 3 * countMatches(text, /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/gu);
}

/** Shortens `text` at a clause boundary if it has one, or else at a word. */
export function shortenText(text: string, maxLength: number): string {
  if (measureText(text) <= maxLength) return text;
  const start = text.slice(0, Math.floor(((maxLength - 1) * text.length) / measureText(text)));
  const clauses = start.match(/^.{30,}(?=[,;:，；、])/su)?.[0];
  return `${clauses ?? start.replace(/\s+\S*$/, '')}…`;
}
