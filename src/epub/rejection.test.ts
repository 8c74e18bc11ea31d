import fc from 'fast-check';

import { MAX_EPUB_BYTE_COUNT } from '@contracts/limits';

import { EpubError, getUserMessage } from './EpubError';
import { LIMITS } from './limits';
import { buildEntries, buildEpub, buildZip, repeatWord } from './testing/buildEpub';
import { importEpub } from './testing/importEpub';

const CANNOT_OPEN_MESSAGE = "This file can't be opened (protected or damaged).";
const SEED = 1342;

const buildWithEntries = (entries) => buildEpub({ entries });
const getError = (bytes) =>
  importEpub(bytes).then(
    () => null,
    (error) => error,
  );

/** Rewrites the uncompressed size that the central directory declares for `path`. */
async function buildWithDeclaredSize(path, byteCount) {
  const bytes = Buffer.from(await buildEpub());
  bytes.writeUInt32LE(byteCount, bytes.lastIndexOf(path) - 22);
  return new Uint8Array(bytes);
}

const AES_ENCRYPTION =
  '<encryption><EncryptedData><EncryptionMethod Algorithm="http://www.w3.org/2001/04/xmlenc#aes128-cbc"/></EncryptedData></encryption>';
const CIPHERTEXT = Uint8Array.from({ length: 512 }, (_, index) => (index * 167 + 13) % 256);

it.each([
  [
    'Adobe DRM',
    'protected',
    () =>
      buildWithEntries({
        'META-INF/rights.xml': '<rights/>',
        'META-INF/encryption.xml': AES_ENCRYPTION,
      }),
  ],
  ['Apple DRM', 'protected', () => buildWithEntries({ 'META-INF/sinf.xml': '<sinf/>' })],
  ['Readium LCP', 'protected', () => buildWithEntries({ 'META-INF/license.lcpl': '{}' })],
  [
    'undeclared encryption',
    'protected',
    () => buildWithEntries({ 'OEBPS/chapter-1.xhtml': CIPHERTEXT }),
  ],
  ['a PDF', 'damaged', () => new TextEncoder().encode('%PDF-1.7\n%%EOF')],
  ['an empty file', 'damaged', () => new Uint8Array()],
  ['a truncated archive', 'damaged', async () => (await buildEpub()).slice(0, 900)],
  ['a missing container', 'damaged', () => buildWithEntries({ 'META-INF/container.xml': null })],
  ['a missing package', 'damaged', () => buildWithEntries({ 'OEBPS/content.opf': null })],
  ['an empty spine', 'damaged', () => buildEpub({ chapters: [] })],
  [
    'an entry larger than it declares',
    'damaged',
    () => buildWithDeclaredSize('OEBPS/chapter-1.xhtml', 10),
  ],
  [
    'an entry smaller than it declares',
    'damaged',
    () => buildWithDeclaredSize('OEBPS/chapter-1.xhtml', 9_000),
  ],
])('refuses %s as %s, with the standard message', async (_, code, createBytes) => {
  const error = await getError(await createBytes());

  expect([error.code, getUserMessage(error)]).toEqual([code, CANNOT_OPEN_MESSAGE]);
});

it('refuses a file over 50 MB with its own message', async () => {
  const error = await getError(new Uint8Array(MAX_EPUB_BYTE_COUNT + 1));

  expect(getUserMessage(error)).toBe('This file is too large. Books can be up to 50 MB.');
});

it.each([
  [
    'entryCount',
    () =>
      buildZip(
        Object.fromEntries(
          Array.from({ length: LIMITS.entryCount + 1 }, (_, index) => [index, '']),
        ),
        'STORE',
      ),
  ],
  [
    'uncompressedByteCount',
    () => buildWithDeclaredSize('OEBPS/style.css', LIMITS.uncompressedByteCount),
  ],
  ['uncompressedByteCount', () => buildWithDeclaredSize('OEBPS/nav.xhtml', 0xffff_0000)],
  ['entryByteCount', () => buildWithDeclaredSize('OEBPS/nav.xhtml', LIMITS.entryByteCount + 1)],
  ['spineByteCount', () => buildWithDeclaredSize('OEBPS/chapter-1.xhtml', LIMITS.spineByteCount)],
  [
    'spineItemCount',
    () =>
      buildWithEntries({
        'OEBPS/content.opf': `<package><spine>${'<itemref/>'.repeat(LIMITS.spineItemCount + 1)}</spine></package>`,
      }),
  ],
  [
    'chapterCount',
    () =>
      buildEpub({
        documents: [
          { href: 'a.xhtml', body: `<h2>A</h2>${repeatWord(50)}`.repeat(LIMITS.chapterCount + 1) },
        ],
      }),
  ],
  [
    'nestingDepth',
    () => buildEpub({ chapters: [{ title: 'A', html: '<div>'.repeat(LIMITS.nestingDepth) }] }),
  ],
])('refuses a book beyond the %s limit', async (limitName, createBytes) => {
  expect(await getError(await createBytes())).toMatchObject({
    code: 'limitExceeded',
    message: expect.stringContaining(limitName),
  });
});

describe('a mutated EPUB either opens completely or is refused', () => {
  const description = {
    cover: true,
    css: 'p.a > em { font-style: italic } @media screen { h2 { margin: 1em } }',
    chapters: [
      { title: 'Preface', type: 'preface' },
      {
        title: 'Chapter 1',
        html: `<p>${repeatWord(60)}<a href="chapter-3.xhtml#n">[1]</a><img src="front.png"/></p>`,
      },
      { title: 'Chapter 2', html: `<table><tr><td id="n">${repeatWord(60)}</td></tr></table>` },
    ],
  };

  async function assertOpensOrIsRefused(bytes) {
    const result = await importEpub(bytes).catch((error) =>
      expect(error).toBeInstanceOf(EpubError),
    );
    if (!result) return;
    const { epub, book } = result;
    expect(epub.chapters.some((chapter) => chapter.kind === 'body')).toBe(true);
    await book.loadTableOfContents();
    for (const { index } of epub.chapters) {
      const chapter = await book.loadChapter(index);
      await Promise.all(chapter.imagePaths.map(book.loadImage));
      await book.loadSummaryText(index);
    }
  }

  it('after changes to the archive’s bytes', async () => {
    const original = await buildEpub(description);
    const change = fc.tuple(fc.nat(original.length - 1), fc.nat(255));

    await fc.assert(
      fc.asyncProperty(fc.array(change, { minLength: 1, maxLength: 3 }), (changes) => {
        const bytes = original.slice();
        for (const [offset, value] of changes) bytes[offset] = value;
        return assertOpensOrIsRefused(bytes);
      }),
      { seed: SEED, numRuns: 400 },
    );
  });

  it('after changes to its documents', async () => {
    const original = buildEntries(description);
    const change = fc.record({
      path: fc.constantFrom(
        ...Object.keys(original).filter((path) => typeof original[path] === 'string'),
      ),
      offsetPermille: fc.nat(999),
      deleteCount: fc.nat(40),
      insertion: fc.constantFrom(
        '',
        '<',
        '>',
        '"',
        '&',
        '\0',
        '%',
        '../',
        '<!--',
        '<![CDATA[',
        '</body>',
        '<table>',
        '<svg>',
        '<li>',
        '{',
        '\\',
      ),
    });

    await fc.assert(
      fc.asyncProperty(fc.array(change, { minLength: 1, maxLength: 6 }), async (changes) => {
        const entries = { ...original };
        for (const { path, offsetPermille, deleteCount, insertion } of changes) {
          const offset = Math.floor((entries[path].length * offsetPermille) / 1000);
          entries[path] =
            entries[path].slice(0, offset) + insertion + entries[path].slice(offset + deleteCount);
        }
        await assertOpensOrIsRefused(await buildZip(entries, 'STORE'));
      }),
      { seed: SEED, numRuns: 400 },
    );
  });
});
