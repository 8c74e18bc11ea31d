import { parseRecord, type AnyRecord, type CollectionName } from '@contracts/collections';

export interface StoredEntry {
  record: AnyRecord;
  /** Whether the server has yet to acknowledge this version. */
  isUnsynced: boolean;
}

/** One JSON document per line, so that damage to one record leaves the others readable. */
export function serializePage(entries: StoredEntry[]): string {
  const lines = entries.map(({ record, isUnsynced }) => JSON.stringify({ record, isUnsynced }));
  return lines.join('\n');
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function parsePage(
  collection: CollectionName,
  page: string,
): { entries: StoredEntry[]; damagedLines: string[] } {
  const entries: StoredEntry[] = [];
  const damagedLines: string[] = [];
  for (const line of page.split('\n')) {
    const entry: { record?: unknown; isUnsynced?: unknown } = Object(parseJson(line));
    const record = parseRecord(collection, entry.record);
    if (record) entries.push({ record, isUnsynced: entry.isUnsynced !== false });
    else damagedLines.push(line);
  }
  return { entries, damagedLines };
}
