import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { getOwningBookId, type AnyRecord, type Tombstone } from '@contracts/collections';

import type { Clock } from '@/services/services';

import type { ChangeNotifier } from './changeNotifier';
import { createOutbox, type Outbox } from './outbox';
import type { StoredEntry } from './pageFormat';
import { createRecordTable, type TableContext, type TableLayout } from './recordTable';

export type RecordFields<T> = T extends unknown ? Omit<T, 'updatedAt' | 'deleted'> : never;

/**
 * Reads are synchronous, omit removed records and return the same reference until something changes.
 * A write changes memory at once and resolves with whether it reached the disk; it is retried if not.
 */
export interface Collection<T extends AnyRecord> {
  store: StoreApi<{ revision: number }>;
  get(id: string): T | undefined;
  /** In no particular order. Empty for a collection that is loaded per book. */
  getAll(): readonly T[];
  /** In no particular order. Undefined until the book's records are loaded. */
  getForBook(bookId: string): readonly T[] | undefined;
  loadForBook(bookId: string): Promise<readonly T[]>;
  /** Throws when `fields` violates the collection's schema. */
  put(fields: RecordFields<T>): Promise<boolean>;
  /** Does nothing when the record is absent or `changes` equals its current values. */
  update(id: string, changes: Partial<RecordFields<T>>): Promise<boolean>;
  /**
   * Like `update`, for a value that the user did not choose. It adds only 1 ms to `updatedAt`, so
   * an edit that another device has made since still wins.
   */
  updateDerived(id: string, changes: Partial<RecordFields<T>>): Promise<boolean>;
  remove(id: string): Promise<boolean>;
  /** Stores a record that a function returned. It keeps its `updatedAt` and is not uploaded. */
  putFromServer(record: T): Promise<boolean>;
  /** For src/storage and sync only. */
  replica: Replica;
}

/** Access to stored versions, tombstones included, without stamping. */
export interface Replica {
  load(bookId?: string): Promise<void>;
  getEntry(id: string): StoredEntry | undefined;
  setEntry(entry: StoredEntry): void;
  deleteEntry(id: string): void;
  /** The book's records must be loaded. Leaves no tombstones. */
  deleteBookEntries(bookId: string): void;
  loadUnsyncedRecords: Outbox['loadUnsyncedRecords'];
  hasUnsyncedRecords: Outbox['hasUnsyncedRecords'];
}

export interface CollectionContext extends TableContext, Pick<ChangeNotifier, 'notifyChange'> {
  clock: Clock;
  isBookDeleted(bookId: string): boolean;
}

export function createCollection<T extends AnyRecord>(
  schema: z.ZodType<T>,
  layout: TableLayout,
  context: CollectionContext,
): Collection<T> {
  const { clock, writeQueue, isBookDeleted, notifyChange } = context;
  const store = createStore(() => ({ revision: 0 }));
  const table = createRecordTable(layout, context);
  const outbox = createOutbox(layout, table, context);
  let allRecords: T[] | undefined;
  const recordsByBookId = new Map<string | undefined, T[]>();

  const notifySubscribers = () => store.setState(({ revision }) => ({ revision: revision + 1 }));

  function invalidateReads({ bookId }: AnyRecord): void {
    allRecords = undefined;
    recordsByBookId.delete(bookId);
    notifyChange(notifySubscribers);
  }

  function listRecords(bookId?: string): T[] {
    const records = table.listEntries(bookId).map((entry) => entry.record);
    return records.filter((record): record is T => !record.deleted);
  }

  function get(id: string): T | undefined {
    const record = table.getEntry(id)?.record;
    return record?.deleted ? undefined : (record as T | undefined);
  }

  function getForBook(bookId: string): T[] | undefined {
    if (!table.isLoaded(bookId)) return undefined;
    const records =
      recordsByBookId.get(bookId) ??
      listRecords(bookId).filter((record) => record.bookId === bookId);
    recordsByBookId.set(bookId, records);
    return records;
  }

  async function loadRecords(bookId?: string): Promise<void> {
    if (table.isLoaded(bookId)) return;
    await table.load(bookId);
    notifySubscribers();
  }

  function setEntry(entry: StoredEntry): void {
    const isNewVersion = table.getEntry(entry.record.id)?.record !== entry.record;
    table.setEntry(entry);
    outbox.trackChange(entry.record);
    if (isNewVersion) invalidateReads(entry.record);
  }

  function deleteEntry(id: string): void {
    const record = table.getEntry(id)?.record;
    if (!record) return;
    table.deleteEntry(id);
    outbox.trackChange(record);
    invalidateReads(record);
  }

  /** `createEntry` runs once the current version of `record` is in memory. */
  async function writeEntry(
    record: AnyRecord,
    createEntry: (current: StoredEntry | undefined) => StoredEntry,
  ): Promise<boolean> {
    if (!table.isLoaded(record.bookId)) await loadRecords(record.bookId);
    const bookId = getOwningBookId(layout.name, record);
    // A screen or a request can outlive its book, and must not leave records for a later import.
    if (bookId && isBookDeleted(bookId)) return true;
    setEntry(createEntry(table.getEntry(record.id)));
    return writeQueue.flush();
  }

  function writeEdit(record: T | Tombstone): Promise<boolean> {
    return writeEntry(record, (current) => {
      const updatedAt = Math.max(clock.getTime(), (current?.record.updatedAt ?? 0) + 1);
      return { record: { ...record, updatedAt }, isUnsynced: true };
    });
  }

  /** Returns null when the record is absent or `changes` equals its current values. */
  function applyChanges(id: string, changes: Partial<RecordFields<T>>): T | null {
    const record = get(id);
    const isChanged =
      record && Object.entries(changes).some(([key, value]) => record[key as keyof T] !== value);
    return isChanged ? { ...record, ...changes } : null;
  }

  const put = (fields: object) =>
    writeEdit(schema.parse({ ...fields, updatedAt: 0, deleted: false }));

  return {
    store,
    get,
    getAll: () => (allRecords ??= listRecords()),
    getForBook,
    loadForBook: (bookId) => loadRecords(bookId).then(() => getForBook(bookId) ?? []),
    put,
    update(id, changes) {
      const record = applyChanges(id, changes);
      return record ? put(record) : writeQueue.flush();
    },
    updateDerived(id, changes) {
      const record = applyChanges(id, changes);
      if (record) {
        const updatedAt = record.updatedAt + 1;
        setEntry({ record: schema.parse({ ...record, updatedAt }), isUnsynced: true });
      }
      return writeQueue.flush();
    },
    remove(id) {
      const record = get(id);
      if (!record) return writeQueue.flush();
      return writeEdit({ id, bookId: record.bookId, updatedAt: 0, deleted: true });
    },
    putFromServer: (record) =>
      writeEntry(record, (current) =>
        current && current.record.updatedAt > record.updatedAt
          ? current
          : { record, isUnsynced: false },
      ),
    replica: {
      load: loadRecords,
      getEntry: table.getEntry,
      setEntry,
      deleteEntry,
      deleteBookEntries(bookId) {
        for (const { record } of table.listEntries(bookId)) {
          if (getOwningBookId(layout.name, record) === bookId) deleteEntry(record.id);
        }
      },
      loadUnsyncedRecords: outbox.loadUnsyncedRecords,
      hasUnsyncedRecords: outbox.hasUnsyncedRecords,
    },
  };
}
