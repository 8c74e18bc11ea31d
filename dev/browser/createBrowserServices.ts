import { createNetworkService } from '@/services/createNetworkService';

import { browserFileService } from './browserFileService';
import { browserSharingService } from './browserSharingService';
import { createBrowserKeyValueStore, loadBrowserBookStore } from './browserStorage';
import { IframeReaderWebView } from './IframeReaderWebView';
import { keepCoveredScreensLaidOut } from './keepCoveredScreensLaidOut';

/** The browser preview's counterparts of the phone's services. */
export async function createBrowserServices() {
  keepCoveredScreensLaidOut();
  return {
    bookStore: await loadBrowserBookStore(),
    keyValueStore: createBrowserKeyValueStore(),
    files: browserFileService,
    sharing: browserSharingService,
    network: createNetworkService(),
    ReaderWebView: IframeReaderWebView,
  };
}
