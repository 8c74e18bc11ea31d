import type { Book } from './book';
import type { BookDeletion } from './bookDeletion';
import type { AnyRecord, CollectionName } from './collections';

const STATUS_ORDER: Book['status'][] = ['unread', 'reading', 'finished'];

/** Two devices imported one file separately, so neither version was made on the other. */
function mergeImports(stored: Book, incoming: Book): Book {
  if (STATUS_ORDER.indexOf(incoming.status) <= STATUS_ORDER.indexOf(stored.status)) return stored;
  return {
    ...stored,
    status: incoming.status,
    finishedAt: incoming.finishedAt,
    updatedAt: Math.max(incoming.updatedAt, stored.updatedAt + 1),
  };
}

/** The result applies to every copy that either deletion applies to. */
function mergeDeletions(stored: BookDeletion, incoming: BookDeletion): BookDeletion {
  const updatedAt = Math.max(stored.updatedAt, incoming.updatedAt);
  const bookAddedAt = Math.max(stored.bookAddedAt, incoming.bookAddedAt);
  const isResult = (deletion: BookDeletion) =>
    deletion.updatedAt === updatedAt && deletion.bookAddedAt === bookAddedAt;
  return [stored, incoming].find(isResult) ?? { ...stored, updatedAt, bookAddedAt };
}

/**
 * Returns `stored` (the server's version), `incoming` (a device's version), or a merge of both.
 * The last `updatedAt` wins, and `stored` wins a tie, which makes a repeated upload harmless.
 */
export function resolveConflict(
  collection: CollectionName,
  stored: AnyRecord,
  incoming: AnyRecord,
): AnyRecord {
  // Read state, annotations and summaries depend on the first import's chapter indexes.
  if (collection === 'outlines') return stored;
  if (collection === 'bookDeletions') {
    return mergeDeletions(stored as BookDeletion, incoming as BookDeletion);
  }
  if (collection === 'books' && (stored as Book).addedAt !== (incoming as Book).addedAt) {
    return mergeImports(stored as Book, incoming as Book);
  }
  return incoming.updatedAt > stored.updatedAt ? incoming : stored;
}
