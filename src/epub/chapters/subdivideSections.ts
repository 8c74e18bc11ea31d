import { MAX_CHAPTER_TEXT_LENGTH } from '@contracts/limits';

import { collapseWhitespace } from '../markup/nodes';
import type { TimeSlicer } from '../TimeSlicer';
import { type BookText, type LineRange, MIN_CHAPTER_WORD_COUNT } from './BookText';
import { findHeadings, type Heading, readHeading } from './findHeadings';
import { isChapterLabel, isMatter } from './labels';
import {
  getOwnRange,
  listSections,
  nestSections,
  type Section,
  type SectionStart,
} from './sections';

const MAJORITY_SHARE = 0.5;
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
    // A table of contents that ends at "Title page" has the whole book under that label.
    if (isMatter(section.labelType) && !(isUndivided && substantialSections.length === 0)) continue;
    if (isChapter && !isOversized) continue;

    const headings = (await findHeadings(book, range, slicer)).filter(
      (heading) => heading.start > section.start || section.label === '' || isUndivided,
    );
    const starts =
      selectChapterHeadings(headings, isOversized || isUndivided) ??
      (isOversized || isUndivided ? selectOtherHeadings(headings) : null) ??
      (isUndivided && !isChapter ? selectDocuments(book, range) : []);
    const children = nestSections(starts, range.end);
    children.forEach((child) => (child.isFallback = isUndivided));
    section.children = [...children, ...section.children];
  }
}

/** Selects "Chapter N" headings, with the parts, prologues and matter that are labelled beside them. */
function selectChapterHeadings(
  headings: Heading[],
  includesUnmarked: boolean,
): SectionStart[] | null {
  const isChapter = (heading: Heading) => heading.labelType === 'chapter';
  const markedHeadings = headings.filter((heading) => heading.level !== null);
  const candidates =
    includesUnmarked && markedHeadings.filter(isChapter).length < 2 ? headings : markedHeadings;
  const chapters = candidates.filter(isChapter);
  if (chapters.length < 2) return null;

  const chapterLevel = chapters[0]?.level ?? null;
  const lastChapterStart = chapters.at(-1)?.start ?? 0;
  return candidates
    .filter((heading) => {
      if (heading.labelType === 'ordinal') return false;
      if (isChapter(heading) || heading.labelType === 'part' || chapterLevel === null) {
        return heading.labelType !== null;
      }
      // An unlabelled heading between two chapters is a subtitle, unless it outranks them.
      const isOutside =
        heading.start < (chapters[0]?.start ?? 0) || heading.start > lastChapterStart;
      const level = heading.level ?? Infinity;
      return heading.labelType || isOutside ? level <= chapterLevel : level < chapterLevel;
    })
    .map((heading) => ({ ...heading, depth: 0 }));
}

function selectOtherHeadings(headings: Heading[]): SectionStart[] | null {
  const markedHeadings = headings.filter((heading) => heading.level !== null);
  const selection = markedHeadings.length >= 2 ? markedHeadings : headings;
  if (selection.length < 2) return null;
  return selection.map((heading) => ({ ...heading, depth: heading.level ?? 0 }));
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
  return starts.length >= 2 ? starts : [];
}
