import { randomUUID } from 'node:crypto';

import { createAnnotationFields } from '@/storage/testing/testRecords';

import { createTestUser } from '../../testing/emulators';
import { database } from '../firestore/database';
import { deleteBook } from './deleteBook';

it("deletes a record that another device uploads after the book's records were queried", async () => {
  const user = await createTestUser();
  const bookId = randomUUID();
  const version = { updatedAt: 1, deleted: false };
  const annotation = { ...createAnnotationFields(bookId), ...version };
  const pendingUploads = [{ collection: 'annotations', record: annotation, bookAddedAt: 1 }];
  const uploadResults = [];
  const runTransaction = database.runTransaction.bind(database);
  jest.spyOn(database, 'runTransaction').mockImplementation(async (update, options) => {
    const result = await runTransaction(update, options);
    if (options?.readOnly) {
      const request = { uploads: pendingUploads.splice(0), cursor: {} };
      uploadResults.push(...(await user.post('syncRecords', request)).body.results);
    }
    return result;
  });

  const record = { ...version, id: bookId, bookAddedAt: 1 };
  await deleteBook(user.id, { collection: 'bookDeletions', record, book: null });

  expect(uploadResults).toEqual([{ status: 'accepted' }]);
  expect(await user.getDocuments('annotations')).toEqual([]);
});
