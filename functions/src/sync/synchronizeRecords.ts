import {
  MAX_CLOCK_SKEW_MS,
  type SyncRequest,
  type SyncResponse,
  type UploadResult,
} from '@contracts/sync';

import { runUserTransaction } from '../firestore/userTransaction';
import type { RequestContext } from '../http/RequestContext';
import { deleteBook } from './deleteBook';
import { readDownloads } from './readDownloads';
import { storeRecords } from './storeRecords';
import { validateUpload, type ValidUpload } from './validateUpload';

async function applyUploads(
  userId: string,
  uploads: ValidUpload[],
): Promise<Map<ValidUpload, UploadResult>> {
  const deletionResults = new Map<ValidUpload, UploadResult>();
  for (const upload of uploads.filter(({ collection }) => collection === 'bookDeletions')) {
    deletionResults.set(upload, await deleteBook(userId, upload));
  }
  const otherUploads = uploads.filter((upload) => !deletionResults.has(upload));
  const otherResults = await runUserTransaction(userId, (transaction) =>
    storeRecords(transaction, userId, otherUploads),
  );
  return new Map([...deletionResults, ...otherResults]);
}

export async function synchronizeRecords(
  request: SyncRequest,
  { userId, now }: RequestContext,
): Promise<SyncResponse> {
  const uploads = request.uploads.map((upload) => validateUpload(upload, userId));
  const validUploads = uploads.filter((upload) => upload !== null);

  // Lowering `updatedAt` here would give a repeated upload a new, winning time on every attempt.
  const maxUpdatedAt = now + MAX_CLOCK_SKEW_MS;
  if (validUploads.some(({ record }) => record.updatedAt > maxUpdatedAt)) {
    return { status: 'clockAhead', maxUpdatedAt };
  }

  const results = await applyUploads(userId, validUploads);
  return {
    status: 'applied',
    results: uploads.map((upload) => (upload && results.get(upload)) ?? { status: 'invalid' }),
    ...(await readDownloads(userId, request.cursor)),
  };
}
