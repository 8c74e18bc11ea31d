import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { getPercentRead, type LibraryEntry } from '../libraryEntries';
import { BookTile } from './BookTile';
import { GRID_PADDING, useGridLayout } from './useGridLayout';

/** Clears the tab bar's raised button. */
const BOTTOM_PADDING = 24;

interface BookGridProps {
  entries: LibraryEntry[];
  header?: ReactElement;
  emptyState?: ReactElement;
}

export function BookGrid({ entries, header, emptyState }: BookGridProps) {
  const { columnCount, coverWidth } = useGridLayout();
  return (
    <FlashList
      data={entries}
      numColumns={columnCount}
      keyExtractor={({ book }) => book.id}
      renderItem={({ item }) => (
        <BookTile book={item.book} percent={getPercentRead(item)} width={coverWidth} />
      )}
      // The default follows the first visible book, which scrolls the list when the order changes.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: GRID_PADDING, paddingBottom: BOTTOM_PADDING }}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
    />
  );
}
