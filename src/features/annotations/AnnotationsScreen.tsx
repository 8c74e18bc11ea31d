import { FlashList } from '@shopify/flash-list';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Annotation } from '@contracts/annotation';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Screen, useBottomPadding } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { StackHeader } from '@/components/StackHeader';
import { TabHeader } from '@/components/TabHeader';
import { useAccount } from '@/storage/AccountContext';
import { useRecord } from '@/storage/hooks';
import { useRecordsWhileFocused } from '@/storage/useRecordsWhileFocused';

import { AnnotationCard } from './AnnotationCard';
import { listAnnotationRows, type AnnotationFilter } from './annotationList';
import { BookLabel } from './BookLabel';
import { FilterChips } from './FilterChips';
import { NoteSheet } from './NoteSheet';

const TITLE = 'Highlights & notes';

interface AnnotationsScreenProps {
  /** Shows one book as a pushed screen, instead of all books as a tab. */
  bookId?: string;
  /** Shown above the list while no filter is set. */
  featured?: ReactElement;
}

export function AnnotationsScreen({ bookId, featured }: AnnotationsScreenProps) {
  const { storage } = useAccount();
  const annotations = useRecordsWhileFocused(storage.annotations);
  const book = useRecord(storage.books, bookId);
  const bottomPadding = useBottomPadding();
  const defaultFilter: AnnotationFilter = { type: 'all', bookId: bookId ?? null, query: '' };
  const [filter, setFilter] = useState(defaultFilter);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [editedAnnotation, setEditedAnnotation] = useState<Annotation | null>(null);

  const appliedFilter = useDeferredValue(filter);
  const rows = useMemo(
    () =>
      listAnnotationRows(annotations, appliedFilter).filter(
        (row) => !bookId || row.type !== 'book',
      ),
    [annotations, appliedFilter, bookId],
  );
  const savedCount = (bookId ? (storage.annotations.getForBook(bookId) ?? []) : annotations).length;
  const isFiltered =
    filter.type !== 'all' || filter.bookId !== defaultFilter.bookId || isSearchOpen;

  const changeFilter = (changes: Partial<AnnotationFilter>) => setFilter({ ...filter, ...changes });

  const searchButton = savedCount > 0 && (
    <IconButton
      icon={isSearchOpen ? X : Search}
      label={isSearchOpen ? 'Close search' : 'Search highlights and notes'}
      onPress={() => {
        setIsSearchOpen(!isSearchOpen);
        changeFilter({ query: '' });
      }}
    />
  );

  return (
    <Screen>
      {bookId ? (
        <StackHeader title={TITLE} subtitle={book?.title} action={searchButton} />
      ) : (
        <TabHeader overline={`${savedCount.toLocaleString('en-GB')} saved`} title={TITLE}>
          {searchButton}
        </TabHeader>
      )}
      {savedCount === 0 ? (
        <EmptyState
          icon={Highlighter}
          title="Nothing saved yet."
          message="Press and hold any passage while you read to highlight it, keep it as a quote or add a note."
        />
      ) : (
        <>
          {isSearchOpen && (
            <SearchField
              label="Search passages and notes"
              autoFocus
              value={filter.query}
              onChange={(query) => changeFilter({ query })}
              className="mx-5 mb-2"
            />
          )}
          <FilterChips filter={filter} hasBookFilter={!bookId} onChange={changeFilter} />
          <FlashList
            // Another filter is another list, which starts at its top.
            key={`${appliedFilter.type} ${appliedFilter.bookId} ${appliedFilter.query}`}
            data={rows}
            keyExtractor={(row) => row.id}
            getItemType={(row) => row.type}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={{
              paddingHorizontal: 20,
              paddingTop: 8,
              paddingBottom: bottomPadding,
            }}
            ListHeaderComponent={isFiltered ? null : featured}
            ListEmptyComponent={
              <EmptyState
                icon={SearchX}
                title="No matches"
                message="Nothing you’ve saved fits this search or filter."
              >
                <Button
                  label="Show everything"
                  variant="secondary"
                  onPress={() => setFilter(defaultFilter)}
                />
              </EmptyState>
            }
            renderItem={({ item: row }) =>
              row.type === 'book' ? (
                <BookHeading bookId={row.id} />
              ) : (
                <AnnotationCard annotation={row.annotation} onEdit={setEditedAnnotation} />
              )
            }
          />
        </>
      )}
      {editedAnnotation && (
        <NoteSheet annotation={editedAnnotation} onClose={() => setEditedAnnotation(null)} />
      )}
    </Screen>
  );
}

function BookHeading({ bookId }: { bookId: string }) {
  const book = useRecord(useAccount().storage.books, bookId);
  return (
    <View role="heading" className="flex-row pb-3 pt-2">
      {book && <BookLabel book={book} />}
    </View>
  );
}
