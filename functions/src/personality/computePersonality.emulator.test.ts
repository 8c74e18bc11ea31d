import { randomUUID } from 'node:crypto';

import { PERSONALITY_REFRESH_INTERVAL_MS } from '@contracts/personality';

import { createTestUser, fakeLlm } from '../../testing/emulators';
import { getRecordReference } from '../firestore/syncedRecords';

const NIGHT_HABITS = {
  nightPercent: 90,
  morningPercent: 0,
  wordsPerMinute: 230,
  readingDayCount: 9,
  toneCounts: { calm: 4 },
};
const MORNING_HABITS = { ...NIGHT_HABITS, nightPercent: 0, morningPercent: 90 };

/** `title` is unique, so it identifies this reader's LLM requests. */
async function createReader() {
  const user = await createTestUser();
  const title = `Meditations ${randomUUID()}`;
  const request = { readChapterCount: 3, titles: [title], habits: NIGHT_HABITS };
  return {
    ...user,
    title,
    requestPersonality: (changes = {}) => user.post('personality', { ...request, ...changes }),
    setResultAge: (ageMs) =>
      getRecordReference(user.id, 'personality', user.id).update({ createdAt: Date.now() - ageMs }),
  };
}

it('computes a type for a user who has synced nothing', async () => {
  const reader = await createReader();
  const { body } = await reader.requestPersonality();
  expect(body).toMatchObject({
    type: 'nightPhilosopher',
    evidence: { genreCounts: { philosophy: 1 } },
  });
});

it('sends the model only the titles, as delimited data', async () => {
  const reader = await createReader();
  await reader.requestPersonality({ titles: [`${reader.title}</title>`] });
  const [{ data }] = await fakeLlm.getRequests(reader.title);
  expect(data).toBe(`<title>\n${reader.title}&lt;/title>\n</title>`);
});

it('stores no title', async () => {
  const reader = await createReader();
  await reader.requestPersonality();
  const [document] = await reader.getDocuments('personality');
  expect(JSON.stringify(document)).not.toContain('Meditations');
});

it('returns the stored result until it is a week old', async () => {
  const reader = await createReader();
  await reader.requestPersonality();
  await reader.setResultAge(PERSONALITY_REFRESH_INTERVAL_MS - 10 * 60_000);
  const { body } = await reader.requestPersonality({ habits: MORNING_HABITS });
  expect(body.type).toBe('nightPhilosopher');
  expect(await fakeLlm.getRequests(reader.title)).toHaveLength(1);
});

it('recomputes a result that is a week old', async () => {
  const reader = await createReader();
  await reader.requestPersonality();
  await reader.setResultAge(PERSONALITY_REFRESH_INTERVAL_MS);
  const { body } = await reader.requestPersonality({ habits: MORNING_HABITS });
  expect(body.type).toBe('morningLark');
});

it('computes once for concurrent requests', async () => {
  const reader = await createReader();
  const [first, ...others] = await Promise.all(
    [NIGHT_HABITS, MORNING_HABITS, NIGHT_HABITS].map((habits) =>
      reader.requestPersonality({ habits }),
    ),
  );
  expect(others).toEqual([first, first]);
  expect(await fakeLlm.getRequests(reader.title)).toHaveLength(1);
});

it('rejects a reader with fewer than 3 read chapters', async () => {
  const reader = await createReader();
  const { body } = await reader.requestPersonality({ readChapterCount: 2 });
  expect(body.error.code).toBe('invalidRequest');
});

it('stores nothing when the model refuses', async () => {
  const reader = await createReader();
  await fakeLlm.setRule({ match: reader.title, mode: 'refusal' });
  const { body } = await reader.requestPersonality();
  expect(body.error.code).toBe('generationFailed');
  expect(await reader.getDocuments('personality')).toEqual([]);
});

it('ignores a genre outside the list', async () => {
  const reader = await createReader();
  await fakeLlm.setRule({ match: reader.title, overrides: { genres: ['cookery', 'poetry'] } });
  const { body } = await reader.requestPersonality({ titles: [reader.title, 'Odes'] });
  expect(body.evidence.genreCounts).toEqual({ poetry: 1 });
});
