import { isTitle } from '../grounding/titles';
import { normaliseText } from '../grounding/normaliseText';
import type { DescribedCharacter } from './createCharacters';

export interface AliasClaim {
  aliasName: string;
  /** The quoted evidence with the two names masked, or null when no read chapter holds it. */
  maskedEvidence: string | null;
}

const UNSPACED_SCRIPT = /\p{Script=Han}|\p{Script=Hiragana}|\p{Script=Katakana}/u;

function splitName(name: string) {
  const words: string[] = name.match(/[\p{L}\p{M}]+/gu) ?? [];
  return { titles: words.filter(isTitle), words: words.filter((word) => !isTitle(word)) };
}

function containsWords(container: string[], words: string[]): boolean {
  return words.every((word) =>
    container.some((candidate) =>
      UNSPACED_SCRIPT.test(word)
        ? candidate.includes(word)
        : normaliseText(candidate) === normaliseText(word),
    ),
  );
}

/** True for "Darcy", "Mr. Darcy" and "Fitzwilliam Darcy"; false for "Mr. Bennet" and "Mrs. Bennet". */
export function areFormsOfOneName(firstName: string, secondName: string): boolean {
  const first = splitName(firstName);
  const second = splitName(secondName);
  const areNested = (a: string[], b: string[]) => containsWords(a, b) || containsWords(b, a);

  // "The Count" is only a title, which any number of people can hold.
  if (first.words.length === 0 || second.words.length === 0) {
    return normaliseText(firstName) === normaliseText(secondName);
  }
  return areNested(first.words, second.words) && areNested(first.titles, second.titles);
}

/** Stricter than `areFormsOfOneName`: false for "Mrs. Bennet" and "Jane Bennet", who share a surname. */
export function isRewordedName(name: string, originalName: string): boolean {
  const getFirstWord = (text: string) => normaliseText(splitName(text).words[0] ?? '');
  return areFormsOfOneName(name, originalName) && getFirstWord(name) === getFirstWord(originalName);
}

function maskName(text: string, name: string, otherName: string, mask: string): string {
  const { titles, words } = splitName(name);
  const distinctWords = (words.length > 0 ? words : titles).filter(
    (word) => !splitName(otherName).words.includes(word),
  );
  if (distinctWords.length === 0) return text;
  const wordPattern = `(?:${distinctWords.join('|')})`;
  const namePattern = `(?<!\\p{Cased})${wordPattern}(?:\\s${wordPattern})*(?!\\p{Cased})`;
  return text.replace(new RegExp(namePattern, 'gu'), mask);
}

function maskEvidence(evidence: string, name: string, aliasName: string): string | null {
  const masked = maskName(maskName(evidence, name, aliasName, '[A]'), aliasName, name, '[B]');
  return masked.includes('[A]') && masked.includes('[B]') ? masked : null;
}

/** The aliases that are not just another form of their character's name, and so need evidence. */
export function findAliasClaims(
  characters: DescribedCharacter[],
  summaryBodies: string[],
): AliasClaim[] {
  return characters.flatMap(({ name, aliases }) =>
    aliases
      .filter((alias) => !areFormsOfOneName(name, alias.name))
      .map(({ name: aliasName, evidence }) => {
        const isQuoted = evidence && summaryBodies.some((body) => body.includes(evidence.trim()));
        return {
          aliasName,
          maskedEvidence: isQuoted ? maskEvidence(evidence, name, aliasName) : null,
        };
      }),
  );
}
