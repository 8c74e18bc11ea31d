import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileX from 'lucide-react-native/icons/file-x';
import { View } from 'react-native';

import type { Book } from '@contracts/book';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { useHasBookFile } from '@/storage/hooks';

import { SummaryList } from './chapters/SummaryList';
import { useTargetWork } from './jobs/useTargetWork';
import { StoryCard } from './story/StoryCard';

interface SummariesScreenProps {
  book: Book;
  initialChapterIndex?: number;
  /** Whether the tap that opened the screen asked for Story so far. */
  isStoryRequested: boolean;
}

function MissingFileBanner({ bookId }: { bookId: string }) {
  return (
    <Banner
      icon={FileX}
      message="This book’s file isn’t on this device. Add it to summarise more chapters."
    >
      <Button
        label="Add"
        accessibilityLabel="Add the book’s file"
        variant="secondary"
        size="compact"
        onPress={() => router.navigate({ pathname: '/book/[bookId]', params: { bookId } })}
      />
    </Banner>
  );
}

export function SummariesScreen(props: SummariesScreenProps) {
  const { book, initialChapterIndex, isStoryRequested } = props;
  const work = useTargetWork(book.id, 'story', { isRequested: isStoryRequested });
  const { plan, runner, gate } = work;
  const hasFile = useHasBookFile(book.id);

  return (
    <Screen tint="ai">
      <StackHeader title="Summaries" subtitle={book.title} />
      {plan ? (
        <SummaryList
          key={initialChapterIndex}
          bookId={book.id}
          plan={plan}
          initialChapterIndex={initialChapterIndex}
          onSummarise={(chapterIndex) =>
            gate.runWithPermission(() => void runner.summariseChapter(chapterIndex))
          }
          header={
            <>
              <StoryCard work={work}>
                {plan.uptoChapter === null && hasFile && (
                  <Button
                    label="Open the book"
                    variant="ai"
                    icon={BookOpen}
                    className="mt-1"
                    onPress={() => router.push(`/book/${book.id}/read`)}
                  />
                )}
              </StoryCard>
              {!hasFile && <MissingFileBanner bookId={book.id} />}
            </>
          }
        />
      ) : (
        <View className="px-5">
          <StoryCard work={work} />
        </View>
      )}
      {gate.permissionSheet}
    </Screen>
  );
}
