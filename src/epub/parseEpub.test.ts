import { parseEpub } from './parseEpub';
import {
  buildEntries,
  buildEpub,
  buildXhtml,
  buildZip,
  PNG_BYTES,
  repeatWord,
} from './testing/buildEpub';
import { getCoverOverlayPath } from './storedBook';
import { importEpub } from './testing/importEpub';

const TEXT = `Café\u00a0society — ${repeatWord(60)}`;
const BODY = `<h2>Chapter 1</h2><p>${TEXT}</p>`;
const SOURCE = buildXhtml(BODY);

function describeBook(document = {}, rest = {}) {
  const first = { href: 'first.xhtml', source: SOURCE, ...document };
  return {
    documents: [
      first,
      { href: 'second.xhtml', body: `<h2>Chapter 2</h2><p>${repeatWord(60)}</p>` },
    ],
    toc: [
      { title: 'Chapter 1', href: first.href },
      { title: 'Chapter 2', href: 'second.xhtml' },
    ],
    ...rest,
  };
}

async function readResult(description) {
  const { epub, book } = await importEpub(description);
  const chapters = epub.chapters.map(({ title, kind, wordCount }) => ({ title, kind, wordCount }));
  return { title: epub.title, chapters, text: (await book.loadSummaryText(0)).text };
}

describe('metadata', () => {
  it('gives the title, author and language', async () => {
    const { epub } = await importEpub({
      title: ' Salt &\n Stone ',
      author: 'Ann Lee',
      language: 'en-GB',
    });

    expect(epub).toMatchObject({ title: 'Salt & Stone', author: 'Ann Lee', language: 'en-GB' });
  });

  it('falls back to the file name, with an upper-case extension, and an unknown author', async () => {
    const epub = await parseEpub(await buildEpub({ title: null, author: null }), {
      fileName: 'My_Book.EPUB',
    });

    expect(epub).toMatchObject({ title: 'My Book', author: 'Unknown author' });
  });
});

it('reports increasing progress that ends at 1', async () => {
  const fractions = [];
  await parseEpub(await buildEpub(), {
    fileName: 'a.epub',
    onProgress: (fraction) => fractions.push(fraction),
  });

  expect(fractions.length).toBeGreaterThan(2);
  expect(fractions).toEqual([...fractions].sort());
  expect(fractions.at(-1)).toBe(1);
});

describe('gives the same result as a clean file', () => {
  const withSource = (source) => describeBook({ source });
  const withEntries = (entries) => describeBook({}, { entries });
  const utf16Source = SOURCE.replace('utf-8', 'utf-16');
  const { mimetype, ...otherEntries } = buildEntries(describeBook());
  const obfuscation = (algorithm) =>
    `<encryption><enc:EncryptedData><enc:EncryptionMethod Algorithm="${algorithm}"/></enc:EncryptedData></encryption>`;

  it.each([
    ['mimetype last', () => buildZip({ ...otherEntries, mimetype })],
    ['a padded mimetype', () => withEntries({ mimetype: ' application/epub+zip\r\n' })],
    ['no mimetype', () => withEntries({ mimetype: null })],
    ['uncompressed entries', () => buildZip(buildEntries(describeBook()), 'STORE')],
    [
      'IDPF font obfuscation',
      () =>
        withEntries({
          'META-INF/encryption.xml': obfuscation('http://www.idpf.org/2008/embedding'),
        }),
    ],
    [
      'Adobe font obfuscation',
      () =>
        withEntries({ 'META-INF/encryption.xml': obfuscation('http://ns.adobe.com/pdf/enc#RC') }),
    ],
    [
      'a manifest item that is missing',
      () => describeBook({}, { cover: true, entries: { 'OEBPS/front.png': null } }),
    ],
    [
      'a spine item that is missing',
      () =>
        describeBook(
          {},
          {
            documents: [{ href: 'gone.xhtml' }, ...describeBook().documents],
            entries: { 'OEBPS/gone.xhtml': null },
          },
        ),
    ],
    ['a missing navigation document', () => withEntries({ 'OEBPS/nav.xhtml': null })],
    ['a percent-encoded path', () => describeBook({ href: 'caf%C3%A9%20one.xhtml' })],
    [
      'a path in another case',
      () => withEntries({ 'OEBPS/first.xhtml': null, 'OEBPS/First.XHTML': SOURCE }),
    ],
    ['a byte order mark', () => withSource(`\ufeff${SOURCE}`)],
    ['UTF-16LE', () => withSource(Buffer.from(`\ufeff${utf16Source}`, 'utf16le'))],
    ['UTF-16BE', () => withSource(Buffer.from(`\ufeff${utf16Source}`, 'utf16le').swap16())],
    ['UTF-16 without a byte order mark', () => withSource(Buffer.from(utf16Source, 'utf16le'))],
    [
      'a UTF-16 package document',
      () =>
        withEntries({
          'OEBPS/content.opf': Buffer.from(`\ufeff${otherEntries['OEBPS/content.opf']}`, 'utf16le'),
        }),
    ],
    [
      'Latin-1',
      () =>
        withSource(
          Buffer.from(SOURCE.replace('utf-8', 'ISO-8859-1').replace('—', '&#8212;'), 'latin1'),
        ),
    ],
    [
      'named entities',
      () => withSource(SOURCE.replace('é\u00a0', '&eacute;&nbsp;').replace('—', '&mdash;')),
    ],
    ['CRLF line ends', () => withSource(SOURCE.replaceAll(' word', '\r\nword'))],
    ['a self-closing title', () => withSource(buildXhtml(BODY, '<title/>'))],
    ['a self-closing script', () => withSource(buildXhtml(BODY, '<script src="a.js"/>'))],
    ['a self-closing anchor', () => withSource(SOURCE.replace('<p>', '<p><a id="x"/>'))],
    [
      'a doctype with entities',
      () => withSource(SOURCE.replace('<html', '<!DOCTYPE html [<!ENTITY a "b">]><html')),
    ],
    ['CDATA', () => withSource(SOURCE.replace('Café', '<![CDATA[Café]]>'))],
    [
      'unclosed and stray tags',
      () => withSource(buildXhtml(`<h2>Chapter 1</h2></div><P CLASS=a><b>${TEXT}<br></i>`)),
    ],
    ['an unclosed head', () => withSource(SOURCE.replace('</head>', ''))],
    ['an unclosed title', () => withSource(SOURCE.replace('</title>', ''))],
    ['no html or body element', () => withSource(BODY)],
  ])('with %s', async (_, createDescription) => {
    expect(await readResult(await createDescription())).toEqual(await readResult(describeBook()));
  });
});

it('imports thousands of paragraphs that omit their end tags', async () => {
  const { epub } = await importEpub({
    documents: [{ href: 'a.html', body: '<p><font size=2>word'.repeat(2_000) }],
  });

  expect(epub.chapters[0].wordCount).toBe(2_000);
});

describe('a CSS background image', () => {
  async function listImagePaths({ isFixedLayout }) {
    const { book } = await importEpub({
      isFixedLayout,
      documents: [{ href: 'page.xhtml', body: '<div class="art">The End</div>' }],
      css: 'div.art { background: url("art.png") no-repeat }',
      entries: { 'OEBPS/art.png': PNG_BYTES },
    });
    return (await book.loadChapter(0)).imagePaths;
  }

  it('is the image of a fixed-layout page', async () => {
    expect(await listImagePaths({ isFixedLayout: true })).toEqual(['OEBPS/art.png']);
  });

  it('is not shown in a reflowable book', async () => {
    expect(await listImagePaths({ isFixedLayout: false })).toEqual([]);
  });
});

it('names no file after an entry, so no path can leave the book’s directory', async () => {
  const { epub } = await importEpub({
    documents: [{ href: '../../../escape.xhtml', body: '<p>Text</p>' }],
    cover: { href: '../../cover.png', mediaType: 'image/png', content: PNG_BYTES },
  });

  expect(epub.files.map((file) => file.name).join(' ')).toMatch(/^(?:[\w-]+\.\w+ ?)+$/);
});

describe('cover', () => {
  const wrapInSvg = (url) =>
    `<svg xmlns="http://www.w3.org/2000/svg"><image xlink:href="${url}"/></svg>`;
  const describeSvgCover = (content) => ({
    cover: { href: 'front.svg', mediaType: 'image/svg+xml', content },
  });
  const entries = { 'OEBPS/art.png': PNG_BYTES };

  async function readCover(description) {
    const { epub } = await importEpub(description);
    return epub.files.find((file) => file.name === epub.coverFileName) ?? null;
  }

  it.each([
    ['an EPUB 3 cover image', { cover: true }],
    ['an EPUB 2 cover image', { cover: true, version: 2 }],
    [
      'an image with the wrong media type',
      { cover: { href: 'a.jpg', mediaType: 'image/jpeg', content: PNG_BYTES } },
    ],
    [
      'the bitmap that an SVG embeds',
      describeSvgCover(
        wrapInSvg(`data:image/png;base64,${Buffer.from(PNG_BYTES).toString('base64')}`),
      ),
    ],
    ['the bitmap that an SVG links', { ...describeSvgCover(wrapInSvg('art.png')), entries }],
    [
      'the image on a cover page',
      {
        documents: [{ href: 'a.xhtml', body: wrapInSvg('art.png') }],
        landmarks: [{ type: 'cover', href: 'a.xhtml' }],
        entries,
      },
    ],
  ])('is %s', async (_, description) => {
    expect(await readCover(description)).toEqual({ name: 'cover.png', bytes: PNG_BYTES });
  });

  it('keeps the lettering over an SVG’s bitmap as an overlay, with its styles as attributes', async () => {
    const svg = `<svg viewBox="0 0 2 3"><style>path{fill:#fff} .box{fill:#000}</style><rect/>
      <image href="art.png"/><path class="box" d="M0 0" onclick="x"/><path d="M1 1"/></svg>`;
    const { epub } = await importEpub({ ...describeSvgCover(svg), entries });

    const overlay = epub.files.find(({ name }) => name === getCoverOverlayPath(epub.coverFileName));

    expect(new TextDecoder().decode(overlay.bytes)).toBe(
      '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 2 3">' +
        '<path d="M0 0" fill="#000"></path><path d="M1 1" fill="#fff"></path></svg>',
    );
  });

  it('stays an SVG when it is a drawing', async () => {
    expect(
      (await readCover(describeSvgCover('<svg><rect width="1" height="1"/></svg>'))).name,
    ).toBe('cover.svg');
  });

  it('is absent when the declared file is not an image', async () => {
    expect(
      await readCover({ cover: { href: 'a.png', mediaType: 'image/png', content: 'oops' } }),
    ).toBeNull();
  });

  it('is absent when its entry is damaged', async () => {
    const content = new Uint8Array([...PNG_BYTES, ...new Uint8Array(500)]);
    const bytes = Buffer.from(
      await buildEpub({ cover: { href: 'art.png', mediaType: 'image/png', content } }),
    );
    const dataOffset = bytes.indexOf('OEBPS/art.png') + 'OEBPS/art.png'.length;

    expect(
      await readCover(new Uint8Array(bytes.fill(0xff, dataOffset, dataOffset + 8))),
    ).toBeNull();
  });
});
