import { useLocalSearchParams } from 'expo-router';

import { BookRoute } from '@/features/books/BookRoute';
import { SummariesScreen } from '@/features/summaries/SummariesScreen';

export default function SummariesRoute() {
  const { chapterIndex, story } = useLocalSearchParams<{ chapterIndex?: string; story?: string }>();
  return (
    <BookRoute>
      {(book) => (
        <SummariesScreen
          book={book}
          initialChapterIndex={chapterIndex ? Number(chapterIndex) : undefined}
          isStoryRequested={story === '1'}
        />
      )}
    </BookRoute>
  );
}
