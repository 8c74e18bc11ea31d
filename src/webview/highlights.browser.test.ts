import { createParagraphs, describeBook, removeWhitespace } from './testing/sampleContent';
import { setUpReader } from './testing/setUpReader';

const openBook = setUpReader();
const BOOK = describeBook(createParagraphs(12));
const PASSAGE = 'harbour log records a falling glass, a westerly';

test.each([
  ['a font change', (reader) => reader.setAppearance({ font: 'inter', fontSize: 26 })],
  ['a rotation', (reader) => reader.resize({ width: 844, height: 300 })],
])('covers the same words after %s', async (_, changeLayout) => {
  const reader = await openBook(BOOK);
  await reader.setHighlights({ range: reader.findRange(PASSAGE) });

  await changeLayout(reader);

  expect(await reader.getCoveredText()).toBe(removeWhitespace(PASSAGE));
});

test('keeps a second highlight of a paragraph on its words when the first is deleted', async () => {
  const firstReader = await openBook(BOOK);
  await firstReader.setHighlights({ range: firstReader.findRange('harbour log') });
  await firstReader.selectRange(firstReader.findRange('westerly swell'));
  const { range } = await firstReader.getLastMessage('selected');
  const cfiRange = firstReader.chapter.convertRangeToCfi(range);

  const secondReader = await openBook(BOOK);
  await secondReader.setHighlights({ range: secondReader.chapter.convertCfiToRange(cfiRange) });

  expect(await secondReader.getCoveredText()).toBe('westerlyswell');
});

test('round-trips a selection across an empty page-break span', async () => {
  const paragraph = '<p>The tide <span epub:type="pagebreak" id="page-7" title="7"/>turned.</p>';
  const reader = await openBook(describeBook(paragraph + createParagraphs(5)));

  await reader.selectRange(reader.findRange('tide turned'));
  const { range } = await reader.getLastMessage('selected');
  const cfiRange = reader.chapter.convertRangeToCfi(range);
  await reader.setHighlights({ range: reader.chapter.convertCfiToRange(cfiRange) });

  expect(await reader.getCoveredText()).toBe('tideturned');
});

test('covers a passage that spans paragraphs and pages', async () => {
  const reader = await openBook(BOOK);
  const range = { start: reader.findRange('Entry 2').start, end: reader.findRange('Entry 11').end };

  await reader.setHighlights({ range });

  const expectedText = removeWhitespace(reader.chapter.text.slice(range.start, range.end));
  expect(await reader.getCoveredText()).toBe(expectedText);
});

test('moves no character when a highlight with a note is added', async () => {
  const reader = await openBook(BOOK);
  const expectedCharacters = await reader.listVisibleCharacters();

  await reader.setHighlights({ range: reader.findRange(PASSAGE), hasNote: true });

  expect(await reader.listVisibleCharacters()).toEqual(expectedCharacters);
});

test('reports the shorter of two overlapping highlights on a tap', async () => {
  const reader = await openBook(BOOK);
  await reader.setHighlights(
    { id: 'short', range: reader.findRange('falling'), color: 'pink' },
    { id: 'long', range: reader.findRange(PASSAGE) },
  );

  await reader.tap(await reader.getTextCenter('falling'));

  expect(await reader.getLastMessage('highlightTapped')).toMatchObject({ id: 'short' });
});

test('emphasises the passage that goTo targets', async () => {
  const reader = await openBook(BOOK);
  await reader.page.evaluate(() => {
    new MutationObserver(() => document.getAnimations().forEach((fade) => fade.pause())).observe(
      document.body,
      { childList: true, subtree: true },
    );
  });

  await reader.goTo(reader.findRange('Entry 11 of'));

  expect(await reader.getVisibleText()).toContain('Entry11of');
  expect(await reader.getCoveredText('.hitherto-emphasis')).toBe('Entry11of');
});

test('reports a rect around the selected words', async () => {
  const reader = await openBook(BOOK);
  const center = await reader.getTextCenter('harbour');

  await reader.selectRange(reader.findRange('harbour'));

  const { rect } = await reader.getLastMessage('selected');
  expect(rect.y + rect.height / 2).toBeCloseTo(center.y);
  expect(center.x - rect.x).toBeGreaterThan(0);
  expect(center.x - rect.x).toBeLessThan(10);
});

test('clears a selection on an edge tap, without turning the page', async () => {
  const reader = await openBook(BOOK);
  await reader.selectRange(reader.findRange('harbour'));
  await reader.getLastMessage('selected');

  await reader.tap({ x: 380 });

  await reader.getLastMessage('selectionCleared');
  expect(await reader.getPosition()).toMatchObject({ pageIndex: 0 });
});

test.each([
  ['left-to-right', {}],
  ['right-to-left', { pageProgression: 'rtl' }],
  ['vertical', { pageProgression: 'rtl', css: 'html { writing-mode: vertical-rl }' }],
])('keeps a selection that is dragged into the margin on its %s page', async (_, flowFields) => {
  const book = { ...describeBook(createParagraphs(40)), ...flowFields };
  const reader = await openBook(book, { target: 2000, isMobile: false });
  const { visibleRange } = await reader.getPosition();
  const { rect } = (await reader.listVisibleCharacters())[10];

  await reader.page.mouse.move(rect.x + 2, rect.y + 2);
  await reader.page.mouse.down();
  await reader.page.mouse.move(5, 350, { steps: 2 });

  const { range } = await reader.getLastMessage('selected');
  expect(range.start).toBeGreaterThanOrEqual(visibleRange.start);
  expect(range.end).toBeLessThanOrEqual(visibleRange.end);
});
