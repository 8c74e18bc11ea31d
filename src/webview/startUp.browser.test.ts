import { launchChromium } from '../../e2e/support/launchChromium';
import { buildReaderHtml } from './buildReaderHtml';
import { installProbe } from './testing/pageProbe';

let browser;
beforeAll(async () => {
  browser = await launchChromium();
});
afterAll(() => browser.close());

test('posts ready only when a frame that loaded without a size is given one', async () => {
  const page = await browser.newPage();
  await page.setContent('<iframe width="0" height="0"></iframe>');
  const [frame] = page.mainFrame().childFrames();
  await frame.evaluate(installProbe);
  await frame.setContent(buildReaderHtml());
  expect(await frame.evaluate(() => postedMessages)).toEqual([]);

  await page
    .locator('iframe')
    .evaluate((iframe) => Object.assign(iframe, { width: 390, height: 700 }));

  await frame.waitForFunction(() => postedMessages.length > 0);
  expect(await frame.evaluate(() => postedMessages)).toEqual([{ type: 'ready' }]);
});
