import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { View } from 'react-native';

import { BookCover } from '@/components/BookCover';
import { Button } from '@/components/Button';
import { playLightHaptic } from '@/components/haptics';
import { Icon } from '@/components/Icon';
import { showToast } from '@/components/overlay/Toast';
import { Text } from '@/components/Text';
import { TransferProgress } from '@/features/import/TransferProgress';
import { isTransferActive, runTransfer, useTransfer } from '@/features/import/transfers';
import { useIsOnline } from '@/services/useIsOnline';
import { useAccount } from '@/storage/AccountContext';

import { addCatalogueBook } from './catalogueImport';
import type { CatalogueBook } from './gutendex';

const COVER_WIDTH = 76;

interface CatalogueRowProps {
  book: CatalogueBook;
  /** The id under which the library already holds this book. */
  libraryBookId: string | undefined;
}

export function CatalogueRow({ book, libraryBookId }: CatalogueRowProps) {
  const { title, author, coverUrl } = book;
  return (
    <View className="mx-5 flex-row gap-4 border-b border-border py-4">
      <BookCover title={title} author={author} uri={coverUrl} width={COVER_WIDTH} />
      <View className="flex-1 justify-between gap-2">
        <View>
          <Text numberOfLines={2} className="font-serif-bold">
            {title}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            {author}
          </Text>
        </View>
        {libraryBookId === undefined ? (
          <AddAction book={book} />
        ) : (
          <View className="flex-row items-center gap-1.5">
            <Icon icon={Check} color="accent-text" size={16} />
            <Text className="flex-1 font-semibold text-sm text-accent-text">In library</Text>
            <Button
              label="Read"
              accessibilityLabel={`Read ${title}`}
              variant="inverse"
              size="compact"
              onPress={() => router.push(`/book/${libraryBookId}/read`)}
            />
          </View>
        )}
      </View>
    </View>
  );
}

function AddAction({ book }: { book: CatalogueBook }) {
  const account = useAccount();
  const isOnline = useIsOnline();
  const transferKey = `${account.user.id}/catalogue/${book.sourceId}`;
  const transfer = useTransfer(transferKey);

  function handleAdd() {
    void runTransfer(transferKey, 'downloading', async (context) => {
      const { isDuplicate } = await addCatalogueBook(account, book, context);
      if (isDuplicate) showToast({ icon: Check, message: 'Already in library' });
      else playLightHaptic();
    });
  }

  if (isTransferActive(transfer)) return <TransferProgress transfer={transfer} />;
  const label = transfer ? 'Try again' : 'Add';
  return (
    <View className="items-start gap-2">
      {transfer && (
        <Text role="alert" className="text-sm text-danger">
          {transfer.message}
        </Text>
      )}
      <Button
        label={label}
        accessibilityLabel={`${label}: ${book.title}`}
        icon={transfer ? RotateCw : Plus}
        iconColor="accent-text"
        variant="secondary"
        size="compact"
        isDisabled={!isOnline}
        onPress={handleAdd}
      />
    </View>
  );
}
