import { getInsightId } from '@contracts/insight';
import { getChapterSummaryId, getStorySoFarId } from '@contracts/summary';

export const BOOK_ID = '3f2b8a54-6c1d-4e0f-9a77-5b1c2d3e4f50';

const VERSION = { createdAt: 1, updatedAt: 1, deleted: false };
const SUMMARY_FIELDS = {
  ...VERSION,
  language: 'en',
  model: 'test-model',
  regenCountToday: 0,
  regenWindow: null,
};

export function createChapterSummary(bookId, chapterIndex, fields = {}) {
  return {
    ...SUMMARY_FIELDS,
    id: getChapterSummaryId(bookId, chapterIndex),
    bookId,
    scope: 'chapter',
    chapterIndex,
    uptoChapter: chapterIndex,
    body: `Events of chapter ${chapterIndex + 1}.`,
    tone: 'calm',
    intensity: 2,
    characterNames: ['Emma'],
    isTrimmed: false,
    ...fields,
  };
}

export function createStory(bookId, chapterSummaries, fields = {}) {
  const chapterNumbers = chapterSummaries.map(({ chapterIndex }) => chapterIndex + 1);
  const body = `Story of chapters ${chapterNumbers.join(', ')}.`;
  return {
    ...SUMMARY_FIELDS,
    id: getStorySoFarId(bookId),
    bookId,
    scope: 'so_far',
    chapterIndex: null,
    uptoChapter: chapterSummaries.at(-1).chapterIndex,
    body,
    bookKind: 'fiction',
    parts: {
      story: { heading: 'The story', body },
      whereYouLeftOff: { heading: 'Where you left off', body: 'Emma is at home.' },
      openThreads: { heading: 'Open threads', body: '- Who sent the piano?' },
    },
    coverage: chapterSummaries.map(({ chapterIndex, createdAt }) => ({
      chapterIndex,
      summaryCreatedAt: createdAt,
    })),
    ...fields,
  };
}

export function createCharacter(name, role, chapterIndexes, fields = {}) {
  const description = `About ${name}.`;
  const [firstChapter] = chapterIndexes;
  return { name, role, description, aliases: [], firstChapter, chapterIndexes, ...fields };
}

export function createInsight(bookId, chapterSummaries, fields = {}) {
  const chapterIndexes = chapterSummaries.map(({ chapterIndex }) => chapterIndex);
  return {
    ...VERSION,
    id: getInsightId(bookId),
    bookId,
    uptoChapter: chapterIndexes.at(-1),
    chapterIndexes,
    characters: [createCharacter('Emma', 'protagonist', chapterIndexes)],
    vibes: chapterSummaries.map(({ chapterIndex, tone, intensity }) => ({
      chapterIndex,
      tone,
      intensity,
    })),
    ...fields,
  };
}
