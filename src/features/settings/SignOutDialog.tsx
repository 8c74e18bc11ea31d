import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { useStore } from 'zustand';

import { Dialog } from '@/components/overlay/Dialog';
import { useAccount } from '@/storage/AccountContext';

const MESSAGES = {
  saved:
    'Your books and any changes that haven’t synced stay on this phone, ready for when you sign in again.',
  unsaved:
    'Your latest changes couldn’t be saved on this phone and may be lost. Free up some space first to keep them.',
  failed: 'Couldn’t sign you out. Try again.',
};

export function SignOutDialog({ onClose }: { onClose(): void }) {
  const { services, storage } = useAccount();
  const { hasFailedWrite } = useStore(storage.writeQueue.status);
  const signOut = useMutation({ mutationFn: () => services.auth.signOut() });
  const message = hasFailedWrite ? MESSAGES.unsaved : MESSAGES.saved;

  return (
    <Dialog
      icon={LogOut}
      title="Sign out?"
      message={signOut.isError ? MESSAGES.failed : message}
      isDestructive={hasFailedWrite}
      confirmation={{ label: 'Sign out', isLoading: signOut.isPending, onConfirm: signOut.mutate }}
      onDismiss={onClose}
    />
  );
}
