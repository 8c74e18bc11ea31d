import * as SecureStore from 'expo-secure-store';

import { secureStorage } from './secureStorage';

const mockKeychain = new Map();

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: jest.fn(),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));

const FIREBASE_KEY = 'firebase:authUser:api-key:[DEFAULT]';
const LONG_VALUE = `a${'📚'.repeat(2_000)}`;

async function writeWithinPlatformLimits(key, value) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key "${key}".`);
  if (Buffer.byteLength(value) > 2_048) throw new Error('The value exceeds 2,048 bytes.');
  mockKeychain.set(key, Buffer.from(value).toString());
}

beforeEach(() => {
  mockKeychain.clear();
  SecureStore.setItemAsync.mockImplementation(writeWithinPlatformLimits);
});

test("stores a value over SecureStore's size limit under Firebase's key", async () => {
  await secureStorage.setItem(FIREBASE_KEY, LONG_VALUE);

  expect(await secureStorage.getItem(FIREBASE_KEY)).toBe(LONG_VALUE);
});

test('returns null for an unknown key', async () => {
  expect(await secureStorage.getItem(FIREBASE_KEY)).toBeNull();
});

test('keeps the previous value when a write is interrupted', async () => {
  await secureStorage.setItem(FIREBASE_KEY, 'previous');
  SecureStore.setItemAsync
    .mockImplementationOnce(writeWithinPlatformLimits)
    .mockRejectedValueOnce(new Error('Interrupted.'));

  await expect(secureStorage.setItem(FIREBASE_KEY, LONG_VALUE)).rejects.toThrow('Interrupted.');

  expect(await secureStorage.getItem(FIREBASE_KEY)).toBe('previous');
});

test('leaves no chunk behind after a value is replaced and removed', async () => {
  await secureStorage.setItem(FIREBASE_KEY, LONG_VALUE);
  await secureStorage.setItem(FIREBASE_KEY, 'replacement');

  await secureStorage.removeItem(FIREBASE_KEY);

  expect(mockKeychain.size).toBe(0);
});
