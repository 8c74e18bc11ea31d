import { BOOK_COLLECTION_NAMES } from '@contracts/collections';
import { createFakeClock } from '@dev/fakes/createFakeClock';

import { removeOrphanFiles } from '@/features/import/fileCleanup';
import { hasBookFile } from '@/storage/bookFiles';
import { countFinishedBooks, removeBookRecords } from '@/storage/books';
import { loadChapters, updateChapters } from '@/storage/chapters';
import { IS_SYNC_ENABLED } from '@/storage/deviceSettings';
import { restartAccount } from '@/storage/testing/openTestAccount';
import {
  addTestBook,
  createAnnotationFields,
  createPositionFields,
  createSessionFields,
} from '@/storage/testing/testRecords';

import { syncAccount } from './syncAccount';
import {
  createUserWithDevices,
  requestSummary,
  runDuringNextRequest,
  syncInOrder,
  syncWithLostResponse,
} from './testing/testDevices';

async function createDevicesWithFinishedBook() {
  const devices = await createUserWithDevices();
  const { phone, tablet } = devices;
  const book = await addTestBook(phone, { status: 'finished', finishedAt: 1 });
  await phone.storage.positions.put(createPositionFields(book.id));
  await phone.storage.annotations.put(createAnnotationFields(book.id));
  await phone.storage.sessions.put(createSessionFields(book.id));
  await updateChapters(phone, book.id, [0], { isRead: true });
  await syncInOrder(phone, tablet);
  return { ...devices, book };
}

async function getBookDocuments(serverUser) {
  return (await Promise.all(BOOK_COLLECTION_NAMES.map(serverUser.getDocuments))).flat();
}

async function expectCleanImport(device, bookId) {
  expect(device.storage.books.get(bookId).status).toBe('unread');
  expect(device.storage.positions.getAll()).toEqual([]);
  expect(device.storage.annotations.getAll()).toEqual([]);
  const chapters = await loadChapters(device, bookId);
  expect(chapters.map(({ isRead }) => isRead)).toEqual([false, false, false]);
}

describe('deleting a book', () => {
  it.each([
    ['on', true],
    ['off', false],
  ])('removes its records and AI results from the server with sync %s', async (_, isEnabled) => {
    const { serverUser, phone, book } = await createDevicesWithFinishedBook();
    await requestSummary(phone, book.id);
    await phone.storage.deviceValues.set(IS_SYNC_ENABLED, isEnabled);
    await removeBookRecords(phone, book.id);

    await syncAccount(phone);

    expect(await getBookDocuments(serverUser)).toEqual([]);
  });

  it('removes more records than one transaction deletes', async () => {
    const { serverUser, phone, book } = await createDevicesWithFinishedBook();
    for (let index = 0; index < 210; index += 1) {
      phone.storage.annotations.put(createAnnotationFields(book.id));
    }
    await syncAccount(phone);
    await removeBookRecords(phone, book.id);

    await syncAccount(phone);

    expect(await getBookDocuments(serverUser)).toEqual([]);
  });

  it('does not change other books', async () => {
    const { phone, openDevice, book } = await createDevicesWithFinishedBook();
    const otherBook = await addTestBook(phone, { title: 'Persuasion' });
    await phone.storage.annotations.put(createAnnotationFields(otherBook.id));
    await syncAccount(phone);
    await removeBookRecords(phone, book.id);
    const newDevice = await openDevice();

    await syncInOrder(phone, newDevice);

    expect(newDevice.storage.books.getAll()).toEqual([otherBook]);
    expect(newDevice.storage.annotations.getAll()).toMatchObject([{ bookId: otherBook.id }]);
  });

  it('removes its records and files from another device', async () => {
    const { phone, tablet, book } = await createDevicesWithFinishedBook();
    await tablet.services.bookStore.put(`${book.fileKey}/cover.png`, new Uint8Array(1));
    await addTestBook(tablet);
    await removeBookRecords(phone, book.id);

    await syncInOrder(phone, tablet);

    expect(tablet.storage.books.getAll()).toEqual([]);
    expect(tablet.storage.annotations.getAll()).toEqual([]);
    expect(tablet.services.bookStore.getKeys()).toEqual([]);
    expect(hasBookFile(tablet, book.id)).toBe(false);
  });

  it('removes its files from another device at the next launch when the first delete fails', async () => {
    const { phone, tablet, book } = await createDevicesWithFinishedBook();
    const { bookStore } = tablet.services;
    await bookStore.put(`${book.fileKey}/cover.png`, new Uint8Array(1));
    await addTestBook(tablet);
    await removeBookRecords(phone, book.id);
    jest.spyOn(bookStore, 'delete').mockRejectedValueOnce(new Error('File in use'));
    await syncInOrder(phone, tablet);
    expect(bookStore.getKeys()).toHaveLength(1);

    await removeOrphanFiles(await restartAccount(tablet));

    expect(bookStore.getKeys()).toEqual([]);
  });

  it('keeps sessions and the count of books finished on another device', async () => {
    const { phone, tablet, book } = await createDevicesWithFinishedBook();
    await removeBookRecords(phone, book.id);

    await syncInOrder(phone, tablet);

    const { books, bookCompletions, sessions } = tablet.storage;
    expect(countFinishedBooks(books.getAll(), bookCompletions.getAll())).toBe(1);
    expect(sessions.getAll()).toHaveLength(1);
  });

  it('is not undone by a device that kept using the book', async () => {
    const { serverUser, phone, tablet, book } = await createDevicesWithFinishedBook();
    await removeBookRecords(phone, book.id);
    await syncAccount(phone);
    await tablet.storage.books.update(book.id, { status: 'reading' });
    await tablet.storage.annotations.put(createAnnotationFields(book.id));
    await requestSummary(tablet, book.id);

    await syncAccount(tablet);

    expect(await getBookDocuments(serverUser)).toEqual([]);
  });

  it('is not undone by a response that is in flight', async () => {
    const { phone, tablet, book } = await createDevicesWithFinishedBook();
    await tablet.storage.books.update(book.id, { status: 'reading' });
    await syncAccount(tablet);
    runDuringNextRequest(phone, () => removeBookRecords(phone, book.id));

    await syncAccount(phone);

    expect(phone.storage.books.getAll()).toEqual([]);
  });
});

describe('importing a deleted book again', () => {
  it('starts clean on every device, although one has unsynced notes on the old copy', async () => {
    const { phone, tablet, book } = await createDevicesWithFinishedBook();
    await removeBookRecords(phone, book.id);
    await addTestBook(phone);
    await tablet.storage.annotations.put(createAnnotationFields(book.id));

    await syncInOrder(phone, tablet, phone);

    await expectCleanImport(phone, book.id);
    await expectCleanImport(tablet, book.id);
  });

  it('survives a repeated upload of the deletion', async () => {
    const { phone, tablet, book } = await createDevicesWithFinishedBook();
    await removeBookRecords(phone, book.id);
    await syncWithLostResponse(phone);
    await syncAccount(tablet);
    await addTestBook(tablet);

    await syncInOrder(tablet, phone);

    await expectCleanImport(phone, book.id);
  });

  it('keeps the notes of a new device that has not downloaded the deletion', async () => {
    const { phone, openDevice, book } = await createDevicesWithFinishedBook();
    await removeBookRecords(phone, book.id);
    const newDevice = await openDevice();
    await addTestBook(newDevice);
    const note = createAnnotationFields(book.id);
    await newDevice.storage.annotations.put(note);

    await syncInOrder(phone, newDevice, phone);

    expect(phone.storage.annotations.getAll()).toMatchObject([note]);
  });

  it('works on a device whose clock is behind the deletion', async () => {
    const { phone, openDevice, book } = await createDevicesWithFinishedBook();
    await removeBookRecords(phone, book.id);
    const slowDevice = await openDevice({ clock: createFakeClock('2001-01-01') });
    await syncInOrder(phone, slowDevice);
    await addTestBook(slowDevice);

    await syncInOrder(slowDevice, phone);

    await expectCleanImport(phone, book.id);
  });
});
