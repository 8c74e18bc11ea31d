import { distance as getEditDistance } from 'fastest-levenshtein';

/** Languages whose names take no case endings, so that "Mark" and "Mary" never match. */
const UNINFLECTED_LANGUAGES = [
  'ca',
  'da',
  'de',
  'en',
  'es',
  'fr',
  'it',
  'nb',
  'nl',
  'no',
  'pt',
  'sv',
];

/** Plurals and adjectives of a name: Bennets, Genevan, Stoicism, Devonshire. */
const DERIVING_ENDING = /^(?:e?s|i?ans?|ns?|ese|ish|n?ic|is[mt]s?|shire)$/;
const CASE_ENDING = /^(?:[aeiouyаеиоуыьэюяαεηιουω].{0,2}|[mnsμνς])?$/;
/** Slavic declension can also change the stem's last consonant: Marta and Marcie, Ольга and Ользі. */
const ALTERNATING_ENDINGS = /^[dghktгкх][aа] (?:ci|dzi|c|dz|z|[зсц])[eiиі]$/;
const MIN_STEM_LENGTH = 3;

/** Spellings between which transliterations differ: Sonia and Sonya, Raskolnikov and Raskolnikoff. */
const EQUIVALENT_SPELLINGS: [RegExp, string][] = [
  [/ff$|w/g, 'v'],
  [/[yj]/g, 'i'],
  [/ph/g, 'f'],
  [/kh/g, 'h'],
  [/tch|tsch/g, 'ch'],
  [/ou/g, 'u'],
  [/[ьъ]/g, ''],
  [/(.)\1/g, '$1'],
];
const MIN_MISSPELT_LENGTH = 7;
const MIN_LONG_STEM_LENGTH = 6;
const MAX_ENDING_LENGTH = 3;

function getEndings(
  first: string,
  second: string,
  minStemLength = MIN_STEM_LENGTH,
): [string, string] | null {
  let stemLength = 0;
  while (stemLength < first.length && first[stemLength] === second[stemLength]) stemLength += 1;
  return stemLength < minStemLength ? null : [first.slice(stemLength), second.slice(stemLength)];
}

function isDerivedForm(word: string, base: string): boolean {
  const stems = [base, base.replace(/(?:[aeoy]|ese)$/, '')];
  return stems.some(
    (stem) =>
      stem.length >= MIN_STEM_LENGTH &&
      word.startsWith(stem) &&
      DERIVING_ENDING.test(word.slice(stem.length)),
  );
}

/** A vowel can drop out of the stem when an ending is added: Павел and Павла, Karel and Karla. */
function dropFleetingVowel(word: string): string {
  return word.replace(/[eoео](?=[^aeiouyаеиоуыьэюя]$)/, '');
}

function areCaseEndings(first: string, second: string): boolean {
  return (
    (CASE_ENDING.test(first) && CASE_ENDING.test(second)) ||
    ALTERNATING_ENDINGS.test(`${first} ${second}`) ||
    ALTERNATING_ENDINGS.test(`${second} ${first}`)
  );
}

function areCaseForms(first: string, second: string): boolean {
  return [
    getEndings(first, second),
    getEndings(dropFleetingVowel(first), second),
    getEndings(first, dropFleetingVowel(second)),
  ].some((endings) => endings !== null && areCaseEndings(...endings));
}

function foldSpelling(word: string): string {
  return EQUIVALENT_SPELLINGS.reduce((folded, [from, to]) => folded.replace(from, to), word);
}

function differByOneLetter(first: string, second: string): boolean {
  const isLongEnough = Math.min(first.length, second.length) >= MIN_MISSPELT_LENGTH;
  return isLongEnough && getEditDistance(first, second) === 1;
}

/** Pompey and Pompeius, Benedict and Benedictine. */
function shareLongStem(first: string, second: string): boolean {
  const endings = getEndings(first, second, MIN_LONG_STEM_LENGTH);
  return endings !== null && endings.every(({ length }) => length <= MAX_ENDING_LENGTH);
}

/** Whether two normalised words are one word in different grammatical forms. */
function areInflections(first: string, second: string, language: string): boolean {
  return UNINFLECTED_LANGUAGES.includes(language)
    ? isDerivedForm(first, second) || isDerivedForm(second, first)
    : areCaseForms(first, second);
}

/** Whether two normalised words differ only by inflection, transliteration, ending or one letter. */
export function areVariants(first: string, second: string, language: string): boolean {
  const [foldedFirst, foldedSecond] = [foldSpelling(first), foldSpelling(second)];
  return (
    areInflections(first, second, language) ||
    areInflections(foldedFirst, foldedSecond, language) ||
    foldedFirst === foldedSecond ||
    differByOneLetter(first, second) ||
    differByOneLetter(foldedFirst, foldedSecond) ||
    shareLongStem(foldedFirst, foldedSecond)
  );
}
