import BookOpen from 'lucide-react-native/icons/book-open';
import CheckCheck from 'lucide-react-native/icons/check-check';
import ListMinus from 'lucide-react-native/icons/list-minus';
import ListPlus from 'lucide-react-native/icons/list-plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { Book } from '@contracts/book';
import type { Chapter } from '@contracts/chapter';

import { ListRow } from '@/components/ListRow';
import { BottomSheet } from '@/components/overlay/BottomSheet';
import { showToast } from '@/components/overlay/Toast';
import { setChapterKind } from '@/features/books/bookStatus';
import { getBodyChapters } from '@/features/books/progress';
import { useAccount } from '@/storage/AccountContext';

import { openReader } from '../bookRoutes';
import { getToggledKind, markReadUpTo } from './chapterActions';

interface ChapterOptionsSheetProps {
  book: Book;
  chapters: Chapter[];
  chapter: Chapter;
  onClose(): void;
}

export function ChapterOptionsSheet({
  book,
  chapters,
  chapter,
  onClose,
}: ChapterOptionsSheetProps) {
  const account = useAccount();
  const isBody = chapter.kind === 'body';
  // Progress and finishing are undefined for a book without a body chapter.
  const canChangeKind = !isBody || getBodyChapters(chapters).length > 1;

  function handleOpen() {
    onClose();
    openReader(book.id, chapter.index);
  }

  function handleMarkRead() {
    onClose();
    markReadUpTo(account, book, chapters, chapter.index).catch(() =>
      showToast({
        icon: TriangleAlert,
        iconColor: 'danger',
        message: 'Marked as read, but couldn’t move your place.',
      }),
    );
  }

  function handleToggleKind() {
    onClose();
    void setChapterKind(account, book.id, chapter.index, getToggledKind(chapters, chapter));
  }

  return (
    <BottomSheet title={chapter.title} onClose={onClose}>
      <ListRow title="Read from here" icon={BookOpen} onPress={handleOpen} />
      {isBody && (
        <ListRow
          title="Mark read up to here"
          description="Ticks this chapter and all before it, so you carry on from the next."
          icon={CheckCheck}
          onPress={handleMarkRead}
        />
      )}
      {canChangeKind && (
        <ListRow
          title={isBody ? 'Don’t count as a chapter' : 'Count as a chapter'}
          description={`${isBody ? 'Leaves it out of' : 'Includes it in'} progress, summaries and insights.`}
          icon={isBody ? ListMinus : ListPlus}
          onPress={handleToggleKind}
        />
      )}
    </BottomSheet>
  );
}
