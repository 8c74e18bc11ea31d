import { useEffect, useImperativeHandle, useRef } from 'react';

import type { ReaderWebViewProps } from '@/services/services';

/** Precedes the page's Content Security Policy, which governs only what follows it. */
const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, '*') };
</script>`;

export function IframeReaderWebView({ ref, html, backgroundColor, onMessage }: ReaderWebViewProps) {
  const iframeRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(
    ref,
    () => ({ postMessage: (data) => iframeRef.current?.contentWindow?.postMessage(data, '*') }),
    [],
  );

  useEffect(() => {
    function forwardMessage({ source, data }: MessageEvent<string>) {
      if (source === iframeRef.current?.contentWindow) onMessage(data);
    }
    window.addEventListener('message', forwardMessage);
    return () => window.removeEventListener('message', forwardMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={iframeRef}
      title="Book page"
      sandbox="allow-scripts"
      srcDoc={BRIDGE_SCRIPT + html}
      // The page receives the arrow keys only while it has the focus.
      onLoad={({ currentTarget }) => currentTarget.focus()}
      style={{ flex: 1, width: '100%', minHeight: 0, border: 0, backgroundColor }}
    />
  );
}
