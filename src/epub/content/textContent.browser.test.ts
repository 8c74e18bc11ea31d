import fc from 'fast-check';

import { launchChromium } from '../../../e2e/support/launchChromium';
import { loadMarkup } from '../testing/importEpub';

let browser;
let page;

beforeAll(async () => {
  browser = await launchChromium();
  page = await browser.newPage();
});
afterAll(() => browser.close());

function readTextContents(htmls) {
  return page.evaluate(
    (values) =>
      values.map(
        (innerHTML) => Object.assign(document.createElement('div'), { innerHTML }).textContent,
      ),
    htmls,
  );
}

it.each([
  ['text directly in a table', '<table>a<tr>b<td>c</td><p>d</p></tr>e</table>'],
  [
    'a table directly in a table',
    '<table><tr><td>a</td></tr><table><tr><td>b</td></tr></table>c</table>',
  ],
  ['a row inside a cell', '<table><tr><td>a<div><tr><td>b</td></tr>c</div>d</td></tr></table>'],
  ['a line feed at the start of a pre', '<pre>\na</pre><pre>b</pre>'],
  ['carriage returns', '<p>a\r\nb\rc&#13;d</p>'],
  ['NUL', '<p>a\0b</p><svg><text>c\0d</text></svg>'],
  ['nested paragraphs and links', '<p>a<div>b</div><a href="x">c<a href="y">d</a>e</a></p>'],
  [
    'HTML inside SVG and MathML',
    '<svg><text>a</text><p>b</p></svg><math><mi>c<table>d</table></mi></math>',
  ],
])('text equals the browser’s textContent with %s', async (_, body) => {
  const { chapter } = await loadMarkup(body);

  expect(await readTextContents([chapter.html])).toEqual([chapter.text]);
});

it('text equals the browser’s textContent for random tag soup', async () => {
  const names =
    'a b p div li ul pre table caption colgroup tbody tr td svg text title math mi mtext ruby rt h2 select option form nobr textarea br body'.split(
      ' ',
    );
  const token = fc.oneof(
    fc.constantFrom(...names.flatMap((name) => [`<${name}>`, `<${name}>`, `</${name}>`])),
    fc.constantFrom(...'uvwxyz', ' ', '\n', '&lt;', '<img src="a.png">'),
  );
  const samples = fc.sample(fc.array(token, { minLength: 10, maxLength: 50, size: 'max' }), {
    seed: 1,
    numRuns: 500,
  });
  const chapters = [];
  for (const tokens of samples)
    chapters.push((await loadMarkup(`start${tokens.join('')}`)).chapter);

  expect(await readTextContents(chapters.map(({ html }) => html))).toEqual(
    chapters.map(({ text }) => text),
  );
});
