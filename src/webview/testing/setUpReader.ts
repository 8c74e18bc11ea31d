import { launchChromium } from '../../../e2e/support/launchChromium';

import { openParsedEpub } from '@/epub/openParsedEpub';
import { parseEpub } from '@/epub/parseEpub';
import { buildEpub } from '@/epub/testing/buildEpub';

import { openReader } from './openReader';

/** Registers Jest hooks for Chromium, and returns a function that opens a described EPUB in it. */
export function setUpReader() {
  let browser;
  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));
  afterAll(() => browser.close());

  return async (description, options) => {
    const epub = await parseEpub(await buildEpub(description), { fileName: 'book.epub' });
    return openReader(browser, await openParsedEpub(epub), options);
  };
}
