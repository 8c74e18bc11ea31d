import readerPage from './generated/readerPage.json';

/**
 * Returns the document that the Reader's WebView loads, which scripts/buildReaderPage.ts assembles.
 * Book content and appearance arrive as messages, so the WebView never has to reload.
 */
export function buildReaderHtml(): string {
  return readerPage.html;
}
