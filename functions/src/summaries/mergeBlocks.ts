import * as logger from 'firebase-functions/logger';
import pLimit from 'p-limit';
import { z } from 'zod';

import { runBookTransaction, type BookContext } from '../ai/bookTransaction';
import { generateGrounded, groundedOutputSchema } from '../ai/generateGrounded';
import {
  createChapterPassage,
  formatPassages,
  type ChapterText,
  type Passage,
} from '../ai/passages';
import { computeHash } from '../computeHash';
import { getUserReference } from '../firestore/database';
import { ApiError } from '../http/ApiError';
import blockInstructions from '../prompts/block.md';
import { createExcerpt } from './createExcerpt';
import {
  createBlockPassage,
  MAX_BLOCK_SUMMARY_LENGTH,
  MAX_BRIEF_SUMMARY_LENGTH,
  MAX_STORY_BLOCK_COUNT,
  planBlockGroups,
  type Block,
} from './planBlocks';

const blockTextSchema = z.object({
  summary: z.string().trim().min(1),
  briefSummary: z.string().trim().min(1),
});
const outputSchema = blockTextSchema.extend(groundedOutputSchema.shape);

async function getBlockText(data: string, context: BookContext) {
  const { userId, bookId } = context;
  const reference = getUserReference(userId)
    .collection('summaryBlocks')
    .doc(computeHash(bookId + data));
  const stored = await reference.get();
  if (stored.exists) return blockTextSchema.parse(stored.data());

  const { output } = await generateGrounded(
    {
      instructions: [blockInstructions],
      data,
      schema: outputSchema,
      getProse: ({ summary, briefSummary }) => `${summary}\n${briefSummary}`,
      isTooLong: ({ summary, briefSummary }) =>
        summary.length > MAX_BLOCK_SUMMARY_LENGTH || briefSummary.length > MAX_BRIEF_SUMMARY_LENGTH,
    },
    context,
  );
  const blockText = { summary: output.summary, briefSummary: output.briefSummary };
  await runBookTransaction(context, (transaction) => {
    transaction.set(reference, { bookId, ...blockText });
  });
  return blockText;
}

/**
 * A reader cannot regenerate a block, so one that the model cannot write is replaced by sentences
 * of its passages. That excerpt is not stored, and the next Story so far tries the merge again.
 */
async function mergePassages(passages: Passage[], context: BookContext): Promise<Block> {
  const blockText = await getBlockText(formatPassages(passages), context).catch(
    (error: unknown) => {
      if (!(error instanceof ApiError) || error.code !== 'generationFailed') throw error;
      logger.warn(`An excerpt replaces a block: ${error.message}`);
      return {
        summary: createExcerpt(passages, MAX_BLOCK_SUMMARY_LENGTH),
        briefSummary: createExcerpt(passages, MAX_BRIEF_SUMMARY_LENGTH),
      };
    },
  );
  return {
    firstIndex: Math.min(...passages.map(({ firstIndex }) => firstIndex)),
    lastIndex: Math.max(...passages.map(({ lastIndex }) => lastIndex)),
    ...blockText,
  };
}

/** Waits for every merge before it reports a failure, so that a retry finds the finished ones. */
async function mergeConcurrently(passageLists: Passage[][], context: BookContext) {
  const limit = pLimit(MAX_STORY_BLOCK_COUNT);
  const merges = passageLists.map((passages) => limit(mergePassages, passages, context));
  await Promise.allSettled(merges);
  return Promise.all(merges);
}

/** Returns at most `MAX_STORY_BLOCK_COUNT` blocks. Each is cached by a hash of its input. */
export async function mergeBlocks(
  blockChapters: ChapterText[][],
  context: BookContext,
): Promise<Block[]> {
  const chapterPassages = blockChapters.map((chapters) => chapters.map(createChapterPassage));
  let blocks = await mergeConcurrently(chapterPassages, context);

  while (blocks.length > MAX_STORY_BLOCK_COUNT) {
    const { groups, remainingBlocks } = planBlockGroups(blocks);
    const groupPassages = groups.map((group) =>
      group.map((block) => createBlockPassage(block, block.summary)),
    );
    blocks = [...(await mergeConcurrently(groupPassages, context)), ...remainingBlocks];
  }
  return blocks;
}
