import { z } from 'zod';

import type { InsightsRequest } from '@contracts/aiRequests';
import {
  getInsightId,
  insightSchema,
  isInsightCurrent,
  type Character,
  type Insight,
} from '@contracts/insight';

import { assertWithinUptoChapter } from '../ai/assertWithinUptoChapter';
import { generateGrounded, groundedOutputSchema } from '../ai/generateGrounded';
import { createChapterPassage, formatPassages, sortByChapterIndex } from '../ai/passages';
import { runWithLease } from '../ai/runWithLease';
import { getNextTimestamp, loadResult, storeResult } from '../ai/storedResults';
import type { RequestContext } from '../http/RequestContext';
import { formatData } from '../llm/formatData';
import insightsInstructions from '../prompts/insights.md';
import { collectAppearances, sampleChapters, type ChapterCast } from './appearances';
import { createCharacters, describedCharacterSchema } from './createCharacters';
import { reviewAliases } from './reviewAliases';

const MAX_DESCRIPTION_LENGTH = 320;

const outputSchema = z.object({
  characters: z.array(describedCharacterSchema),
  ...groundedOutputSchema.shape,
});

async function generateCharacters(
  chapters: ChapterCast[],
  context: RequestContext,
): Promise<Character[]> {
  const appearances = collectAppearances(chapters);
  if (appearances.size === 0) return [];

  const sample = sampleChapters(chapters, appearances);
  const summaryBodies = sample.map(({ body }) => body);
  const nameElements = [...appearances].map(
    ([name, { length }]) =>
      `${formatData('name', name)}\n${formatData('chapter_count', `${length}`)}`,
  );
  const { output } = await generateGrounded(
    {
      instructions: [insightsInstructions],
      data: [...nameElements, formatPassages(sample.map(createChapterPassage))].join('\n'),
      schema: outputSchema,
      getProse: ({ characters }) => characters.map(({ description }) => description).join('\n'),
      getListedNames: ({ characters }) => characters.map(({ name }) => name),
      isTooLong: ({ characters }) =>
        characters.some(({ description }) => description.length > MAX_DESCRIPTION_LENGTH),
      reviewFurther: (answer) => reviewAliases(answer, summaryBodies, context),
    },
    context,
  );
  return createCharacters(output.characters, appearances);
}

export async function generateInsights(
  { bookId, uptoChapter, chapterSummaries }: InsightsRequest,
  requestContext: RequestContext,
): Promise<Insight> {
  assertWithinUptoChapter(chapterSummaries, uptoChapter);
  const context = { ...requestContext, bookId };
  const id = getInsightId(bookId);
  const chapters = sortByChapterIndex(chapterSummaries);
  const chapterIndexes = chapters.map(({ chapterIndex }) => chapterIndex);

  return runWithLease(id, context, async () => {
    const stored = await loadResult({ collection: 'insights', id, schema: insightSchema }, context);
    if (stored && isInsightCurrent(stored, { uptoChapter, chapterIndexes })) return stored;

    const characters = await generateCharacters(chapters, context);
    const createdAt = getNextTimestamp(stored);
    const insight: Insight = {
      id,
      bookId,
      uptoChapter,
      chapterIndexes,
      characters,
      vibes: chapters.map(({ chapterIndex, tone, intensity }) => ({
        chapterIndex,
        tone,
        intensity,
      })),
      createdAt,
      updatedAt: createdAt,
      deleted: false,
    };
    await storeResult('insights', insight, context);
    return insight;
  });
}
