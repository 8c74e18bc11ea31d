import { useMutation } from '@tanstack/react-query';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { Dialog } from '@/components/overlay/Dialog';
import { showToast } from '@/components/overlay/Toast';
import { deleteAccount } from '@/features/sync/deleteAccount';
import { useIsOnline } from '@/services/useIsOnline';
import { useAccount } from '@/storage/AccountContext';

const CONFIRMATION = {
  icon: Trash2,
  title: 'Delete all your data?',
  message:
    'Your account, books, notes and reading history will be erased from this phone and the server. This can’t be undone.',
};

const FAILURE = {
  icon: TriangleAlert,
  title: 'Deletion didn’t finish',
  message:
    'Some of your data may still be there. Check your connection and try again to remove the rest.',
};

export function DeleteDataDialog({ onClose }: { onClose(): void }) {
  const account = useAccount();
  const isOnline = useIsOnline();
  const deletion = useMutation({
    mutationFn: () => deleteAccount(account),
    onSuccess: () =>
      showToast({
        icon: CircleCheck,
        iconColor: 'accent-text',
        message: 'Your data has been deleted',
      }),
  });

  if (!isOnline && deletion.isIdle) {
    return (
      <Dialog
        icon={WifiOff}
        title="You’re offline"
        message="Deleting your data needs a connection, so that it’s removed from the server too. Nothing has been removed."
        onDismiss={onClose}
      />
    );
  }
  return (
    <Dialog
      {...(deletion.isError ? FAILURE : CONFIRMATION)}
      isDestructive
      confirmation={{
        label: deletion.isError ? 'Try again' : 'Delete everything',
        isLoading: deletion.isPending,
        onConfirm: deletion.mutate,
      }}
      onDismiss={onClose}
    />
  );
}
