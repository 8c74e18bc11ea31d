import { randomUUID } from 'node:crypto';

import { addBook, getBookId } from '../books';

export function createChapterBoundaries(chapterCount) {
  return Array.from({ length: chapterCount }, (_, index) => ({
    index,
    title: `Chapter ${index + 1}`,
    href: `chapter-${index + 1}.xhtml`,
    wordCount: 1_000,
    kind: 'body',
    start: { spineIndex: index, sourceOffset: 0 },
    end: { spineIndex: index, sourceOffset: 6_000 },
  }));
}

/** Stores a book's records, without files. Other options replace the book's fields. */
export function addTestBook(
  account,
  {
    title = 'Emma',
    chapterCount = 3,
    chapters = createChapterBoundaries(chapterCount),
    ...fields
  } = {},
) {
  const fileHash = fields.fileHash ?? `hash of ${title}`;
  const id = getBookId(account.user.id, fileHash);
  const book = {
    id,
    userId: account.user.id,
    title,
    author: 'Jane Austen',
    language: 'en',
    coverPath: null,
    fileKey: `${account.user.id}/${id}`,
    fileHash,
    source: 'import',
    sourceId: null,
    chapterCount: chapters.length,
    status: 'unread',
    addedAt: account.services.clock.getTime(),
    finishedAt: null,
    ...fields,
  };
  return addBook(account, book, chapters);
}

export function createAnnotationFields(bookId, fields = {}) {
  return {
    id: randomUUID(),
    bookId,
    chapterIndex: 0,
    chapterTitle: 'Chapter 1',
    cfiRange: 'epubcfi(/6/2!/4/2,/1:0,/1:42)',
    text: 'Emma Woodhouse, handsome, clever, and rich',
    kind: 'highlight',
    color: 'yellow',
    noteBody: null,
    question: null,
    createdAt: Date.parse('2026-03-11T19:00:00Z'),
    ...fields,
  };
}

export function createPositionFields(bookId, fields = {}) {
  return {
    id: bookId,
    bookId,
    chapterIndex: 0,
    cfi: 'epubcfi(/6/2!/4/2/1:0)',
    percentBook: 10,
    chapterFraction: 0.3,
    isChapterEnd: false,
    ...fields,
  };
}

export function createSessionFields(bookId, fields = {}) {
  return {
    id: randomUUID(),
    bookId,
    startedAt: Date.parse('2026-03-11T18:00:00Z'),
    endedAt: Date.parse('2026-03-11T18:10:00Z'),
    seconds: 600,
    localDate: '2026-03-11',
    localHour: 18,
    wordCount: 2_400,
    percentBook: 10,
    dailyGoalMin: 10,
    ...fields,
  };
}
