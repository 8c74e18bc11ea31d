import type { Chapter } from '@contracts/chapter';

import { ROMAN_NUMERAL } from '@/epub/chapters/labels';

const DIVISION = 'chapter|book|part|volume|letter|canto|act|scene|stave|section';
const SMALL_NUMBER = 'one|two|three|four|five|six|seven|eight|nine';
const NUMBER =
  `\\d+|${ROMAN_NUMERAL}|(?:twen|thir|for|fif|six|seven|eigh|nine)ty(?:[- ](?:${SMALL_NUMBER}))?|` +
  `(?:thir|four|fif|six|seven|eigh|nine)teen|ten|eleven|twelve|${SMALL_NUMBER}`;
const UNNUMBERED_DIVISION = '(?:first |second )?(?:prologue|epilogue)';
const NUMBERING_PATTERN = new RegExp(
  `^(?:(?:${DIVISION}) (?:${NUMBER})|${UNNUMBERED_DIVISION})(?=$|[\\s.:,—–])`,
  'i',
);
export const TITLE_SEPARATOR = ' · ';
const MAX_LISTED_RANGE_COUNT = 3;

/**
 * The number of a chapter without the words of its title, which can spoil: the book's own
 * numbering ("Book Two · Chapter I") where the title has one, otherwise its ordinal.
 */
export function getChapterLabel(bodyChapters: Chapter[], chapterIndex: number): string {
  const ordinal = bodyChapters.findIndex(({ index }) => index === chapterIndex) + 1;
  const titleParts = bodyChapters[ordinal - 1]?.title.split(TITLE_SEPARATOR) ?? [''];
  const numberings = titleParts.map((part) => NUMBERING_PATTERN.exec(part)?.[0]);
  return numberings.every(Boolean) ? numberings.join(TITLE_SEPARATOR) : `Chapter ${ordinal}`;
}

interface ChapterRange {
  firstIndex: number;
  lastIndex: number;
  chapterCount: number;
}

function groupAdjacentChapters(bodyChapters: Chapter[], chapterIndexes: number[]): ChapterRange[] {
  const includedIndexes = new Set(chapterIndexes);
  const ranges: ChapterRange[] = [];
  let openRange: ChapterRange | null = null;
  for (const { index } of bodyChapters) {
    if (!includedIndexes.has(index)) {
      openRange = null;
    } else if (openRange) {
      openRange.lastIndex = index;
      openRange.chapterCount += 1;
    } else {
      openRange = { firstIndex: index, lastIndex: index, chapterCount: 1 };
      ranges.push(openRange);
    }
  }
  return ranges;
}

/** "Chapter II to Chapter V and Chapter IX". A long list ends with a count. */
export function formatChapterList(bodyChapters: Chapter[], chapterIndexes: number[]): string {
  const ranges = groupAdjacentChapters(bodyChapters, chapterIndexes);
  const items = ranges.slice(0, MAX_LISTED_RANGE_COUNT).flatMap((range) => {
    const firstLabel = getChapterLabel(bodyChapters, range.firstIndex);
    const lastLabel = getChapterLabel(bodyChapters, range.lastIndex);
    if (range.chapterCount === 1) return [firstLabel];
    return range.chapterCount === 2 ? [firstLabel, lastLabel] : [`${firstLabel} to ${lastLabel}`];
  });
  const unlistedCount = ranges
    .slice(MAX_LISTED_RANGE_COUNT)
    .reduce((count, range) => count + range.chapterCount, 0);
  if (unlistedCount > 0) items.push(`${unlistedCount} more`);

  const lastItem = items.pop() ?? '';
  return items.length === 0 ? lastItem : `${items.join(', ')} and ${lastItem}`;
}
