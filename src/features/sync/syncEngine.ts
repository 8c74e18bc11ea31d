import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { COLLECTION_NAMES, type CollectionName } from '@contracts/collections';

import type { Account } from '@/storage/account';
import { IS_SYNC_ENABLED } from '@/storage/deviceSettings';
import type { DeviceValue } from '@/storage/deviceValues';

import { deleteAccount, isAccountDeletedError } from './deleteAccount';
import { syncAccount } from './syncAccount';
import { isCurrentVersion, type RejectedRecords } from './uploads';

export const EDIT_DELAY_MS = 2_000;
/** Every page turn within this time shares one request. */
export const READING_DELAY_MS = 30_000;
export const FIRST_RETRY_DELAY_MS = 5_000;
export const MAX_RETRY_DELAY_MS = 5 * 60_000;

const READING_COLLECTIONS: CollectionName[] = ['positions', 'sessions'];

export const LAST_SYNCED_AT: DeviceValue<number | null> = {
  name: 'lastSyncedAt',
  schema: z.number().nullable(),
  defaultValue: null,
};

export interface SyncState {
  isSyncing: boolean;
  /** Consecutive failed attempts. */
  failureCount: number;
  rejectedRecordCount: number;
}

export interface SyncEngine {
  store: StoreApi<SyncState>;
  /** Syncs now and on every trigger, until the returned function is called. */
  start(): () => void;
  /** Skips any delay. During a sync, another one follows it. */
  requestSync(): void;
  /** Like `requestSync`, when there is something to upload. */
  requestUpload(): void;
}

export function createSyncEngine(account: Account): SyncEngine {
  const { storage, services } = account;
  const store = createStore<SyncState>(() => ({
    isSyncing: false,
    failureCount: 0,
    rejectedRecordCount: 0,
  }));
  const rejectedRecords: RejectedRecords = new Map();
  const timersByDelay = new Map<number, ReturnType<typeof setTimeout>>();
  let abortController = new AbortController();
  let isRerunRequested = false;

  function clearTimers(): void {
    timersByDelay.forEach((timer) => clearTimeout(timer));
    timersByDelay.clear();
  }

  /** A running timer is not restarted, so continuous edits cannot postpone a sync. */
  function startTimer(delayMs: number, callback: () => void): void {
    if (timersByDelay.has(delayMs) || abortController.signal.aborted) return;
    const timer = setTimeout(() => {
      timersByDelay.delete(delayMs);
      callback();
    }, delayMs);
    timersByDelay.set(delayMs, timer);
  }

  async function runSync(): Promise<void> {
    const { signal } = abortController;
    const isEnabled = storage.deviceValues.get(IS_SYNC_ENABLED);
    try {
      await syncAccount(account, { rejectedRecords, signal });
    } catch (error) {
      // Completes a deletion that failed part-way, or that another device started.
      if (isAccountDeletedError(error)) return deleteAccount(account);
      throw error;
    }
    if (isEnabled) void storage.deviceValues.set(LAST_SYNCED_AT, services.clock.getTime());
  }

  function finishSync(failureCount: number): void {
    const rejectedRecordCount = [...rejectedRecords].filter(([record, collection]) =>
      isCurrentVersion(storage, { collection, record }),
    ).length;
    store.setState({ isSyncing: false, failureCount, rejectedRecordCount });
    if (isRerunRequested) requestSync();
    else if (failureCount > 0) {
      clearTimers();
      const delayMs = FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1);
      startTimer(Math.min(delayMs, MAX_RETRY_DELAY_MS), requestSync);
    }
  }

  function requestSync(): void {
    const { isSyncing, failureCount } = store.getState();
    isRerunRequested = isSyncing;
    if (isSyncing || abortController.signal.aborted || !services.network.isOnline()) return;
    clearTimers();
    store.setState({ isSyncing: true });
    runSync().then(
      () => finishSync(0),
      () => finishSync(failureCount + 1),
    );
  }

  function requestUpload(): void {
    if (COLLECTION_NAMES.some((name) => storage[name].replica.hasUnsyncedRecords())) requestSync();
  }

  function scheduleUpload(collection: CollectionName): void {
    const isBackingOff = store.getState().failureCount > 0;
    const delayMs = READING_COLLECTIONS.includes(collection) ? READING_DELAY_MS : EDIT_DELAY_MS;
    if (!isBackingOff) startTimer(delayMs, requestUpload);
  }

  function start(): () => void {
    abortController = new AbortController();
    let wasEnabled = storage.deviceValues.get(IS_SYNC_ENABLED);
    const unsubscribes = [
      ...COLLECTION_NAMES.map((name) => storage[name].store.subscribe(() => scheduleUpload(name))),
      services.network.subscribe(requestSync),
      storage.deviceValues.store.subscribe(() => {
        const isEnabled = storage.deviceValues.get(IS_SYNC_ENABLED);
        if (isEnabled && !wasEnabled) requestSync();
        wasEnabled = isEnabled;
      }),
    ];
    requestSync();
    return () => {
      abortController.abort();
      clearTimers();
      unsubscribes.forEach((unsubscribe) => unsubscribe());
    };
  }

  return { store, start, requestSync, requestUpload };
}
