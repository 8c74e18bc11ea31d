import { Platform } from 'react-native';

const mockKeychain = new Map();
const mockRequestGoogleIdToken = jest.fn(async () => 'google-id-token');

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, value) => mockKeychain.set(key, value),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));
jest.mock('react-native-webview', () => ({}));
jest.mock('./auth/requestGoogleIdToken', () => ({
  requestGoogleIdToken: mockRequestGoogleIdToken,
}));
jest.mock('./createNetworkService', () => ({ createNetworkService: jest.fn() }));

const CONFIG = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-hitherto',
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: 'ios-client',
  EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: 'android-client',
};

/** Answers both Identity Toolkit requests of a sign-in: `signInWithIdp` and `lookup`. */
const SIGN_IN_RESPONSE = {
  localId: 'user-1',
  idToken: 'firebase-id-token',
  refreshToken: 'refresh-token',
  expiresIn: '3600',
  users: [{ localId: 'user-1', displayName: 'Sam' }],
};

/** Loads every module again, as a launch does. Only the keychain survives. */
function launchApp({ isOnline = true } = {}) {
  jest.resetModules();
  const { createProductionServices } = require('./createProductionServices');
  // Loading Expo installs its own `fetch`, so the stub comes afterwards.
  globalThis.fetch = async () => {
    if (!isOnline) throw new TypeError('Network request failed');
    return { ok: true, json: async () => SIGN_IN_RESPONSE };
  };
  return createProductionServices(CONFIG);
}

// Firebase leaves its request timeout running after a network failure.
jest.useFakeTimers();
beforeEach(() => mockKeychain.clear());

test('starts signed out with an empty keychain', async () => {
  const { auth } = launchApp();

  expect(await new Promise(auth.subscribe)).toBeNull();
});

test("signs in with the platform's OAuth client", async () => {
  await launchApp().auth.signIn();

  expect(mockRequestGoogleIdToken).toHaveBeenLastCalledWith(`${Platform.OS}-client`);
});

test('restores the Firebase session from the keychain on an offline launch', async () => {
  await launchApp().auth.signIn();

  const { auth } = launchApp({ isOnline: false });

  expect(await auth.getIdToken('user-1')).toBe('firebase-id-token');
});
