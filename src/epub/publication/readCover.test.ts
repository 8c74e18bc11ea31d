import { buildEpub, PNG_BYTES } from '../testing/buildEpub';
import { getCoverOverlayPath } from '../storedBook';
import { importEpub } from '../testing/importEpub';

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
