import readerPage from './generated/readerPage.json';

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `script-src 'sha256-${readerPage.scriptHash}'`,
  "style-src 'unsafe-inline'",
  'img-src data:',
  'font-src data:',
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

/**
 * Returns the document that the Reader's WebView loads. It holds no book content and no appearance,
 * which arrive as messages, so the WebView never has to reload.
 */
export function buildReaderHtml(): string {
  // A data block is not parsed until the script reads it, so only the chosen font costs time.
  const fontBlocks = Object.entries(readerPage.fontFacesJson).map(
    ([font, json]) => `<script type="application/json" id="font-${font}">${json}</script>`,
  );
  return `<!doctype html>
<html lang="en-GB">
<head>
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=1, user-scalable=no">
<meta name="format-detection" content="telephone=no, date=no, address=no, email=no">
<style>${readerPage.css}</style>
${fontBlocks.join('\n')}
</head>
<body><script>${readerPage.script}</script></body>
</html>`;
}
