import AsyncStorage from '@react-native-async-storage/async-storage';

import { createNetworkService } from '../createNetworkService';
import type { AuthService } from '../services';
import { systemClock } from '../systemClock';
import { deviceFileService } from './deviceFileService';
import { DeviceReaderWebView } from './DeviceReaderWebView';
import { deviceSharingService } from './deviceSharingService';
import { fileBookStore } from './fileBookStore';
import { deleteTemporaryFiles } from './temporaryFiles';

/** The services that depend on the phone and not on a server's address. */
export function createDeviceServices(auth: AuthService) {
  // Runs at start-up and on sign-out, so no export or interrupted import outlives its session.
  auth.subscribe(deleteTemporaryFiles);

  return {
    auth,
    bookStore: fileBookStore,
    keyValueStore: AsyncStorage,
    files: deviceFileService,
    sharing: deviceSharingService,
    network: createNetworkService(),
    clock: systemClock,
    ReaderWebView: DeviceReaderWebView,
  };
}
