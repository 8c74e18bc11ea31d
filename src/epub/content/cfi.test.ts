import fc from 'fast-check';

import { buildEpub, buildXhtml } from '../testing/buildEpub';
import { findRange, importEpub, loadMarkup } from '../testing/importEpub';
import { buildParagraph, buildSection, linkToSection } from '../testing/outlineHelpers';
import { formatCfi, parseCfi } from './cfi';

describe('the examples of EPUB CFI 1.1', () => {
  const PREFIX = 'epubcfi(/6/4[chap01ref]!/4[body01]';
  let chapter;

  beforeAll(async () => {
    const body = `<p>…</p><p>…</p><p>…</p><p>…</p><p id="para05">xxx<em>yyy</em>0123456789</p>
      <p>…</p><p>…</p><img id="svgimg" src="foo.svg" alt="…"/><p>…</p><p>…</p>`;
    const bytes = await buildEpub({
      documents: [
        {
          href: 'chapter01.xhtml',
          source: buildXhtml(body).replace('<body>', '<body id="body01">'),
        },
      ],
      entries: {
        'OEBPS/content.opf': `<package><metadata/>
          <manifest><item id="chapter01" href="chapter01.xhtml" media-type="application/xhtml+xml"/></manifest>
          <spine><itemref id="titleref" idref="titlepage"/><itemref id="chap01ref" idref="chapter01"/></spine></package>`,
      },
    });
    chapter = await (await importEpub(bytes)).book.loadChapter(0);
  });

  it.each([
    ['/10[para05]/3:10)', 16],
    ['/10[para05]/1:0)', 0],
    ['/10[para05]/2/1:0)', 3],
    ['/10[para05]/2/1:3)', 6],
    ['/10[para05]/2/1:3[yyy])', 6],
    ['/10[para05]/1:3[xx,y])', 3],
    ['/10[para05]/2/1:3[yyy;s=b])', 6],
    ['/10[para05]/2[;s=b])', 3],
    ['/10[para05])', 0],
  ])('resolves %s to offset %i of the paragraph', (suffix, expectedOffset) => {
    expect(chapter.convertCfiToOffset(PREFIX + suffix)).toBe(
      chapter.text.indexOf('xxx') + expectedOffset,
    );
  });

  it('writes a point', () => {
    expect(chapter.convertOffsetToCfi(chapter.text.indexOf('9'))).toBe(`${PREFIX}/10[para05]/3:9)`);
  });

  it('writes a range', () => {
    expect(chapter.convertRangeToCfi(findRange(chapter.text, 'yy0', '3'))).toBe(
      `${PREFIX}/10[para05],/2/1:1,/3:4)`,
    );
  });

  it('round-trips the position of an image', () => {
    const cfi = `${PREFIX}/16[svgimg])`;

    expect(chapter.convertOffsetToCfi(chapter.convertCfiToOffset(cfi))).toBe(cfi);
  });

  it.each(['', 'epubcfi()', 'epubcfi(/6/4!/4/x)', 'epubcfi(/6/8!/4/2/1:0)', 'epubcfi(/6/4,/2)'])(
    'gives null for "%s"',
    (cfi) => {
      expect(chapter.convertCfiToOffset(cfi)).toBeNull();
    },
  );
});

it('escapes and restores the special characters of an id', () => {
  const point = { steps: [{ index: 6, id: 'a[1],b;^', isIndirect: false }], characterOffset: null };

  expect(parseCfi(formatCfi(point)).start).toEqual(point);
});

it('counts removed elements, and counts an entity or CRLF as one character', async () => {
  const { chapter } = await loadMarkup('<script>x()</script><p>a&amp;\r\n<!-- c -->b</p>');

  expect(chapter.convertOffsetToCfi(chapter.text.indexOf('b'))).toBe('epubcfi(/6/2!/4/4/1:3)');
});

it('round-trips a range across an empty page-break span', async () => {
  const { chapter } = await loadMarkup('<p>before <span epub:type="pagebreak" id="p7"/>after</p>');
  const range = findRange(chapter.text, 'fore', 'aft');
  const cfi = chapter.convertRangeToCfi(range);

  expect([cfi, chapter.convertCfiToRange(cfi)]).toEqual(['epubcfi(/6/2!/4/2,/1:2,/3:3)', range]);
});

describe('in chapters that do not match spine items', () => {
  const MIXED_MARKUP =
    '<p>One <em>two <b>three</b></em><img src="a.png"/><span/> four</p><img src="b.png"/><img src="c.png"/><ul><li>five <math><mfenced><mi>a</mi> <mi>b</mi></mfenced></math></li></ul>';
  let book;

  beforeAll(async () => {
    ({ book } = await importEpub({
      documents: [
        {
          href: 'a.xhtml',
          body: `<div>${buildSection('Ash')}${buildSection('Birch')}${MIXED_MARKUP}${buildSection('Cedar')}</div>${MIXED_MARKUP}`,
        },
        { href: 'b.xhtml', body: MIXED_MARKUP + buildParagraph(5, 'end') },
      ],
      toc: ['Ash', 'Birch', 'Cedar'].map((label) => linkToSection(label, 'a.xhtml')),
    }));
  });

  it('points into the whole source document', async () => {
    expect((await book.loadChapter(1)).convertOffsetToCfi(0)).toBe(
      'epubcfi(/6/2!/4/2/6[Birch]/1:0)',
    );
  });

  it('writes a range over two spine items', async () => {
    const chapter = await book.loadChapter(2);

    expect(chapter.convertRangeToCfi(findRange(chapter.text, 'Cedar', 'end'))).toBe(
      'epubcfi(/6,/2!/4/2/18[Cedar]/1:0,/4!/4/10/1:3)',
    );
  });

  it.each([0, 2])('gives null for a point in chapter %i of the same file', async (otherIndex) => {
    const cfi = (await book.loadChapter(otherIndex)).convertOffsetToCfi(1);

    expect((await book.loadChapter(1)).convertCfiToOffset(cfi)).toBeNull();
  });

  it.each([
    ['is cut from the middle of a spine item', 1],
    ['spans two spine items', 2],
  ])('round-trips any range in a chapter that %s', async (_, chapterIndex) => {
    const chapter = await book.loadChapter(chapterIndex);
    const offset = fc.nat(chapter.text.length);

    fc.assert(
      fc.property(offset, offset, (first, second) => {
        const range = { start: Math.min(first, second), end: Math.max(first, second) };
        expect(chapter.convertCfiToRange(chapter.convertRangeToCfi(range))).toEqual(range);
      }),
      { seed: 1, numRuns: 500 },
    );
  });
});
