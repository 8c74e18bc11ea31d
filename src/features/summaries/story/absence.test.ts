import { millisecondsInDay } from 'date-fns/constants';

import { openTestAccount, restartAccount } from '@/storage/testing/openTestAccount';
import { addTestBook, createPositionFields } from '@/storage/testing/testRecords';

import { findUnofferedAbsence, markAbsenceOffered } from './absence';

async function leaveBook(account, durationMs) {
  const book = await addTestBook(account);
  await account.storage.positions.put(createPositionFields(book.id));
  account.services.clock.advanceTime(durationMs);
  return book.id;
}

describe('findUnofferedAbsence', () => {
  it('finds an absence of 3 days', async () => {
    const account = await openTestAccount();
    const bookId = await leaveBook(account, 3 * millisecondsInDay);

    expect(findUnofferedAbsence(account, bookId)).toMatchObject({ dayCount: 3 });
  });

  it('ignores a shorter absence', async () => {
    const account = await openTestAccount();
    const bookId = await leaveBook(account, 3 * millisecondsInDay - 1);

    expect(findUnofferedAbsence(account, bookId)).toBeNull();
  });

  it('ignores a book without a position', async () => {
    const account = await openTestAccount();
    const book = await addTestBook(account);

    expect(findUnofferedAbsence(account, book.id)).toBeNull();
  });

  it('ignores an offered absence, also after a restart', async () => {
    const account = await openTestAccount();
    const bookId = await leaveBook(account, 5 * millisecondsInDay);
    markAbsenceOffered(account, bookId, findUnofferedAbsence(account, bookId));

    expect(findUnofferedAbsence(await restartAccount(account), bookId)).toBeNull();
  });

  it('finds the next absence after an offered one', async () => {
    const account = await openTestAccount();
    const bookId = await leaveBook(account, 5 * millisecondsInDay);
    markAbsenceOffered(account, bookId, findUnofferedAbsence(account, bookId));

    await leaveBook(account, 4 * millisecondsInDay);

    expect(findUnofferedAbsence(account, bookId)).toMatchObject({ dayCount: 4 });
  });
});
