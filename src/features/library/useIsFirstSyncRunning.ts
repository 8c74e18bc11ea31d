import { useStore } from 'zustand';

import { LAST_SYNCED_AT } from '@/features/sync/syncEngine';
import { useSyncEngine } from '@/features/sync/SyncProvider';
import { useDeviceValue } from '@/storage/hooks';

/** While true, an empty library may still receive the books of another device. */
export function useIsFirstSyncRunning(): boolean {
  const [lastSyncedAt] = useDeviceValue(LAST_SYNCED_AT);
  return useStore(
    useSyncEngine().store,
    ({ isSyncing, failureCount }) => isSyncing && failureCount === 0 && lastSyncedAt === null,
  );
}
