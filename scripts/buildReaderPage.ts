import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const PAGE_DIRECTORY = path.join(ROOT_DIRECTORY, 'src/webview/page');
const OUTPUT_PATH = path.join(ROOT_DIRECTORY, 'src/webview/generated/readerPage.json');

const FONT_PACKAGES = { literata: 'literata', inter: 'inter', atkinson: 'atkinson-hyperlegible' };
const FONT_STYLESHEETS = ['400.css', '400-italic.css', '700.css', '700-italic.css'];
/** Matches one `@font-face` rule of a subset that is bundled. Other scripts use system fonts. */
const FONT_FACE_PATTERN =
  /files\/([\w-]+?-(?:latin|cyrillic|greek|vietnamese)(?:-ext)?-(\d+)-(\w+)\.woff2)[^}]*unicode-range: ([^;]+);/g;

function bundleFile(fileName: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(PAGE_DIRECTORY, fileName)],
    bundle: true,
    minify: true,
    write: false,
    target: ['ios16.4', 'chrome111'],
  });
  return outputFiles.map((file) => file.text).join('');
}

function readFaces(font: string, packageName: string) {
  const packageDirectory = path.join(ROOT_DIRECTORY, 'node_modules/@fontsource', packageName);
  const css = FONT_STYLESHEETS.map((name) =>
    readFileSync(path.join(packageDirectory, name), 'utf8'),
  ).join('');
  return [...css.matchAll(FONT_FACE_PATTERN)].map(([, fileName = '', weight, style, range]) => ({
    font,
    style,
    weight,
    unicodeRange: range?.replaceAll(' ', ''),
    base64: readFileSync(path.join(packageDirectory, 'files', fileName), 'base64'),
  }));
}

const script = bundleFile('main.ts');
const contentSecurityPolicy = [
  "default-src 'none'",
  `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}'`,
  "style-src 'unsafe-inline'",
  'img-src data:',
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');
const faces = Object.entries(FONT_PACKAGES).flatMap(([font, packageName]) =>
  readFaces(font, packageName),
);

const html = `<!doctype html>
<html lang="en-GB">
<head>
<meta http-equiv="Content-Security-Policy" content="${contentSecurityPolicy}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=1, user-scalable=no">
<meta name="format-detection" content="telephone=no, date=no, address=no, email=no">
<style>${bundleFile('styles/page.css')}</style>
</head>
<body><script>${script}</script></body>
</html>`;

// The rename is atomic, so a running Metro or Jest never reads a partial file.
const temporaryPath = `${OUTPUT_PATH}.${process.pid}`;
mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(temporaryPath, JSON.stringify({ html, faces }));
renameSync(temporaryPath, OUTPUT_PATH);
