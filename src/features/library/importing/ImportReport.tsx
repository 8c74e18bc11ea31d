import BookCheck from 'lucide-react-native/icons/book-check';
import FileX from 'lucide-react-native/icons/file-x';
import { View } from 'react-native';

import type { Book } from '@contracts/book';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { BottomSheet } from '@/components/overlay/BottomSheet';
import { Dialog } from '@/components/overlay/Dialog';
import { Text } from '@/components/Text';
import { StoredBookCover } from '@/features/books/StoredBookCover';

import { openReader } from '../bookRoutes';
import { isNewBook, type FileOutcome } from './importFiles';

interface ImportReportProps {
  outcomes: FileOutcome[];
  onClose(): void;
}

/** A dialog for one file that was not added, or a sheet with the outcome of each of several. */
export function ImportReport({ outcomes, onClose }: ImportReportProps) {
  function handleOpen(book: Book) {
    onClose();
    openReader(book.id);
  }

  const [outcome] = outcomes;
  if (!outcome) return null;
  if (outcomes.length > 1) {
    const title = `Added ${outcomes.filter(isNewBook).length} of ${outcomes.length} books`;
    return (
      <BottomSheet title={title} onClose={onClose}>
        {outcomes.map((rowOutcome, index) => (
          <OutcomeRow key={index} outcome={rowOutcome} onOpen={handleOpen} />
        ))}
        <Button label="Done" className="mt-4" onPress={onClose} />
      </BottomSheet>
    );
  }
  if ('errorMessage' in outcome) {
    return (
      <Dialog
        icon={FileX}
        isDestructive
        title="Couldn’t import"
        message={outcome.errorMessage}
        onDismiss={onClose}
      />
    );
  }
  return (
    <Dialog
      icon={BookCheck}
      title="Already in library"
      message={`You’ve already added “${outcome.book.title}”.`}
      confirmation={{ label: 'Open book', onConfirm: () => handleOpen(outcome.book) }}
      dismissLabel="Not now"
      onDismiss={onClose}
    />
  );
}

function OutcomeRow({ outcome, onOpen }: { outcome: FileOutcome; onOpen(book: Book): void }) {
  if ('errorMessage' in outcome) {
    return (
      <View className="flex-row items-center gap-3.5 py-2">
        <View className="h-[60px] w-10 items-center justify-center rounded bg-danger/15">
          <Icon icon={FileX} color="danger" />
        </View>
        <View className="flex-1">
          <Text numberOfLines={1} className="font-medium">
            {outcome.fileName}
          </Text>
          <Text className="text-sm text-danger">{outcome.errorMessage}</Text>
        </View>
      </View>
    );
  }
  const { book, isDuplicate } = outcome;
  return (
    <View className="flex-row items-center gap-3.5 py-2">
      <StoredBookCover book={book} width={40} />
      <View className="flex-1">
        <Text numberOfLines={1} className="font-medium">
          {book.title}
        </Text>
        <Text variant="secondary" className={isDuplicate ? 'text-secondary' : 'text-accent-text'}>
          {isDuplicate ? 'Already in library' : 'Added'}
        </Text>
      </View>
      <Button
        label="Open"
        accessibilityLabel={`Open ${book.title}`}
        variant="secondary"
        size="compact"
        onPress={() => onOpen(book)}
      />
    </View>
  );
}
