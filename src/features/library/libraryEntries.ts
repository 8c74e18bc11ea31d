import type { Book, ReadingPosition } from '@contracts/book';
import type { ReaderPrefs } from '@contracts/user';

export type LibrarySort = ReaderPrefs['librarySort'];

export interface LibraryEntry {
  book: Book;
  position: ReadingPosition | undefined;
}

export function getPercentRead({ book, position }: LibraryEntry): number {
  return book.status === 'finished' ? 100 : (position?.percentBook ?? 0);
}

function getLastActivityTime({ book, position }: LibraryEntry): number {
  return Math.max(book.addedAt, position?.updatedAt ?? 0);
}

/** Finished books go last, so that the books nearest to their end come first. */
function getProgressRank(entry: LibraryEntry): number {
  return entry.book.status === 'finished' ? -1 : getPercentRead(entry);
}

/** `entriesByTitle` must be in title order, which also orders entries of equal rank. */
export function sortEntries(entriesByTitle: LibraryEntry[], sort: LibrarySort): LibraryEntry[] {
  if (sort === 'title') return entriesByTitle;
  const getRank = sort === 'recent' ? getLastActivityTime : getProgressRank;
  return entriesByTitle
    .map((entry) => ({ entry, rank: getRank(entry) }))
    .sort((first, second) => second.rank - first.rank)
    .map(({ entry }) => entry);
}

function normaliseText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase();
}

/** Keeps the entries whose title and author hold every word of `query`, ignoring case and accents. */
export function filterEntries(entries: LibraryEntry[], query: string): LibraryEntry[] {
  const words = normaliseText(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return entries;
  return entries.filter(({ book }) => {
    const text = normaliseText(`${book.title} ${book.author}`);
    return words.every((word) => text.includes(word));
  });
}

/** The book in progress that was read last or, when there is none, the latest unread one. */
export function findEntryToResume(entries: LibraryEntry[]): LibraryEntry | undefined {
  const recentEntries = sortEntries(entries, 'recent');
  return (
    recentEntries.find(({ book }) => book.status === 'reading') ??
    recentEntries.find(({ book }) => book.status === 'unread')
  );
}
