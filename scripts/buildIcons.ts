import path from 'node:path';

import { launchChromium } from '../e2e/support/launchChromium';
import { PALETTES } from '../src/components/theme/palettes';

const ICON_SIZE = 1024;
const { accent, background, foreground, streak } = PALETTES.dark;

const COLORS = { readPage: foreground, lines: accent, unreadPage: accent, ribbon: streak };
/** Android tints the monochrome icon, and reads only its alpha channel. */
const MONOCHROME = { readPage: 'white', lines: 'none', unreadPage: '#fff8', ribbon: 'white' };

const BACKDROP = `
  <radialGradient id="glow" cx="0.5" cy="0" r="1.25">
    <stop stop-color="#0f5a42" /><stop offset="1" stop-color="${background}" />
  </radialGradient>
  <rect width="100%" height="100%" fill="url(#glow)" />`;

/** An open book: the page read so far has text, and the page after the bookmark is blank. */
function drawMark(colors: typeof COLORS, scale: number): string {
  const page =
    'M-14-170C-86-228-180-244-284-236Q-312-234-312-206V170Q-312 198-284 196C-180 190-86 204-14 258Z';
  return `
    <g transform="translate(512 512) scale(${scale})">
      <path d="${page}" fill="${colors.readPage}" />
      <path d="M-244-128q92-2 164 36M-244-38q92-2 164 36M-244 52q52-1 96 11" fill="none"
        stroke="${colors.lines}" stroke-width="28" stroke-linecap="round" />
      <path d="${page}" fill="${colors.unreadPage}" transform="scale(-1 1)" />
      <path d="M84-214Q128-234 176-242V20L130-18L84 20Z" fill="${colors.ribbon}" />
    </g>`;
}

/** Android crops an adaptive icon, and its splash image, to a circle of 61% of the width. */
const DRAWINGS = {
  'icon.png': BACKDROP + drawMark(COLORS, 1.08),
  'adaptive-icon.png': drawMark(COLORS, 0.72),
  'monochrome-icon.png': drawMark(MONOCHROME, 0.72),
  'splash-icon.png': drawMark(COLORS, 1),
};

async function buildIcons(): Promise<void> {
  await using browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
  for (const [fileName, drawing] of Object.entries(DRAWINGS)) {
    await page.setContent(
      `<svg style="position: fixed; inset: 0" width="${ICON_SIZE}" height="${ICON_SIZE}">${drawing}</svg>`,
    );
    await page.screenshot({
      path: path.join(__dirname, '../assets', fileName),
      omitBackground: true,
    });
  }
}

void buildIcons();
