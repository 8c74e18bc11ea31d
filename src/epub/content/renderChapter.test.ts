import { buildXhtml, PNG_BYTES } from '../testing/buildEpub';
import { importEpub, loadMarkup } from '../testing/importEpub';

async function renderMarkup(body) {
  const { chapter } = await loadMarkup(body);
  return chapter.html.replace(/^<div data-document[^>]*>|<\/div>$/g, '');
}

it.each([
  ['scripts', '<p>a<script>alert(1)</script></p>', '<p>a</p>'],
  ['event handlers', '<p onclick="x()">a</p>', '<p>a</p>'],
  [
    'frames and embeds',
    '<p>a<iframe src="x">b</iframe><embed src="x"/><object data="x">c</object></p>',
    '<p>ac</p>',
  ],
  ['forms', '<form action="x"><input name="b"/>a</form>', '<div>a</div>'],
  [
    'meta, base, link and style',
    '<p>a<meta http-equiv="refresh"/><base href="x"/><link href="x"/><style>p{}</style></p>',
    '<p>a</p>',
  ],
  ['remote images', '<p>a<img src="http://127.0.0.1/a.png" srcset="b.png"/></p>', '<p>a</p>'],
  ['the reader’s own data attributes', '<p data-href="x" data-image="y">a</p>', '<p>a</p>'],
  [
    'active SVG',
    '<svg onload="x()"><script>x()</script><use href="x"/><rect fill="url(http://127.0.0.1/a)"/></svg>',
    '<svg><rect></rect></svg>',
  ],
  [
    'HTML inside MathML',
    '<math href="x"><mtext><b>a</b></mtext></math>',
    '<math><mtext>a</mtext></math>',
  ],
  [
    'print page numbers',
    '<p>a<span class="pagenum">[Pg 12]</span>b</p>',
    '<p>a<span class="book-pagenum"></span>b</p>',
  ],
  ['blank markup at a chapter’s edges', '<hr/><p><br/></p><p>a</p><p> </p><hr/>', '<p>a</p>'],
])('removes %s', async (_, body, expectedHtml) => {
  expect(await renderMarkup(body)).toBe(expectedHtml);
});

it.each([
  ['tables', '<table><tr><th colspan="2">a</th></tr></table>'],
  ['lists', '<ol start="3"><li>a</li></ol>'],
  ['ruby', '<ruby>漢<rt>かん</rt></ruby>'],
  ['MathML', '<math display="block"><mfrac><mi>a</mi><mn>2</mn></mfrac></math>'],
  ['inline SVG', '<svg viewbox="0 0 1 1"><path d="M0 0" fill="red"></path></svg>'],
  ['language and direction', '<p lang="he" dir="rtl">a</p>'],
  ['escaped text', '<p>&lt;script&gt; &amp;</p>'],
])('keeps %s', async (_, body) => {
  expect(await renderMarkup(body)).toBe(body);
});

it('prefixes ids and classes, so that they cannot clobber the page’s', async () => {
  expect(await renderMarkup('<p id="ReactNativeWebView" name="x" class="a b">a</p>')).toBe(
    '<p id="book-ReactNativeWebView" class="book-a book-b">a</p>',
  );
});

it('escapes attribute values', async () => {
  expect(await renderMarkup(`<p lang='"onclick="x()'>a</p>`)).toBe(
    '<p lang="&quot;onclick=&quot;x()">a</p>',
  );
});

it('keeps prose that an unclosed page marker encloses', async () => {
  const { chapter } = await loadMarkup(
    '<p><span epub:type="pagebreak">The rest of the paragraph.</p>',
  );

  expect(chapter.text).toBe('The rest of the paragraph.');
});

describe('images', () => {
  const PNG_DATA_URI = `data:image/png;base64,${Buffer.from(PNG_BYTES).toString('base64')}`;
  const entries = { 'OEBPS/art/a b.png': PNG_BYTES };

  it.each([
    ['an img', '<img src="art/a%20b.png"/>'],
    ['an SVG wrapper', '<svg viewBox="0 0 600 800"><image xlink:href="art/a%20b.png"/></svg>'],
  ])('renders %s as an image without a source', async (_, body) => {
    expect(await renderMarkup(body)).toBe('<img data-image="OEBPS/art/a b.png"> ');
  });

  it('loads as a data URI', async () => {
    const { book, chapter } = await loadMarkup('<img src="art/a%20b.png"/>', { entries });

    expect(await book.loadImage(chapter.imagePaths[0])).toBe(PNG_DATA_URI);
  });

  it('loads as null when the archive lacks it', async () => {
    const { book } = await loadMarkup('<img src="gone.png"/>');

    expect(await book.loadImage('OEBPS/gone.png')).toBeNull();
  });

  it('shows an SVG spine item as an image with its bitmaps embedded', async () => {
    const source = '<svg><image xlink:href="art/a%20b.png"/></svg>';
    const { book } = await importEpub({
      documents: [{ href: 'page.svg', mediaType: 'image/svg+xml', source }],
      entries,
    });
    const dataUri = await book.loadImage((await book.loadChapter(0)).imagePaths[0]);

    expect(atob(dataUri.replace('data:image/svg+xml;base64,', ''))).toContain(PNG_DATA_URI);
  });
});

describe('layout', () => {
  it('is vertical when a stylesheet says so for the root', async () => {
    const { chapter } = await loadMarkup('<p>山</p>', {
      css: 'html { -epub-writing-mode: vertical-rl }',
    });

    expect(chapter.writingMode).toBe('vertical-rl');
  });

  it('is horizontal when the vertical class is not on the root', async () => {
    const { chapter } = await loadMarkup('<p>山</p>', {
      css: '.vrtl { writing-mode: vertical-rl }',
    });

    expect(chapter.writingMode).toBe('horizontal-tb');
  });

  it('is right to left in a Hebrew book that declares no direction', async () => {
    const { book, chapter } = await loadMarkup('<p>שלום</p>', { language: 'he' });

    expect([chapter.direction, book.pageProgression]).toEqual(['rtl', 'rtl']);
  });

  it('includes an embedded stylesheet', async () => {
    const source = buildXhtml('<p>a</p>', '<style>p { text-align: center }</style>');
    const { book } = await importEpub({ documents: [{ href: 'a.xhtml', source }] });

    expect((await book.loadChapter(0)).css).toContain('p{text-align:center}');
  });
});

it('writes the brackets and separators of mfenced as operators', async () => {
  expect(await renderMarkup('<math><mfenced open="["><mi>a</mi> <mi>b</mi></mfenced></math>')).toBe(
    '<math><mrow><mo>[</mo><mi>a</mi><mo>,</mo><mi>b</mi><mo>)</mo></mrow></math>',
  );
});
