import { buildEntries, buildXhtml, PNG_BYTES } from '../testing/buildEpub';
import { findRange, importEpub } from '../testing/importEpub';

const VIEWPORT_META = '<meta name="viewport" content="width=1200, height=800"/>';
const STYLESHEET_LINK = '<link rel="stylesheet" href="css/page.css"/>';

async function loadPage(body, { css = '', meta = VIEWPORT_META, ...overrides } = {}) {
  const { book } = await importEpub({
    isFixedLayout: true,
    documents: [{ href: 'page.xhtml', source: buildXhtml(body, meta + STYLESHEET_LINK) }],
    ...overrides,
    entries: { 'OEBPS/css/page.css': css, 'OEBPS/art.png': PNG_BYTES, ...overrides.entries },
  });
  return book.loadChapter(0);
}

it('gives a pre-paginated page with text the size of its viewport', async () => {
  const { html } = await loadPage('<p>Text</p>');

  expect(html).toMatch(/^<fixed-page><fixed-viewport [^>]*style="width:1200px;height:800px">/);
});

it.each([
  ['without a viewport', '<p>Text</p>', { meta: '' }],
  ['of a reflowable book', '<p>Text</p>', { isFixedLayout: false }],
  ['of one image', '<img src="art.png"/>', {}],
])('does not fix the layout of a page %s', async (_, body, options) => {
  expect((await loadPage(body, options)).html).toMatch(/^<div data-document/);
});

it.each([
  { isFixedLayout: false, layout: 'pre-paginated', expectedIsFixed: true },
  { isFixedLayout: true, layout: 'reflowable', expectedIsFixed: false },
])('lets a $layout itemref override the package', async (row) => {
  const { isFixedLayout, layout, expectedIsFixed } = row;
  const packagePath = 'OEBPS/content.opf';
  const packageSource = buildEntries({ isFixedLayout, documents: [{ href: 'page.xhtml' }] })[
    packagePath
  ].replace('<itemref', `<itemref properties="rendition:layout-${layout}"`);

  const { html } = await loadPage('<p>Text</p>', { entries: { [packagePath]: packageSource } });

  expect(html.startsWith('<fixed-page>')).toBe(expectedIsFixed);
});

it('has the text and the CFIs that the page has without a viewport', async () => {
  const body = '\n<div> </div>\n<div class="art"><p>One <b>two</b></p> <p>three</p></div>\n';
  const css = '.art { background: url(../art.png) }';

  const fixed = await loadPage(body, { css });
  const reflowed = await loadPage(body, { css, meta: '' });

  const range = findRange(reflowed.text, 'two', 'three');
  expect(fixed.text).toBe(reflowed.text);
  expect(fixed.convertRangeToCfi(range)).toBe(reflowed.convertRangeToCfi(range));
});

it('keeps an empty element at the start of a chapter, which can be artwork', async () => {
  const { html } = await loadPage('<div class="sky"></div><p>Text</p>');

  expect(html).toContain('<div class="book-sky"></div>');
});

it.each([
  ['position: absolute; left: 900px', 'position:absolute;left:900px'],
  ['position: fixed', 'position:absolute'],
  ['color: rgba(0, 0, 0, 0.5) !important', 'color:rgba(0, 0, 0, 0.5)'],
  ['transform: rotate(5deg) scale(0.05)', 'transform:rotate(5deg) scale(0.05)'],
  ['font: 2rem "Gill Sans", serif', 'font:32px gill sans, serif'],
  ['width: 50vw', 'width:50cqw'],
  [
    'background: url("../art.png") no-repeat',
    'background:none no-repeat;--background-image:"OEBPS%2Fart.png"',
  ],
  [
    'background-image: url(https://example.com/a.png)',
    'background-image:none;--background-image:initial',
  ],
])('converts "%s" for the pages that link the stylesheet', async (declarations, expectedBlock) => {
  const { css } = await loadPage('<p>Text</p>', { css: `p { ${declarations} }` });

  expect(css).toContain(`[data-stylesheets~="0"] p{${expectedBlock}}`);
});

it.each([
  'list-style-image: url(art.png)',
  'border-image: linear-gradient(url(art.png))',
  'border-image: image-set("art.png" 1x)',
  'fill: \\75rl(art.png)',
  'color: var(--accent)',
  'color: rgb(0, 0, 0',
  'position: sticky',
  'content: "Text"',
  '--scale: 9',
])('drops the inline style "%s"', async (declaration) => {
  const { html } = await loadPage(`<p style='${declaration}'>Text</p>`);

  expect(html).toContain('<p>Text</p>');
});
