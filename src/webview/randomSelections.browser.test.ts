import fc from 'fast-check';

import { createParagraphs } from './testing/sampleContent';
import { setUpReader } from './testing/setUpReader';

const openBook = setUpReader();
const SELECTION_COUNT_PER_CHAPTER = 250;
const SEED = 20_260_311;

const IRREGULAR_MARKUP = `
<blockquote><p>Fish &amp; chips&#160;at <a href="#one">the <em>Anchor</em></a><!-- aside -->, 🐟 included.<br/>
  A second<span epub:type="pagebreak" id="p1"/> line<script>removed()</script> follows.</p></blockquote>
<ul><li>Rope</li><li>Tar <b>and</b> <i>oakum</i></li></ul>
<table><tr><td>High water</td><td>06:12</td></tr></table>`;

const createSection = (id, firstNumber) =>
  `<h2 id="${id}">Section ${id}</h2>${createParagraphs(5, firstNumber)}${IRREGULAR_MARKUP}`;

const BOOK = {
  documents: [
    {
      href: 'first.xhtml',
      body: `<div>${createSection('one', 1)}${createSection('two', 11)}${createSection('three', 21)}</div>`,
    },
    { href: 'second.xhtml', body: `${createParagraphs(5, 31)}${createSection('four', 41)}` },
  ],
  toc: [
    { title: 'Section one', href: 'first.xhtml#one' },
    { title: 'Section two', href: 'first.xhtml#two' },
    { title: 'Section three', href: 'first.xhtml#three' },
    { title: 'Section four', href: 'second.xhtml#four' },
  ],
};

function sampleRanges(text) {
  const offsets = fc.integer({ min: 0, max: text.length });
  const ranges = fc
    .tuple(offsets, fc.integer({ min: 1, max: 400 }))
    .map(([start, length]) => ({ start, end: Math.min(start + length, text.length) }))
    .filter(({ start, end }) => text.slice(start, end).trim() !== '')
    .filter(({ start, end }) => text.slice(start, end).isWellFormed());
  return fc.sample(ranges, { seed: SEED, numRuns: SELECTION_COUNT_PER_CHAPTER, unbiased: true });
}

/** Selects each range on its own page, and returns the browser's text with the page's report. */
function selectRanges(reader, ranges) {
  return reader.page.evaluate(
    async ({ chapterIndex, textRanges }) => {
      // The page waits for a pause before it reports a selection, which 250 selections need not.
      const { setTimeout } = window;
      window.setTimeout = (callback) => setTimeout(callback);
      const selections = [];
      for (const range of textRanges) {
        const data = JSON.stringify({ type: 'goTo', chapterIndex, target: range.start });
        dispatchEvent(new MessageEvent('message', { data }));
        await probe.waitForMessage('pageChanged');
        const selectedText = probe.selectRange(range).trim();
        const report = await probe.waitForMessage('selected');
        selections.push({ selectedText, reportedRange: report.range });
      }
      return selections;
    },
    { chapterIndex: reader.chapter.index, textRanges: ranges },
  );
}

test.each([
  ['cut from the middle of a spine item', 1, ['Entry 11 ', 'Entry 15 ']],
  ['that spans two spine items', 2, ['Entry 21 ', 'Entry 35 ']],
])(
  'round-trips 250 random selections through cfiRange in a chapter %s',
  async (_, chapterIndex, expectedEntries) => {
    const reader = await openBook(BOOK, { chapterIndex });
    const { chapter } = reader;
    const ranges = sampleRanges(chapter.text);
    await reader.setHighlights(...ranges.slice(0, 12).map((range, id) => ({ id: `${id}`, range })));
    expect(
      chapter.text.match(/Entry \d+ /g).filter((_, i, all) => i === 0 || i === all.length - 1),
    ).toEqual(expectedEntries);

    const selections = await selectRanges(reader, ranges);
    const cfiRanges = selections.map(({ reportedRange }) =>
      chapter.convertRangeToCfi(reportedRange),
    );

    const reopenedReader = await openBook(BOOK, { chapterIndex });
    await reopenedReader.setAppearance({ font: 'atkinson', fontSize: 25 });
    const restoredTexts = await reopenedReader.page.evaluate(
      (restoredRanges) => restoredRanges.map(probe.selectRange),
      cfiRanges.map((cfiRange) => reopenedReader.chapter.convertCfiToRange(cfiRange)),
    );
    expect(restoredTexts).toEqual(selections.map(({ selectedText }) => selectedText));
  },
);
