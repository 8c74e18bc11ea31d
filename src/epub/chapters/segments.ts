import type { ChapterKind } from '@contracts/chapter';
import { MAX_CHAPTER_TEXT_LENGTH } from '@contracts/limits';

import { type BookText, type LineRange, MIN_CHAPTER_WORD_COUNT } from './BookText';
import { isMatter, type LabelType } from './labels';
import { getOwnRange, type Section } from './sections';

/** A candidate chapter. The segments of a book are contiguous and cover every line. */
export interface Segment extends LineRange {
  label: string;
  labelType: LabelType | null;
  /** The label of the part, or of the oversized chapter, that holds the segment. */
  parentLabel: string;
  parentLabelType: LabelType | null;
  isPartHeading: boolean;
  kind: ChapterKind;
}

/** A part's page can hold an epigraph or an argument besides its heading. */
const MAX_PART_HEADING_WORD_COUNT = 200;
const WHOLE_BOOK_SHARE = 0.5;

export function createSegment(fields: LineRange & Partial<Segment>): Segment {
  return {
    label: '',
    labelType: null,
    parentLabel: '',
    parentLabelType: null,
    isPartHeading: false,
    kind: 'body',
    ...fields,
  };
}

/** Flattens `sections`. A subsection stays in its chapter, and a part's chapters stand alone. */
export function convertSectionsToSegments(book: BookText, sections: Section[]): Segment[] {
  const segments = sections.flatMap((section) => flattenSection(book, section, null));

  // A flat table of contents lists a part as a short sibling before its chapters.
  let part: Segment | null = null;
  segments.forEach((segment, index) => {
    const nextLabelType = segments[index + 1]?.labelType;
    const isFlatPart =
      segment.labelType === 'part' &&
      nextLabelType !== 'part' &&
      book.countWords(segment) <
        (nextLabelType ? MAX_PART_HEADING_WORD_COUNT : MIN_CHAPTER_WORD_COUNT);
    if (isFlatPart && !segment.isPartHeading) {
      segment.isPartHeading = true;
      part = segment;
    } else if (segment.labelType === 'part' || segment.isPartHeading) {
      part = null;
    } else if (part && segment.parentLabelType !== 'part') {
      segment.parentLabel = part.label;
      segment.parentLabelType = 'part';
    }
  });
  return segments.filter((segment) => segment.start < segment.end);
}

function flattenSection(book: BookText, section: Section, parent: Segment | null): Segment[] {
  const { start, end, label, labelType, children } = section;
  const segment = createSegment({
    start,
    end,
    label,
    labelType,
    parentLabel: parent?.label ?? '',
    parentLabelType: isMatter(parent?.parentLabelType)
      ? parent.parentLabelType
      : (parent?.labelType ?? null),
  });
  if (children.length === 0) return [segment];

  const isContainer = holdsChapters(book, section);
  if (!isContainer && book.countCharacters(section) <= MAX_CHAPTER_TEXT_LENGTH) return [segment];

  // Generated tables of contents nest by heading level, which can put chapters under "Contents".
  const isMisnested = isContainer && isMatter(labelType);
  segment.end = getOwnRange(section).end;
  segment.isPartHeading =
    label !== '' && !isMatter(labelType) && book.countWords(segment) < MAX_PART_HEADING_WORD_COUNT;
  return [
    segment,
    ...children.flatMap((child) => flattenSection(book, child, isMisnested ? null : segment)),
  ];
}

/** Whether the children of `section` are chapters rather than subsections. */
function holdsChapters(book: BookText, section: Section): boolean {
  const { labelType, children } = section;
  if (children.some((child) => child.isFallback)) return labelType !== 'chapter';
  // Endnotes are often grouped under the labels of the chapters that they annotate.
  if (labelType === 'backMatter') return false;
  if (labelType === 'part' || section.label === '') return true;
  if (children.some((child) => isDeclaredChapter(book, section, child))) return true;
  if (labelType !== null && labelType !== 'frontMatter') return false;

  const isOnlyHeading = book.countWords(getOwnRange(section)) < MIN_CHAPTER_WORD_COUNT;
  const startsDocuments = children.every((child) => book.isDocumentStart(child.start));
  const isWholeBook =
    book.getShare(section) > WHOLE_BOOK_SHARE &&
    book.getShare({ start: section.end, end: book.lines.length }) < 0.2 &&
    book.getShare({ start: 0, end: section.start }) < 0.2;
  return isWholeBook || (labelType === null && isOnlyHeading && startsDocuments);
}

function isDeclaredChapter(book: BookText, parent: Section, child: Section): boolean {
  if (child.labelType === 'chapter' || child.labelType === 'part')
    return parent.labelType !== 'chapter' || child.labelType === 'chapter';
  const { division } = book.getLine(child.start);
  return division?.type === 'chapter' && division !== book.getLine(parent.start).division;
}
