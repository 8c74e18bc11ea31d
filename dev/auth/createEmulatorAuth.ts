import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import {
  browserLocalPersistence,
  connectAuthEmulator,
  getReactNativePersistence,
  GoogleAuthProvider,
  initializeAuth,
  signInWithCredential,
} from 'firebase/auth';
import { Platform } from 'react-native';

import { createAuthService } from '@/services/auth/createAuthService';
import { secureStorage } from '@/services/auth/secureStorage';
import { PROJECT_ID } from '@dev/emulators/projectId';
import { SERVER_ADDRESSES } from '@dev/serverAddresses';

import { chooseTestLogin } from './TestLoginChooser';
import { createGoogleIdToken, type TestLogin } from './testLogins';

async function requestGoogleIdToken(): Promise<string> {
  const login = await chooseTestLogin();
  if (!login) throw new Error('The test login chooser was cancelled.');
  return createGoogleIdToken(login);
}

/** The production `AuthService` on the Auth emulator, with test logins in place of Google. */
export function createEmulatorAuth() {
  const isBrowser = Platform.OS === 'web';
  const storage = isBrowser ? AsyncStorage : secureStorage;
  const auth = initializeAuth(initializeApp({ apiKey: 'unused', projectId: PROJECT_ID }), {
    persistence: isBrowser ? browserLocalPersistence : getReactNativePersistence(storage),
  });
  connectAuthEmulator(auth, SERVER_ADDRESSES.authEmulatorUrl, { disableWarnings: true });

  return {
    ...createAuthService({ auth, storage, requestGoogleIdToken }),
    async signInAs(login: TestLogin): Promise<void> {
      await signInWithCredential(auth, GoogleAuthProvider.credential(createGoogleIdToken(login)));
    },
  };
}
