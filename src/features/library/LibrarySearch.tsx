import { useFocusEffect } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { BackHandler, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SearchField } from '@/components/SearchField';

import { openCatalogue } from './bookRoutes';
import { BookGrid } from './grid/BookGrid';
import { filterEntries, type LibraryEntry } from './libraryEntries';

interface LibrarySearchProps {
  entries: LibraryEntry[];
  onClose(): void;
}

export function LibrarySearch({ entries, onClose }: LibrarySearchProps) {
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());
  const matches = useMemo(() => filterEntries(entries, query), [entries, query]);

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );

  return (
    <>
      <View className="flex-row items-center pb-2 pl-5 pr-1 pt-3">
        <SearchField
          label="Title or author"
          value={searchText}
          onChange={setSearchText}
          autoFocus
          className="flex-1"
        />
        <Button label="Cancel" variant="plain" size="compact" onPress={onClose} />
      </View>
      <BookGrid
        entries={matches}
        header={<View className="h-3" />}
        emptyState={
          <EmptyState
            icon={SearchX}
            title={`No books match “${query}”`}
            message="Check the spelling, or look for it among the free classics."
          >
            <Button label="Free classics" variant="secondary" onPress={openCatalogue} />
          </EmptyState>
        }
      />
    </>
  );
}
