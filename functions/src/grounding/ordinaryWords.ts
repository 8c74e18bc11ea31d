import type { Dictionary } from './dictionary';
import type { Phrase } from './findCapitalisedPhrases';
import { isTitle } from './titles';

/** Words that English capitalises although they name nothing in a book. */
const ENGLISH_CAPITALISED_WORDS = new Set(
  `January February March April May June July August September October November December
  Monday Tuesday Wednesday Thursday Friday Saturday Sunday Christmas Easter
  African American Arab Catholic Dutch European French German Greek Latin Muslim Protestant Roman
  Stoic Swiss Welsh Eastern Western Bible God Heaven
  Book Chapter Epilogue Letter Part Prologue`.split(/\s+/),
);
/** A model also declares these as names, for someone whom the text leaves unnamed. */
const PLACEHOLDER_WORDS = new Set('Author Narrator Protagonist Speaker The Unnamed'.split(' '));
/** The dictionary also lists most of these as surnames. */
const GENERIC_PLACE_WORDS = new Set(
  'Abbey Bay Castle Hall Hill House Island Lake Lane Lodge Mount Park River Road Square Street'.split(
    ' ',
  ),
);
const ENGLISH_PROPER_ADJECTIVE = /(?:ish|ese|is[mt]|(?:on|th|[bmt])ic)s?$/;
const ROMAN_NUMERAL = /^[IVXLC]+$/;
/** "GP" and "TV" as well as "J". */
const INITIALS = /^\p{Lu}{1,2}$/u;
/** English forms more words with these than a dictionary lists. */
const ENGLISH_PREFIX = /^(?:Un|Non|Over)(?=\p{Ll}{5})/u;
/** What follows the subject of a sentence: "Victor will", "Victor's", "Victor returns", "Victor:". */
const ENGLISH_PREDICATE = /^(?::|['’]s\b| (?:will|would|later|soon|eventually|\p{Ll}+s)\b)/u;

export function canIdentifySubject(word: string): boolean {
  return !INITIALS.test(word) && !ROMAN_NUMERAL.test(word) && !PLACEHOLDER_WORDS.has(word);
}

/** Dates, nationalities and creeds. "Italian" differs from "Julian" in having a plural. */
export function isCapitalisedVocabulary(word: string, dictionary: Dictionary | null): boolean {
  const singular = word.replace(/s$/, '');
  if (ENGLISH_CAPITALISED_WORDS.has(word) || ENGLISH_CAPITALISED_WORDS.has(singular)) return true;
  if (!dictionary) return false;
  if (singular.endsWith('ian')) return dictionary.isProperWord(`${singular}s`);
  return ENGLISH_PROPER_ADJECTIVE.test(word) && dictionary.isProperWord(word);
}

/** Without a dictionary, the first word of a sentence cannot be told from a name, and passes. */
export function startsWithOrdinaryWord(phrase: Phrase, dictionary: Dictionary | null): boolean {
  const [firstWord, secondWord] = phrase.words;
  if (!firstWord || !phrase.startsSentence) return false;
  if (!dictionary) return true;

  const isCommonWord = [firstWord, firstWord.replace(ENGLISH_PREFIX, '')].some(
    dictionary.isCommonWord,
  );
  const isNameAsSubject =
    !secondWord &&
    dictionary.isProperWord(firstWord) &&
    ENGLISH_PREDICATE.test(phrase.followingText);
  return isCommonWord && !isNameAsSubject;
}

/** A label such as "The Ongoing Game:" is in title case, so its capital letters mark no name. */
export function isOrdinaryLabel(phrase: Phrase, dictionary: Dictionary | null): boolean {
  const { words, followingText } = phrase;
  const isOrdinary = (word: string) => isDescriptiveWord(word, dictionary);
  return followingText.startsWith(':') && words.every(isOrdinary);
}

/** The title in "Madame de Valmont" is a phrase of its own, but names nobody. */
export function isTitleBeforeParticle({ words, followingText }: Phrase): boolean {
  return words.every(isTitle) && /^ (?:d['’]|(?:d[aeiou]|v[ao]n) )/.test(followingText);
}

/** A word such as "Fortress" or "Hall", which only describes the name beside it. */
export function isDescriptiveWord(word: string, dictionary: Dictionary | null): boolean {
  if (GENERIC_PLACE_WORDS.has(word)) return true;
  return dictionary !== null && dictionary.isCommonWord(word) && !dictionary.isProperWord(word);
}
