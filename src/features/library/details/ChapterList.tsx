import { FlashList } from '@shopify/flash-list';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useMemo, useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import type { Book } from '@contracts/book';
import type { Chapter, ChapterKind } from '@contracts/chapter';

import { Icon } from '@/components/Icon';
import { useBottomPadding } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useReadingPace } from '@/features/stats/useReadingPace';
import { useAccount } from '@/storage/AccountContext';
import { useRecord } from '@/storage/hooks';

import { findCurrentChapter } from '../currentChapter';
import {
  createChapterListItems,
  findFirstVisibleIndex,
  type ChapterListItem,
} from './chapterListItems';
import { ChapterOptionsSheet } from './ChapterOptionsSheet';
import { ChapterRow } from './ChapterRow';

const KIND_TITLES = { frontMatter: 'Front matter', body: 'Main text', backMatter: 'Back matter' };

interface ChapterListProps {
  book: Book;
  chapters: Chapter[];
  header: ReactElement;
  onScroll(offsetY: number): void;
}

export function ChapterList({ book, chapters, header, onScroll }: ChapterListProps) {
  const position = useRecord(useAccount().storage.positions, book.id);
  const wordsPerMinute = useReadingPace();
  const paddingBottom = useBottomPadding();
  const isFinished = book.status === 'finished';
  const currentChapter = findCurrentChapter(chapters, isFinished ? undefined : position);
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(() =>
    findFirstVisibleIndex(chapters, currentChapter),
  );
  const [selectedChapter, setSelectedChapter] = useState<Chapter | null>(null);
  const items = useMemo(
    () => createChapterListItems(chapters, firstVisibleIndex),
    [chapters, firstVisibleIndex],
  );

  function renderItem({ item }: { item: ChapterListItem }) {
    if (item.type === 'heading') return <KindHeading kind={item.kind} />;
    if (item.type === 'expander') {
      return <Expander label={item.label} onPress={() => setFirstVisibleIndex(0)} />;
    }
    return (
      <ChapterRow
        chapter={item.chapter}
        isCurrent={!isFinished && item.chapter.index === position?.chapterIndex}
        wordsPerMinute={wordsPerMinute}
        onShowOptions={() => setSelectedChapter(item.chapter)}
      />
    );
  }

  return (
    <>
      <FlashList
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        // The default would keep the rows that the expander reveals above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom }}
        onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y)}
        ListHeaderComponent={header}
      />
      {selectedChapter && (
        <ChapterOptionsSheet
          book={book}
          chapters={chapters}
          chapter={selectedChapter}
          onClose={() => setSelectedChapter(null)}
        />
      )}
    </>
  );
}

function KindHeading({ kind }: { kind: ChapterKind }) {
  return (
    <View className="gap-0.5 px-5 pb-1 pt-5">
      <Text variant="overline" role="heading">
        {KIND_TITLES[kind]}
      </Text>
      {kind !== 'body' && <Text variant="caption">Not counted in progress or summaries</Text>}
    </View>
  );
}

function Expander({ label, onPress }: { label: string; onPress(): void }) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="mx-5 min-h-11 flex-row items-center gap-4 border-b border-border pl-1 active:opacity-60"
    >
      <Icon icon={ChevronsUpDown} color="accent-text" size={16} />
      <Text className="flex-1 font-medium text-sm text-accent-text">{label}</Text>
    </Pressable>
  );
}
