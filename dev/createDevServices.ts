import { Platform } from 'react-native';

import { computeHash } from '@/services/computeHash';
import { createDeletedUserCheck } from '@/services/createDeletedUserCheck';
import { createDeviceServices } from '@/services/device/createDeviceServices';
import type { AuthService, Services } from '@/services/services';
import { systemClock } from '@/services/systemClock';

import { addServerProbe } from './addServerProbe';
import { addSampleLibrary } from './auth/addSampleLibrary';
import { createEmulatorAuth } from './auth/createEmulatorAuth';
import { createBrowserServices } from './browser/createBrowserServices';
import { PROJECT_ID } from './emulators/projectId';
import { addFailureModes } from './fakes/addFailureModes';
import { SERVER_ADDRESSES } from './serverAddresses';

/** A phone keeps its real services, so that development exercises them. */
function createPhoneServices(auth: AuthService) {
  const services = createDeviceServices(auth);
  return { ...services, bookStore: addFailureModes(services.bookStore) };
}

export async function createDevServices() {
  const auth = createEmulatorAuth();
  const platformServices =
    Platform.OS === 'web' ? await createBrowserServices() : createPhoneServices(auth);
  const services = {
    ...platformServices,
    auth,
    network: addServerProbe(
      platformServices.network,
      `${SERVER_ADDRESSES.catalogueBaseUrl}/books/`,
    ),
    clock: systemClock,
    isUserDeleted: createDeletedUserCheck({
      firestoreOrigin: SERVER_ADDRESSES.firestoreOrigin,
      projectId: PROJECT_ID,
      computeHash,
    }),
    functionsBaseUrl: SERVER_ADDRESSES.functionsBaseUrl,
    catalogueBaseUrl: SERVER_ADDRESSES.catalogueBaseUrl,
    aiProviderName: process.env.EXPO_PUBLIC_AI_PROVIDER_NAME ?? 'the AI provider',
  } satisfies Services;
  return { ...services, auth: { ...auth, subscribe: addSampleLibrary(services) } };
}
