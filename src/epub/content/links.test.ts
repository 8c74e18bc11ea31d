import { importEpub } from '../testing/importEpub';
import {
  buildParagraph,
  buildSection,
  describeOneFile,
  linkToSection,
} from '../testing/outlineHelpers';

/** Resolves the first link of chapter `sourceIndex` as the reader does on a tap. */
async function followLink(linkMarkup, targetMarkup = '', sourceIndex = 0) {
  const { book } = await importEpub({
    chapters: [
      { title: 'Ash', html: `<p>See${linkMarkup}</p>${buildParagraph()}` },
      { title: 'Birch', html: buildParagraph() + targetMarkup + buildParagraph() },
    ],
  });
  const [, href, marker] = /data-href="([^"]*)"( data-noteref)?/.exec(
    (await book.loadChapter(sourceIndex)).html,
  );
  return { book, target: await book.resolveLink({ href, isNoteReference: marker !== undefined }) };
}

const GUTENBERG_REFERENCE = '<a id="r"/><a href="chapter-2.xhtml#n" class="fnanchor">[1]</a>';
const GUTENBERG_NOTE =
  '<div class="footnote"><p><a id="n"/><a href="chapter-1.xhtml#r">[1]</a> First.</p><p>Second.</p></div>';

it.each([
  [
    'epub:type',
    '<a epub:type="noteref" href="chapter-2.xhtml#n">1</a>',
    '<aside epub:type="footnote" id="n"><p>First.</p><p>Second. <a href="chapter-1.xhtml">↩</a></p></aside>',
    'First.\nSecond.',
  ],
  ['Gutenberg', GUTENBERG_REFERENCE, GUTENBERG_NOTE, '[1] First.\nSecond.'],
  [
    'calibre',
    '<sup><a href="chapter-2.xhtml#n">1</a></sup>',
    '<p><a id="n" href="chapter-1.xhtml">1</a> First.</p>',
    '1 First.',
  ],
  [
    'list item',
    '<a href="chapter-2.xhtml#n">*</a>',
    '<ol><li id="n"><p>First.</p><p>Second.</p></li><li>Other.</li></ol>',
    'First.\nSecond.',
  ],
  [
    'definition list',
    '<sup><a href="chapter-2.xhtml#n">1</a></sup>',
    '<dl id="n"><dt>1</dt><dd>First.</dd></dl>',
    '1\nFirst.',
  ],
  [
    'line-separated',
    '<a href="chapter-2.xhtml#n">[1]</a>',
    '<div><a id="m"/>0 Other.<br/><a id="n"/>1 First.<br/><a id="o"/>2 Other.</div>',
    '1 First.',
  ],
])('gives the text of a footnote in %s style', async (_, reference, note, text) => {
  expect((await followLink(reference, note)).target).toMatchObject({ kind: 'footnote', text });
});

it('jumps for a footnote’s link back to the text', async () => {
  const { target } = await followLink(GUTENBERG_REFERENCE, GUTENBERG_NOTE, 1);

  expect(target).toMatchObject({ kind: 'internal', location: { chapterIndex: 0 } });
});

it('locates the target of an internal link', async () => {
  const { book, target } = await followLink(
    '<a href="chapter-2.xhtml#here">this</a>',
    '<p>Not <b id="here">here</b></p>',
  );
  const { chapterIndex, textOffset } = target.location;

  expect((await book.loadChapter(chapterIndex)).text.slice(textOffset)).toMatch(/^here/);
});

it.each([
  ['https://example.com/a', { kind: 'external', url: 'https://example.com/a' }],
  ['javascript:alert(1)', { kind: 'missing' }],
  ['file:///a.txt', { kind: 'missing' }],
  ['gone.xhtml', { kind: 'missing' }],
  ['chapter-2.xhtml#gone', { kind: 'internal', location: { chapterIndex: 1, textOffset: 0 } }],
])('resolves %s', async (href, expectedTarget) => {
  expect((await followLink(`<a href="${href}">this</a>`)).target).toEqual(expectedTarget);
});

describe('table of contents', () => {
  const file = describeOneFile(
    buildSection('Chapter 1'),
    buildSection('Morning', { level: 3 }),
    buildSection('Chapter 2'),
  );

  it('keeps the nesting, with an href for each subsection', async () => {
    const toc = [
      { ...linkToSection('Chapter 1'), children: [linkToSection('Morning')] },
      linkToSection('Chapter 2'),
    ];
    const { book } = await importEpub({ ...file, toc });

    expect(await book.loadTableOfContents()).toEqual([
      { title: 'Chapter 1', depth: 0, chapterIndex: 0, href: null },
      { title: 'Morning', depth: 1, chapterIndex: 0, href: '/OEBPS/book.xhtml#Morning' },
      { title: 'Chapter 2', depth: 0, chapterIndex: 1, href: null },
    ]);
  });

  it('lists the chapters of a book that has none', async () => {
    const { book } = await importEpub(file);

    expect((await book.loadTableOfContents()).map((entry) => entry.title)).toEqual([
      'Chapter 1',
      'Chapter 2',
    ]);
  });
});
