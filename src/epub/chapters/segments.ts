import type { ChapterKind } from '@contracts/chapter';
import { MAX_CHAPTER_TEXT_LENGTH } from '@contracts/limits';

import { type BookText, type LineRange, MIN_CHAPTER_WORD_COUNT } from './BookText';
import { isChapterLabel, isMatter, type LabelType } from './labels';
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
const WHOLE_BOOK_SHARE = 0.75;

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
  const segments = flattenSections(book, sections, null);
  markFlatParts(book, segments);
  return segments.filter((segment) => segment.start < segment.end);
}

function flattenSections(book: BookText, sections: Section[], parent: Segment | null): Segment[] {
  const areParts = sections.some((section) => section.labelType === 'part');
  const parentLabel = parent?.label ?? '';
  // Everything under a preface or the endnotes is matter, at any depth.
  const parentLabelType = isMatter(parent?.parentLabelType)
    ? parent.parentLabelType
    : (parent?.labelType ?? null);

  return sections.flatMap((section) => {
    const { start, end, label, labelType, children } = section;
    const segment = createSegment({ start, end, label, labelType, parentLabel, parentLabelType });
    if (children.length === 0) return segment;

    const isPart = (areParts && labelType === 'narrative') || holdsChapters(book, section);
    if (!isPart && book.countCharacters(section) <= MAX_CHAPTER_TEXT_LENGTH) return segment;

    segment.end = getOwnRange(section).end;
    segment.isPartHeading =
      label !== '' &&
      !isMatter(labelType) &&
      book.countWords(segment) < MAX_PART_HEADING_WORD_COUNT;
    // Generated tables of contents nest by heading level, which puts chapters under the book's
    // title or under "Contents".
    const isMisnested =
      isPart && (isMatter(labelType) || (labelType === null && isWholeBook(book, section)));
    return [segment, ...flattenSections(book, children, isMisnested ? null : segment)];
  });
}

/** Whether the children of `section` are chapters rather than subsections. */
function holdsChapters(book: BookText, section: Section): boolean {
  const { label, labelType, children } = section;
  if (children.some((child) => child.isFallback)) return !isChapterLabel(labelType);
  // Endnotes are often grouped under the labels of the chapters that they annotate.
  if (labelType === 'backMatter') return false;
  if (labelType === 'part' || label === '') return true;
  if (children.some((child) => isDeclaredChapter(book, section, child))) return true;
  if (isChapterLabel(labelType) || labelType === 'narrative') return false;
  if (isWholeBook(book, section)) return true;

  const ownWordCount = book.countWords(getOwnRange(section));
  if (labelType !== null || ownWordCount >= MIN_CHAPTER_WORD_COUNT) return false;
  const isGroupOfOne = children.length === 1 && ownWordCount === 0;
  return isGroupOfOne || children.every((child) => book.isDocumentStart(child.start));
}

function isDeclaredChapter(book: BookText, parent: Section, child: Section): boolean {
  if (child.labelType === 'chapter') return true;
  const { division } = book.getLine(child.start);
  if (division?.type === 'chapter' && division !== book.getLine(parent.start).division) return true;
  return child.labelType === 'part' && child.children.length > 0;
}

function isWholeBook(book: BookText, section: Section): boolean {
  return book.getShare(section) > WHOLE_BOOK_SHARE;
}

/** A flat table of contents lists a part as a short sibling before its chapters. */
function markFlatParts(book: BookText, segments: Segment[]): void {
  let partLabel = '';
  for (const [index, segment] of segments.entries()) {
    if (segment.isPartHeading) {
      partLabel = '';
    } else if (segment.labelType === 'part' || segment.labelType === 'narrative') {
      const nextLabelType = segments[index + 1]?.labelType;
      const maxWordCount =
        isChapterLabel(nextLabelType) && segment.labelType === 'part'
          ? MAX_PART_HEADING_WORD_COUNT
          : MIN_CHAPTER_WORD_COUNT;
      segment.isPartHeading = book.countWords(segment) < maxWordCount;
      partLabel = segment.isPartHeading ? segment.label : '';
    } else if (partLabel && segment.parentLabel === '') {
      segment.parentLabel = partLabel;
      segment.parentLabelType = 'part';
    }
  }
}
