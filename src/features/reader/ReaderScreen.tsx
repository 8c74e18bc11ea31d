import { Stack, useIsFocused, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';

import type { Book } from '@contracts/book';

import { ThemeScope } from '@/components/theme/ThemeScope';
import { MissingFile } from '@/features/library/missingFile/MissingFile';
import { useAccount } from '@/storage/AccountContext';
import { useChapters, useHasBookFile, usePreferences } from '@/storage/hooks';

import { BookReader } from './BookReader';
import { locateAnnotation, locateChapterStart } from './navigation/destination';
import type { Jump } from './navigation/readerController';

type ReaderParams = { chapterIndex?: string; annotationId?: string };

export function ReaderScreen({ book }: { book: Book }) {
  const { chapterIndex, annotationId } = useLocalSearchParams<ReaderParams>();
  const { storage } = useAccount();
  const chapters = useChapters(book.id);
  const hasFile = useHasBookFile(book.id);
  const { theme } = usePreferences();
  const isFocused = useIsFocused();

  function getInitialJump(): Jump {
    const annotation = annotationId ? storage.annotations.get(annotationId) : undefined;
    if (annotation) return { intent: 'visit', destination: locateAnnotation(annotation) };
    const chapter = chapterIndex ? chapters?.[Number(chapterIndex)] : undefined;
    if (chapter && chapter.index !== storage.positions.get(book.id)?.chapterIndex) {
      return { intent: 'move', destination: locateChapterStart(chapter.index) };
    }
    return { intent: 'restore' };
  }

  if (!hasFile) return <MissingFile book={book} />;
  return (
    <ThemeScope theme={theme}>
      {/* A swipe to the right turns the page, so it must not also close the Reader. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      {isFocused && <StatusBar style={theme === 'dark' ? 'light' : 'dark'} />}
      <View className="flex-1 bg-background">
        {chapters && <BookReader book={book} chapters={chapters} initialJump={getInitialJump()} />}
      </View>
    </ThemeScope>
  );
}
