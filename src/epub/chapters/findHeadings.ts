import { collapseWhitespace } from '../markup/nodes';
import type { TimeSlicer } from '../TimeSlicer';
import { type BookText, type LineRange, MIN_CHAPTER_WORD_COUNT } from './BookText';
import {
  classifyLabel,
  isChapterLabel,
  isMatter,
  MAX_LABEL_LENGTH,
  type LabelType,
} from './labels';
import type { Line } from './scanDocument';

export interface Heading {
  start: number;
  label: string;
  labelType: LabelType | null;
  /** 1 to 6 for `h1` to `h6`; null for an ordinary line that reads like a heading. */
  level: number | null;
  hasCaption: boolean;
}

const MAX_UNMARKED_HEADING_LENGTH = 80;
const ORNAMENT_PATTERN = /^[\s*#~_.·•—–⁂❦-]+$/;
/** "Chapter 3 explains the method" and "Part two was worse," are sentences, not headings. */
const SENTENCE_PATTERN = /^\S+ \S*[^\s.:—–-] [a-z]|^[a-z]|[,;，。]$/;
const UNAMBIGUOUS_LABEL_PATTERN = /^(?:About the|Acknowledg|Afterword|Foreword)/;

/** Lists the headings in `range`. Plain-text conversions have no heading elements, only labels. */
export async function findHeadings(
  book: BookText,
  range: LineRange,
  slicer: TimeSlicer,
  { includesUnmarked = true } = {},
): Promise<Heading[]> {
  const headings: Heading[] = [];
  for (let start = range.start; start < range.end; start++) {
    const line = book.getLine(start);
    if (!line.headingElement && !(includesUnmarked && isShortLine(line))) continue;
    const heading = line.headingElement
      ? readHeading(book, start)
      : readUnmarkedHeading(book, start);
    if (heading && !ORNAMENT_PATTERN.test(heading.label)) headings.push(heading);
    await slicer.yieldIfNeeded();
  }
  return removeContentsEntries(book, headings, range.end);
}

/** Returns null unless a heading element starts at the line with index `start`. */
export function readHeading(book: BookText, start: number): Heading | null {
  const { headingElement } = book.getLine(start);
  if (!headingElement || book.lines[start - 1]?.headingElement === headingElement) return null;

  let end = start + 1;
  while (book.lines[end]?.headingElement === headingElement) end++;
  const lines = book.lines.slice(start, end);
  const joinLines = (texts: string[]) =>
    collapseWhitespace(texts.join(' ')).slice(0, MAX_LABEL_LENGTH);
  const label =
    joinLines(lines.map((line) => line.text)) ||
    joinLines(lines.map((line) => line.imageDescription));
  return {
    start,
    label,
    labelType: classifyLabel(label),
    level: Number(headingElement.name[1]),
    hasCaption: lines.some((line) => line.hasCaption),
  };
}

function isShortLine({ text, isLink }: Line): boolean {
  return text !== '' && text.length <= MAX_UNMARKED_HEADING_LENGTH && !isLink;
}

function readUnmarkedHeading(book: BookText, start: number): Heading | null {
  const label = collapseWhitespace(book.getLine(start).text);
  const labelType = SENTENCE_PATTERN.test(label) ? null : classifyLabel(label);
  // A lone "Notes" or "Index" in running text is a label only in capitals or at a document's start.
  const isAmbiguous =
    isMatter(labelType) &&
    !UNAMBIGUOUS_LABEL_PATTERN.test(label) &&
    label !== label.toUpperCase() &&
    !book.isDocumentStart(start);
  return labelType && !isAmbiguous
    ? { start, label, labelType, level: null, hasCaption: false }
    : null;
}

/** An unlinked contents page lists chapter labels with no text between them. */
function removeContentsEntries(book: BookText, headings: Heading[], end: number): Heading[] {
  const getNumber = ({ label }: Heading) =>
    label
      .toLowerCase()
      .split(/[ .:]+/, 2)
      .join();
  const isPlainLabel = (heading?: Heading) =>
    heading?.level === null && isChapterLabel(heading.labelType);
  const hasText = (index: number) =>
    book.countWords({
      start: headings[index]?.start ?? end,
      end: headings[index + 1]?.start ?? end,
    }) >= MIN_CHAPTER_WORD_COUNT;
  const lastIndexesByNumber = new Map(
    headings.map((heading, index) => [getNumber(heading), index]),
  );

  const seenNumbers = new Set<string>();
  return headings.filter((heading, index) => {
    if (!isPlainLabel(heading)) return true;
    const number = getNumber(heading);
    // Other text can follow the list's last entry, which is the first of two lines with its number.
    const isFirstOfSeveral = !seenNumbers.has(number) && lastIndexesByNumber.get(number) !== index;
    seenNumbers.add(number);
    const continuesList = isPlainLabel(headings[index - 1]) && !hasText(index - 1);
    return hasText(index) && !(continuesList && isFirstOfSeveral);
  });
}
