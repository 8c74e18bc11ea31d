import { findCapitalisedPhrases, findCasedWords } from './findCapitalisedPhrases';
import { normaliseText } from './normaliseText';
import { areVariants } from './wordVariants';

/** An article that Arabic or Hebrew joins to a name, or a Japanese or Korean honorific. */
const UNCASED_AFFIX = /^(?:ال|ה)(?=.{3})|(?<=.)(?:さん|さま|くん|ちゃん|先生|[様君氏씨님])$/u;
const HAN_TEXT = /^\p{Script=Han}+$/u;
const DOTTED_ACRONYM = /(?:\p{Lu}\.){2,}/gu;
const MIN_HAN_PART_LENGTH = 2;

/** "Hay Market" also grounds "Haymarket". */
function joinNeighbours(words: string[]): string[] {
  return words.slice(1).map((word, index) => `${words[index]}${word}`);
}

export type SourceIndex = ReturnType<typeof createSourceIndex>;

/** Answers whether the text that a model was given holds a word, in any form. */
export function createSourceIndex(inputText: string, language: string) {
  const text = normaliseText(inputText);
  // "M.R.C.S." also grounds "MRCS".
  const acronyms = (inputText.match(DOTTED_ACRONYM) ?? []).map((acronym) =>
    normaliseText(acronym.replaceAll('.', '')),
  );
  const words = new Set([...findCasedWords(text), ...acronyms]);
  const capitalisedWords = new Set(
    findCapitalisedPhrases(inputText)
      .flatMap((phrase) => [...phrase.words, ...joinNeighbours(phrase.words)])
      .map(normaliseText),
  );

  /** Chinese joins a name and a title that the text may use separately. */
  function hasHanParts(name: string): boolean {
    if (text.includes(name)) return true;
    for (let end = MIN_HAN_PART_LENGTH; end <= name.length - MIN_HAN_PART_LENGTH; end += 1) {
      if (!text.includes(name.slice(0, end))) return false;
      if (text.includes(name.slice(end))) return true;
    }
    return false;
  }

  return {
    hasName(word: string): boolean {
      const name = normaliseText(word);
      if (capitalisedWords.has(name)) return true;
      return [...capitalisedWords].some((candidate) => areVariants(name, candidate, language));
    },
    /** A model can capitalise what the text does not: "the Creature", "the Guards". */
    hasWord(word: string): boolean {
      return words.has(normaliseText(word));
    },
    hasWordVariant(word: string): boolean {
      const normalised = normaliseText(word);
      return [...words].some((candidate) => areVariants(normalised, candidate, language));
    },
    hasUncasedName(word: string): boolean {
      const name = normaliseText(word.replace(UNCASED_AFFIX, ''));
      return HAN_TEXT.test(name) ? hasHanParts(name) : text.includes(name);
    },
  };
}
