import { MAX_CHAPTER_TEXT_LENGTH } from '@contracts/limits';

import { type BookText, MIN_CHAPTER_WORD_COUNT } from './BookText';
import { isInsideBoilerplate } from './markDivisions';
import type { Segment } from './segments';

/** A longer chapter would be slow to open and to paginate. */
const MAX_UNDIVIDED_CHARACTER_COUNT = 200_000;
/** A piece ends at the next paragraph, and should still be summarised whole. */
const MAX_PIECE_CHARACTER_COUNT = MAX_CHAPTER_TEXT_LENGTH * 0.9;

export interface ChapterSegment extends Segment {
  /** The line whose label names the chapter. A merged part heading can precede it. */
  labelStart: number;
  /** From 1 in a chapter that is divided by size alone, and otherwise null. */
  pieceNumber: number | null;
}

/** Merges part headings and short segments forwards. Matter never merges with the body. */
export function mergeShortSegments(book: BookText, segments: Segment[]): ChapterSegment[] {
  // A part heading goes with what follows it, even when that is the part's own preface.
  for (let index = segments.length - 2; index >= 0; index--) {
    const [segment, next] = [segments[index], segments[index + 1]] as [Segment, Segment];
    if (segment.isPartHeading && segment.kind === 'body' && next.kind !== 'backMatter')
      segment.kind = next.kind;
  }

  const groups: Segment[][] = [];
  const isShort = (group: Segment[]) => book.countWords(getRange(group)) < MIN_CHAPTER_WORD_COUNT;
  const canMerge = (first: Segment[], second: Segment[]) =>
    (first[0]?.kind === 'body') === (second[0]?.kind === 'body');
  for (const segment of segments) {
    const group = groups.at(-1);
    const isOpen =
      group &&
      (isShort(group) || group.at(-1)?.isPartHeading || isInsideBoilerplate(book, segment.start));
    if (isOpen && canMerge(group, [segment])) group.push(segment);
    else groups.push([segment]);
  }

  // A group that is still short had nothing after it to merge into.
  const mergedGroups: Segment[][] = [];
  for (const group of groups) {
    const previous = mergedGroups.at(-1);
    if (previous && isShort(group) && canMerge(previous, group))
      mergedGroups[mergedGroups.length - 1] = previous.concat(group);
    else mergedGroups.push(group);
  }
  return mergedGroups.map((group) => {
    const mainSegment = findMainSegment(book, group);
    return { ...mainSegment, ...getRange(group), labelStart: mainSegment.start, pieceNumber: null };
  });
}

function getRange(group: Segment[]) {
  return { start: group[0]?.start ?? 0, end: group.at(-1)?.end ?? 0 };
}

/** The segment that names a merged chapter: its chapter heading, or else its longest named part. */
function findMainSegment(book: BookText, group: Segment[]): Segment {
  const longest = findLongest(book, group);
  const chapterHeading = group.findLast(
    ({ labelType, start }) =>
      (labelType === 'chapter' || labelType === 'narrative') && start <= longest.start,
  );
  if (chapterHeading && (longest.labelType === null || longest === chapterHeading))
    return chapterHeading;

  const labelledSegments = group.filter((segment) => segment.label !== '');
  const namedSegments = labelledSegments.filter((segment) => !segment.isPartHeading);
  return findLongest(
    book,
    [namedSegments, labelledSegments].find((list) => list.length > 0) ?? group,
  );
}

function findLongest(book: BookText, segments: Segment[]): Segment {
  return segments.reduce((longest, segment) =>
    book.countWords(segment) > book.countWords(longest) ? segment : longest,
  );
}

/** Divides a very long chapter that has no structure into equal pieces, between paragraphs. */
export function divideBySize(book: BookText, chapter: ChapterSegment): ChapterSegment[] {
  const characterCount = book.countCharacters(chapter);
  if (characterCount <= MAX_UNDIVIDED_CHARACTER_COUNT) return [chapter];

  const pieceLength = characterCount / Math.ceil(characterCount / MAX_PIECE_CHARACTER_COUNT);
  const starts = [chapter.start];
  for (let end = chapter.start + 1; end < chapter.end; end++) {
    if (
      book.countCharacters({ start: chapter.start, end }) >= pieceLength * starts.length &&
      book.countWords({ start: end, end: chapter.end }) >= MIN_CHAPTER_WORD_COUNT
    )
      starts.push(end);
  }
  if (starts.length === 1) return [chapter];
  return starts.map((start, index) => ({
    ...chapter,
    start,
    end: starts[index + 1] ?? chapter.end,
    pieceNumber: index + 1,
  }));
}
