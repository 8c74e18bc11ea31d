import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/Screen';
import { usePreferences } from '@/storage/hooks';

import { ContinueReadingCard } from './ContinueReadingCard';
import { EmptyLibrary } from './EmptyLibrary';
import { BookGrid } from './grid/BookGrid';
import { BookGridSkeleton } from './grid/BookGridSkeleton';
import { ImportProgressCard } from './importing/ImportProgressCard';
import { ImportReport } from './importing/ImportReport';
import { useFileImport } from './importing/useFileImport';
import { findEntryToResume, sortEntries } from './libraryEntries';
import { LibraryHeader } from './LibraryHeader';
import { LibrarySearch } from './LibrarySearch';
import { LibraryToolbar } from './LibraryToolbar';
import { useIsFirstSyncRunning } from './useIsFirstSyncRunning';
import { useLibraryEntries } from './useLibraryEntries';

export function LibraryScreen() {
  const entriesByTitle = useLibraryEntries();
  const { librarySort } = usePreferences();
  const entries = useMemo(
    () => sortEntries(entriesByTitle, librarySort),
    [entriesByTitle, librarySort],
  );
  const featuredEntry = useMemo(() => findEntryToResume(entries), [entries]);
  const [isSearching, setIsSearching] = useState(false);
  const { transferKey, isImporting, startImport, reportedOutcomes, closeReport } = useFileImport();
  const isFirstSyncRunning = useIsFirstSyncRunning();

  function renderBooks() {
    if (entries.length === 0) {
      if (isImporting || isFirstSyncRunning) return <BookGridSkeleton rowCount={2} />;
      return <EmptyLibrary onImport={startImport} />;
    }
    const header = (
      <View className="gap-3 px-2 pb-3 pt-1">
        {featuredEntry && <ContinueReadingCard key={featuredEntry.book.id} entry={featuredEntry} />}
        <LibraryToolbar onSearch={() => setIsSearching(true)} />
      </View>
    );
    return <BookGrid entries={entries} header={header} />;
  }

  return (
    <Screen>
      {isSearching ? (
        <LibrarySearch entries={entries} onClose={() => setIsSearching(false)} />
      ) : (
        <>
          <LibraryHeader isImporting={isImporting} onImport={startImport} />
          <ImportProgressCard transferKey={transferKey} />
          {renderBooks()}
        </>
      )}
      <ImportReport outcomes={reportedOutcomes} onClose={closeReport} />
    </Screen>
  );
}
