import { readFile } from 'node:fs/promises';

import type { Page } from 'playwright-core';

import { setUpPreview } from './support/setUpPreview';

const openApp = setUpPreview();

async function dispatchTouchDrag(page: Page, start, offset): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [start] });
  for (const fraction of [0.2, 0.4, 0.6, 0.8, 1]) {
    const point = { x: start.x + offset.x * fraction, y: start.y + offset.y * fraction };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function openProgressChart() {
  const { page, navigate } = await openApp({ login: 'seeded' });
  await navigate('/dashboard');
  await page.getByRole('button', { name: 'The Drowned Bell', exact: true }).tap();
  const chart = page.getByRole('slider');
  const { x, y, width, height } = await chart.boundingBox();
  return { page, chart, center: { x: x + width / 2, y: y + height / 2 } };
}

it('selects a day when the chart is dragged sideways', async () => {
  const { page, chart, center } = await openProgressChart();
  await dispatchTouchDrag(page, center, { x: -160, y: 0 });
  await page.getByText(/^0% on /).waitFor();
  expect(await chart.getAttribute('aria-valuetext')).toMatch(/^0% on /);
});

it('scrolls, and keeps the selection, when the chart is dragged upwards', async () => {
  const { page, chart, center } = await openProgressChart();
  const selection = await chart.getAttribute('aria-valuetext');
  await dispatchTouchDrag(page, center, { x: 0, y: -250 });
  await page.waitForFunction(
    (limit) => document.querySelector('[role=slider]').getBoundingClientRect().bottom < limit,
    center.y,
  );
  expect(await chart.getAttribute('aria-valuetext')).toBe(selection);
});

it('shares the personality card as a 1080 x 1920 image', async () => {
  const { page, navigate } = await openApp({ login: 'seeded' });
  await navigate('/personality');
  await page.getByRole('button', { name: 'Reveal my type' }).tap();
  await page.getByRole('button', { name: 'Allow', exact: true }).tap();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share' }).tap();

  const png = await readFile(await (await download).path());
  // The IHDR chunk holds the width at byte 16 and the height at byte 20.
  expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([1080, 1920]);
});
