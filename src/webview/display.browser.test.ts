import {
  createParagraphs,
  createSvgImage,
  describeBook,
  removeWhitespace,
} from './testing/sampleContent';
import { setUpReader } from './testing/setUpReader';

const openBook = setUpReader();
const FILLER = createParagraphs(4);
const BLACK_TEXT_BOOK = {
  ...describeBook(
    `<p style="color: #000 !important">Ink</p><img src="plate.svg" alt=""/>${FILLER}`,
  ),
  css: 'body, p { color: black; background: white }',
  entries: { 'OEBPS/plate.svg': createSvgImage(100, 100, '#ff0000') },
};

function getStyle(locator, property) {
  return locator.evaluate((element, name) => getComputedStyle(element)[name], property);
}

/** Expects the pages to show all the text once, with every character inside the margins. */
async function expectWholeText(reader) {
  const characters = (await reader.listPages()).flatMap((page) => page.characters);
  const { width, height } = reader.page.viewportSize();
  const clippedCharacters = characters.filter(
    ({ rect }) => rect.left < 16 || rect.right > width - 16 || rect.top < 0 || rect.bottom > height,
  );
  characters.sort((first, second) => first.textOffset - second.textOffset);

  expect(clippedCharacters).toEqual([]);
  expect(characters.map(({ character }) => character).join('')).toBe(
    removeWhitespace(reader.chapter.text),
  );
}

describe('themes', () => {
  test("shows a book's black text in the dark theme's colour", async () => {
    const reader = await openBook(BLACK_TEXT_BOOK, { appearance: { theme: 'dark' } });
    expect(await getStyle(reader.page.getByText('Ink'), 'color')).toBe('rgb(212, 212, 216)');
  });

  test("keeps an image's colours in the dark theme", async () => {
    const reader = await openBook(BLACK_TEXT_BOOK, { appearance: { theme: 'light' } });
    await reader.sendImages();
    const { x, y } = await reader.page.locator('img').boundingBox();
    const clip = { x: x + 10, y: y + 10, width: 50, height: 50 };
    const expectedPixels = await reader.page.screenshot({ clip });

    await reader.setAppearance({ theme: 'dark' });

    expect(await reader.page.screenshot({ clip })).toEqual(expectedPixels);
  });

  test.each(['literata', 'inter', 'atkinson'])(
    'loads true italic and bold faces of %s',
    async (font) => {
      const reader = await openBook(describeBook(FILLER), { appearance: { font } });
      const loadedFaces = await reader.page.evaluate(() =>
        [...document.fonts]
          .filter(({ status }) => status === 'loaded')
          .map(({ style, weight }) => `${style} ${weight}`),
      );
      expect(new Set(loadedFaces)).toEqual(new Set(['normal 400', 'italic 400', 'normal 700']));
    },
  );

  test('loads the Cyrillic face of a font that is chosen after the chapter is shown', async () => {
    const reader = await openBook(describeBook('<p>Капитанская дочка</p>'));
    await reader.setAppearance({ font: 'inter' });
    const unicodeRanges = await reader.page.evaluate(() =>
      [...document.fonts]
        .filter(({ family }) => family.includes('inter'))
        .map(({ unicodeRange }) => unicodeRange),
    );
    expect(unicodeRanges).toContainEqual(expect.stringContaining('U+400-45F'));
  });

  test("hyphenates by the chapter's language", async () => {
    const reader = await openBook({ ...describeBook(FILLER), language: 'de' });
    const paragraph = reader.page.locator('p:lang(de)').first();
    expect(await getStyle(paragraph, 'hyphens')).toBe('auto');
  });
});

describe('pagination', () => {
  const cells = Array.from({ length: 7 }, (_, index) => `<td>Measurement${index}</td>`).join('');
  const terms = Array(24).fill('<mi>α</mi><mo>+</mo>').join('');

  test.each([
    ['a wide table', `<table><tr>${cells}</tr></table>`],
    ['a long line of code', `<pre>${'return compute(value); '.repeat(9)}</pre>`],
    [
      'a long formula',
      `<math xmlns="http://www.w3.org/1998/Math/MathML" display="block"><mrow>${terms}</mrow></math>`,
    ],
    ['a large heading', '<h1 style="font-size: 2em">Circumnavigation</h1>'],
    ['an unbreakable word', `<p>${'abcdefghij'.repeat(9)}</p>`],
  ])('clips nothing of %s at 28 pt on a small phone', async (_, html) => {
    const viewport = { width: 320, height: 440 };
    const appearance = { fontSize: 28, lineHeight: 1.2 };
    await expectWholeText(await openBook(describeBook(html + FILLER), { viewport, appearance }));
  });

  test('clips nothing of a right-to-left chapter', async () => {
    const html = '<p>הספינה יצאה מן הנמל עם שחר והרוח נשבה ממערב.</p>'.repeat(30);
    await expectWholeText(await openBook({ ...describeBook(html), language: 'he' }));
  });

  test('sets vertical Japanese in lines from right to left', async () => {
    const html =
      '<p>山路を登りながら、こう考えた。智に働けば角が立つ。情に棹させば流される。</p>'.repeat(20);
    const book = {
      ...describeBook(html),
      language: 'ja',
      css: 'html { writing-mode: vertical-rl }',
    };
    const reader = await openBook({ ...book, pageProgression: 'rtl' });
    const characters = await reader.listVisibleCharacters();

    expect(characters[1].rect.top).toBeGreaterThan(characters[0].rect.top);
    expect(characters.at(-1).rect.left).toBeLessThan(characters[0].rect.left);
    await expectWholeText(reader);
  });

  test('draws no space for a line feed between Chinese characters', async () => {
    const html = `<p>天地\n玄黃</p><p>${'宇宙洪荒'.repeat(20)}</p>`;
    const reader = await openBook({ ...describeBook(html), language: 'zh' });
    const [before, after] = [await reader.getTextCenter('地'), await reader.getTextCenter('玄')];
    expect(after.x - before.x).toBeCloseTo(18, 0);
  });

  test('has no blank page for a long run of line breaks', async () => {
    const gap = `<p>${'<br/>'.repeat(70)}</p>`;
    const reader = await openBook(describeBook(FILLER + gap + FILLER + gap));
    const characterCounts = (await reader.listPages()).map(({ characters }) => characters.length);
    expect(characterCounts).not.toContain(0);
  });

  test('keeps a drop cap on the page of the word that it starts', async () => {
    const lines = '<p>A line.</p>'.repeat(18);
    const dropCap = '<span style="float: left; font-size: 300%">Q</span>';
    const paragraph = `<p>${dropCap}uayside ${'cranes stood idle '.repeat(20)}</p>`;
    const reader = await openBook(describeBook(lines + paragraph));
    await reader.turnPage();
    expect(await reader.getVisibleText()).toMatch(/^Quayside/);
  });

  test.each([
    ['keeps text beside a narrow', 100, 'left'],
    ['puts text below a wide', 280, 'none'],
  ])('%s floated image', async (_, width, expectedFloat) => {
    const reader = await openBook({
      ...describeBook(`<p><img src="plate.svg" style="float: left" alt=""/>Cranes.</p>${FILLER}`),
      entries: { 'OEBPS/plate.svg': createSvgImage(width, 100) },
    });
    await reader.sendImages();
    await reader.goTo('start');

    const image = reader.page.locator('img');
    expect(await image.evaluate((element) => getComputedStyle(element).float)).toBe(expectedFloat);
  });

  test('leaves a gap between a wide floated image and the text below it', async () => {
    const reader = await openBook({
      ...describeBook(`<p><img src="plate.svg" style="float: left" alt=""/>Cranes.</p>${FILLER}`),
      entries: { 'OEBPS/plate.svg': createSvgImage(280, 100) },
    });
    await reader.sendImages();

    const image = await reader.page.locator('img').boundingBox();
    const { rect } = (await reader.listVisibleCharacters()).find(
      ({ textOffset }) => textOffset === reader.findRange('Cranes').start,
    );
    expect(rect.top - (image.y + image.height)).toBeGreaterThan(6);
  });

  test('scales a large image to fit one page', async () => {
    const entries = { 'OEBPS/plate.svg': createSvgImage(1500, 4000) };
    const reader = await openBook({
      ...describeBook(`${FILLER}<img src="plate.svg" alt=""/>`),
      entries,
    });
    await reader.sendImages();
    await reader.goTo('end');

    const { x, y, width, height } = await reader.page.locator('img').boundingBox();
    expect(Math.min(x, y, 390 - x - width, 700 - y - height)).toBeGreaterThanOrEqual(0);
    expect(height).toBeGreaterThan(600);
  });

  test('centres an image-only spine item at the full width, before and after it loads', async () => {
    const documents = [1, 2, 3].map((number) => ({
      href: `${number}.xhtml`,
      body: '<img src="plate.svg" alt=""/>',
    }));
    const reader = await openBook({
      documents,
      entries: { 'OEBPS/plate.svg': createSvgImage(200, 300) },
    });
    expect(await reader.getPosition()).toMatchObject({ pageCount: 3 });

    await reader.sendImages();

    const box = await reader.page.locator('img').first().boundingBox();
    expect(box).toEqual({ x: 0, y: 57.5, width: 390, height: 585 });
  });

  test('limits the length of a line on a tablet', async () => {
    const reader = await openBook(describeBook(FILLER), { viewport: { width: 1180, height: 760 } });
    expect((await reader.page.locator('p').first().boundingBox()).width).toBe(34 * 18);
  });
});

describe('links', () => {
  const BOOK = describeBook(
    `<p>The tide<a epub:type="noteref" href="#note">†</a> turned. See <a href="chapter-2.xhtml">Chapter two</a>.</p>
    ${FILLER}<aside epub:type="footnote" id="note"><p>At six o'clock.</p></aside>`,
    FILLER,
  );

  test("resolves a tap beside a footnote reference to the note's text, staying on the page", async () => {
    const reader = await openBook(BOOK);
    const { x, y } = await reader.getTextCenter('†');

    await reader.tap({ x: x + 14, y });

    const target = await reader.book.resolveLink(await reader.getLastMessage('linkTapped'));
    expect(target).toMatchObject({ kind: 'footnote', text: "At six o'clock." });
    expect(await reader.getMessages('pageChanged')).toHaveLength(1);
  });

  test('reports a tap on an internal link', async () => {
    const reader = await openBook(BOOK);
    await reader.page.getByRole('link', { name: 'Chapter two' }).tap();
    const target = await reader.book.resolveLink(await reader.getLastMessage('linkTapped'));
    expect(target).toMatchObject({ kind: 'internal', location: { chapterIndex: 1 } });
  });
});
