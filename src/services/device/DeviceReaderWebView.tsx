import { useImperativeHandle, useMemo, useRef } from 'react';
import { WebView, type WebViewProps } from 'react-native-webview';

import type { ReaderWebViewProps } from '../services';

/** The address that both platforms give a page loaded from `source.html`. */
const PAGE_URL = 'about:blank';

const ISOLATION_PROPS = {
  // A URL outside the allowlist would open in the browser without reaching the handler below.
  originWhitelist: ['*'],
  onShouldStartLoadWithRequest: ({ url }) => url === PAGE_URL,
  setSupportMultipleWindows: false,
  allowFileAccess: false,
  allowsLinkPreview: false,
  dataDetectorTypes: ['none'],
  domStorageEnabled: false,
} satisfies WebViewProps;

/** The Reader draws its own selection menu. */
const SELECTION_MENU_PROPS = {
  // Empties Android's menu. iOS ignores an empty list, because it equals the prop's default.
  menuItems: [],
  suppressMenuItems: ['copy', 'select', 'selectAll', 'lookup', 'translate', 'share'],
} satisfies WebViewProps;

/** The page paginates and sizes its text itself. */
const LAYOUT_PROPS = {
  scrollEnabled: false,
  bounces: false,
  overScrollMode: 'never',
  showsHorizontalScrollIndicator: false,
  showsVerticalScrollIndicator: false,
  automaticallyAdjustContentInsets: false,
  contentMode: 'mobile',
  setBuiltInZoomControls: false,
  textZoom: 100,
} satisfies WebViewProps;

export function DeviceReaderWebView(props: ReaderWebViewProps) {
  const { ref, html, backgroundColor, onMessage, onProcessTerminated } = props;
  const webViewRef = useRef<WebView>(null);
  const source = useMemo(() => ({ html }), [html]);

  // WebView's own `postMessage` targets `window` on iOS but `document` on Android.
  useImperativeHandle(
    ref,
    () => ({
      postMessage(data) {
        const event = `new MessageEvent('message', ${JSON.stringify({ data })})`;
        webViewRef.current?.injectJavaScript(`window.dispatchEvent(${event});`);
      },
    }),
    [],
  );

  return (
    <WebView
      {...ISOLATION_PROPS}
      {...SELECTION_MENU_PROPS}
      {...LAYOUT_PROPS}
      ref={webViewRef}
      source={source}
      style={{ backgroundColor }}
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onContentProcessDidTerminate={onProcessTerminated}
      onRenderProcessGone={onProcessTerminated}
    />
  );
}
