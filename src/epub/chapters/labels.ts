import type { ChapterKind } from '@contracts/chapter';

import {
  BACK_MATTER_LABEL,
  CARDINAL_WORD,
  CHAPTER_WORD,
  EXCERPT_LABEL,
  FRONT_MATTER_LABEL,
  NARRATIVE_LABEL,
  NON_ENGLISH_CARDINAL_WORD,
  ORDINAL_WORD,
  PART_WORD,
} from './vocabulary';

export type LabelType =
  | 'chapter'
  /** A bare number, which can be a chapter's or a subsection's. */
  | 'ordinal'
  | 'part'
  /** A prologue or an epilogue. */
  | 'narrative'
  | Exclude<ChapterKind, 'body'>;

export const MAX_LABEL_LENGTH = 200;

export const ROMAN_NUMERAL = '(?=[ivxlc])c{0,3}(?:xc|xl|l?x{0,3})(?:ix|iv|v?i{0,3})';
const WORD_END = "(?![\\da-z\\u00c0-\\u04ff'’])";
/** Four digits are a year, unless a word such as "Chapter" precedes them. */
const BARE_NUMBER = `(?:\\d{1,3}|${ROMAN_NUMERAL}|${CARDINAL_WORD}(?:[- ]${CARDINAL_WORD})?)`;
const NUMBER = `(?:${BARE_NUMBER}|\\d+|${ORDINAL_WORD})${WORD_END}`;
const HAN_NUMBER = '[\\d０-９〇○零一二三四五六七八九十百千两廿卅]+';

const POSSESSIVE = "\\S+[’']s";
/** A contributor's note is front matter or back matter by its position. */
const CONTRIBUTOR = "(?:\\w+ )?(?:author|translator|editor|publisher|transcriber)[’']?s[’']?";

const PATTERNS: [LabelType, RegExp][] = [
  [
    'chapter',
    new RegExp(`^(?:${CHAPTER_WORD} ?(?:the )?${NUMBER}|${NUMBER}\\.? ${CHAPTER_WORD}${WORD_END})`),
  ],
  ['chapter', new RegExp(`^${CHAPTER_WORD} ${NON_ENGLISH_CARDINAL_WORD}${WORD_END}`)],
  ['chapter', new RegExp(`^(?:第 ?${HAN_NUMBER} ?[章回話话]|제 ?\\d+ ?장)`)],
  [
    'part',
    new RegExp(
      `^(?:the )?(?:${PART_WORD} (?:the )?${NUMBER}|${NUMBER}\\.? ${PART_WORD}${WORD_END})`,
    ),
  ],
  ['part', new RegExp(`^(?:第 ?${HAN_NUMBER} ?[部卷巻篇编編]|卷${HAN_NUMBER})`)],
  ['ordinal', new RegExp(`^(?:${BARE_NUMBER}|(?!\\d{4})${HAN_NUMBER})$`)],
  ['narrative', new RegExp(`^(?:the |${POSSESSIVE} )?${NARRATIVE_LABEL}${WORD_END}`)],
  [
    'frontMatter',
    new RegExp(
      `^(?:${FRONT_MATTER_LABEL}|(?:${CONTRIBUTOR}|${POSSESSIVE}) (?:preface|introduction|foreword).*)$`,
    ),
  ],
  ['backMatter', new RegExp(`^(?:${BACK_MATTER_LABEL}|${CONTRIBUTOR} (?:notes?|afterword))$`)],
];

const EXCERPT_LABEL_PATTERN = new RegExp(`^${EXCERPT_LABEL}$`, 'i');
const OPENING_LABEL_PATTERN = new RegExp(
  `^(?:(?:${CHAPTER_WORD} |${PART_WORD} )?(?:0?1|i|one)${WORD_END}(?![ -]hundred)|prolog|第[一1][章回話话])`,
  'i',
);
const LEADING_CAPITALS_PATTERN = /^[A-Z]{5,}(?= [A-Z][a-z])/;
const NUMBERED_TITLE_PATTERN = new RegExp(`^(?:\\d+[.:)]? |${ROMAN_NUMERAL}[.:] )`);
const UNSPACED_NUMBER_PATTERN = new RegExp(`^(${CHAPTER_WORD})(?=${NUMBER})`, 'i');
const CHAPTER_NUMBER_PATTERN = new RegExp(`^${CHAPTER_WORD} (?:the )?${NUMBER}`, 'i');
const ROMAN_NUMERAL_PATTERN = new RegExp(`^${ROMAN_NUMERAL}$`, 'i');

export function classifyLabel(label: string): LabelType | null {
  const text = separateLeadingLabel(label)
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/^[[\s]+|[\].:\s]+$/g, '');
  return PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? null;
}

export function isMatter(type: string | null | undefined): type is 'frontMatter' | 'backMatter' {
  return type === 'frontMatter' || type === 'backMatter';
}

export function isExcerptLabel(label: string): boolean {
  return EXCERPT_LABEL_PATTERN.test(label);
}

/** Whether the chapter or part with `label` is the first of a sequence, as "Chapter 1" is. */
export function isOpeningLabel(label: string): boolean {
  return OPENING_LABEL_PATTERN.test(label);
}

export function isChapterLabel(type: LabelType | null | undefined): boolean {
  return type === 'chapter' || type === 'ordinal';
}

/** Whether `label` is a title after a bare number, as in "IV. The Storm". */
export function isNumberedTitle(label: string): boolean {
  return NUMBERED_TITLE_PATTERN.test(label.toLowerCase());
}

export function isRomanNumeral(word: string): boolean {
  return ROMAN_NUMERAL_PATTERN.test(word);
}

/** "PREFACE The Early Years" becomes "PREFACE: The Early Years". */
function separateLeadingLabel(label: string): string {
  return label.replace(LEADING_CAPITALS_PATTERN, (word) =>
    classifyLabel(word) === null ? word : `${word}:`,
  );
}

/** Repairs labels that have lost a line break, such as "CHAPTERXXVII" and "Chapter I The Storm". */
export function restoreSeparators(label: string): string {
  const spacedLabel = separateLeadingLabel(label).replace(UNSPACED_NUMBER_PATTERN, '$1 ');
  const number = CHAPTER_NUMBER_PATTERN.exec(spacedLabel)?.[0] ?? '';
  const rest = spacedLabel.slice(number.length);
  return number && /^ [A-Z“"‘]/.test(rest) ? `${number}.${rest}` : spacedLabel;
}
