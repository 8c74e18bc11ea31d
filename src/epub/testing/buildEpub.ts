import { escapeUTF8 } from 'entities/escape';
import JSZip from 'jszip';

export interface ChapterDescription {
  /** The table of contents label and the chapter's heading. */
  title: string;
  /** Plain text. Without `paragraphs` or `html`, the chapter has one paragraph of 60 words. */
  paragraphs?: string[];
  /** Markup that follows the heading. */
  html?: string;
  /** The `epub:type` of the chapter's section, such as `preface` or `endnotes`. */
  type?: string;
}

export interface DocumentDescription {
  href: string;
  /** The content of `body`. */
  body?: string;
  /** The whole file, in place of `body`. */
  source?: string | Uint8Array;
  mediaType?: string;
  isLinear?: boolean;
}

export interface TocDescription {
  title: string;
  href?: string;
  children?: TocDescription[];
}

export interface EpubDescription {
  /** Null omits the element. */
  title?: string | null;
  author?: string | null;
  language?: string;
  version?: 2 | 3;
  /** Each becomes `chapter-N.xhtml`, from 1, and a table of contents entry. */
  chapters?: ChapterDescription[];
  /** Spine items, in place of `chapters`. */
  documents?: DocumentDescription[];
  toc?: TocDescription[];
  landmarks?: { type: string; href: string }[];
  /** `true` adds a one-pixel PNG. */
  cover?: true | { href: string; mediaType: string; content: string | Uint8Array };
  css?: string;
  isFixedLayout?: boolean;
  pageProgression?: 'ltr' | 'rtl';
  /** Entries by path from the archive's root, where the book is in `OEBPS/`. Null removes one. */
  entries?: Record<string, string | Uint8Array | null>;
}

export const PNG_BYTES = Uint8Array.from(
  atob(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNkYPhfDwAChwGA60e6kgAAAABJRU5ErkJggg==',
  ),
  (character) => character.charCodeAt(0),
);

/** A constant date gives equal descriptions equal bytes, and so equal file hashes. */
const ENTRY_DATE = new Date('2020-01-01T00:00:00Z');
const DEFAULT_CHAPTERS = [1, 2, 3].map((number) => ({ title: `Chapter ${number}` }));

/** Returns `wordCount` words, each of which is `word`. */
export function repeatWord(wordCount: number, word = 'word'): string {
  return Array(wordCount).fill(word).join(' ');
}

export function buildXhtml(body: string, head = '<title>Page</title>'): string {
  return `<?xml version="1.0" encoding="utf-8"?>
<html xmlns="http://www.w3.org/1999/xhtml" xmlns:epub="http://www.idpf.org/2007/ops">
<head>${head}</head>
<body>${body}</body>
</html>`;
}

export async function buildEpub(description: EpubDescription = {}): Promise<Uint8Array> {
  return buildZip(buildEntries(description));
}

export async function buildZip(
  entries: NonNullable<EpubDescription['entries']>,
  compression: 'DEFLATE' | 'STORE' = 'DEFLATE',
): Promise<Uint8Array> {
  const zip = new JSZip();
  for (const [path, content] of Object.entries(entries)) {
    if (content === null) continue;
    zip.file(path, content, {
      date: ENTRY_DATE,
      createFolders: false,
      compression: path === 'mimetype' ? 'STORE' : compression,
    });
  }
  return zip.generateAsync({ type: 'uint8array' });
}

export function buildEntries(description: EpubDescription = {}) {
  const chapters = description.chapters ?? (description.documents ? [] : DEFAULT_CHAPTERS);
  const documents = description.documents ?? chapters.map(convertChapterToDocument);
  const toc =
    description.toc ??
    chapters.map(({ title }, index) => ({ title, href: documents[index]?.href }));
  const cover =
    description.cover === true
      ? { href: 'front.png', mediaType: 'image/png', content: PNG_BYTES }
      : description.cover;
  const head = '<title>Page</title><link rel="stylesheet" href="/OEBPS/style.css"/>';

  const entries: NonNullable<EpubDescription['entries']> = {
    mimetype: 'application/epub+zip',
    'META-INF/container.xml': `<?xml version="1.0"?>
<container version="1.0" xmlns="urn:oasis:names:tc:opendocument:xmlns:container">
<rootfiles><rootfile full-path="OEBPS/content.opf" media-type="application/oebps-package+xml"/></rootfiles>
</container>`,
    'OEBPS/content.opf': buildPackage(description, documents, cover),
    'OEBPS/style.css': description.css ?? '',
  };
  if (description.version === 2) entries['OEBPS/toc.ncx'] = buildNcx(toc);
  else entries['OEBPS/nav.xhtml'] = buildNav(toc, description.landmarks);
  for (const { href, body = '', source } of documents) {
    entries[`OEBPS/${decodeURIComponent(href)}`] = source ?? buildXhtml(body, head);
  }
  if (cover) entries[`OEBPS/${cover.href}`] = cover.content;
  return { ...entries, ...description.entries };
}

function convertChapterToDocument(chapter: ChapterDescription, index: number): DocumentDescription {
  const { title, type, html, paragraphs = [repeatWord(60, `word${index + 1}`)] } = chapter;
  const content = html ?? paragraphs.map((text) => `<p>${escapeUTF8(text)}</p>`).join('\n');
  const typeAttribute = type ? ` epub:type="${type}"` : '';
  return {
    href: `chapter-${index + 1}.xhtml`,
    body: `<section${typeAttribute}><h2>${escapeUTF8(title)}</h2>\n${content}</section>`,
  };
}

function buildPackage(
  description: EpubDescription,
  documents: DocumentDescription[],
  cover?: { href: string; mediaType: string },
): string {
  const { title = 'Test Book', author = 'Test Author', language = 'en', version = 3 } = description;
  const { pageProgression = 'default', landmarks = [] } = description;
  const items = documents.map(
    ({ href, mediaType = 'application/xhtml+xml' }, index) =>
      `<item id="item-${index}" href="${href}" media-type="${mediaType}"/>`,
  );
  const itemrefs = documents.map(
    ({ isLinear = true }, index) =>
      `<itemref idref="item-${index}" linear="${isLinear ? 'yes' : 'no'}"/>`,
  );
  const references = landmarks.map(
    ({ type, href }) => `<reference type="${type}" href="${href}"/>`,
  );
  const navigationItem =
    version === 2
      ? '<item id="ncx" href="toc.ncx" media-type="application/x-dtbncx+xml"/>'
      : '<item id="nav" href="nav.xhtml" media-type="application/xhtml+xml" properties="nav"/>';
  const coverProperties = version === 3 ? ' properties="cover-image"' : '';
  return `<?xml version="1.0" encoding="utf-8"?>
<package xmlns="http://www.idpf.org/2007/opf" version="${version}.0" unique-identifier="id">
<metadata xmlns:dc="http://purl.org/dc/elements/1.1/">
<dc:identifier id="id">urn:test</dc:identifier>
${title === null ? '' : `<dc:title>${escapeUTF8(title)}</dc:title>`}
${author === null ? '' : `<dc:creator>${escapeUTF8(author)}</dc:creator>`}
<dc:language>${language}</dc:language>
${cover && version === 2 ? '<meta name="cover" content="front"/>' : ''}
${description.isFixedLayout ? '<meta property="rendition:layout">pre-paginated</meta>' : ''}</metadata>
<manifest>
${navigationItem}
<item id="css" href="style.css" media-type="text/css"/>
${cover ? `<item id="front" href="${cover.href}" media-type="${cover.mediaType}"${coverProperties}/>` : ''}
${items.join('\n')}
</manifest>
<spine page-progression-direction="${pageProgression}">${itemrefs.join('')}</spine>
${version === 2 ? `<guide>${references.join('')}</guide>` : ''}
</package>`;
}

function buildNav(toc: TocDescription[], landmarks: EpubDescription['landmarks'] = []): string {
  const buildList = (entries: TocDescription[]): string => {
    const items = entries.map(({ title, href, children }) => {
      const label = escapeUTF8(title);
      const link = href ? `<a href="${href}">${label}</a>` : `<span>${label}</span>`;
      return `<li>${link}${children ? buildList(children) : ''}</li>`;
    });
    return `<ol>${items.join('')}</ol>`;
  };
  const landmarkItems = landmarks.map(
    ({ type, href }) => `<li><a epub:type="${type}" href="${href}">${type}</a></li>`,
  );
  return buildXhtml(`<nav epub:type="toc">${buildList(toc)}</nav>
<nav epub:type="landmarks"><ol>${landmarkItems.join('')}</ol></nav>`);
}

function buildNcx(toc: TocDescription[]): string {
  const buildPoint = ({ title, href, children = [] }: TocDescription): string =>
    `<navPoint><navLabel><text>${escapeUTF8(title)}</text></navLabel><content src="${href}"/>${children.map(buildPoint).join('')}</navPoint>`;
  return `<?xml version="1.0" encoding="utf-8"?>
<ncx xmlns="http://www.daisy.org/z3986/2005/ncx/"><navMap>${toc.map(buildPoint).join('')}</navMap></ncx>`;
}
