import { router, useLocalSearchParams } from 'expo-router';
import BookX from 'lucide-react-native/icons/book-x';
import { Fragment, type ReactNode } from 'react';

import type { Book } from '@contracts/book';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { useAccount } from '@/storage/AccountContext';
import { useRecord } from '@/storage/hooks';

/** Renders a screen for the route's `bookId`. Another device can delete the book at any time. */
export function BookRoute({ children }: { children(book: Book): ReactNode }) {
  const { bookId } = useLocalSearchParams<{ bookId: string }>();
  const book = useRecord(useAccount().storage.books, bookId);
  if (book) return <Fragment key={book.id}>{children(book)}</Fragment>;
  return (
    <Screen>
      <EmptyState
        icon={BookX}
        title="This book isn’t in your library"
        message="It may have been deleted."
      >
        <Button label="Go to Library" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
