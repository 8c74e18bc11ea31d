export interface Dictionary {
  /** Whether the lower-case form of `word` is a word of the language. */
  isCommonWord(word: string): boolean;
  /** Whether `word` has an entry with its capital letter, as "Victor" has beside "victor". */
  isProperWord(word: string): boolean;
}

/** Imported on demand, so a function instance holds only the languages that it has met. */
const IMPORTS_BY_LANGUAGE = new Map([
  ['en', () => [import('dictionary-en'), import('dictionary-en-gb')]],
  ['es', () => [import('dictionary-es')]],
  ['fr', () => [import('dictionary-fr')]],
  ['pt', () => [import('dictionary-pt')]],
  ['ru', () => [import('dictionary-ru')]],
]);

const dictionariesByLanguage = new Map<string, Promise<Dictionary | null>>();

async function createDictionary(language: string): Promise<Dictionary | null> {
  const importWordLists = IMPORTS_BY_LANGUAGE.get(language);
  if (!importWordLists) return null;

  const { createHunspellFromStrings } = await import('hunspell-wasm');
  const decoder = new TextDecoder();
  const spellers = await Promise.all(
    importWordLists().map(async (wordList) => {
      const { aff, dic } = (await wordList).default;
      return createHunspellFromStrings(decoder.decode(aff), decoder.decode(dic));
    }),
  );
  return {
    isCommonWord: (word) => spellers.some((speller) => speller.testSpelling(word.toLowerCase())),
    isProperWord: (word) =>
      spellers.some((speller) => speller.stemWord(word).some((stem) => /^\p{Lu}/u.test(stem))),
  };
}

/** Resolves with null for a `language` that has no dictionary. */
export function loadDictionary(language: string): Promise<Dictionary | null> {
  const dictionary = dictionariesByLanguage.get(language) ?? createDictionary(language);
  dictionariesByLanguage.set(language, dictionary);
  return dictionary;
}
