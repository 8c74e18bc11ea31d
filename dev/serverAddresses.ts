import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { PROJECT_ID } from './emulators/projectId';
import { LOOPBACK_HOST } from './server/ports';

/** The Android emulator's alias for the loopback interface of its computer. */
const ANDROID_EMULATOR_HOST = '10.0.2.2';

/** The servers run on the computer that serves the bundle. */
function getServerHost(): string {
  if (Platform.OS === 'web') return window.location.hostname;
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST;
  const isLoopback = host === LOOPBACK_HOST || host === 'localhost';
  return isLoopback && Platform.OS === 'android' ? ANDROID_EMULATOR_HOST : host;
}

const origin = `http://${getServerHost()}`;

// `startMetro` sets the port variables.
export const SERVER_ADDRESSES = {
  authEmulatorUrl: `${origin}:${process.env.EXPO_PUBLIC_AUTH_PORT}`,
  firestoreOrigin: `${origin}:${process.env.EXPO_PUBLIC_FIRESTORE_PORT}`,
  functionsBaseUrl: `${origin}:${process.env.EXPO_PUBLIC_FUNCTIONS_PORT}/${PROJECT_ID}/us-central1`,
  catalogueBaseUrl: `${origin}:${process.env.EXPO_PUBLIC_CATALOGUE_PORT}`,
};
