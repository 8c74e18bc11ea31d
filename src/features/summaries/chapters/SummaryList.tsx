import { FlashList } from '@shopify/flash-list';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Chapter } from '@contracts/chapter';

import { Chip } from '@/components/Chip';
import { formatCount } from '@/components/format';
import { useBottomPadding } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useAccount } from '@/storage/AccountContext';

import { getChapterLabel } from '../planning/chapterLabels';
import type { SummaryPlan } from '../planning/summaryPlan';
import { ChapterActionsSheet } from './ChapterActionsSheet';
import { countFoldedRows } from './listStart';
import { LockedChapterRow } from './LockedChapterRow';
import { ReadChapterRow } from './ReadChapterRow';

interface SummaryListProps {
  bookId: string;
  plan: SummaryPlan;
  header: ReactNode;
  /** Opens the list scrolled to this chapter, with its summary expanded. */
  initialChapterIndex?: number;
  onSummarise(chapterIndex: number): void;
}

export function SummaryList(props: SummaryListProps) {
  const { bookId, plan, header, initialChapterIndex, onSummarise } = props;
  const { bodyChapters, chapterSummaries, heldBackIndex } = plan;
  const { positions } = useAccount().storage;
  const paddingBottom = useBottomPadding();

  const initialRowIndex = bodyChapters.findIndex(({ index }) => index === initialChapterIndex);
  const [foldedRowCount, setFoldedRowCount] = useState(() =>
    initialRowIndex < 0 ? countFoldedRows(plan, positions.get(bookId)) : 0,
  );
  const [expandedIndexes, setExpandedIndexes] = useState(
    initialChapterIndex === undefined ? [] : [initialChapterIndex],
  );
  const [actionsChapter, setActionsChapter] = useState<Chapter | null>(null);
  const chapters = useMemo(
    () => bodyChapters.slice(foldedRowCount),
    [bodyChapters, foldedRowCount],
  );

  const isLocked = ({ index, isRead }: Chapter) => !isRead || index === heldBackIndex;

  function setExpanded(chapterIndex: number, isExpanded: boolean): void {
    const otherIndexes = expandedIndexes.filter((index) => index !== chapterIndex);
    setExpandedIndexes(isExpanded ? [...otherIndexes, chapterIndex] : otherIndexes);
  }

  function renderChapter({ item: chapter }: { item: Chapter }) {
    const { index } = chapter;
    if (isLocked(chapter)) {
      return (
        <LockedChapterRow
          label={getChapterLabel(bodyChapters, index)}
          isHeldBack={index === heldBackIndex}
          onPress={() => setActionsChapter(chapter)}
        />
      );
    }
    const isExpanded = expandedIndexes.includes(index);
    return (
      <ReadChapterRow
        chapter={chapter}
        summary={chapterSummaries.get(index)}
        isExpanded={isExpanded}
        onToggle={() => setExpanded(index, !isExpanded)}
        onSummarise={() => {
          setExpanded(index, true);
          onSummarise(index);
        }}
        onShowActions={() => setActionsChapter(chapter)}
      />
    );
  }

  return (
    <>
      <FlashList
        data={chapters}
        renderItem={renderChapter}
        keyExtractor={({ id }) => id}
        getItemType={(chapter) => (isLocked(chapter) ? 'locked' : 'read')}
        initialScrollIndex={initialRowIndex < 0 ? undefined : initialRowIndex}
        contentContainerStyle={{ paddingHorizontal: 20, paddingBottom }}
        ListHeaderComponent={
          <View className="gap-3">
            {header}
            <View className="mb-1 min-h-11 flex-row items-center justify-between gap-3">
              <Text variant="heading" role="heading">
                Chapters
              </Text>
              {foldedRowCount > 0 && (
                <Chip
                  icon={ChevronsUpDown}
                  iconColor="secondary"
                  label={`Show ${foldedRowCount} earlier`}
                  accessibilityLabel={`Show ${formatCount(foldedRowCount, 'earlier chapter')}`}
                  onPress={() => setFoldedRowCount(0)}
                />
              )}
            </View>
          </View>
        }
      />
      {actionsChapter && (
        <ChapterActionsSheet
          chapter={actionsChapter}
          bodyChapters={bodyChapters}
          onClose={() => setActionsChapter(null)}
        />
      )}
    </>
  );
}
