import type { Browser } from 'playwright-core';

import { launchChromium } from './launchChromium';
import { openPreview, type Preview, type PreviewOptions } from './openPreview';

/**
 * Registers the hooks of a Chromium test file, and returns a function that opens the preview.
 * An uncaught error in any page fails the test that opened it.
 */
export function setUpPreview() {
  let browser: Browser;
  const openPreviews: Preview[] = [];

  beforeAll(async () => {
    browser = await launchChromium();
  });
  afterEach(async () => {
    const previews = openPreviews.splice(0);
    const uncaughtErrors = previews.flatMap((preview) => preview.uncaughtErrors);
    await Promise.all(previews.map((preview) => preview.close()));
    expect(uncaughtErrors).toEqual([]);
  });
  afterAll(() => browser.close());

  return async function openApp(options?: PreviewOptions): Promise<Preview> {
    const preview = await openPreview(browser, options);
    openPreviews.push(preview);
    return preview;
  };
}
