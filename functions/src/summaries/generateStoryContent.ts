import { z } from 'zod';

import { bookKindSchema, type StorySoFar } from '@contracts/summary';

import type { BookContext } from '../ai/bookTransaction';
import { generateGrounded, groundedOutputSchema } from '../ai/generateGrounded';
import type { ChapterText } from '../ai/passages';
import {
  createLenientEnumSchema,
  markdownListSchema,
  markdownSchema,
  plainTextSchema,
} from '../llm/lenientSchemas';
import storyInstructions from '../prompts/storySoFar.md';
import { mergeBlocks } from './mergeBlocks';
import { formatStoryData, planBlocks } from './planBlocks';

const WORD_LIMIT = 450;

const partSchema = z.object({
  heading: plainTextSchema.max(60),
  body: markdownSchema.min(1),
});
const outputSchema = z.object({
  bookKind: createLenientEnumSchema(bookKindSchema),
  story: partSchema,
  whereYouLeftOff: partSchema,
  // Empty when the chapters leave nothing open.
  openThreads: partSchema.extend({ body: markdownListSchema }),
  ...groundedOutputSchema.shape,
});

type Parts = StorySoFar['parts'];

function listParts({ story, whereYouLeftOff, openThreads }: Parts) {
  return [story, whereYouLeftOff, openThreads];
}

function formatMarkdown(parts: Parts): string {
  return listParts(parts)
    .map(({ heading, body }) => `## ${heading}\n\n${body}`)
    .join('\n\n');
}

/** A heading can be in title case, so each of its words is checked as the start of a sentence. */
function formatProse(parts: Parts): string {
  return listParts(parts)
    .flatMap(({ heading, body }) => [...heading.split(' '), body])
    .join('\n');
}

/** `Intl.Segmenter` also finds the words of scripts that have no spaces. */
function countWords(text: string): number {
  const segments = new Intl.Segmenter(undefined, { granularity: 'word' }).segment(text);
  return [...segments].filter(({ isWordLike }) => isWordLike).length;
}

/** Writes Story so far from `chapters`, which are in reading order. */
export async function generateStoryContent(
  chapters: ChapterText[],
  extraInstructions: string[],
  context: BookContext,
) {
  const { blockChapters, recentChapters } = planBlocks(chapters);
  const blocks = await mergeBlocks(blockChapters, context);
  const { output, model } = await generateGrounded(
    {
      instructions: [storyInstructions, ...extraInstructions],
      data: formatStoryData(blocks, recentChapters),
      schema: outputSchema,
      getProse: formatProse,
      isTooLong: (parts) => countWords(formatMarkdown(parts)) >= WORD_LIMIT,
    },
    context,
  );
  const { bookKind, language, story, whereYouLeftOff, openThreads } = output;
  const parts = { story, whereYouLeftOff, openThreads };
  return { body: formatMarkdown(parts), parts, bookKind, language, model };
}
