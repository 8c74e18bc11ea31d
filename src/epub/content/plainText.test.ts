import { MAX_CHAPTER_TEXT_LENGTH } from '@contracts/limits';

import { repeatWord } from '../testing/buildEpub';
import { findRange, loadMarkup } from '../testing/importEpub';

async function loadSummaryText(body) {
  return (await loadMarkup(body)).book.loadSummaryText(0);
}

it.each([
  ['has one line break between blocks', '<h2>A</h2>\n<p>b\n   c<br/>d</p>', 'A\nb c\nd'],
  ['has no page numbers', '<p>a <span epub:type="pagebreak">12</span>b</p>', 'a b'],
  ['has no note markers', '<p>a<a epub:type="noteref" href="#n">1</a> b</p>', 'a b'],
  ['has no footnote bodies', '<p>a</p><aside epub:type="footnote">He dies later.</aside>', 'a'],
  [
    'has the letter of an illustrated initial',
    '<p><span><img src="e.png" alt="E"/></span>lizabeth</p>',
    'Elizabeth',
  ],
  ['has no ruby text', '<p><ruby>山<rp>(</rp><rt>やま</rt><rp>)</rp></ruby>路</p>', '山路'],
  ['joins Chinese lines that the source wraps', '<p>混沌未分，\n天地亂</p>', '混沌未分，天地亂'],
  ['has the notes of a chapter that is nothing else', '<p class="footnote">a</p>', 'a'],
])('summary text %s', async (_, body, text) => {
  expect(await loadSummaryText(body)).toEqual({ text, isTrimmed: false });
});

it('trims long summary text from the middle', async () => {
  const { text, isTrimmed } = await loadSummaryText(
    `<p>First ${repeatWord(8_000)} middle ${repeatWord(8_000)} last</p>`,
  );

  expect(isTrimmed).toBe(true);
  expect(text.length).toBeLessThanOrEqual(MAX_CHAPTER_TEXT_LENGTH);
  expect(text.match(/First|middle|last/g)).toEqual(['First', 'last']);
});

it('gives the plain text of a range over two paragraphs', async () => {
  const { chapter } = await loadMarkup('<p>one\n  <i>two</i></p><p>three four</p>');

  expect(chapter.getPlainText(findRange(chapter.text, 'ne', 'three'))).toBe('ne two\nthree');
});

it('finds the last paragraph that has text', async () => {
  const { chapter } = await loadMarkup(
    '<p>first</p><p> the <i>very</i> end </p><p><img src="a.png"/></p>',
  );

  expect(chapter.findLastParagraph()).toEqual(findRange(chapter.text, 'the', 'end'));
});

it('finds no last paragraph in a chapter of images', async () => {
  expect((await loadMarkup('<img src="a.png"/>')).chapter.findLastParagraph()).toBeNull();
});
