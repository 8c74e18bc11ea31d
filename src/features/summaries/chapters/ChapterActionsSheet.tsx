import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import CheckCheck from 'lucide-react-native/icons/check-check';
import EyeOff from 'lucide-react-native/icons/eye-off';

import type { Chapter } from '@contracts/chapter';

import { formatCount } from '@/components/format';
import { ListRow } from '@/components/ListRow';
import { BottomSheet } from '@/components/overlay/BottomSheet';
import { showToast } from '@/components/overlay/Toast';
import { setChaptersRead } from '@/features/books/bookStatus';
import { useAccount } from '@/storage/AccountContext';

import { getChapterLabel } from '../planning/chapterLabels';

interface ChapterActionsSheetProps {
  chapter: Chapter;
  bodyChapters: Chapter[];
  onClose(): void;
}

export function ChapterActionsSheet({ chapter, bodyChapters, onClose }: ChapterActionsSheetProps) {
  const account = useAccount();
  const { bookId, index: chapterIndex } = chapter;
  const unreadIndexes = bodyChapters
    .filter(({ index, isRead }) => index <= chapterIndex && !isRead)
    .map(({ index }) => index);

  function markChapters(indexes: number[], isRead: boolean): void {
    onClose();
    void setChaptersRead(account, bookId, indexes, isRead);
    showToast({
      message: `${formatCount(indexes.length, 'chapter')} marked ${isRead ? 'read' : 'unread'}`,
      action: {
        label: 'Undo',
        onPress: () => void setChaptersRead(account, bookId, indexes, !isRead),
      },
    });
  }

  function openReader(): void {
    onClose();
    router.push({ pathname: '/book/[bookId]/read', params: { bookId, chapterIndex } });
  }

  return (
    <BottomSheet title={getChapterLabel(bodyChapters, chapterIndex)} onClose={onClose}>
      <ListRow icon={BookOpen} title="Read this chapter" onPress={openReader} />
      {unreadIndexes.length > 0 && (
        <ListRow
          icon={CheckCheck}
          title="Mark read up to here"
          description={`Unlocks ${formatCount(unreadIndexes.length, 'chapter')} that you read on paper or elsewhere.`}
          onPress={() => markChapters(unreadIndexes, true)}
        />
      )}
      {chapter.isRead && (
        <ListRow
          icon={EyeOff}
          title="Mark as unread"
          description="Hides its summary, and any recap or insights that cover it."
          onPress={() => markChapters([chapterIndex], false)}
        />
      )}
    </BottomSheet>
  );
}
