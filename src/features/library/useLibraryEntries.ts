import { useMemo } from 'react';

import { sortBooksByTitle } from '@/features/books/sortBooksByTitle';
import { useAccount } from '@/storage/AccountContext';
import { useRecords } from '@/storage/hooks';
import { useRecordsWhileFocused } from '@/storage/useRecordsWhileFocused';

import type { LibraryEntry } from './libraryEntries';

/** Every book with its position, in title order. */
export function useLibraryEntries(): LibraryEntry[] {
  const { storage } = useAccount();
  const books = useRecords(storage.books);
  const positions = useRecordsWhileFocused(storage.positions);
  // Collation is slow and `positions` changes far more often than `books`, so it has its own memo.
  const booksByTitle = useMemo(() => sortBooksByTitle(books), [books]);
  return useMemo(() => {
    const positionByBookId = new Map(positions.map((position) => [position.bookId, position]));
    return booksByTitle.map((book) => ({ book, position: positionByBookId.get(book.id) }));
  }, [booksByTitle, positions]);
}
