import { router } from 'expo-router';
import Highlighter from 'lucide-react-native/icons/highlighter';
import { ScrollView } from 'react-native';

import type { Book } from '@contracts/book';

import { Button } from '@/components/Button';
import { Screen, useBottomPadding } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { useAccount } from '@/storage/AccountContext';
import { useBookRecords } from '@/storage/hooks';

import { BookOverview } from '../details/BookOverview';
import { FileRequest } from './FileRequest';

/** The screen that replaces the Reader while `useHasBookFile(book.id)` is false. */
export function MissingFile({ book }: { book: Book }) {
  const annotationCount = useBookRecords(useAccount().storage.annotations, book.id)?.length ?? 0;
  const paddingBottom = useBottomPadding();
  return (
    <Screen>
      <StackHeader />
      <ScrollView contentContainerClassName="gap-4 px-5" contentContainerStyle={{ paddingBottom }}>
        <BookOverview book={book} />
        <FileRequest book={book} />
        <Button
          label={`Highlights & notes${annotationCount > 0 ? ` (${annotationCount})` : ''}`}
          icon={Highlighter}
          variant="secondary"
          onPress={() => router.push(`/book/${book.id}/notes`)}
        />
      </ScrollView>
    </Screen>
  );
}
