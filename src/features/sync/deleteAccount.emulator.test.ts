import { getAuth } from 'firebase-admin/auth';

import { TEST_USER } from '@dev/fakes/createFakeAuth';

import { createDeletedUserCheck } from '@/services/createDeletedUserCheck';
import { openTestAccount } from '@/storage/testing/openTestAccount';
import { addTestBook, createAnnotationFields } from '@/storage/testing/testRecords';

import { deleteUserData } from '../../../functions/src/account/deleteUserData';
import { adminApp, database, getUserReference } from '../../../functions/src/firestore/database';
import { markUserDeleted } from '../../../functions/src/firestore/userTransaction';
import { synchronizeRecords } from '../../../functions/src/sync/synchronizeRecords';
import { deleteAccount } from './deleteAccount';
import { eraseDeletedAccounts } from './localAccounts';
import { syncAccount } from './syncAccount';
import { createUserWithDevices, requestSummary, runDuringNextRequest } from './testing/testDevices';

async function createUserWithData() {
  const devices = await createUserWithDevices();
  const { phone } = devices;
  const book = await addTestBook(phone);
  await phone.services.bookStore.put(`${book.fileKey}/cover.png`, new Uint8Array(1));
  await phone.storage.annotations.put(createAnnotationFields(book.id));
  await syncAccount(phone);
  await requestSummary(phone, book.id);
  return { ...devices, book, userId: phone.user.id };
}

/** Every document under `users/{userId}`, by path. */
async function readUserDocuments(userId) {
  const userReference = getUserReference(userId);
  const collections = await userReference.listCollections();
  const references = await Promise.all(collections.map((collection) => collection.listDocuments()));
  const snapshots = await database.getAll(userReference, ...references.flat());
  const existing = snapshots.filter((snapshot) => snapshot.exists);
  return Object.fromEntries(existing.map((snapshot) => [snapshot.ref.path, snapshot.data()]));
}

it('acceptance check 12: deletes everything of the user, and nothing of another user', async () => {
  const { phone, userId } = await createUserWithData();
  const otherUser = await createUserWithData();
  const otherDocuments = await readUserDocuments(otherUser.userId);
  const { auth, keyValueStore, bookStore } = phone.services;
  const onAuthChange = jest.fn();
  auth.subscribe(onAuthChange);

  await deleteAccount(phone);

  expect(onAuthChange).toHaveBeenLastCalledWith(null);
  expect(await readUserDocuments(userId)).toEqual({});
  await expect(getAuth(adminApp).getUser(userId)).rejects.toMatchObject({
    code: 'auth/user-not-found',
  });
  expect([...keyValueStore.entries.keys(), ...bookStore.getKeys()]).toEqual([]);
  expect(await readUserDocuments(otherUser.userId)).toEqual(otherDocuments);
});

it('keeps the local data of another account on the same device', async () => {
  const { phone } = await createUserWithData();
  const { keyValueStore } = phone.services;
  await addTestBook(await openTestAccount({ user: TEST_USER, keyValueStore }));

  await deleteAccount(phone);

  const otherAccount = await openTestAccount({ user: TEST_USER, keyValueStore });
  expect(otherAccount.storage.books.getAll()).toHaveLength(1);
});

it('completes when it is repeated after the server failed part-way', async () => {
  const { phone, userId } = await createUserWithData();
  await markUserDeleted(userId);

  await deleteAccount(phone);

  expect(await readUserDocuments(userId)).toEqual({});
});

it('completes when it is repeated after a lost response', async () => {
  const { phone } = await createUserWithData();
  runDuringNextRequest(phone, () => Promise.reject(new Error('Response lost')));
  await expect(deleteAccount(phone)).rejects.toThrow('Response lost');

  await deleteAccount(phone);

  expect(phone.services.keyValueStore.entries.size).toBe(0);
});

it('succeeds when a concurrent request has already deleted the Auth user', async () => {
  const { serverUser, userId } = await createUserWithData();
  await serverUser.deleteAccount();

  await deleteUserData({}, { userId });

  expect(await readUserDocuments(userId)).toEqual({});
});

it('lets no other signed-in device upload anything', async () => {
  const { phone, tablet, userId } = await createUserWithData();
  await addTestBook(tablet, { title: 'Persuasion' });
  await deleteAccount(phone);

  await expect(syncAccount(tablet)).rejects.toMatchObject({ code: 'accountDeleted' });

  expect(await readUserDocuments(userId)).toEqual({});
});

it('lets no request that was authenticated before the purge write anything', async () => {
  const { phone, book, userId } = await createUserWithData();
  const request = { uploads: [{ collection: 'books', record: book }], cursor: {} };
  await deleteAccount(phone);

  const lateRequest = synchronizeRecords(request, { userId, now: Date.now() });

  await expect(lateRequest).rejects.toMatchObject({ code: 'accountDeleted' });
  expect(await readUserDocuments(userId)).toEqual({});
});

it('stores nothing locally from a response that arrives after the purge', async () => {
  const { tablet } = await createUserWithData();
  runDuringNextRequest(tablet, () => deleteAccount(tablet));

  await Promise.allSettled([syncAccount(tablet)]);

  expect(tablet.services.keyValueStore.entries.size).toBe(0);
});

describe('a device that is signed out', () => {
  async function checkAccounts({ services, storage }) {
    await storage.writeQueue.close();
    const isUserDeleted = createDeletedUserCheck({
      firestoreOrigin: `http://${process.env.FIRESTORE_EMULATOR_HOST}`,
      projectId: process.env.GCLOUD_PROJECT,
      computeHash: services.files.computeHash,
    });
    await eraseDeletedAccounts({ ...services, isUserDeleted }, undefined);
    return [...services.keyValueStore.entries.keys(), ...services.bookStore.getKeys()];
  }

  it('erases the records and files of an account that another device deleted', async () => {
    const { phone, tablet } = await createUserWithData();
    await deleteAccount(tablet);

    expect(await checkAccounts(phone)).toEqual([]);
  });

  it('keeps the records and files of an account that exists', async () => {
    const { phone, book } = await createUserWithData();

    expect(await checkAccounts(phone)).toEqual(
      expect.arrayContaining([expect.stringContaining('/books/'), `${book.fileKey}/cover.png`]),
    );
  });
});
