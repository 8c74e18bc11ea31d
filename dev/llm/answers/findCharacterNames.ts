import { isTitle } from '../../../functions/src/grounding/titles';
import { areFormsOfOneName } from '../../../functions/src/insights/aliasClaims';

const NAME_WORD = String.raw`(?:(?:Mrs?|Dr)\.|\p{Lu}\p{Ll}+)`;
/** A run of capitalised words, with the words before and after it. */
const MENTION = new RegExp(
  String.raw`(?<=(?:(\p{L}+) )?)(?<!\p{L})(${NAME_WORD}(?: ${NAME_WORD})*)(?=(?:,? (\p{Ll}+))?)`,
  'gu',
);
const SPEECH_VERB =
  /^(?:said|says|asked|replied|cried|answered|told|dijo|preguntó|dit|sagte|сказала?|спросила?|отвечала?)$/;
const ACTION_VERB =
  /^(?:\p{Ll}{2,}ed|had|came|went|took|saw|stood|sat|thought|knew|felt|found|made|gave|who|\p{Ll}+[^s]s)$/u;
const PLACE_MARKER = /^(?:in|at|on|into|near|off|of|a|an|this)$/;
const FUNCTION_WORD =
  /^(?:A|An|The|He|She|It|We|They|You|There|This|That|These|What|When|Who|Then|And|But|If|As|No|Some|Every|Nobody|Somebody|Everybody|Everyone|Nothing|Something|Everything|One|His|Her|Their|Its|My|Our|God|St|Chapter|\p{L}+day)$/u;
const MIN_PERSON_SCORE = 1;

/** Drops leading words that have a capital letter only because they start the sentence. */
function trimOrdinaryWords(phrase: string, isMidSentence: boolean, lowerCaseWords: Set<string>) {
  const words = phrase.split(' ');
  const [firstWord = ''] = words;
  const isOrdinary =
    (!isMidSentence && /(?:ly|ing|ed)$/.test(firstWord)) ||
    FUNCTION_WORD.test(firstWord) ||
    (!isMidSentence && !isTitle(firstWord) && lowerCaseWords.has(firstWord.toLowerCase()));
  return words.slice(isOrdinary ? 1 : 0).join(' ');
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
  const scoresByName = new Map<string, number>();
  for (const [, previousWord, phrase = '', nextWord] of text.matchAll(MENTION)) {
    const name = trimOrdinaryWords(phrase, previousWord !== undefined, lowerCaseWords);
    if (!name || name.endsWith('.') || name.split(' ').length > 3) continue;
    const score = scoreMention(name, name === phrase ? previousWord : '', nextWord);
    scoresByName.set(name, (scoresByName.get(name) ?? 0) + score);
  }

  return groupNameForms([...scoresByName.keys()])
    .map((forms) => ({
      name: forms[0] ?? '',
      score: forms.reduce((sum, form) => sum + (scoresByName.get(form) ?? 0), 0),
    }))
    .filter(({ score }) => score >= MIN_PERSON_SCORE)
    .sort((first, second) => second.score - first.score)
    .map(({ name }) => name);
}
