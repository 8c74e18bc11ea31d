import { enqueueFileTask } from '@/features/import/fileCleanup';
import type { Services, Unsubscribe } from '@/services/services';
import { deleteNamespace, listStoredUserIds } from '@/storage/namespace';

/** The keys go last, because they are how `watchDeletedAccounts` finds an unfinished erasure. */
export async function eraseLocalAccount(services: Services, userId: string): Promise<void> {
  // Queued, so that an import in progress cannot write files afterwards.
  await enqueueFileTask(() => services.bookStore.deleteAll(userId));
  await deleteNamespace(services.keyValueStore, userId);
}

/** Skips `signedInUserId`, whose storage is open and whose next sync reports a deletion. */
export async function eraseDeletedAccounts(
  services: Services,
  signedInUserId: string | undefined,
): Promise<void> {
  for (const userId of await listStoredUserIds(services.keyValueStore)) {
    if (userId === signedInUserId || !(await services.isUserDeleted(userId))) continue;
    await eraseLocalAccount(services, userId);
  }
}

/**
 * Erases the accounts that were deleted on another device. Firebase signs out a deleted user in the
 * same way as a revoked one, whose unsynced work must stay, so only the server can tell them apart.
 */
export function watchDeletedAccounts(services: Services): Unsubscribe {
  let unsubscribeFromNetwork: Unsubscribe | undefined;
  const unsubscribeFromAuth = services.auth.subscribe((user) => {
    function checkAccounts(): void {
      if (!services.network.isOnline()) return;
      eraseDeletedAccounts(services, user?.id).catch(() => {
        // The next launch, sign-in, sign-out or reconnection tries again.
      });
    }
    unsubscribeFromNetwork?.();
    unsubscribeFromNetwork = services.network.subscribe(checkAccounts);
    checkAccounts();
  });
  return () => {
    unsubscribeFromAuth();
    unsubscribeFromNetwork?.();
  };
}
