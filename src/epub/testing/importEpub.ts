import { openParsedEpub } from '../openParsedEpub';
import { parseEpub } from '../parseEpub';
import { buildEpub, type EpubDescription } from './buildEpub';

export async function importEpub(description: EpubDescription | Uint8Array = {}) {
  const bytes = description instanceof Uint8Array ? description : await buildEpub(description);
  const epub = await parseEpub(bytes, { fileName: 'test.epub' });
  return { epub, book: await openParsedEpub(epub) };
}

/** Loads the first chapter of a book whose only spine item has the markup `body`. */
export async function loadMarkup(body: string, description: EpubDescription = {}) {
  const { book } = await importEpub({ documents: [{ href: 'page.xhtml', body }], ...description });
  return { book, chapter: await book.loadChapter(0) };
}

export function findRange(text: string, first: string, last = first) {
  const start = text.indexOf(first);
  return { start, end: text.indexOf(last, start) + last.length };
}
