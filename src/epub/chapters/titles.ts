import { isEnglish } from '../language';
import type { BookText } from './BookText';
import type { Evidence } from './classifySegments';
import { createNameSet } from '../markup/elementNames';
import { isRomanNumeral, separateChapterNumber } from './labels';
import type { ChapterSegment } from './resizeSegments';

const MAX_TITLE_LENGTH = 200;
const MINOR_WORDS = createNameSet('a an and as at but by for from in of on or the to with');
const CAPITALS_PATTERN = /^[^a-z\u00df-\u00ff\u0430-\u045f]+$/;
const WORD_PATTERN = /[A-Z\u00c0-\u024f\u0400-\u042f][A-Z\u00c0-\u024f\u0400-\u042f'’]*/g;
const MATTER_TITLES = { frontMatter: 'Opening pages', backMatter: 'Closing pages' };

/** Removes a final full stop or colon, and converts text in capitals to title case. */
export function formatLabel(label: string): string {
  const text = separateChapterNumber(label.slice(0, MAX_TITLE_LENGTH)).replace(
    /([^.])[.:;,]$/,
    '$1',
  );
  // "CHAPTER IV. The Storm" has capitals in one clause only.
  return text.replace(/[^.:]+/g, (clause) =>
    CAPITALS_PATTERN.test(clause) ? convertToTitleCase(clause) : clause,
  );
}

function convertToTitleCase(clause: string): string {
  return clause.replace(WORD_PATTERN, (word, offset: number) => {
    if (isRomanNumeral(word)) return word;
    const lowerCaseWord = word.toLowerCase();
    const isFirstWord = !/[A-Z]/.test(clause.slice(0, offset));
    return MINOR_WORDS.has(lowerCaseWord) && !isFirstWord
      ? lowerCaseWord
      : word.charAt(0) + lowerCaseWord.slice(1);
  });
}

export function createTitles(
  book: BookText,
  chapters: ChapterSegment[],
  evidence: Evidence,
  language: string | null,
): string[] {
  const bodyChapters = chapters.filter(
    (chapter) => chapter.kind === 'body' && (chapter.pieceNumber ?? 1) === 1,
  );
  const getPlainTitle = (chapter: ChapterSegment): string => {
    const { label, labelType, labelStart, kind, parentLabelType } = chapter;
    const division =
      book.getLine(labelStart).division ?? evidence.landmarkDivisions.get(labelStart);
    if (label === '' && kind !== 'body') return division?.title || MATTER_TITLES[kind];
    if (label === '') {
      const number = bodyChapters.findIndex((other) => other.labelStart === labelStart) + 1;
      return bodyChapters.length === 1 ? evidence.title : `Section ${number}`;
    }
    const isChapterNumber =
      labelType === 'ordinal' && kind === 'body' && parentLabelType !== 'chapter';
    return isChapterNumber && isEnglish(language)
      ? `Chapter ${formatLabel(label)}`
      : formatLabel(label);
  };

  const titles = chapters.map(getPlainTitle);
  const repeatedTitles = findRepeatedValues(
    titles.filter((_, index) => (chapters[index]?.pieceNumber ?? 1) === 1),
  );
  const isNumbered = ({ labelType }: ChapterSegment) =>
    labelType === 'chapter' || labelType === 'ordinal';
  // When numbering restarts in each part, a number that happens to be unique is qualified too.
  const isNumberingRepeated = chapters.some(
    (chapter, index) => isNumbered(chapter) && repeatedTitles.has(titles[index] ?? ''),
  );

  return chapters.map((chapter, index) => {
    const { parentLabel, parentLabelType, labelType, pieceNumber } = chapter;
    const title = titles[index] ?? '';
    const isAmbiguous =
      repeatedTitles.has(title) ||
      (isNumbered(chapter) && isNumberingRepeated) ||
      (labelType === 'ordinal' && (chapter.kind !== 'body' || parentLabelType === 'chapter'));
    const qualifier = isAmbiguous && parentLabel ? `${shortenParentLabel(parentLabel)} · ` : '';
    return `${qualifier}${title}${pieceNumber === null ? '' : ` (${pieceNumber})`}`;
  });
}

/** "BOOK TWO: 1805" becomes "Book Two". */
function shortenParentLabel(label: string): string {
  return formatLabel(/^(\S+ \S+?)(?:[:.—–] ?| [-—–] )\S/.exec(label)?.[1] ?? label);
}

function findRepeatedValues(values: string[]): Set<string> {
  const seenValues = new Set<string>();
  const repeatedValues = new Set<string>();
  for (const value of values) (seenValues.has(value) ? repeatedValues : seenValues).add(value);
  return repeatedValues;
}
