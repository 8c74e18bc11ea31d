import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { Platform } from 'react-native';

import { createAuthService } from './auth/createAuthService';
import { requestGoogleIdToken } from './auth/requestGoogleIdToken';
import { secureStorage } from './auth/secureStorage';
import { computeHash } from './computeHash';
import type { Config } from './config';
import { createDeletedUserCheck } from './createDeletedUserCheck';
import { createDeviceServices } from './device/createDeviceServices';
import type { Services } from './services';

export function createProductionServices(config: Config): Services {
  const firebaseApp = initializeApp({
    apiKey: config.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: config.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  });
  const googleClientId =
    Platform.OS === 'ios'
      ? config.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID
      : config.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID;
  const auth = createAuthService({
    auth: initializeAuth(firebaseApp, { persistence: getReactNativePersistence(secureStorage) }),
    storage: secureStorage,
    requestGoogleIdToken: () => requestGoogleIdToken(googleClientId),
  });

  return {
    ...createDeviceServices(auth),
    isUserDeleted: createDeletedUserCheck({
      firestoreOrigin: 'https://firestore.googleapis.com',
      projectId: config.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      computeHash,
    }),
    functionsBaseUrl: config.EXPO_PUBLIC_FUNCTIONS_BASE_URL,
    catalogueBaseUrl: config.EXPO_PUBLIC_CATALOGUE_BASE_URL,
    aiProviderName: config.EXPO_PUBLIC_AI_PROVIDER_NAME,
  };
}
