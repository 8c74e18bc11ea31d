import { isEnglish, UNSPACED_SCRIPT_RANGES } from '../language';
import { createNameSet } from '../markup/elementNames';
import type { BookText } from './BookText';
import { readHeading } from './findHeadings';
import { findRepeatedValues } from './findRepeatedValues';
import type { Evidence } from './markDivisions';
import { isChapterLabel, isRomanNumeral, restoreSeparators } from './labels';
import type { ChapterSegment } from './resizeSegments';

const MINOR_WORDS = createNameSet('a an and as at but by for from in of on or the to with');
/** Capitals among Han or kana characters are a Latin name or acronym. */
const CAPITALS_PATTERN = new RegExp(
  `^[^a-z\\u00df-\\u00ff\\u0430-\\u045f${UNSPACED_SCRIPT_RANGES}]+$`,
);
const ACRONYM_SUBTITLE_PATTERN = /[a-z].*: [A-Z]{2,4}$/;
const FINAL_PUNCTUATION_PATTERN = /[^.][.:;,]$/;
const INITIALISM_PATTERN = /(?:^|\s)(?:[A-Z]\.){2,}$/;
const WORD_PATTERN = /[A-Z\u00c0-\u024f\u0400-\u042f][A-Z\u00c0-\u024f\u0400-\u042f'’]*/g;
const CLAUSE_PATTERN = /[^.:—(“"]+/g;
const MATTER_TITLES = { frontMatter: 'Opening pages', backMatter: 'Closing pages' };

/** Removes a final full stop or colon, and converts text in capitals to title case. */
export function formatLabel(label: string): string {
  const text = restoreSeparators(label).replace(FINAL_PUNCTUATION_PATTERN, (ending) =>
    INITIALISM_PATTERN.test(label) ? ending : ending.charAt(0),
  );
  if (ACRONYM_SUBTITLE_PATTERN.test(text)) return text;
  // "CHAPTER IV. The Storm" has capitals in one clause only.
  return text.replace(CLAUSE_PATTERN, (clause) =>
    CAPITALS_PATTERN.test(clause) ? convertToTitleCase(clause) : clause,
  );
}

function convertToTitleCase(clause: string): string {
  return clause.replace(WORD_PATTERN, (word, offset: number) => {
    const lowerCaseWord = word.toLowerCase();
    const isFirstWord = !/[A-Z]/.test(clause.slice(0, offset));
    const isNumberSuffix = /\d/.test(clause.charAt(offset - 1));
    if (isNumberSuffix || (MINOR_WORDS.has(lowerCaseWord) && !isFirstWord)) return lowerCaseWord;
    return isRomanNumeral(word) ? word : word.charAt(0) + lowerCaseWord.slice(1);
  });
}

export function createTitles(
  book: BookText,
  chapters: ChapterSegment[],
  evidence: Evidence,
  language: string | null,
): string[] {
  const isFirstPiece = ({ pieceNumber }: ChapterSegment) => (pieceNumber ?? 1) === 1;
  const isBodyChapter = (chapter: ChapterSegment) =>
    chapter.kind === 'body' && isFirstPiece(chapter);
  const hasOneBodyChapter = chapters.filter(isBodyChapter).length === 1;

  let bodyChapterNumber = 0;
  const titledChapters = chapters.map((chapter) => {
    const { label, labelStart, kind } = chapter;
    if (isBodyChapter(chapter)) bodyChapterNumber++;
    let title = formatLabel(label);
    if (label === '' && kind !== 'body') {
      const division =
        book.getLine(labelStart).division ?? evidence.landmarkDivisions.get(labelStart);
      const headingLabel = readHeading(book, labelStart)?.label ?? '';
      title = division?.title || formatLabel(headingLabel) || MATTER_TITLES[kind];
    } else if (label === '') {
      title = hasOneBodyChapter ? evidence.title : `Section ${bodyChapterNumber}`;
    } else if (hasOneBodyChapter && kind === 'body' && isTitlePageLabel(chapter)) {
      title = evidence.title;
    } else if (
      chapter.labelType === 'ordinal' &&
      !isNumberedSubsection(chapter) &&
      isEnglish(language)
    ) {
      title = `Chapter ${title.replace(/[[\]]/g, '').trim()}`;
    }
    return { ...chapter, title };
  });

  const repeatedTitles = findRepeatedValues(
    titledChapters.filter(isFirstPiece).map(({ title }) => title),
  );
  // When numbering restarts in each part, a number that happens to be unique is qualified too.
  const isNumberingRepeated = titledChapters.some(
    (chapter) => isChapterLabel(chapter.labelType) && repeatedTitles.has(chapter.title),
  );
  return titledChapters.map((chapter) => {
    const { title, parentLabel, labelType, pieceNumber } = chapter;
    const isAmbiguous =
      repeatedTitles.has(title) ||
      (isChapterLabel(labelType) && isNumberingRepeated) ||
      isNumberedSubsection(chapter);
    const qualifier = isAmbiguous && parentLabel ? `${shortenParentLabel(parentLabel)} · ` : '';
    return `${qualifier}${title}${pieceNumber === null ? '' : ` (${pieceNumber})`}`;
  });
}

/** Generated tables of contents list each line of a title page, the last of which holds the text. */
function isTitlePageLabel({ labelType, labelStart, start }: ChapterSegment): boolean {
  return labelType === null && labelStart > start;
}

function isNumberedSubsection({
  labelType,
  kind,
  parentLabel,
  parentLabelType,
}: ChapterSegment): boolean {
  const isInPart =
    parentLabel === '' || parentLabelType === 'part' || parentLabelType === 'narrative';
  return labelType === 'ordinal' && (kind !== 'body' || !isInPart);
}

/** "BOOK TWO: 1805" becomes "Book Two". */
function shortenParentLabel(label: string): string {
  return formatLabel(/^(\S+ \S+?)(?:[:.—–] ?| [-—–] )\S/.exec(label)?.[1] ?? label);
}
