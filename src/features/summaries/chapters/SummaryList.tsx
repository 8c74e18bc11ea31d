import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Chapter } from '@contracts/chapter';

import { useBottomPadding } from '@/components/Screen';
import { useAccount } from '@/storage/AccountContext';

import { getChapterLabel } from '../planning/chapterLabels';
import type { SummaryPlan } from '../planning/summaryPlan';
import { ChapterActionsSheet } from './ChapterActionsSheet';
import { ChaptersHeading } from './ChaptersHeading';
import { countFoldedRows } from './listStart';
import { LockedChapterRow } from './LockedChapterRow';
import { ReadChapterRow } from './ReadChapterRow';

/** Unfolding shows the chapters just before the reader's position, not the start of the book. */
const UNFOLDED_VISIBLE_ROW_COUNT = 4;

/** The header is an item, so that visible rows keep still when its height changes. */
type Item = 'header' | Chapter;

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
  const [initialFoldedRowCount] = useState(() =>
    initialRowIndex < 0 ? countFoldedRows(plan, positions.get(bookId)) : 0,
  );
  const [isUnfolded, setIsUnfolded] = useState(false);
  const foldedRowCount = isUnfolded ? 0 : initialFoldedRowCount;
  const [expandedIndexes, setExpandedIndexes] = useState(
    initialChapterIndex === undefined ? [] : [initialChapterIndex],
  );
  const [actionsChapter, setActionsChapter] = useState<Chapter | null>(null);
  const items = useMemo<Item[]>(
    () => ['header', ...bodyChapters.slice(foldedRowCount)],
    [bodyChapters, foldedRowCount],
  );

  const topRowIndex = isUnfolded
    ? initialFoldedRowCount - UNFOLDED_VISIBLE_ROW_COUNT
    : initialRowIndex;

  const isLocked = ({ index, isRead }: Chapter) => !isRead || index === heldBackIndex;

  function setExpanded(chapterIndex: number, isExpanded: boolean): void {
    const otherIndexes = expandedIndexes.filter((index) => index !== chapterIndex);
    setExpandedIndexes(isExpanded ? [...otherIndexes, chapterIndex] : otherIndexes);
  }

  function renderChapter(chapter: Chapter) {
    const { index } = chapter;
    const label = getChapterLabel(bodyChapters, index);
    if (isLocked(chapter)) {
      return (
        <LockedChapterRow
          label={label}
          isHeldBack={index === heldBackIndex}
          onPress={() => setActionsChapter(chapter)}
        />
      );
    }
    const isExpanded = expandedIndexes.includes(index);
    return (
      <ReadChapterRow
        chapter={chapter}
        label={label}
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

  function renderHeader() {
    return (
      <View className="gap-3">
        {header}
        <ChaptersHeading
          foldedRowCount={foldedRowCount}
          hasReadChapter={plan.readIndexes.size > 0}
          onUnfold={() => setIsUnfolded(true)}
        />
      </View>
    );
  }

  function getItemType(item: Item): string {
    if (item === 'header') return item;
    return isLocked(item) ? 'locked' : 'read';
  }

  return (
    <>
      <FlashList
        // Remounts on unfolding, because `scrollToIndex` misses its target across unmeasured rows.
        key={foldedRowCount}
        data={items}
        renderItem={({ item }) => (item === 'header' ? renderHeader() : renderChapter(item))}
        keyExtractor={(item) => (item === 'header' ? item : item.id)}
        getItemType={getItemType}
        initialScrollIndex={topRowIndex < 0 ? undefined : topRowIndex + 1}
        contentContainerStyle={{ paddingHorizontal: 20, paddingBottom }}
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
