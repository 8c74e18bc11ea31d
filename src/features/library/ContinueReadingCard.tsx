import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { Pressable, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { StoredBookCover } from '@/features/books/StoredBookCover';
import { useReadingPace } from '@/features/stats/useReadingPace';
import { useChapters } from '@/storage/hooks';

import { openBookDetails, openReader } from './bookRoutes';
import { CoverBackdrop } from './CoverBackdrop';
import { findCurrentChapter, formatChapterTimeLeft } from './currentChapter';
import { getPercentRead, type LibraryEntry } from './libraryEntries';
import { useScaledWindowWidth } from './useScaledWindowWidth';

/** Below this width, the buttons do not fit beside the cover. */
const MIN_INLINE_BUTTONS_WIDTH = 375;

/** Features the book that the Read tab button opens. */
export function ContinueReadingCard({ entry }: { entry: LibraryEntry }) {
  const { book } = entry;
  const isStarted = book.status === 'reading';
  const isNarrow = useScaledWindowWidth() < MIN_INLINE_BUTTONS_WIDTH;

  const buttons = (
    <View className="flex-row gap-2">
      <Button
        label="Read"
        accessibilityLabel={`Read ${book.title}`}
        variant="inverse"
        size="compact"
        className={isNarrow || !isStarted ? 'max-w-56 grow' : 'grow-0'}
        onPress={() => openReader(book.id)}
      />
      {isStarted ? (
        <Button
          label="Story so far"
          icon={Sparkles}
          iconColor="ai"
          variant="secondary"
          size="compact"
          className="max-w-56 shrink grow gap-1.5 px-2"
          onPress={() => router.push(`/book/${book.id}/summaries?story=1`)}
        />
      ) : (
        <Button
          label="Details"
          variant="secondary"
          size="compact"
          onPress={() => openBookDetails(book.id)}
        />
      )}
    </View>
  );

  return (
    <Card className="gap-3.5 border-white/10">
      <CoverBackdrop book={book} />
      <View className="flex-row items-center gap-4">
        <Pressable
          role="button"
          aria-label={`About ${book.title}`}
          onPress={() => openBookDetails(book.id)}
          className="active:opacity-70"
        >
          <StoredBookCover book={book} width={isNarrow ? 60 : 88} />
        </Pressable>
        <View className="flex-1 gap-3">
          <View className="gap-0.5">
            <Text variant="overline" numberOfLines={1} className="text-accent-text">
              {isStarted ? 'Continue reading' : 'Up next'}
            </Text>
            <Text variant="title" numberOfLines={2} className="text-xl">
              {book.title}
            </Text>
            <ChapterLine entry={entry} />
          </View>
          <ProgressBar percent={getPercentRead(entry)} label="Book progress" />
          {!isNarrow && buttons}
        </View>
      </View>
      {isNarrow && buttons}
    </Card>
  );
}

function ChapterLine({ entry: { book, position } }: { entry: LibraryEntry }) {
  const chapters = useChapters(book.id);
  const wordsPerMinute = useReadingPace();
  const chapter = chapters && findCurrentChapter(chapters, position);
  if (!chapter) return <Skeleton className="my-0.5 h-4 w-2/3" />;
  return (
    <View className="flex-row">
      <Text numberOfLines={1} className="shrink text-sm text-foreground/80">
        {chapter.title}
      </Text>
      <Text className="shrink-0 text-sm text-foreground/80">
        {`\u00a0· ${formatChapterTimeLeft(chapter, position, wordsPerMinute)}`}
      </Text>
    </View>
  );
}
