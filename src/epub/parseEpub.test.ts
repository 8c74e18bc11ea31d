import { parseEpub } from './parseEpub';
import { buildEpub, PNG_BYTES } from './testing/buildEpub';
import { importEpub } from './testing/importEpub';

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
