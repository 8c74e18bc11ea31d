import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium } from 'playwright-core';

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .map((directory) => path.join(directory, 'chromium'));
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Put "chromium" on PATH, or set CHROMIUM_PATH.');
  return executablePath;
}

export function launchChromium() {
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-quic',
      '--disable-sync',
      // Phones draw text without hinting, which changes the width of a line and its layout time.
      '--font-render-hinting=none',
    ],
  });
}
