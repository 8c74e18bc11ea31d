import type { ChapterKind } from '@contracts/chapter';

import type { SpineItem } from '../publication/readPackage';
import { type BookText, MAJORITY_SHARE, MIN_CHAPTER_WORD_COUNT } from './BookText';
import { findRepeatedValues } from './findRepeatedValues';
import {
  isChapterLabel,
  isExcerptLabel,
  isMatter,
  isNumberedTitle,
  isOpeningLabel,
} from './labels';
import type { Evidence } from './markDivisions';
import type { Segment } from './segments';

/** Position alone makes at most this much of a book front matter or back matter. */
const MAX_INFERRED_MATTER_SHARE = 0.15;
const MAX_UNLABELLED_OPENING_SHARE = 0.02;
/** A title page, a dedication or an advertisement has fewer words than this. */
const SHORT_PAGE_WORD_COUNT = 300;
const MATTER_FILE_NAME_PATTERN =
  /(?:^|[/_-])(?:cover|title_?(?:page)?|halftitle|copyright|dedication|epigraph|toc|contents|nav|colophon|about(?:_?(?:th|author)[a-z_]*)?|also_?by|ack(?:nowledg\w+)?)[\d_-]*\.\w+$/i;

/** Whether an unclassified segment at an edge of the book shows any sign of being matter. */
function resemblesMatter(book: BookText, segment: Segment, title: string): boolean {
  const wordCount = book.countWords(segment);
  const label = normaliseTitle(segment.label);
  if (book.getShare(segment) >= MAJORITY_SHARE) return false;
  if (book.isDocumentStart(segment.start) && isMatterDocument(book.getDocument(segment.start)))
    return true;
  if (label !== '')
    return normaliseTitle(title).startsWith(label) && wordCount < SHORT_PAGE_WORD_COUNT;
  return (
    segment.start === 0 &&
    (wordCount < MIN_CHAPTER_WORD_COUNT || book.getShare(segment) < MAX_UNLABELLED_OPENING_SHARE)
  );
}

export function isMatterDocument({ path, isLinear }: SpineItem): boolean {
  return !isLinear || MATTER_FILE_NAME_PATTERN.test(path);
}

function normaliseTitle(title: string): string {
  return title.toLowerCase().replace(/[\s.,;:'’-]+/g, '');
}

function isNumbered({ label, labelType }: Pick<Segment, 'label' | 'labelType'>): boolean {
  return isChapterLabel(labelType) || labelType === 'part' || isNumberedTitle(label);
}

/** Returns the index of the first body segment. */
export function findBodyStart(
  book: BookText,
  segments: Segment[],
  declaredKinds: (ChapterKind | null)[],
  evidence: Evidence,
): number {
  const opening = listEdgeIndexes(book, segments, declaredKinds, [...segments.keys()]);
  const landmarkIndex = segments.findIndex((segment) => segment.start === evidence.bodyLandmark);
  const landmarkSegment = segments[landmarkIndex];
  const isChapter = (index: number) =>
    isChapterLike(segments[index] as Segment, declaredKinds[index]);
  const isLong = (index: number) =>
    book.countWords(segments[index] as Segment) >= MIN_CHAPTER_WORD_COUNT;

  // Tools often point the landmark at the cover or the title page, or past a prologue.
  const isLandmarkTrusted =
    landmarkSegment !== undefined &&
    opening.includes(landmarkIndex) &&
    (isChapter(landmarkIndex) ||
      (!declaredKinds[landmarkIndex] && book.countWords(landmarkSegment) >= SHORT_PAGE_WORD_COUNT));
  if (isLandmarkTrusted) {
    const prologueIndex = segments.findIndex((segment) => segment.labelType === 'narrative');
    return prologueIndex < 0 ? landmarkIndex : Math.min(prologueIndex, landmarkIndex);
  }

  // In a book of numbered chapters, whatever precedes the first one is preliminary.
  const numberedParentLabels = new Set(
    segments.filter(isNumbered).map(({ parentLabel }) => parentLabel),
  );
  const opensTitledChapters = ({ label, labelType, isPartHeading }: Segment) =>
    labelType === 'part' && isPartHeading && !numberedParentLabels.has(label);
  let firstChapterIndex = opening.find(
    (index) =>
      isChapter(index) && (isLong(index) || opensTitledChapters(segments[index] as Segment)),
  );
  if (firstChapterIndex !== undefined && isNumberedBook(book, segments)) {
    while (firstChapterIndex > 0 && isChapter(firstChapterIndex - 1)) firstChapterIndex--;
    return firstChapterIndex;
  }

  let bodyStart = 0;
  for (const index of opening) {
    const segment = segments[index] as Segment;
    if (index === firstChapterIndex) break;
    // A page that shows no sign of its own is front matter when it is short and front matter follows.
    const skippedWordCount = book.countWords({
      start: segments[bodyStart]?.start ?? 0,
      end: segment.start,
    });
    const isFrontMatter =
      index === bodyStart
        ? isMatter(declaredKinds[index]) ||
          (!isChapter(index) && resemblesMatter(book, segment, evidence.title))
        : declaredKinds[index] === 'frontMatter' && skippedWordCount < SHORT_PAGE_WORD_COUNT;
    if (isFrontMatter) bodyStart = index + 1;
  }
  return bodyStart;
}

/** Returns the index after the last body segment. */
export function findBodyEnd(
  book: BookText,
  segments: Segment[],
  declaredKinds: (ChapterKind | null)[],
  bodyStart: number,
): number {
  const indexesFromEnd = [...segments.keys()].slice(bodyStart + 1).reverse();
  const ending = listEdgeIndexes(book, segments, declaredKinds, indexesFromEnd);
  // A label that repeats, as "Notes" does after every essay, does not show where the body ends.
  const repeatedLabels = findRepeatedValues(
    segments
      .slice(bodyStart)
      .map(({ label }) => label)
      .filter(Boolean),
  );
  let bodyEnd = segments.length;
  let nextChapter: Segment | null = null;
  for (const index of ending) {
    const segment = segments[index] as Segment;
    const declaredKind = declaredKinds[index];
    if (isChapterLike(segment, declaredKind)) {
      nextChapter = segment;
      continue;
    }
    const isExcerpt = isExcerptLabel(segment.label);
    // Numbering that restarts after back matter belongs to endnotes or to a sample of another book.
    const closesBody: boolean = nextChapter
      ? (declaredKind === 'backMatter' || isExcerpt) && isOpeningLabel(nextChapter.label)
      : isMatter(declaredKind);
    const adjoinsBackMatter =
      index === bodyEnd - 1 &&
      (isMatter(declaredKind) || isExcerpt || resemblesMatter(book, segment, ''));
    if (adjoinsBackMatter || (closesBody && !repeatedLabels.has(segment.label))) {
      bodyEnd = index;
      nextChapter = null;
    }
  }
  return bodyEnd;
}

/** Returns the prefix of `indexes` that is near enough to an end of the book to be its boundary. */
function listEdgeIndexes(
  book: BookText,
  segments: Segment[],
  declaredKinds: (ChapterKind | null)[],
  indexes: number[],
): number[] {
  const maxWordCount = Math.max(
    book.countWords(book.wholeRange) * MAX_INFERRED_MATTER_SHARE,
    MIN_CHAPTER_WORD_COUNT,
  );
  let wordCount = 0;
  const lastIndex = indexes.findIndex((index) => {
    if (!isMatter(declaredKinds[index])) wordCount += book.countWords(segments[index] as Segment);
    return wordCount > maxWordCount;
  });
  return lastIndex < 0 ? indexes : indexes.slice(0, lastIndex + 1);
}

function isChapterLike(segment: Segment, declaredKind: ChapterKind | null | undefined): boolean {
  return declaredKind ? declaredKind === 'body' : isNumbered(segment);
}

function isNumberedBook(book: BookText, segments: Segment[]): boolean {
  const numberedSegments = segments.filter(
    (segment) =>
      isNumbered(segment) ||
      isNumbered({ label: segment.parentLabel, labelType: segment.parentLabelType }),
  );
  return (
    numberedSegments.reduce((share, segment) => share + book.getShare(segment), 0) > MAJORITY_SHARE
  );
}
