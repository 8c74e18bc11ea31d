/**
 * Loads the React Native build of Firebase Auth.
 * @jest-environment-options {"customExportConditions": ["browser", "react-native"]}
 */
import { randomUUID } from 'node:crypto';

import { deleteApp, getApps, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getReactNativePersistence, initializeAuth } from 'firebase/auth';

import { createGoogleIdToken } from '@dev/auth/testLogins';

import { createAuthService } from './createAuthService';

const HOUR_MS = 3_600_000;

function createStorage() {
  const entries = new Map();
  return {
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => void entries.set(key, value),
    removeItem: async (key) => void entries.delete(key),
  };
}

async function requestNewLoginToken() {
  return createGoogleIdToken({ id: randomUUID(), displayName: 'Ada', hasSampleLibrary: false });
}

/** Starts the service as an app launch does. */
async function startService(storage, requestGoogleIdToken = requestNewLoginToken) {
  await Promise.all(getApps().map(deleteApp));
  const auth = initializeAuth(initializeApp({ apiKey: 'unused' }), {
    persistence: getReactNativePersistence(storage),
  });
  const emulatorUrl = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}`;
  connectAuthEmulator(auth, emulatorUrl, { disableWarnings: true });
  const service = createAuthService({ auth, storage, requestGoogleIdToken });
  const getUser = () => new Promise((resolve) => service.subscribe(resolve));
  return { ...service, getUser, waitForFirebase: () => auth.authStateReady() };
}

async function signInNewUser() {
  const storage = createStorage();
  const service = await startService(storage);
  await service.signIn();
  return { storage, service, user: await service.getUser() };
}

/** Fake timers also hold Firebase's request timeout, which would keep the process alive. */
function stubFetchAfterTokenExpiry(fetchImplementation) {
  jest.useFakeTimers({ now: Date.now() + 48 * HOUR_MS });
  jest.spyOn(globalThis, 'fetch').mockImplementation(fetchImplementation);
}

afterEach(() => jest.useRealTimers().restoreAllMocks());

test("signs in with the provider's credential", async () => {
  const { user } = await signInNewUser();

  expect(user).toMatchObject({ displayName: 'Ada', email: `${user.providerSub}@example.com` });
});

test('stays signed out when the provider flow is cancelled', async () => {
  const service = await startService(createStorage(), () => Promise.reject(new Error('cancel')));

  await expect(service.signIn()).rejects.toThrow('cancel');

  expect(await service.getUser()).toBeNull();
});

test('issues an ID token for the restored session after a restart', async () => {
  const { storage, user } = await signInNewUser();

  const idToken = await (await startService(storage)).getIdToken(user.id);

  expect(JSON.parse(Buffer.from(idToken.split('.')[1], 'base64url')).sub).toBe(user.id);
});

test('keeps the session when the app starts offline with an expired token', async () => {
  const { storage, user } = await signInNewUser();
  stubFetchAfterTokenExpiry(() => Promise.reject(new TypeError('Network request failed')));

  const service = await startService(storage);
  await service.waitForFirebase();

  expect(await service.getUser()).toEqual(user);
});

test('reports the last user while the connection is stalled', async () => {
  const { storage, user } = await signInNewUser();
  stubFetchAfterTokenExpiry(() => new Promise(() => {}));

  const service = await startService(storage);

  expect(await service.getUser()).toEqual(user);
});

test('stays signed out after sign-out and a restart', async () => {
  const { storage, service } = await signInNewUser();

  await service.signOut();

  expect(await (await startService(storage)).getUser()).toBeNull();
});

test('refuses an ID token to a request made for the previous user', async () => {
  const { service, user } = await signInNewUser();
  await service.signOut();
  await service.signIn();

  await expect(service.getIdToken(user.id)).rejects.toThrow('is not signed in');
});
