import { useIsFocused } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { playLightHaptic } from '@/components/haptics';
import { hideToast, showToast } from '@/components/overlay/Toast';
import { Screen } from '@/components/Screen';
import { TransferProgress } from '@/features/import/TransferProgress';
import { usePreferences } from '@/storage/hooks';

import { openReader } from './bookRoutes';
import { ContinueReadingCard } from './ContinueReadingCard';
import { EmptyLibrary } from './EmptyLibrary';
import { BookGrid } from './grid/BookGrid';
import { BookGridSkeleton } from './grid/BookGridSkeleton';
import { ImportReport, isNewBook } from './importing/ImportReport';
import { useFileImport, type FileOutcome } from './importing/useFileImport';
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
  const [reportedOutcomes, setReportedOutcomes] = useState<FileOutcome[]>([]);
  const { progress, importPickedFiles } = useFileImport(handleImportComplete);
  const isFirstSyncRunning = useIsFirstSyncRunning();
  // An import can end while a book is open; its report waits until the reader returns.
  const isFocused = useIsFocused();

  // The toast of an import must not cover the book that is opened next.
  useEffect(() => (isFocused ? hideToast : undefined), [isFocused]);

  function handleImportComplete(outcomes: FileOutcome[]) {
    const addedBook = outcomes.find(isNewBook)?.book;
    if (addedBook) playLightHaptic();
    if (!addedBook || outcomes.length > 1) return setReportedOutcomes(outcomes);
    showToast({
      icon: Check,
      iconColor: 'accent-text',
      message: 'Added to your library',
      action: { label: 'Read now', onPress: () => openReader(addedBook.id) },
    });
  }

  function renderBooks() {
    if (entries.length === 0) {
      if (progress || isFirstSyncRunning) return <BookGridSkeleton rowCount={2} />;
      return <EmptyLibrary onImport={importPickedFiles} />;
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
          <LibraryHeader isImporting={progress !== null} onImport={importPickedFiles} />
          {progress && (
            <Card className="mx-5 mb-2 py-3 pr-3">
              <TransferProgress {...progress} />
            </Card>
          )}
          {renderBooks()}
        </>
      )}
      {isFocused && (
        <ImportReport outcomes={reportedOutcomes} onClose={() => setReportedOutcomes([])} />
      )}
    </Screen>
  );
}
