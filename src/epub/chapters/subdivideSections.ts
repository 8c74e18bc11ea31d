import { MAX_CHAPTER_TEXT_LENGTH } from '@contracts/limits';

import { collapseWhitespace } from '../markup/nodes';
import type { TimeSlicer } from '../TimeSlicer';
import { type BookText, type LineRange, MAJORITY_SHARE, MIN_CHAPTER_WORD_COUNT } from './BookText';
import { findHeadings, type Heading, readHeading } from './findHeadings';
import { isChapterLabel, isMatter } from './labels';
import {
  getOwnRange,
  listSections,
  nestSections,
  type Section,
  type SectionStart,
} from './sections';

const MAX_PIECE_SHARE = 0.9;
const MAX_TITLE_LINE_WORD_COUNT = 10;

/** Adds subsections where the table of contents leaves text undivided: headings, then spine items. */
export async function subdivideSections(
  book: BookText,
  topLevelSections: Section[],
  slicer: TimeSlicer,
): Promise<void> {
  const sections = listSections(topLevelSections);
  const substantialSections = sections.filter(
    (section) =>
      section.label !== '' &&
      !isMatter(section.labelType) &&
      book.countWords(getOwnRange(section)) >= MIN_CHAPTER_WORD_COUNT,
  );
  const isTocSparse = substantialSections.length <= 1;

  for (const section of sections) {
    const range = getOwnRange(section);
    const isChapter = isChapterLabel(section.labelType);
    const isOversized = book.countCharacters(range) > MAX_CHAPTER_TEXT_LENGTH;
    const isMostOfBook = book.getShare(range) > MAJORITY_SHARE;
    const isUndivided = isMostOfBook && (isOversized || isTocSparse);
    // A table of contents that ends at "Preface" has the whole book under that label.
    const holdsBody =
      isUndivided &&
      substantialSections.every(
        ({ start }) => section.labelType === 'frontMatter' && start < section.start,
      );
    if (isMatter(section.labelType) && !holdsBody) continue;
    if (isChapter && !isOversized) continue;

    const needsDividing = isOversized || isUndivided;
    const headings = (
      await findHeadings(book, range, slicer, { includesUnmarked: needsDividing })
    ).filter((heading) => heading.start > section.start || section.label === '' || isUndivided);
    const selections = [selectChapterHeadings(headings)];
    if (needsDividing)
      selections.push(selectMarkedHeadings(headings), selectLabelledHeadings(headings));
    if (isUndivided && !isChapter) selections.push(selectDocuments(book, range));
    const divisions = selections.filter((starts) => starts.length >= 2);
    const starts =
      divisions.find((candidate) => dividesEvenly(book, range, candidate)) ?? divisions[0] ?? [];
    const children = nestSections(starts, range.end);
    children.forEach((child) => (child.isFallback = isUndivided));
    section.children = [...children, ...section.children];
  }
}

/** A title page's headings divide a book too, but leave nearly all of it in one piece. */
function dividesEvenly(book: BookText, range: LineRange, starts: SectionStart[]): boolean {
  const maxWordCount = book.countWords(range) * MAX_PIECE_SHARE;
  const ends = [...starts.map(({ start }) => start), range.end];
  return ends.every(
    (end, index) => book.countWords({ start: ends[index - 1] ?? range.start, end }) <= maxWordCount,
  );
}

/** Selects "Chapter N" headings, with the parts, prologues and matter that stand beside them. */
function selectChapterHeadings(headings: Heading[]): SectionStart[] {
  const isChapter = (heading: Heading) => heading.labelType === 'chapter';
  const markedHeadings = headings.filter((heading) => heading.level !== null);
  const candidates = markedHeadings.filter(isChapter).length < 2 ? headings : markedHeadings;
  const chapters = candidates.filter(isChapter);
  const [firstChapter, lastChapter] = [chapters[0], chapters.at(-1)];
  if (!firstChapter || !lastChapter || firstChapter === lastChapter) return [];

  const isSelected = ({ start, labelType, level }: Heading) => {
    if (labelType === 'ordinal') return false;
    if (labelType === 'chapter' || labelType === 'part') return true;
    if (firstChapter.level === null) return labelType !== null;
    // An unlabelled heading between two chapters is a subtitle, unless it outranks them.
    const canBePeer = labelType !== null || start < firstChapter.start || start > lastChapter.start;
    return (
      level !== null && (level < firstChapter.level || (canBePeer && level === firstChapter.level))
    );
  };
  return candidates.filter(isSelected).map((heading) => ({ ...heading, depth: 0 }));
}

function selectMarkedHeadings(headings: Heading[]): SectionStart[] {
  return headings.flatMap((heading) =>
    heading.level === null ? [] : { ...heading, depth: heading.level },
  );
}

function selectLabelledHeadings(headings: Heading[]): SectionStart[] {
  return headings.flatMap((heading) =>
    heading.labelType === null ? [] : { ...heading, depth: 0 },
  );
}

function selectDocuments(book: BookText, range: LineRange): SectionStart[] {
  const starts: SectionStart[] = [];
  for (let start = range.start; start < range.end; start++) {
    if (!book.isDocumentStart(start)) continue;
    const { text, wordCount } = book.getLine(start);
    const isTitleLine = wordCount <= MAX_TITLE_LINE_WORD_COUNT && !/[.,;!?。”"]$/.test(text);
    const heading = readHeading(book, start);
    const label = heading?.label ?? (isTitleLine ? collapseWhitespace(text) : '');
    starts.push({ start, depth: 0, label, labelType: heading?.labelType ?? null });
  }
  return starts;
}
