import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListX from 'lucide-react-native/icons/list-x';
import { Pressable, View } from 'react-native';

import type { Chapter } from '@contracts/chapter';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { mergeClasses } from '@/components/mergeClasses';
import { BottomSheet } from '@/components/overlay/BottomSheet';
import { Text } from '@/components/Text';
import { usePalette } from '@/components/theme/ThemeScope';
import type { TocEntry } from '@/epub/types';

import { locateChapterStart, locateOffset, type Destination } from '../navigation/destination';
import type { ReaderController } from '../navigation/readerController';
import { listContentsRows, type ContentsRow } from './contentsRows';
import { RowSkeletons } from './RowSkeletons';

const INDENT_WIDTH = 18;
const MAX_INDENT_DEPTH = 4;
/** Rows shown above the current chapter when the sheet opens. */
const CONTEXT_ROW_COUNT = 3;

interface ContentsSheetProps {
  bookId: string;
  chapters: Chapter[];
  controller: ReaderController;
  onSelect(destination: Destination): void;
  onClose(): void;
}

export function ContentsSheet({
  bookId,
  chapters,
  controller,
  onSelect,
  onClose,
}: ContentsSheetProps) {
  const {
    data: entries,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['tableOfContents', bookId],
    queryFn: async () => (await controller.getOpenedBook()).loadTableOfContents(),
    gcTime: 0,
  });
  const currentChapterIndex = controller.store.getState().page?.content.index;

  async function selectEntry({ href, chapterIndex }: TocEntry) {
    const openedBook = await controller.getOpenedBook();
    const target =
      href === null
        ? null
        : await openedBook.resolveLink({ href, isNoteReference: false }).catch(() => null);
    onSelect(
      target && 'location' in target
        ? locateOffset(target.location)
        : locateChapterStart(chapterIndex),
    );
  }

  function renderEntries(tocEntries: TocEntry[]) {
    const rows = listContentsRows(tocEntries, chapters, currentChapterIndex);
    const currentRowIndex = rows.findIndex((row) => row.isCurrent);
    return (
      <FlashList
        data={rows}
        initialScrollIndex={Math.max(0, currentRowIndex - CONTEXT_ROW_COUNT)}
        contentContainerStyle={{ paddingHorizontal: 12, paddingBottom: 12 }}
        renderItem={({ item: row }) => (
          <EntryButton row={row} onPress={() => selectEntry(row.entry)} />
        )}
      />
    );
  }

  return (
    <BottomSheet title="Contents" layout="fill" onClose={onClose}>
      {entries && renderEntries(entries)}
      {!entries && !isError && <RowSkeletons />}
      {isError && (
        <EmptyState icon={ListX} color="danger" title="The contents couldn’t be read">
          <Button label="Try again" onPress={refetch} />
        </EmptyState>
      )}
    </BottomSheet>
  );
}

function EntryButton({ row, onPress }: { row: ContentsRow; onPress(): void }) {
  const { entry, isHeading, isCurrent, isRead } = row;
  const palette = usePalette();
  return (
    <Pressable
      role="button"
      aria-label={isRead ? `${entry.title}, read` : entry.title}
      aria-selected={isCurrent}
      onPress={() => onPress()}
      className={mergeClasses(
        'min-h-12 flex-row items-center gap-3 rounded-xl px-2 py-2.5 active:opacity-60',
        isCurrent ? 'bg-raised' : 'bg-transparent',
      )}
    >
      <View
        className="flex-1"
        style={{ paddingLeft: Math.min(entry.depth, MAX_INDENT_DEPTH) * INDENT_WIDTH }}
      >
        <Text
          numberOfLines={2}
          className={mergeClasses('text-left', (isHeading || isCurrent) && 'font-semibold')}
        >
          {entry.title}
        </Text>
      </View>
      {isCurrent && <Badge label="Reading" color={palette['accent-text']} />}
      {isRead && <Icon icon={CircleCheck} color="accent-text" size={18} />}
    </Pressable>
  );
}
