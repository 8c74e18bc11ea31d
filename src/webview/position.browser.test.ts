import {
  createParagraphs,
  createSvgImage,
  describeBook,
  removeWhitespace,
} from './testing/sampleContent';
import { setUpReader } from './testing/setUpReader';

const openBook = setUpReader();
const LONG_BOOK = describeBook(createParagraphs(40));
const ILLUSTRATED_BOOK = {
  ...describeBook(`<img src="plate.svg" alt="A plate"/>${createParagraphs(40)}`),
  entries: { 'OEBPS/plate.svg': createSvgImage(300, 500) },
};

async function listVisibleOffsets(reader) {
  return (await reader.listVisibleCharacters()).map(({ textOffset }) => textOffset);
}

async function turnTwoPages(reader) {
  await reader.turnPage();
  await reader.turnPage();
  return (await reader.getPosition()).visibleRange.start;
}

test('shows the same page after stepping the font size 12 -> 28 -> 12', async () => {
  const reader = await openBook(LONG_BOOK, { appearance: { fontSize: 12 } });
  await reader.turnPage();
  const expectedText = await reader.getVisibleText();

  for (const fontSize of [16, 20, 24, 28, 24, 20, 16, 12]) await reader.setAppearance({ fontSize });

  expect(await reader.getVisibleText()).toBe(expectedText);
});

test.each([{ fontSize: 28 }, { font: 'inter' }, { font: 'atkinson' }, { lineHeight: 1.2 }])(
  'keeps the first word on the page after the appearance changes to %j',
  async (appearance) => {
    const reader = await openBook(LONG_BOOK);
    const textOffset = await turnTwoPages(reader);

    await reader.setAppearance(appearance);

    expect(await listVisibleOffsets(reader)).toContain(textOffset);
  },
);

test('reports a font size change as layout, which leaves the stored cfi unchanged', async () => {
  const reader = await openBook(LONG_BOOK, { target: 2000 });

  await reader.setAppearance({ fontSize: 28 });

  const causes = (await reader.getMessages('pageChanged')).map(({ cause }) => cause);
  expect(new Set(causes.slice(1))).toEqual(new Set(['layout']));
});

test('keeps the first word on the page after a rotation', async () => {
  const reader = await openBook(LONG_BOOK);
  const textOffset = await turnTwoPages(reader);

  await reader.resize({ width: 844, height: 300 });

  expect(await listVisibleOffsets(reader)).toContain(textOffset);
});

test('reopens the saved page with a non-default font once its images have loaded', async () => {
  const appearance = { font: 'atkinson', fontSize: 23 };
  const firstReader = await openBook(ILLUSTRATED_BOOK, { appearance });
  await firstReader.sendImages();
  await firstReader.turnPage();
  const cfi = firstReader.chapter.convertOffsetToCfi(await turnTwoPages(firstReader));

  const target = firstReader.chapter.convertCfiToOffset(cfi);
  const secondReader = await openBook(ILLUSTRATED_BOOK, { appearance, target });
  await secondReader.sendImages();

  expect(await secondReader.getVisibleText()).toBe(await firstReader.getVisibleText());
});

test('shows text before any image has arrived', async () => {
  const reader = await openBook(ILLUSTRATED_BOOK);

  expect(await reader.getVisibleText()).toContain('Entry1of');
  expect(await reader.getLastMessage('imagesRequested')).toMatchObject({
    imagePaths: reader.chapter.imagePaths,
  });
});

test('reopens an image-only page from its visibleRange', async () => {
  const plates = [1, 2, 3].map(() => '<div><img src="plate.svg" alt=""/></div>').join('\n');
  const book = { ...ILLUSTRATED_BOOK, ...describeBook(plates + createParagraphs(9)) };
  const firstReader = await openBook(book);
  await firstReader.sendImages();
  await firstReader.turnPage();
  const { visibleRange } = await firstReader.getPosition();

  const secondReader = await openBook(book, { target: visibleRange.start });
  await secondReader.sendImages();

  expect(await secondReader.getPosition()).toMatchObject({ pageIndex: 1 });
});

test('reports as visibleRange exactly the text that each page shows', async () => {
  const reader = await openBook(LONG_BOOK);

  for (const { visibleRange, characters } of await reader.listPages()) {
    const reportedText = reader.chapter.text.slice(visibleRange.start, visibleRange.end);
    expect(characters.map(({ character }) => character).join('')).toBe(
      removeWhitespace(reportedText),
    );
  }
});

test("ends the last page's visibleRange at the text's length", async () => {
  const reader = await openBook(LONG_BOOK, { target: 'end' });

  const { visibleRange, pageIndex, pageCount } = await reader.getPosition();

  expect([visibleRange.end, pageIndex]).toEqual([reader.chapter.text.length, pageCount - 1]);
});

test('shows no text of the previous chapter after a turn during a rotation', async () => {
  const book = describeBook(createParagraphs(40), createParagraphs(40, 101));
  const reader = await openBook(book, { target: 'end', viewport: { width: 844, height: 300 } });
  await reader.addChapter(1);
  // `resize` precedes the page's own observer, so this turn moves chapters of the old width.
  await reader.page.evaluate(() => {
    const data = JSON.stringify({ type: 'turnPage', direction: 'forward' });
    addEventListener('resize', () => dispatchEvent(new MessageEvent('message', { data })));
  });

  await reader.resize({ width: 390, height: 700 });

  const lastParagraphRight = await reader.page
    .getByText('Entry 40 of')
    .evaluate((element) => element.getBoundingClientRect().right);
  expect(lastParagraphRight).toBeLessThanOrEqual(0);
});

test('reopens each page from its visibleRange when a float moves past later text', async () => {
  const figure =
    '<div style="float: left; margin: 1em"><img src="plate.svg" alt=""/><p>A caption</p></div>';
  const html = createParagraphs(2) + figure + createParagraphs(20, 3);
  const book = { ...ILLUSTRATED_BOOK, ...describeBook(html) };
  const reader = await openBook(book, { viewport: { width: 844, height: 330 } });
  await reader.sendImages();
  const pages = await reader.listPages();

  const reopenedIndexes = [];
  for (const { visibleRange } of pages) {
    await reader.goTo(visibleRange.start);
    reopenedIndexes.push((await reader.getPosition()).pageIndex);
  }

  expect(reopenedIndexes).toEqual(pages.map(({ pageIndex }) => pageIndex));
});

test('leaves the later pages of a long float out of the first visibleRange', async () => {
  const aside = `<aside style="float: right; width: 40%">${createParagraphs(8, 2)}</aside>`;
  const html = createParagraphs(1) + aside + createParagraphs(2, 10);
  const reader = await openBook(describeBook(html), { viewport: { width: 844, height: 330 } });

  const { visibleRange } = await reader.getPosition();

  expect(visibleRange.end).toBeLessThan(reader.findRange('Entry 8 of').start);
});
