import { millisecondsInMinute } from 'date-fns/constants';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';

import { formatCount } from '@/components/format';
import type { SyncState } from '@/features/sync/syncEngine';

export interface SyncFacts extends SyncState {
  isEnabled: boolean;
  isOnline: boolean;
  lastSyncedAt: number | null;
}

export interface SyncStatus {
  kind: 'off' | 'offline' | 'syncing' | 'failed' | 'synced';
  title: string;
  detail: string;
}

function describeLastSync(lastSyncedAt: number | null, now: number): string {
  if (lastSyncedAt === null) return 'Not synced yet';
  if (now - lastSyncedAt < millisecondsInMinute) return 'Synced just now';
  return `Synced ${formatDistanceStrict(lastSyncedAt, now, { addSuffix: true })}`;
}

export function describeSyncStatus(facts: SyncFacts, now: number): SyncStatus {
  const lastSync = describeLastSync(facts.lastSyncedAt, now);
  if (!facts.isEnabled) {
    return { kind: 'off', title: 'Sync is off', detail: 'Changes stay on this phone' };
  }
  if (!facts.isOnline) {
    return {
      kind: 'offline',
      title: 'You’re offline',
      detail: 'Changes will sync when you reconnect',
    };
  }
  if (facts.isSyncing) return { kind: 'syncing', title: 'Syncing…', detail: lastSync };
  if (facts.failureCount > 0) {
    return { kind: 'failed', title: 'Couldn’t sync', detail: 'Your changes are safe' };
  }
  if (facts.rejectedRecordCount > 0) {
    const title = `${formatCount(facts.rejectedRecordCount, 'change')} not synced`;
    return { kind: 'failed', title, detail: 'Kept on this phone. The rest is up to date.' };
  }
  return { kind: 'synced', title: 'Up to date', detail: lastSync };
}
