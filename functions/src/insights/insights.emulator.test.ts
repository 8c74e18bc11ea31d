import { insightSchema } from '@contracts/insight';

import { fakeLlm } from '../../testing/emulators';
import { createTestBook, getErrorCode } from '../../testing/testBook';

let book;

beforeEach(async () => {
  book = await createTestBook();
});

async function getInsight(chapterSummaries, fields?) {
  return (await book.requestInsights(chapterSummaries, fields)).body;
}

it('returns characters, vibes and the covered chapters', async () => {
  const [, second, third] = book.createSummaries(3);

  const insight = await getInsight([{ ...third, tone: 'tense', intensity: 4 }, second]);

  expect(insightSchema.parse(insight)).toMatchObject({
    uptoChapter: 2,
    chapterIndexes: [1, 2],
    characters: [{ name: 'Anna Reed', role: 'protagonist', firstChapter: 1 }],
    vibes: [
      { chapterIndex: 1, tone: 'calm', intensity: 2 },
      { chapterIndex: 2, tone: 'tense', intensity: 4 },
    ],
  });
});

it('rejects a chapterIndex above uptoChapter', async () => {
  const response = await book.requestInsights(book.createSummaries(3), { uptoChapter: 1 });

  expect(getErrorCode(response)).toBe('beyondUptoChapter');
  expect(await book.countLlmCalls()).toBe(0);
});

it.each([
  ['keeps its result after 2 more chapters', 7, 4],
  ['regenerates after 3 more chapters', 8, 7],
  ['regenerates after a covered chapter is marked unread', 4, 3],
])('%s', async (_, chapterCount, expectedUptoChapter) => {
  await getInsight(book.createSummaries(5));

  const insight = await getInsight(book.createSummaries(chapterCount));

  expect(insight.uptoChapter).toBe(expectedUptoChapter);
});

it('makes no LLM call for a book without characters', async () => {
  const summaries = book.createSummaries(2).map((summary) => ({ ...summary, characterNames: [] }));

  expect((await getInsight(summaries)).characters).toEqual([]);
  expect(await book.countLlmCalls()).toBe(0);
});

it('stores nothing when a description has an ungrounded name', async () => {
  await book.setLlmRule({ mode: 'insertName' });

  expect(getErrorCode(await book.requestInsights(book.createSummaries(2)))).toBe(
    'generationFailed',
  );
  expect(await book.user.getDocuments('insights')).toEqual([]);
});

it("does not return another user's result for the same bookId", async () => {
  await getInsight(book.createSummaries(2));
  const other = await createTestBook();

  const { body } = await other.requestInsights(other.createSummaries(2), { bookId: book.bookId });

  expect(body.characters[0].description).toContain(other.marker);
});

describe('when the model merges two different names', () => {
  async function getNameGroups(evidence) {
    const [first, second] = book.createSummaries(2);
    const character = {
      name: 'Anna Reed',
      role: 'protagonist',
      description: 'A farmer.',
      aliases: [{ name: 'Vesper', evidence }],
    };
    await book.setLlmRule({ overrides: { characters: [character] }, requestCount: 1 });
    const { characters } = await getInsight([
      first,
      { ...second, body: evidence, characterNames: ['Vesper'] },
    ]);
    return characters.map(({ name, aliases }) => [name, ...aliases]);
  }

  it('keeps them merged if a read chapter says so', async () => {
    expect(await getNameGroups('Vesper is really Anna Reed.')).toEqual([['Anna Reed', 'Vesper']]);
  });

  it('separates them if a read chapter only mentions both', async () => {
    const nameGroups = await getNameGroups('Vesper inherits everything from Anna Reed.');

    expect(nameGroups).toEqual([['Anna Reed'], ['Vesper']]);
  });

  it('keeps neither the alias nor the description if the model repeats the claim', async () => {
    const character = {
      name: 'Anna Reed',
      role: 'Protagonist',
      description: 'Secretly Vesper.',
      aliases: ['Vesper'],
    };
    await book.setLlmRule({ overrides: { characters: [character] } });
    const [first, second] = book.createSummaries(2);

    const { characters } = await getInsight([first, { ...second, characterNames: ['Vesper'] }]);

    expect(characters).toMatchObject([{ name: 'Anna Reed', aliases: [], description: '' }]);
  });

  it('has the evidence judged without the names', async () => {
    await getNameGroups(`Vesper follows Anna Reed past ${book.marker}.`);

    expect(await fakeLlm.getRequests(`[B] follows [A] past ${book.marker}.`)).toHaveLength(1);
  });
});
