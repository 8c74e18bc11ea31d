import type { ChapterText } from '../ai/passages';

export interface ChapterCast extends ChapterText {
  characterNames: string[];
}

/** The `chapterIndex` values in which each name appears, in reading order. */
export type Appearances = Map<string, number[]>;

const MAX_PROMPT_NAME_COUNT = 60;
const SUMMARY_BUDGET = 48_000;
/** An upper bound for the tags around one chapter. */
const TAG_LENGTH = 30;
/** First and latest appearances, then ever finer points between them. */
const SAMPLE_FRACTIONS = [0, 1, 1 / 2, 3 / 4, 1 / 4, 7 / 8, 5 / 8, 3 / 8, 1 / 8];

/** The most frequent names of `chapters`, most frequent first. */
export function collectAppearances(chapters: ChapterCast[]): Appearances {
  const appearances: Appearances = new Map();
  for (const { chapterIndex, characterNames } of chapters) {
    for (const name of new Set(characterNames)) {
      const chapterIndexes = appearances.get(name) ?? [];
      chapterIndexes.push(chapterIndex);
      appearances.set(name, chapterIndexes);
    }
  }
  const entries = [...appearances].sort(([, first], [, second]) => second.length - first.length);
  return new Map(entries.slice(0, MAX_PROMPT_NAME_COUNT));
}

/** All of `chapters` if they fit the budget, or else a sample that spans each name's appearances. */
export function sampleChapters(chapters: ChapterCast[], appearances: Appearances): ChapterCast[] {
  const sampledIndexes = SAMPLE_FRACTIONS.flatMap((fraction) =>
    [...appearances.values()].flatMap(
      (indexes) => indexes[Math.round(fraction * (indexes.length - 1))] ?? [],
    ),
  );
  const newestFirstIndexes = chapters.map(({ chapterIndex }) => chapterIndex).reverse();
  const lengthByIndex = new Map(
    chapters.map(({ chapterIndex, body }) => [chapterIndex, body.length + TAG_LENGTH]),
  );

  const selectedIndexes = new Set<number>();
  let remainingLength = SUMMARY_BUDGET;
  for (const chapterIndex of new Set([...sampledIndexes, ...newestFirstIndexes])) {
    remainingLength -= lengthByIndex.get(chapterIndex) ?? 0;
    if (remainingLength < 0) break;
    selectedIndexes.add(chapterIndex);
  }
  return chapters.filter(({ chapterIndex }) => selectedIndexes.has(chapterIndex));
}
