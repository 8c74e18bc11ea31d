import type { AnyRecord } from '@contracts/collections';

import type { RecordTable, TableContext, TableLayout } from './recordTable';

export interface Outbox {
  /** Call after `record` was set or deleted in the table. */
  trackChange(record: AnyRecord): void;
  hasUnsyncedRecords(): boolean;
  /** Reads no more books than it takes to find `minCount` records. */
  loadUnsyncedRecords(minCount: number): Promise<AnyRecord[]>;
}

/**
 * Finds the records that await upload. A table that is loaded per book keeps one marker key for each
 * book that has any, so that a sync does not read the other books.
 */
export function createOutbox(
  { name, isLoadedPerBook }: TableLayout,
  table: RecordTable,
  { namespace, writeQueue }: TableContext,
): Outbox {
  const listUnsyncedRecords = (bookId?: string) =>
    table
      .listEntries(bookId)
      .filter((entry) => entry.isUnsynced)
      .map((entry) => entry.record);

  if (!isLoadedPerBook) {
    return {
      trackChange() {},
      hasUnsyncedRecords: () => table.listEntries().some((entry) => entry.isUnsynced),
      loadUnsyncedRecords: async () => listUnsyncedRecords(),
    };
  }

  const directory = `unsynced/${name}`;
  const bookIds = new Set(
    namespace.listKeys(directory).map((key) => key.slice(directory.length + 1)),
  );

  function setMarker(bookId: string, isMarked: boolean): void {
    if (isMarked === bookIds.has(bookId)) return;
    if (isMarked) bookIds.add(bookId);
    else bookIds.delete(bookId);
    void writeQueue.enqueueWrite(`${directory}/${bookId}`, () => (isMarked ? '1' : null));
  }

  return {
    trackChange({ id, bookId }) {
      if (!bookId) return;
      setMarker(bookId, table.getEntry(id)?.isUnsynced || listUnsyncedRecords(bookId).length > 0);
    },
    hasUnsyncedRecords: () => bookIds.size > 0,
    async loadUnsyncedRecords(minCount) {
      const records: AnyRecord[] = [];
      for (const bookId of bookIds) {
        if (records.length >= minCount) break;
        await table.load(bookId);
        const bookRecords = listUnsyncedRecords(bookId);
        setMarker(bookId, bookRecords.length > 0);
        records.push(...bookRecords);
      }
      return records;
    },
  };
}
