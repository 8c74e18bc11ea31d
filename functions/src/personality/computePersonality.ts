import { z } from 'zod';

import {
  genreSchema,
  isPersonalityCurrent,
  personalitySchema,
  type Genre,
  type Personality,
  type PersonalityRequest,
} from '@contracts/personality';
import { countOccurrences } from '@contracts/personalityTraits';

import { runWithLease } from '../ai/runWithLease';
import { getRecordReference, setSyncedRecord } from '../firestore/syncedRecords';
import { runUserTransaction } from '../firestore/userTransaction';
import type { RequestContext } from '../http/RequestContext';
import { formatData } from '../llm/formatData';
import { generateJson } from '../llm/generateJson';
import instructions from '../prompts/genres.md';
import { createPersonality } from './createPersonality';

async function inferGenres(titles: string[], context: RequestContext): Promise<Genre[]> {
  const data = titles.map((title) => formatData('title', title)).join('\n');
  // A genre outside the list loses that one title, not the whole result.
  const schema = z.object({
    genres: z.array(genreSchema.nullable().catch(null)).length(titles.length),
  });
  const { output } = await generateJson({ prompt: { instructions, data }, schema }, context);
  return output.genres.filter((genre) => genre !== null);
}

/** Returns the stored result until it is a week old. The lease serialises concurrent requests. */
export function computePersonality(
  { titles, habits }: PersonalityRequest,
  context: RequestContext,
): Promise<Personality> {
  const { userId, now } = context;
  const reference = getRecordReference(userId, 'personality', userId);

  return runWithLease('personality', context, async () => {
    const stored = personalitySchema.safeParse((await reference.get()).data()).data;
    if (stored && isPersonalityCurrent(stored, now)) return stored;

    const genreCounts = countOccurrences(await inferGenres(titles, context));
    const personality = createPersonality(userId, { ...habits, genreCounts }, now);
    await runUserTransaction(userId, (transaction) =>
      setSyncedRecord(transaction, reference, personality),
    );
    return personality;
  });
}
