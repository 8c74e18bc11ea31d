import { z } from 'zod';

import type { SummariseChapterRequest, SummariseChapterResponse } from '@contracts/aiRequests';
import { MAX_CHAPTER_CHARACTER_COUNT, MAX_CHAPTER_SUMMARY_LENGTH } from '@contracts/limits';
import {
  chapterSummarySchema,
  getChapterSummaryId,
  intensitySchema,
  toneSchema,
  type ChapterSummary,
} from '@contracts/summary';

import { assertWithinUptoChapter } from '../ai/assertWithinUptoChapter';
import { generateGrounded, groundedOutputSchema } from '../ai/generateGrounded';
import { runWithLease } from '../ai/runWithLease';
import { getNextTimestamp, loadResult, storeResult } from '../ai/storedResults';
import type { RequestContext } from '../http/RequestContext';
import { formatData } from '../llm/formatData';
import {
  createLenientEnumSchema,
  createLenientIntegerSchema,
  createLenientListSchema,
  markdownSchema,
  personNameSchema,
} from '../llm/lenientSchemas';
import chapterInstructions from '../prompts/chapter.md';
import { incrementCounter, keepCounter } from './regeneration';
import { createRegenerationInstructions, createSummaryResponse } from './summaryVersion';

const outputSchema = z.object({
  summary: markdownSchema.min(1),
  tone: createLenientEnumSchema(toneSchema),
  intensity: createLenientIntegerSchema(intensitySchema),
  characterNames: createLenientListSchema(personNameSchema),
  ...groundedOutputSchema.shape,
});

async function generateContent(text: string, extraInstructions: string[], context: RequestContext) {
  const { output, model } = await generateGrounded(
    {
      instructions: [chapterInstructions, ...extraInstructions],
      data: formatData('chapter_text', text),
      schema: outputSchema,
      getProse: ({ summary }) => summary,
      getListedNames: ({ characterNames }) => characterNames,
      isTooLong: ({ summary }) => summary.length > MAX_CHAPTER_SUMMARY_LENGTH,
    },
    context,
  );
  const { summary: body, tone, intensity, language } = output;
  const characterNames = [...new Set(output.characterNames.filter(Boolean))].slice(
    0,
    MAX_CHAPTER_CHARACTER_COUNT,
  );
  return { body, tone, intensity, characterNames, language, model };
}

export async function generateChapterSummary(
  request: SummariseChapterRequest,
  requestContext: RequestContext,
): Promise<SummariseChapterResponse> {
  const { bookId, chapterIndex, timezone } = request;
  assertWithinUptoChapter([request], request.uptoChapter);
  const context = { ...requestContext, bookId };
  const id = getChapterSummaryId(bookId, chapterIndex);

  const summary = await runWithLease(id, context, async () => {
    const stored = await loadResult(
      { collection: 'summaries', id, schema: chapterSummarySchema },
      context,
    );
    if (stored && stored.createdAt !== request.replacesCreatedAt) return stored;

    const counter = stored ? incrementCounter(stored, context.now, timezone) : keepCounter(stored);
    const extraInstructions = stored ? [createRegenerationInstructions(counter)] : [];
    const content = await generateContent(request.text, extraInstructions, context);
    const createdAt = getNextTimestamp(stored);
    const generated: ChapterSummary = {
      id,
      bookId,
      scope: 'chapter',
      chapterIndex,
      uptoChapter: chapterIndex,
      isTrimmed: request.isTrimmed,
      ...content,
      ...counter,
      createdAt,
      updatedAt: createdAt,
      deleted: false,
    };
    await storeResult('summaries', generated, context);
    return generated;
  });
  return createSummaryResponse(summary, timezone);
}
