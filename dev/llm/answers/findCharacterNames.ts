import { isTitle } from '../../../functions/src/grounding/titles';
import { areFormsOfOneName } from '../../../functions/src/insights/aliasClaims';
import { detectLanguage } from './classifyText';

const NAME_WORD = String.raw`(?:(?:Mrs?|Dr)\.|\p{Lu}\p{Ll}+)`;
/** A run of capitalised words, with the words before and after it. */
const MENTION = new RegExp(
  String.raw`(?<=(?:(\p{L}+) )?)(?<!\p{L})(${NAME_WORD}(?: ${NAME_WORD})*)(?=(?:,? (\p{Ll}+))?)`,
  'gu',
);
const SPEECH_VERB =
  /^(?:said|says|asked|replied|cried|answered|told|dijo|\p{Ll}{3,}ó|dit|sagte|сказала?|спросила?|отвечала?)$/u;
const ACTION_VERB =
  /^(?:\p{Ll}{2,}ed|had|came|went|took|saw|stood|sat|thought|knew|felt|found|made|gave|who|\p{Ll}+[^s]s)$/u;
const PLACE_MARKER = /^(?:in|at|on|into|near|off|of|a|an|this)$/;
const NON_NAME_WORDS = new Set(
  `A An And As But Chapter Every Everybody Everyone Everything God He Her His If It Its My No Nobody
  Nothing Now Our She Some Somebody Something St That The Their Then There These They This We What
  When Who You One Two Three Four Five Six Seven Eight Nine Ten Eleven Twelve Twenty Thirty Forty
  Monday Tuesday Wednesday Thursday Friday Saturday Sunday`.split(/\s+/),
);

/** Drops a first word that may have its capital letter only because it starts the sentence. */
function trimFirstWord(phrase: string, knownNameWords: Set<string>, lowerCaseWords: Set<string>) {
  const [firstWord = '', ...otherWords] = phrase.split(' ');
  const startsFullName = otherWords.length > 0 && !lowerCaseWords.has(firstWord.toLowerCase());
  const isName =
    isTitle(firstWord.replace('.', '')) || knownNameWords.has(firstWord) || startsFullName;
  const isOtherWord = NON_NAME_WORDS.has(firstWord) || SPEECH_VERB.test(firstWord.toLowerCase());
  return isName && !isOtherWord ? phrase : otherWords.join(' ');
}

/** Words that have a capital letter inside a sentence, or that repeatedly start one and never lack it. */
function findNameWords(text: string, lowerCaseWords: Set<string>): Set<string> {
  const innerWords = text.match(/(?<=[\p{L},;] )\p{Lu}\p{Ll}+/gu) ?? [];
  const repeatedWords = (text.match(/\p{Lu}\p{Ll}+/gu) ?? []).filter(
    (word, index, words) => words.indexOf(word) < index && !lowerCaseWords.has(word.toLowerCase()),
  );
  return new Set([...innerWords, ...repeatedWords]);
}

function scoreMention(name: string, previousWord = '', nextWord = ''): number {
  if (isTitle(name.replace(/\.? .*/, '')) && name.includes(' ')) return 2;
  if (SPEECH_VERB.test(previousWord) || SPEECH_VERB.test(nextWord)) return 2;
  if (PLACE_MARKER.test(previousWord) || previousWord === 'the') return -1;
  return ACTION_VERB.test(nextWord) ? 1 : 0;
}

function getLeadingWord(name: string): string | undefined {
  return name.split(' ').find((word) => !isTitle(word.replace('.', '')));
}

/** "Miss Bennet" is the eldest sister, so it does not shorten "Miss Elizabeth Bennet". */
function isShortForm(name: string, fullName: string): boolean {
  const fullWords = fullName.split(' ');
  const isOtherSister =
    name.startsWith('Miss ') && getLeadingWord(name) !== getLeadingWord(fullName);
  return (
    !isOtherSister &&
    areFormsOfOneName(name, fullName) &&
    name.split(' ').every((word) => fullWords.includes(word))
  );
}

/** Groups the forms of each name, with the fullest form first. */
export function groupNameForms(names: string[]): string[][] {
  const countWords = (name: string) => name.split(' ').length;
  const groups: string[][] = [];
  for (const name of names.toSorted((first, second) => countWords(second) - countWords(first))) {
    const matches = groups.filter(([fullName = '']) => isShortForm(name, fullName));
    const group =
      matches.find(([fullName = '']) => getLeadingWord(fullName) === getLeadingWord(name)) ??
      matches[0];
    if (group) group.push(name);
    else groups.push([name]);
  }
  return groups;
}

/** The names that behave like people in `text`, by their fullest form, most prominent first. */
export function findCharacterNames(text: string): string[] {
  const lowerCaseWords = new Set(text.match(/(?<!\p{L})\p{Ll}+/gu));
  const nameWords = findNameWords(text, lowerCaseWords);
  const scoresByName = new Map<string, number>();
  for (const [, previousWord, phrase = '', nextWord] of text.matchAll(MENTION)) {
    const name = trimFirstWord(phrase, nameWords, lowerCaseWords);
    const isCommonWord = lowerCaseWords.has(name.toLowerCase()) && previousWord !== 'the';
    if (!name || isCommonWord || name.endsWith('.') || name.split(' ').length > 3) continue;
    const score = scoreMention(name, name === phrase ? previousWord : '', nextWord);
    scoresByName.set(name, (scoresByName.get(name) ?? 0) + score);
  }

  // `ACTION_VERB` describes English verbs, so in other languages a match is often chance.
  const minScore = detectLanguage(text) === 'en' ? 1 : 3;
  return groupNameForms([...scoresByName.keys()])
    .map((forms) => ({
      name: forms[0] ?? '',
      score: forms.reduce((sum, form) => sum + (scoresByName.get(form) ?? 0), 0),
    }))
    .filter(({ score }) => score >= minScore)
    .sort((first, second) => second.score - first.score)
    .map(({ name }) => name);
}
