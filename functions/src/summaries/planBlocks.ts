import {
  createChapterPassage,
  formatPassages,
  type ChapterText,
  type Passage,
} from '../ai/passages';

const BLOCK_CHAPTER_COUNT = 20;
const MIN_RECENT_CHAPTER_COUNT = 5;
/** Enough for 384 chapters. Beyond that, blocks are merged again in groups. */
export const MAX_STORY_BLOCK_COUNT = 18;
const BLOCK_GROUP_SIZE = 10;
/** Leaves room for the instructions and a correction within a prompt of 40,000 characters. */
const STORY_DATA_BUDGET = 33_000;

export const MAX_BLOCK_SUMMARY_LENGTH = 2_200;
export const MAX_BRIEF_SUMMARY_LENGTH = 560;

export interface Block {
  firstIndex: number;
  lastIndex: number;
  summary: string;
  briefSummary: string;
}

/**
 * Splits `chapters`, in reading order, into completed blocks and the latest 5 to 24 chapters. A
 * block is a range of 20 indexes, so skipping or adding one chapter changes one block only.
 */
export function planBlocks(chapters: ChapterText[]) {
  const firstChapter = chapters[0];
  const oldestRecentChapter = chapters.at(-MIN_RECENT_CHAPTER_COUNT);
  const needsBlocks = chapters.length >= BLOCK_CHAPTER_COUNT + MIN_RECENT_CHAPTER_COUNT;
  if (!needsBlocks || !firstChapter || !oldestRecentChapter) {
    return { blockChapters: [], recentChapters: chapters };
  }

  const getBlockIndex = ({ chapterIndex }: ChapterText) =>
    Math.floor((chapterIndex - firstChapter.chapterIndex) / BLOCK_CHAPTER_COUNT);
  const chaptersByBlockIndex = new Map<number, ChapterText[]>();
  const recentChapters: ChapterText[] = [];
  for (const chapter of chapters) {
    const blockIndex = getBlockIndex(chapter);
    if (blockIndex >= getBlockIndex(oldestRecentChapter)) recentChapters.push(chapter);
    else
      chaptersByBlockIndex.set(blockIndex, [
        ...(chaptersByBlockIndex.get(blockIndex) ?? []),
        chapter,
      ]);
  }
  return { blockChapters: [...chaptersByBlockIndex.values()], recentChapters };
}

/** Groups count from the start of the book, so a completed group keeps its cache key. */
export function planBlockGroups(blocks: Block[]) {
  const groupCount = Math.floor(blocks.length / BLOCK_GROUP_SIZE);
  return {
    groups: Array.from({ length: groupCount }, (_, groupIndex) =>
      blocks.slice(groupIndex * BLOCK_GROUP_SIZE, (groupIndex + 1) * BLOCK_GROUP_SIZE),
    ),
    remainingBlocks: blocks.slice(groupCount * BLOCK_GROUP_SIZE),
  };
}

export function createBlockPassage({ firstIndex, lastIndex }: Block, text: string): Passage {
  return { tagName: 'earlier_chapters', firstIndex, lastIndex, text };
}

/** The newest blocks appear in full as far as the budget allows, and older ones in brief. */
export function formatStoryData(blocks: Block[], recentChapters: ChapterText[]): string {
  const chapterPassages = recentChapters.map((chapter): Passage => ({
    ...createChapterPassage(chapter),
    tagName: chapter === recentChapters.at(-1) ? 'latest_chapter' : 'chapter',
  }));

  for (let briefCount = 0; ; briefCount += 1) {
    const blockPassages = blocks.map((block, blockIndex) =>
      createBlockPassage(block, blockIndex < briefCount ? block.briefSummary : block.summary),
    );
    const data = formatPassages([...blockPassages, ...chapterPassages]);
    if (data.length <= STORY_DATA_BUDGET || briefCount === blocks.length) return data;
  }
}
