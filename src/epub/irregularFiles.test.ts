import { buildEntries, buildXhtml, buildZip, repeatWord } from './testing/buildEpub';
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

describe('gives the same result as a clean file', () => {
  const describeWithSource = (source) => describeBook({ source });
  const describeWithEntries = (entries) => describeBook({}, { entries });
  const utf16Source = SOURCE.replace('utf-8', 'utf-16');
  const { mimetype, ...otherEntries } = buildEntries(describeBook());
  const buildEncryptionXml = (algorithm) =>
    `<encryption><enc:EncryptedData><enc:EncryptionMethod Algorithm="${algorithm}"/></enc:EncryptedData></encryption>`;

  it.each([
    ['mimetype last', () => buildZip({ ...otherEntries, mimetype })],
    ['a padded mimetype', () => describeWithEntries({ mimetype: ' application/epub+zip\r\n' })],
    ['no mimetype', () => describeWithEntries({ mimetype: null })],
    ['uncompressed entries', () => buildZip(buildEntries(describeBook()), 'STORE')],
    [
      'IDPF font obfuscation',
      () =>
        describeWithEntries({
          'META-INF/encryption.xml': buildEncryptionXml('http://www.idpf.org/2008/embedding'),
        }),
    ],
    [
      'Adobe font obfuscation',
      () =>
        describeWithEntries({
          'META-INF/encryption.xml': buildEncryptionXml('http://ns.adobe.com/pdf/enc#RC'),
        }),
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
    ['a missing navigation document', () => describeWithEntries({ 'OEBPS/nav.xhtml': null })],
    ['a percent-encoded path', () => describeBook({ href: 'caf%C3%A9%20one.xhtml' })],
    [
      'a path in another case',
      () => describeWithEntries({ 'OEBPS/first.xhtml': null, 'OEBPS/First.XHTML': SOURCE }),
    ],
    ['a byte order mark', () => describeWithSource(`\ufeff${SOURCE}`)],
    ['UTF-16LE', () => describeWithSource(Buffer.from(`\ufeff${utf16Source}`, 'utf16le'))],
    ['UTF-16BE', () => describeWithSource(Buffer.from(`\ufeff${utf16Source}`, 'utf16le').swap16())],
    [
      'UTF-16 without a byte order mark',
      () => describeWithSource(Buffer.from(utf16Source, 'utf16le')),
    ],
    [
      'a UTF-16 package document',
      () =>
        describeWithEntries({
          'OEBPS/content.opf': Buffer.from(`\ufeff${otherEntries['OEBPS/content.opf']}`, 'utf16le'),
        }),
    ],
    [
      'Latin-1',
      () =>
        describeWithSource(
          Buffer.from(SOURCE.replace('utf-8', 'ISO-8859-1').replace('—', '&#8212;'), 'latin1'),
        ),
    ],
    [
      'named entities',
      () => describeWithSource(SOURCE.replace('é\u00a0', '&eacute;&nbsp;').replace('—', '&mdash;')),
    ],
    ['CRLF line ends', () => describeWithSource(SOURCE.replaceAll(' word', '\r\nword'))],
    ['a self-closing title', () => describeWithSource(buildXhtml(BODY, '<title/>'))],
    ['a self-closing script', () => describeWithSource(buildXhtml(BODY, '<script src="a.js"/>'))],
    ['a self-closing anchor', () => describeWithSource(SOURCE.replace('<p>', '<p><a id="x"/>'))],
    [
      'a doctype with entities',
      () => describeWithSource(SOURCE.replace('<html', '<!DOCTYPE html [<!ENTITY a "b">]><html')),
    ],
    ['CDATA', () => describeWithSource(SOURCE.replace('Café', '<![CDATA[Café]]>'))],
    [
      'unclosed and stray tags',
      () => describeWithSource(buildXhtml(`<h2>Chapter 1</h2></div><P CLASS=a><b>${TEXT}<br></i>`)),
    ],
    ['an unclosed head', () => describeWithSource(SOURCE.replace('</head>', ''))],
    ['an unclosed title', () => describeWithSource(SOURCE.replace('</title>', ''))],
    ['no html or body element', () => describeWithSource(BODY)],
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
