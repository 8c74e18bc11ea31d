import { createNetworkService } from '@/services/createNetworkService';

import { browserFileService } from './browserFileService';
import { browserSharingService } from './browserSharingService';
import { createBrowserKeyValueStore, loadBrowserBookStore } from './browserStorage';
import { IframeReaderWebView } from './IframeReaderWebView';

/** The browser preview's counterparts of the phone's services. */
export async function createBrowserServices() {
  return {
    bookStore: await loadBrowserBookStore(),
    keyValueStore: createBrowserKeyValueStore(),
    files: browserFileService,
    sharing: browserSharingService,
    network: createNetworkService(),
    ReaderWebView: IframeReaderWebView,
  };
}
