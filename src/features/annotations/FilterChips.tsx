import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { useAccount } from '@/storage/AccountContext';
import { useRecord } from '@/storage/hooks';

import { TYPE_FILTERS, type AnnotationFilter, type TypeFilter } from './annotationList';
import { BookFilterSheet } from './BookFilterSheet';

interface FilterChipsProps {
  filter: AnnotationFilter;
  hasBookFilter: boolean;
  onChange(changes: Partial<AnnotationFilter>): void;
}

export function FilterChips({ filter, hasBookFilter, onChange }: FilterChipsProps) {
  const book = useRecord(useAccount().storage.books, filter.bookId ?? undefined);
  const [isBookSheetOpen, setIsBookSheetOpen] = useState(false);
  const bookLabel = book?.title ?? 'All books';

  return (
    <View className="pb-1">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-5"
      >
        {(Object.keys(TYPE_FILTERS) as TypeFilter[]).map((type) => (
          <Chip
            key={type}
            label={TYPE_FILTERS[type].label}
            isSelected={type === filter.type}
            onPress={() => onChange({ type })}
          />
        ))}
        {hasBookFilter && (
          <Chip
            label={bookLabel}
            accessibilityLabel={`Filter by book: ${bookLabel}`}
            icon={ChevronDown}
            isSelected={book !== undefined}
            onPress={() => setIsBookSheetOpen(true)}
          />
        )}
      </ScrollView>
      {isBookSheetOpen && (
        <BookFilterSheet
          bookId={filter.bookId}
          onClose={() => setIsBookSheetOpen(false)}
          onSelect={(bookId) => {
            onChange({ bookId });
            setIsBookSheetOpen(false);
          }}
        />
      )}
    </View>
  );
}
