import Check from 'lucide-react-native/icons/check';
import { useMemo } from 'react';
import { FlatList, Pressable } from 'react-native';

import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { BottomSheet } from '@/components/overlay/BottomSheet';
import { sortBooksByTitle } from '@/features/books/sortBooksByTitle';
import { useAccount } from '@/storage/AccountContext';
import { useRecords } from '@/storage/hooks';

import { BookLabel } from './BookLabel';

interface BookFilterSheetProps {
  bookId: string | null;
  onSelect(bookId: string | null): void;
  onClose(): void;
}

export function BookFilterSheet({ bookId, onSelect, onClose }: BookFilterSheetProps) {
  const { storage } = useAccount();
  const books = useRecords(storage.books);
  const annotations = useRecords(storage.annotations);
  const annotatedBooks = useMemo(() => {
    const bookIds = new Set(annotations.map((annotation) => annotation.bookId));
    return sortBooksByTitle(books.filter((book) => bookIds.has(book.id)));
  }, [books, annotations]);
  const checkMark = <Icon icon={Check} color="accent-text" />;

  return (
    <BottomSheet title="Show notes from" layout="fit" onClose={onClose}>
      <FlatList
        data={annotatedBooks}
        contentContainerClassName="px-5 pb-3"
        ListHeaderComponent={
          <ListRow
            title="All books"
            trailing={bookId === null && checkMark}
            onPress={() => onSelect(null)}
          />
        }
        renderItem={({ item: book }) => (
          <Pressable
            role="button"
            aria-label={book.title}
            aria-selected={book.id === bookId}
            onPress={() => onSelect(book.id)}
            className="min-h-14 flex-row items-center gap-3 py-2 active:opacity-60"
          >
            <BookLabel book={book} />
            {book.id === bookId && checkMark}
          </Pressable>
        )}
      />
    </BottomSheet>
  );
}
