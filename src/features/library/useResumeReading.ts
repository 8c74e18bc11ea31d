import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';

import { showToast } from '@/components/overlay/Toast';
import { useAccount } from '@/storage/AccountContext';

import { openCatalogue, openReader } from './bookRoutes';
import { findEntryToResume } from './libraryEntries';

/** The action of the tab bar's Read button. */
export function useResumeReading(): () => void {
  const { books, positions } = useAccount().storage;
  return function resumeReading() {
    const entries = books.getAll().map((book) => ({ book, position: positions.get(book.id) }));
    const entry = findEntryToResume(entries);
    if (entry) return openReader(entry.book.id);

    router.navigate('/');
    showToast({
      icon: BookOpen,
      message:
        entries.length === 0 ? 'Add a book to start reading.' : 'You’ve finished every book.',
      action: { label: 'Free classics', onPress: openCatalogue },
    });
  };
}
