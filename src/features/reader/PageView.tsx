import { useEffect, useState } from 'react';

import { usePalette } from '@/components/theme/ThemeScope';
import { useServices } from '@/services/ServicesContext';
import { usePreferences } from '@/storage/hooks';
import { buildReaderHtml } from '@/webview/buildReaderHtml';
import { pageMessageSchema, type PageMessage } from '@/webview/messages';

import type { ReaderController } from './navigation/readerController';

interface PageViewProps {
  controller: ReaderController;
  onMessage(message: PageMessage): void;
}

/** The WebView, kept in the reader's appearance and restarted when the system ends its process. */
export function PageView({
  controller: { attachWebView, setAppearance, handleMessage },
  onMessage,
}: PageViewProps) {
  const { ReaderWebView } = useServices();
  const { theme, font, fontSize, lineHeight } = usePreferences();
  const [restartCount, setRestartCount] = useState(0);

  useEffect(() => {
    setAppearance({ theme, font, fontSize, lineHeight });
  }, [setAppearance, theme, font, fontSize, lineHeight]);

  function receiveMessage(json: string) {
    const { data: message, error } = pageMessageSchema.safeParse(JSON.parse(json));
    // An exception in a native event handler would close the app.
    if (!message) return console.error(error);
    handleMessage(message);
    onMessage(message);
  }

  return (
    <ReaderWebView
      key={restartCount}
      ref={attachWebView}
      html={buildReaderHtml()}
      backgroundColor={usePalette().background}
      onMessage={receiveMessage}
      onProcessTerminated={() => setRestartCount((count) => count + 1)}
    />
  );
}
