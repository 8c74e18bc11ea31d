import type { HostMessage, PageMessage } from '../messages';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(message: string): void };
  }
}

export function postToHost(message: PageMessage): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

/** Handles messages one at a time, in order. One whose handler throws is logged and skipped. */
export function listenToHost(handleMessage: (message: HostMessage) => void | Promise<void>): void {
  let queue = Promise.resolve();
  const enqueueMessage = (event: MessageEvent<string>) => {
    queue = queue.then(() => handleMessage(JSON.parse(event.data))).catch(console.error);
  };
  // react-native-webview dispatches on `window` on iOS and on `document` on Android. A capturing
  // listener on `window` receives both.
  window.addEventListener('message', enqueueMessage, { capture: true });
}
