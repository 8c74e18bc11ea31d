import type { DocumentData, Transaction } from 'firebase-admin/firestore';

import { COLLECTION_NAMES, parseRecord, type CollectionName } from '@contracts/collections';
import {
  MAX_SYNC_BATCH_LENGTH,
  MAX_SYNC_BATCH_RECORD_COUNT,
  type Change,
  type SyncCursor,
} from '@contracts/sync';

import { database, getUserReference } from '../firestore/database';
import { readHead } from '../firestore/syncedRecords';

/** An outline is about a hundred times the size of another record. */
const MAX_OUTLINES_PER_PAGE = 20;

interface DownloadPage {
  downloads: Change[];
  cursor: SyncCursor;
  hasMore: boolean;
}

async function readDocumentsAfter(
  transaction: Transaction,
  userId: string,
  collection: CollectionName,
  { sequence, limit }: { sequence: number; limit: number },
): Promise<DocumentData[]> {
  const userReference = getUserReference(userId);
  if (collection === 'users') {
    const profile = (await transaction.get(userReference)).data();
    return profile ? [profile] : [];
  }
  const query = userReference.collection(collection).orderBy('sequence').startAfter(sequence);
  const { docs } = await transaction.get(query.limit(limit));
  return docs.map((document) => document.data());
}

/**
 * Reads one snapshot and finishes each collection before the next, so a device receives a deletion
 * before a later import of that book, and a book before its records.
 */
export function readDownloads(userId: string, startCursor: SyncCursor): Promise<DownloadPage> {
  async function readPage(transaction: Transaction): Promise<DownloadPage> {
    const head = await readHead(transaction, getUserReference(userId));
    const cursor = { ...startCursor };
    const downloads: Change[] = [];
    let length = 0;

    for (const collection of COLLECTION_NAMES) {
      const sequence = cursor[collection];
      const lastSequence = head[collection] ?? 0;
      if (sequence === undefined || sequence >= lastSequence) continue;

      const freeCount = MAX_SYNC_BATCH_RECORD_COUNT - downloads.length;
      const limit =
        collection === 'outlines' ? Math.min(freeCount, MAX_OUTLINES_PER_PAGE) : freeCount;
      const documents = await readDocumentsAfter(transaction, userId, collection, {
        sequence,
        limit,
      });
      for (const document of documents) {
        // Parsing drops the fields that only the server uses.
        const record = parseRecord(collection, document);
        if (record) downloads.push({ collection, record });
        cursor[collection] = document.sequence;
        length += JSON.stringify(record).length;
        if (length > MAX_SYNC_BATCH_LENGTH) return { downloads, cursor, hasMore: true };
      }
      if (documents.length === limit) return { downloads, cursor, hasMore: true };
      cursor[collection] = lastSequence;
    }
    return { downloads, cursor, hasMore: false };
  }

  return database.runTransaction(readPage, { readOnly: true });
}
