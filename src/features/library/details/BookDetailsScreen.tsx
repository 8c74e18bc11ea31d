import { useState } from 'react';
import { View } from 'react-native';

import type { Book } from '@contracts/book';

import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { StackHeader } from '@/components/StackHeader';
import { useChapters } from '@/storage/hooks';

import { CoverBackdrop } from '../CoverBackdrop';
import { BookDetailsHeader } from './BookDetailsHeader';
import { BookOverview } from './BookOverview';
import { ChapterList } from './ChapterList';
import { DeleteBookButton } from './DeleteBookButton';

/** The scroll offset at which the title beside the cover has left the screen. */
const TITLE_OFFSET = 140;

export function BookDetailsScreen({ book }: { book: Book }) {
  const chapters = useChapters(book.id);
  const [isTitleScrolledOut, setIsTitleScrolledOut] = useState(false);
  const backdrop = (
    <View className="absolute inset-x-0 top-0 h-96">
      <CoverBackdrop book={book} isFaded />
    </View>
  );
  return (
    <Screen tint="none" backdrop={backdrop}>
      <StackHeader
        title={isTitleScrolledOut ? book.title : undefined}
        action={<DeleteBookButton book={book} />}
      />
      {chapters ? (
        <ChapterList
          book={book}
          chapters={chapters}
          onScroll={(offsetY) => setIsTitleScrolledOut(offsetY > TITLE_OFFSET)}
          header={<BookDetailsHeader book={book} chapters={chapters} />}
        />
      ) : (
        <View className="gap-4 px-5">
          <BookOverview book={book} />
          <Skeleton className="h-[52px] rounded-button" />
          <Skeleton className="h-[84px] rounded-card" />
        </View>
      )}
    </Screen>
  );
}
