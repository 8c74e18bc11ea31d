import { TEST_USER } from '@dev/fakes/createFakeAuth';

import { openTestAccount } from '@/storage/testing/openTestAccount';
import { addTestBook } from '@/storage/testing/testRecords';

import { watchDeletedAccounts } from './localAccounts';

/** The fakes resolve without timers, so one macrotask completes a check. */
const waitForCheck = () => new Promise((resolve) => setImmediate(resolve));

/** A signed-in device with one book and its file, which watches for deleted accounts. */
async function createDevice(isUserDeleted) {
  const account = await openTestAccount({ isUserDeleted });
  const { services, storage } = account;
  const book = await addTestBook(account);
  await services.bookStore.put(`${book.fileKey}/cover.png`, new Uint8Array(1));
  await storage.writeQueue.close();
  watchDeletedAccounts(services);
  const getKeys = () => [...services.keyValueStore.entries.keys(), ...services.bookStore.getKeys()];
  return { ...services, getKeys, initialKeys: getKeys() };
}

it('erases a deleted account when Firebase signs it out', async () => {
  const device = await createDevice(async () => true);

  device.auth.setUser(null);
  await waitForCheck();

  expect(device.getKeys()).toEqual([]);
});

it('erases a deleted account while another account is signed in', async () => {
  const device = await createDevice(async (userId) => userId === TEST_USER.id);

  device.auth.setUser({ ...TEST_USER, id: 'user-2' });
  await waitForCheck();

  expect(device.getKeys()).toEqual([]);
});

it('erases a deleted account on reconnection', async () => {
  const device = await createDevice(async () => true);
  device.network.setOnline(false);
  device.auth.setUser(null);

  device.network.setOnline(true);
  await waitForCheck();

  expect(device.getKeys()).toEqual([]);
});

it('repeats an erasure whose files could not be deleted', async () => {
  const device = await createDevice(async () => true);
  jest.spyOn(device.bookStore, 'deleteAll').mockRejectedValueOnce(new Error('File in use'));
  device.auth.setUser(null);
  await waitForCheck();

  device.auth.setUser({ ...TEST_USER, id: 'user-2' });
  await waitForCheck();

  expect(device.getKeys()).toEqual([]);
});

it.each([
  ['the account exists', async () => false],
  ['the request fails', () => Promise.reject(new Error('Service unavailable'))],
])('keeps everything after a sign-out when %s', async (_, isUserDeleted) => {
  const device = await createDevice(isUserDeleted);

  device.auth.setUser(null);
  await waitForCheck();

  expect(device.getKeys()).toEqual(device.initialKeys);
});

it('makes no request for the signed-in account', async () => {
  const device = await createDevice(jest.fn());

  await waitForCheck();

  expect(device.isUserDeleted).not.toHaveBeenCalled();
});
