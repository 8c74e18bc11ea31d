import fc from 'fast-check';

import { openBook } from './openBook';
import { openParsedEpub } from './openParsedEpub';
import { buildXhtml } from './testing/buildEpub';
import { importEpub } from './testing/importEpub';
import { buildSection, describeOneFile } from './testing/outlineHelpers';

function createReadFile({ files }) {
  return jest.fn(async (name) => files.find((file) => file.name === name).bytes);
}

describe('a large book in one file', () => {
  const sections = Array.from({ length: 100 }, (_, index) =>
    buildSection(`Chapter ${index + 1}`, { wordCount: 1_000, word: `é${index + 1}é` }),
  );
  let epub;

  beforeAll(async () => {
    ({ epub } = await importEpub(describeOneFile(`<div>${sections.join('')}</div>`)));
  });

  it('loads a chapter from a small part of the book', async () => {
    const readFile = createReadFile(epub);
    await (await openBook({ readFile, chapters: epub.chapters })).loadChapter(50);
    const fileContents = await Promise.all(readFile.mock.results.map((result) => result.value));

    expect(Buffer.concat(fileContents).length).toBeLessThan(100_000);
  });

  it('gives each chapter its own text and no other', async () => {
    const book = await openParsedEpub(epub);

    for (const { index } of epub.chapters) {
      const { text } = await book.loadSummaryText(index);
      expect([...new Set(text.split('\n')[1].split(' '))]).toEqual([`é${index + 1}é`]);
    }
  });
});

it('follows boundaries that another parser version stored, wherever they cut the text', async () => {
  const body = `<div>${buildSection('Chapter 1')}<ol><li>a</li><li>b <i>c</i></li></ol>${buildSection('Chapter 2')}</div>`;
  const source = buildXhtml(body);
  const { epub } = await importEpub({ documents: [{ href: 'a.xhtml', source }] });
  const isOutsideTag = (offset) =>
    source.lastIndexOf('<', offset - 1) < source.lastIndexOf('>', offset - 1);
  const cutOffset = fc
    .integer({ min: source.indexOf('<div>'), max: source.length })
    .filter(isOutsideTag);

  await fc.assert(
    fc.asyncProperty(cutOffset, async (sourceOffset) => {
      const cut = { spineIndex: 0, sourceOffset };
      const chapters = [
        { ...epub.chapters[0], end: cut },
        { ...epub.chapters[1], start: cut },
      ];
      const book = await openParsedEpub({ ...epub, chapters });
      const text = (await book.loadChapter(0)).text + (await book.loadChapter(1)).text;
      expect(text.replace(/\s/g, '')).toBe(body.replace(/<.*?>|\s/g, ''));
    }),
    { seed: 1 },
  );
});

it('loads a chapter again after a failed read', async () => {
  const { epub } = await importEpub();
  const readFile = createReadFile(epub);
  const book = await openBook({ readFile, chapters: epub.chapters });
  readFile.mockRejectedValueOnce(new Error('Store is unreachable'));

  await expect(book.loadChapter(0)).rejects.toThrow('Store is unreachable');
  expect((await book.loadChapter(0)).text).toContain('Chapter 1');
});

it('rejects a chapterIndex that the book lacks', async () => {
  const { book } = await importEpub();

  await expect(book.loadChapter(3)).rejects.toThrow(RangeError);
});

it('divides a book in one pre between lines, and loses none of them', async () => {
  const lines = Array.from({ length: 20_000 }, (_, index) => `line &amp; ${index}\n`).join('');
  const { epub, book } = await importEpub(describeOneFile(`<pre>${lines}</pre>`));
  const chapters = await Promise.all(epub.chapters.map(({ index }) => book.loadChapter(index)));

  expect(chapters.length).toBeGreaterThan(3);
  expect(chapters.map(({ text }) => text).join('')).toBe(lines.replaceAll('&amp;', '&'));
});
