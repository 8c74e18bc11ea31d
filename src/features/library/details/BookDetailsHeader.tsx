import BookOpen from 'lucide-react-native/icons/book-open';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Undo from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';

import type { Book } from '@contracts/book';
import type { Chapter } from '@contracts/chapter';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { playLightHaptic } from '@/components/haptics';
import { Text } from '@/components/Text';
import { finishBook, unfinishBook } from '@/features/books/bookStatus';
import { findOpeningChapter } from '@/features/books/progress';
import { useAccount } from '@/storage/AccountContext';
import { useHasBookFile } from '@/storage/hooks';

import { openReader } from '../bookRoutes';
import { FileRequest } from '../missingFile/FileRequest';
import { BookFacts } from './BookFacts';
import { BookLinks } from './BookLinks';
import { BookOverview } from './BookOverview';

const READ_LABELS = {
  unread: 'Start reading',
  reading: 'Continue reading',
  finished: 'Read again',
};

/** Everything above the first chapter row. */
export function BookDetailsHeader({ book, chapters }: { book: Book; chapters: Chapter[] }) {
  const account = useAccount();
  const hasFile = useHasBookFile(book.id);
  const isFinished = book.status === 'finished';

  function handleRead() {
    openReader(book.id, isFinished ? findOpeningChapter(chapters)?.index : undefined);
  }

  function handleToggleFinished() {
    playLightHaptic();
    if (isFinished) unfinishBook(account, book.id);
    else finishBook(account, book.id);
  }

  return (
    <View className="gap-4 px-5">
      <BookOverview book={book} />
      {hasFile ? (
        <Button label={READ_LABELS[book.status]} icon={BookOpen} onPress={handleRead} />
      ) : (
        <FileRequest book={book} />
      )}
      <BookLinks bookId={book.id} />
      <BookFacts book={book} chapters={chapters} />
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="heading" role="heading">
          Chapters
        </Text>
        <Chip
          label={isFinished ? 'Mark unfinished' : 'Mark finished'}
          icon={isFinished ? Undo : CircleCheck}
          onPress={handleToggleFinished}
        />
      </View>
    </View>
  );
}
