import { buildXhtml, PNG_BYTES } from '@/epub/testing/buildEpub';

import { setUpReader } from './testing/setUpReader';

const openBook = setUpReader();

function buildPage(href, body, css) {
  const head = `<meta name="viewport" content="width=668, height=600"/><style>${css}</style>`;
  return { href, source: buildXhtml(body, head) };
}

/** One chapter. Its text area is 334 px wide, so a page has the scale 0.5 and starts at (28, 200). */
const PICTURE_BOOK = {
  isFixedLayout: true,
  toc: [{ title: 'Story', href: 'first.xhtml' }],
  documents: [
    buildPage(
      'first.xhtml',
      '<p id="caption">Moon</p><p style="position: fixed; left: 2000px">Clipped</p>',
      `body { background: url(art.png) }
       #caption { position: absolute; left: 200px; top: 100px; width: 300px; margin: 0;
         font: 2rem/40px serif; color: rgb(200, 0, 0) }`,
    ),
    buildPage(
      'second.xhtml',
      '<p id="caption">Stars</p>',
      '#caption { position: absolute; left: 0; top: 0 }',
    ),
    { href: 'notes.xhtml', body: '<p>Notes</p>' },
  ],
  css: 'p { text-indent: 3em }',
  entries: { 'OEBPS/art.png': PNG_BYTES },
};

it.each([
  { theme: 'sepia', fontSize: 12 },
  { theme: 'dark', fontSize: 28 },
])('keeps the position, size and colour of text at $fontSize pt in $theme', async (appearance) => {
  const reader = await openBook(PICTURE_BOOK, { appearance });

  const caption = reader.page.getByText('Moon');

  expect(await caption.boundingBox()).toEqual({ x: 128, y: 250, width: 150, height: 20 });
  expect(
    await caption.evaluate((element) => {
      const { color, fontSize, textIndent } = getComputedStyle(element);
      return { color, fontSize, textIndent };
    }),
  ).toEqual({ color: 'rgb(200, 0, 0)', fontSize: '32px', textIndent: '0px' });
});

it('shows each spine item as one page, whatever overflows it', async () => {
  const reader = await openBook(PICTURE_BOOK);

  const pages = await reader.listPages();

  const texts = pages.map(({ visibleRange: { start, end } }) =>
    reader.chapter.text.slice(start, end).trim(),
  );
  expect(texts).toEqual(['MoonClipped', 'Stars', 'Notes']);
});

it('paints the background image that it requests from the host', async () => {
  const reader = await openBook(PICTURE_BOOK);

  await reader.sendImages((await reader.getLastMessage('imagesRequested')).imagePaths);

  const body = reader.page.locator('fixed-body').first();
  expect(await body.evaluate((element) => getComputedStyle(element).backgroundImage)).toContain(
    'data:image/png',
  );
});

it('reports a selection by its text offsets', async () => {
  const reader = await openBook(PICTURE_BOOK);
  const range = reader.findRange('Moon');

  await reader.selectRange(range);

  expect(await reader.getLastMessage('selected')).toMatchObject({ range });
});

it('draws a highlight above the artwork', async () => {
  const reader = await openBook(PICTURE_BOOK);
  const screenshotBefore = await reader.page.screenshot();

  await reader.setHighlights({ range: reader.findRange('Moon') });

  expect(await reader.getCoveredText()).toBe('Moon');
  expect((await reader.page.screenshot()).equals(screenshotBefore)).toBe(false);
});
