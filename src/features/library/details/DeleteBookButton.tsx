import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import type { Book } from '@contracts/book';

import { IconButton } from '@/components/IconButton';
import { Dialog } from '@/components/overlay/Dialog';
import { showToast } from '@/components/overlay/Toast';
import { deleteBook } from '@/features/import/deleteBook';
import { useAccount } from '@/storage/AccountContext';

export function DeleteBookButton({ book }: { book: Book }) {
  const account = useAccount();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm() {
    setIsConfirming(false);
    // The Reader may be below this screen, so going back is not enough.
    router.dismissTo('/');
    deleteBook(account, book.id).catch(() =>
      showToast({
        icon: Trash,
        iconColor: 'danger',
        message: 'Couldn’t delete the book. Try again.',
      }),
    );
  }

  return (
    <>
      <IconButton
        icon={Trash}
        label="Delete book"
        color="danger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          icon={Trash}
          isDestructive
          title="Delete this book?"
          message={`“${book.title}” will be removed from all your devices, with its highlights, notes, summaries and insights. Your streak and reading time are kept.`}
          confirmation={{ label: 'Delete', onConfirm: handleConfirm }}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
