import { collapseWhitespace } from '../markup/nodes';
import type { TimeSlicer } from '../TimeSlicer';
import { type BookText, type LineRange, MIN_CHAPTER_WORD_COUNT } from './BookText';
import { classifyLabel, isMatter, type LabelType } from './labels';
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

/** Lists the headings in `range`. Plain-text conversions have no heading elements, only labels. */
export async function findHeadings(
  book: BookText,
  range: LineRange,
  slicer: TimeSlicer,
): Promise<Heading[]> {
  const headings: Heading[] = [];
  for (let start = range.start; start < range.end; start++) {
    const line = book.getLine(start);
    if (!line.headingElement && !isShortLine(line)) continue;
    const heading = line.headingElement
      ? readHeading(book, start)
      : readUnmarkedHeading(book, start);
    if (heading && !ORNAMENT_PATTERN.test(heading.label)) headings.push(heading);
    await slicer.yieldIfNeeded();
  }
  return headings.filter((_, index) => !isContentsEntry(book, headings, index, range.end));
}

/** Returns null unless a heading element starts at the line with index `start`. */
export function readHeading(book: BookText, start: number): Heading | null {
  const { headingElement } = book.getLine(start);
  if (!headingElement || book.lines[start - 1]?.headingElement === headingElement) return null;

  let end = start + 1;
  while (book.lines[end]?.headingElement === headingElement) end++;
  const lines = book.lines.slice(start, end);
  const label =
    collapseWhitespace(lines.map((line) => line.text).join(' ')) ||
    collapseWhitespace(lines.map((line) => line.imageDescription).join(' '));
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
    isMatter(labelType) && label !== label.toUpperCase() && !book.isDocumentStart(start);
  return labelType && !isAmbiguous
    ? { start, label, labelType, level: null, hasCaption: false }
    : null;
}

/** An unlinked contents page lists chapter labels with no text between them. */
function isContentsEntry(book: BookText, headings: Heading[], index: number, end: number): boolean {
  const { start, label, labelType, level } = headings[index] as Heading;
  if (level !== null || (labelType !== 'chapter' && labelType !== 'ordinal')) return false;
  const isShort = (range: LineRange) => book.countWords(range) < MIN_CHAPTER_WORD_COUNT;
  if (isShort({ start, end: headings[index + 1]?.start ?? end })) return true;

  // The list's last entry can be followed by other text, but its label occurs again.
  const previous = headings[index - 1];
  const continuesList =
    previous?.labelType === labelType &&
    previous.level === null &&
    isShort({ start: previous.start, end: start });
  const isListRestart = headings.slice(0, index).some((heading) => heading.label === label);
  return (
    continuesList &&
    !isListRestart &&
    headings.slice(index + 1).some((heading) => label.startsWith(heading.label))
  );
}
