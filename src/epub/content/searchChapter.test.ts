import { repeatWord } from '../testing/buildEpub';
import { loadMarkup } from '../testing/importEpub';

async function findMatchedTexts(body, query) {
  const { book, chapter } = await loadMarkup(`<p>${body}</p>`);
  const matches = await book.searchChapter(0, query);
  return matches.map(({ range }) => chapter.text.slice(range.start, range.end));
}

it.each([
  ['case', 'Whale and WHALE', 'whale', ['Whale', 'WHALE']],
  ['diacritics in the text', 'Natásha', 'natasha', ['Natásha']],
  ['diacritics in the query', 'cafe', 'CAFÉ', ['cafe']],
  ['combining marks', 'nai\u0308ve', 'naïve', ['nai\u0308ve']],
  ['a capital whose lower case is longer', 'İİİ whale', 'whale', ['whale']],
  ['a line break in the source', 'white\n   whale', 'white whale', ['white\n   whale']],
  ['a br', 'white<br/>whale', 'white whale', ['whitewhale']],
  ['inline markup', 'wh<i>al</i>e', 'whale', ['whale']],
  ['soft hyphens', 'har\u00adpoon', 'harpoon', ['har\u00adpoon']],
  ['the style of apostrophe', 'don’t', "don't", ['don’t']],
  ['ruby text', '<ruby>山<rt>やま</rt></ruby>路', '山路', ['山やま路']],
  ['a wrap in Chinese text', '天地\n亂', '地亂', ['地\n亂']],
])('matches regardless of %s', async (_, body, query, expectedTexts) => {
  expect(await findMatchedTexts(body, query)).toEqual(expectedTexts);
});

it.each([
  ['a blank query', 'a b', ' '],
  ['regular expression syntax', 'abc', 'a.*'],
  ['a word that only two joined lines would form', 'the<br/>me', 'theme'],
])('finds nothing for %s', async (_, body, query) => {
  expect(await findMatchedTexts(body, query)).toEqual([]);
});

it('gives an excerpt that is cut between words', async () => {
  const { book } = await loadMarkup(
    `<p>${repeatWord(30, 'before')} Whale ${repeatWord(30, 'later on')}</p>`,
  );
  const [{ excerpt }] = await book.searchChapter(0, 'whale');

  expect(`${excerpt.before}[${excerpt.match}]${excerpt.after}`).toMatch(
    /^…(?:before )+\[Whale\](?: later| on)+…$/,
  );
});
