import type { Book } from '@contracts/book';
import {
  getOwningBookId,
  parseRecord,
  SERVER_WRITTEN_COLLECTION_NAMES,
  type AnyRecord,
  type CollectionName,
} from '@contracts/collections';
import type { Upload } from '@contracts/sync';

/** A Firestore document holds 1 MiB. */
const MAX_RECORD_BYTE_COUNT = 900_000;
const REMOVABLE_COLLECTIONS: CollectionName[] = [
  'annotations',
  'positions',
  'chapterStates',
  'sessions',
];
const LONE_SURROGATE_PATTERN = /\p{Surrogate}/gu;

export interface ValidUpload {
  collection: CollectionName;
  record: AnyRecord;
  /** The sender's copy of the book that `record` is deleted with. */
  book: { id: string; addedAt: number } | null;
}

/** Half of a surrogate pair has no UTF-8 form, and would fail the whole batch's commit. */
function replaceLoneSurrogates(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? value.replace(LONE_SURROGATE_PATTERN, '\uFFFD') : value;
}

function isOwnedBy(userId: string, collection: CollectionName, record: AnyRecord): boolean {
  const isKeyedByUser = collection === 'users' || collection === 'preferences';
  if (isKeyedByUser && record.id !== userId) return false;
  return !('userId' in record) || record.userId === userId;
}

/** Returns null when `userId` may not store `upload`. */
export function validateUpload(upload: Upload, userId: string): ValidUpload | null {
  const { collection } = upload;
  const parsedRecord = parseRecord(collection, upload.record);
  if (!parsedRecord || SERVER_WRITTEN_COLLECTION_NAMES.includes(collection)) return null;
  if (parsedRecord.deleted && !REMOVABLE_COLLECTIONS.includes(collection)) return null;
  if (!isOwnedBy(userId, collection, parsedRecord)) return null;

  const json = JSON.stringify(parsedRecord, replaceLoneSurrogates);
  if (Buffer.byteLength(json) > MAX_RECORD_BYTE_COUNT) return null;

  const record: AnyRecord = JSON.parse(json);
  const bookId = getOwningBookId(collection, record);
  const addedAt = collection === 'books' ? (record as Book).addedAt : (upload.bookAddedAt ?? 0);
  return { collection, record, book: bookId ? { id: bookId, addedAt } : null };
}
