import type { ChapterKind } from '@contracts/chapter';

import type { SpineItem } from '../publication/readPackage';
import { type BookText, MIN_CHAPTER_WORD_COUNT } from './BookText';
import { isMatter, isNumberedTitle } from './labels';
import { BOILERPLATE_TYPE } from './markDivisions';
import type { Division } from './scanContext';
import type { Segment } from './segments';

export interface Evidence {
  title: string;
  landmarkDivisions: Map<number, Division>;
  /** The line at which the book says that its body starts. */
  bodyLandmark: number | null;
}

/** Position alone makes at most this much of a book front matter or back matter. */
const MAX_INFERRED_MATTER_SHARE = 0.15;
/** A title page, a dedication or an advertisement has fewer words than this. */
const SHORT_PAGE_WORD_COUNT = 300;
const MATTER_FILE_NAME_PATTERN =
  /(?:^|[/_-])(?:cover|title_?(?:page)?|halftitle|copyright|dedication|epigraph|toc|contents|nav|colophon|about\w*|also_?by|ack\w*)[\d_-]*\.\w+$/i;

/** Sets the `kind` of each segment from what it declares, and otherwise from its position. */
export function classifySegments(book: BookText, segments: Segment[], evidence: Evidence): void {
  const declaredKinds = segments.map((segment) => findDeclaredKind(book, segment, evidence));
  const bodyStart = findBodyStart(book, segments, declaredKinds, evidence);
  const bodyEnd = findBodyEnd(book, segments, declaredKinds, bodyStart);

  segments.forEach((segment, index) => {
    if (index < bodyStart) segment.kind = 'frontMatter';
    else if (index >= bodyEnd) segment.kind = 'backMatter';
    else segment.kind = declaredKinds[index] ?? 'body';
  });
  if (!segments.some((segment) => segment.kind === 'body')) {
    for (const segment of segments) segment.kind = 'body';
  }
}

function findDeclaredKind(
  book: BookText,
  segment: Segment,
  evidence: Evidence,
): ChapterKind | null {
  const { start, labelType, parentLabelType } = segment;
  const { division } = book.getLine(start);
  if (division?.type === BOILERPLATE_TYPE) return division.kind;
  if (labelType === 'narrative' && !isMatter(parentLabelType)) return 'body';
  // Tools mark a whole book as bodymatter, preface included, so a label outranks that type.
  if (
    division &&
    division.type !== 'bodymatter' &&
    !(division.type === 'chapter' && isMatter(labelType))
  ) {
    return division.kind;
  }
  if (isMatter(labelType)) return labelType;
  if (isMatter(parentLabelType)) return parentLabelType;
  if (labelType !== null) return 'body';
  return (
    evidence.landmarkDivisions.get(start)?.kind ??
    (isContentsPage(book, segment) ? 'frontMatter' : null)
  );
}

function isContentsPage(book: BookText, { start, end }: Segment): boolean {
  if (!book.lines[end - 1]?.isLink && !book.lines[Math.floor((start + end) / 2)]?.isLink)
    return false;
  const linkCount = book.lines
    .slice(start, end)
    .filter((line) => line.isLink && line.text !== '').length;
  return linkCount >= 3 && linkCount > (end - start) * 0.7;
}

/** Whether an unclassified segment at an edge of the book shows any sign of being matter. */
function resemblesMatter(
  book: BookText,
  segment: Segment,
  { title }: Pick<Evidence, 'title'>,
): boolean {
  if (book.isDocumentStart(segment.start) && isMatterDocument(book.getDocument(segment.start))) {
    return book.getShare(segment) < 0.5;
  }
  const wordCount = book.countWords(segment);
  const label = normaliseTitle(segment.label);
  const isBookTitle = label !== '' && normaliseTitle(title).startsWith(label);
  if (isBookTitle) return wordCount < SHORT_PAGE_WORD_COUNT && book.getShare(segment) < 0.5;
  return (
    segment.start === 0 &&
    label === '' &&
    (wordCount < MIN_CHAPTER_WORD_COUNT || book.getShare(segment) < 0.02)
  );
}

export function isMatterDocument({ path, isLinear }: SpineItem): boolean {
  return !isLinear || MATTER_FILE_NAME_PATTERN.test(path);
}

function normaliseTitle(title: string): string {
  return title.toLowerCase().replace(/[\s.,;:'’-]+/g, '');
}

function isNumbered({ label, labelType }: Segment): boolean {
  return (
    labelType === 'chapter' ||
    labelType === 'ordinal' ||
    labelType === 'part' ||
    isNumberedTitle(label)
  );
}

function findBodyStart(
  book: BookText,
  segments: Segment[],
  declaredKinds: (ChapterKind | null)[],
  evidence: Evidence,
): number {
  const bookWordCount = book.countWords(book.wholeRange);
  const numberedWordCount = segments
    .filter(isNumbered)
    .reduce((sum, segment) => sum + book.countWords(segment), 0);
  const isNumberedBook = numberedWordCount > bookWordCount / 2;
  const maxInferredWordCount = bookWordCount * MAX_INFERRED_MATTER_SHARE;

  let bodyStart = 0;
  let inferredWordCount = 0;
  for (const [index, segment] of segments.entries()) {
    const declaredKind = declaredKinds[index];
    if (segment.start === evidence.bodyLandmark) bodyStart = index;
    if (declaredKind === 'body' || (!declaredKind && isNumbered(segment))) {
      // What precedes the first numbered chapter without a label of its own is preliminary.
      return isNumberedBook &&
        !(segment.start > (evidence.bodyLandmark ?? Infinity) && isTrustedLandmark())
        ? index
        : bodyStart;
    }
    if (declaredKind || (index === bodyStart && resemblesMatter(book, segment, evidence))) {
      if (index === bodyStart || inferredWordCount < SHORT_PAGE_WORD_COUNT) bodyStart = index + 1;
      continue;
    }
    inferredWordCount += book.countWords(segment);
    if (inferredWordCount > Math.max(maxInferredWordCount, MIN_CHAPTER_WORD_COUNT)) break;
  }
  return bodyStart;

  /** Tools often point the landmark at the cover or the title page. */
  function isTrustedLandmark(): boolean {
    const segment = segments[bodyStart];
    return (
      segment?.start === evidence.bodyLandmark && book.countWords(segment) >= SHORT_PAGE_WORD_COUNT
    );
  }
}

function findBodyEnd(
  book: BookText,
  segments: Segment[],
  declaredKinds: (ChapterKind | null)[],
  bodyStart: number,
): number {
  const maxInferredWordCount = book.countWords(book.wholeRange) * MAX_INFERRED_MATTER_SHARE;
  let bodyEnd = segments.length;
  let inferredWordCount = 0;
  for (let index = segments.length - 1; index > bodyStart; index--) {
    const segment = segments[index] as Segment;
    const declaredKind = declaredKinds[index];
    if (declaredKind === 'body' || (!declaredKind && isNumbered(segment))) break;
    if (declaredKind || (index === bodyEnd - 1 && resemblesMatter(book, segment, { title: '' }))) {
      bodyEnd = index;
      continue;
    }
    inferredWordCount += book.countWords(segment);
    if (inferredWordCount > maxInferredWordCount) break;
  }
  return bodyEnd;
}
