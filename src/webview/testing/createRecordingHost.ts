import type { OpenedBook } from '@/epub/types';
import { createPageHost } from '@/features/reader/navigation/pageHost';

import type { HostMessage } from '../messages';

/** The Reader's own host for `book`, attached to a list of messages in place of a WebView. */
export function createRecordingHost(book: OpenedBook) {
  const payloads: string[] = [];
  const host = createPageHost({ getOpenedBook: async () => book, getAnnotations: () => [] });
  host.attachWebView({ postMessage: (payload) => payloads.push(payload) });
  host.resetPage();
  return {
    ...host,
    /** Returns the messages that were posted since the previous call. */
    takeMessages: (): HostMessage[] => payloads.splice(0).map((payload) => JSON.parse(payload)),
  };
}
