import { getUserReference } from '../firestore/database';
import { markAiResultsDeleted } from './bookTransaction';

const RESULT_COLLECTIONS = ['summaries', 'summaryBlocks', 'insights'];

/** Removes a book's stored results, and stops requests in flight from storing theirs. */
export async function deleteBookAiResults(userId: string, bookId: string): Promise<void> {
  await markAiResultsDeleted(userId, bookId);
  const snapshots = await Promise.all(
    RESULT_COLLECTIONS.map((collection) =>
      getUserReference(userId).collection(collection).where('bookId', '==', bookId).select().get(),
    ),
  );
  await Promise.all(snapshots.flatMap(({ docs }) => docs).map(({ ref }) => ref.delete()));
}
