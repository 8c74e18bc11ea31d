import { useWindowDimensions, View } from 'react-native';

import type { Book } from '@contracts/book';
import type { Chapter } from '@contracts/chapter';

import { formatCount, formatMinutes } from '@/components/format';
import { ProgressBar } from '@/components/ProgressBar';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { countRemainingWords, getBodyChapters } from '@/features/books/progress';
import { StoredBookCover } from '@/features/books/StoredBookCover';
import { useReadingPace } from '@/features/stats/useReadingPace';
import { useAccount } from '@/storage/AccountContext';
import { useChapters, useRecord } from '@/storage/hooks';

import { getPercentRead } from '../libraryEntries';

const MAX_COVER_WIDTH = 148;
const COVER_WIDTH_RATIO = 0.315;
const LONG_TITLE_LENGTH = 36;

function formatReadCount(chapters: Chapter[]): string {
  const bodyChapters = getBodyChapters(chapters);
  const readCount = bodyChapters.filter(({ isRead }) => isRead).length;
  return `${readCount} of ${formatCount(bodyChapters.length, 'chapter')}`;
}

/** The cover, title, author and progress of a book. */
export function BookOverview({ book }: { book: Book }) {
  const { storage } = useAccount();
  const position = useRecord(storage.positions, book.id);
  const chapters = useChapters(book.id);
  const wordsPerMinute = useReadingPace();
  const { width } = useWindowDimensions();

  function formatTimeLeft(loadedChapters: Chapter[]): string {
    if (book.status === 'finished') return 'Finished';
    return `${formatMinutes(countRemainingWords(loadedChapters, position) / wordsPerMinute)} left`;
  }

  return (
    <View className="flex-row items-end gap-5">
      <StoredBookCover book={book} width={Math.min(MAX_COVER_WIDTH, width * COVER_WIDTH_RATIO)} />
      <View className="flex-1">
        <Text
          variant="title"
          role="heading"
          numberOfLines={5}
          className={book.title.length > LONG_TITLE_LENGTH ? 'text-lg' : 'text-2xl'}
        >
          {book.title}
        </Text>
        <Text numberOfLines={2} className="mb-3 mt-0.5 text-foreground/80">
          {book.author}
        </Text>
        {chapters ? (
          <Text className="text-xs text-foreground/75">
            {/* No-break spaces make a long line wrap before the time, not inside it. */}
            {formatReadCount(chapters)} · {formatTimeLeft(chapters).replaceAll(' ', '\u00a0')}
          </Text>
        ) : (
          <Skeleton className="h-4 w-4/5" />
        )}
        <ProgressBar
          percent={getPercentRead({ book, position })}
          label="Book progress"
          className="mt-2"
        />
      </View>
    </View>
  );
}
