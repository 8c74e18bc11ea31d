import { createParagraphs, describeBook } from './testing/sampleContent';
import { setUpReader } from './testing/setUpReader';

const openBook = setUpReader();
const BOOK = describeBook(createParagraphs(80));
const BOOKS_BY_FLOW = {
  'left to right': BOOK,
  'right to left': { ...BOOK, pageProgression: 'rtl' },
  vertical: { ...BOOK, pageProgression: 'rtl', css: 'html { writing-mode: vertical-rl }' },
};
const PAGE_COUNT = 8;

/** Hit testing follows `clip-path`, which a character's rect does not. */
async function listClippedCharacters(reader) {
  return reader.page.evaluate(() =>
    probe.listVisibleCharacters().filter(({ rect }) => {
      const element = document.elementFromPoint(rect.x + rect.width / 2, rect.y + rect.height / 2);
      return !element.closest('.hitherto-content');
    }),
  );
}

test.each(Object.keys(BOOKS_BY_FLOW))('paints every character of %s pages', async (flow) => {
  const reader = await openBook(BOOKS_BY_FLOW[flow]);
  const clippedCharacters = [];

  for (let pageIndex = 1; pageIndex < PAGE_COUNT; pageIndex++) {
    await reader.turnPage();
    clippedCharacters.push(...(await listClippedCharacters(reader)));
  }

  expect(await reader.getPosition()).toMatchObject({ pageIndex: PAGE_COUNT - 1 });
  expect(clippedCharacters).toEqual([]);
});

test('paints both pages during a drag', async () => {
  const reader = await openBook(BOOK);
  await reader.turnPage();
  await reader.turnPage();

  await reader.touch({ type: 'touchStart', x: 50 }, { type: 'touchMove', x: 250, elapsedMs: 20 });

  expect(await listClippedCharacters(reader)).toEqual([]);
});
