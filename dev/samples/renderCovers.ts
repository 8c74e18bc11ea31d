// Renders each cover.svg to cover.jpg, because a phone's SVG decoder lacks the covers' typeface.
// Run it with `npx tsx dev/samples/renderCovers.ts` after changing a cover.
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { launchChromium } from '../../e2e/support/launchChromium';
import { SAMPLE_BOOKS } from './sampleBooks';

const FONT_PATH = require.resolve('@fontsource/literata/files/literata-latin-700-normal.woff2');

async function renderCovers(): Promise<void> {
  const fontUrl = `data:font/woff2;base64,${await readFile(FONT_PATH, 'base64')}`;
  const style = `<style>
    @font-face { font-family: Literata; font-weight: 700; src: url(${fontUrl}); }
    body { margin: 0; }
    svg { display: block; }
  </style>`;
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: 600, height: 900 } });
  for (const { slug } of Object.values(SAMPLE_BOOKS)) {
    await page.setContent(style + (await readFile(path.join(__dirname, slug, 'cover.svg'))));
    await page.evaluate(() => document.fonts.ready);
    await page.screenshot({ path: path.join(__dirname, slug, 'cover.jpg'), quality: 85 });
  }
  await browser.close();
}

void renderCovers();
