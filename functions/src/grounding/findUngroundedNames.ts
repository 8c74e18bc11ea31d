import { createSourceIndex, type SourceIndex } from './createSourceIndex';
import { loadDictionary, type Dictionary } from './dictionary';
import { findCapitalisedPhrases, findCasedWords, isCapitalised } from './findCapitalisedPhrases';
import {
  canIdentifySubject,
  isCapitalisedVocabulary,
  isDescriptiveWord,
  isOrdinaryLabel,
  isTitleBeforeParticle,
  startsWithOrdinaryWord,
} from './ordinaryWords';
import { isTitle } from './titles';

export interface GroundingCase {
  /** BCP 47 tag. */
  language: string;
  inputText: string;
  summary: string;
  declaredNames: string[];
}

/** These capitalise every noun, so a capital letter is no sign of a name. */
const NOUN_CAPITALISING_LANGUAGES = ['de', 'lb'];
const UNCASED_WORD = /\p{Lo}[\p{Lo}\p{Lm}\p{M}]*/gu;

/** The words of each name in `summary` that has capital letters, declared or not. */
function findProseNames(summary: string, dictionary: Dictionary | null): string[][] {
  return findCapitalisedPhrases(summary)
    .filter((phrase) => !isTitleBeforeParticle(phrase) && !isOrdinaryLabel(phrase, dictionary))
    .map((phrase) =>
      phrase.words
        .slice(startsWithOrdinaryWord(phrase, dictionary) ? 1 : 0)
        .filter((word) => !isCapitalisedVocabulary(word, dictionary)),
    );
}

function findMissingWords(
  nameWords: string[],
  source: SourceIndex,
  dictionary: Dictionary | null,
): string[] {
  const words = nameWords.filter(canIdentifySubject);
  const identifyingWords = words.every(isTitle) ? words : words.filter((word) => !isTitle(word));
  // "Haymarket" also grounds "Hay Market".
  if (source.hasWord(identifyingWords.join(''))) return [];

  const namesKnownSubject = identifyingWords.some(source.hasName);
  return identifyingWords.filter((word) => {
    if (source.hasWord(word) || source.hasName(word)) return false;
    if (!isDescriptiveWord(word, dictionary)) return true;
    return !namesKnownSubject && !source.hasWordVariant(word);
  });
}

/** The words of names in a model's output that the model's input does not contain. */
export async function findUngroundedNames(groundingCase: GroundingCase): Promise<string[]> {
  const { inputText, summary, declaredNames } = groundingCase;
  const language = groundingCase.language.toLowerCase().replace(/[-_].*/s, '');
  const dictionary = await loadDictionary(language);
  const source = createSourceIndex(inputText, language);

  const casedNames = [
    ...declaredNames.map((name) => findCasedWords(name).filter(isCapitalised)),
    ...(NOUN_CAPITALISING_LANGUAGES.includes(language) ? [] : findProseNames(summary, dictionary)),
  ];
  const distinctNames = new Map(casedNames.map((words) => [words.join(' '), words])).values();
  const uncasedWords = declaredNames.flatMap((name) => name.match(UNCASED_WORD) ?? []);

  return [
    ...new Set([
      ...[...distinctNames].flatMap((words) => findMissingWords(words, source, dictionary)),
      ...uncasedWords.filter((word) => !source.hasUncasedName(word)),
    ]),
  ];
}
