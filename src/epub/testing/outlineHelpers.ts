import { type EpubDescription, repeatWord } from './buildEpub';
import { importEpub } from './importEpub';

const PREFIXES_BY_KIND = { frontMatter: 'front: ', body: '', backMatter: 'back: ' };

/** Lists chapter titles, with a prefix on front matter and back matter. */
export async function listTitles(description: EpubDescription): Promise<string[]> {
  const { epub } = await importEpub(description);
  return epub.chapters.map(({ kind, title }) => PREFIXES_BY_KIND[kind] + title);
}

export function buildParagraph(wordCount = 60, word = 'word'): string {
  return `<p>${repeatWord(wordCount, word)}</p>`;
}

/** A heading and a paragraph. The heading's id is its label without spaces. */
export function buildSection(
  label: string,
  { level = 2, wordCount = 60, word = 'word' } = {},
): string {
  return `<h${level} id="${label.replaceAll(' ', '')}">${label}</h${level}>${buildParagraph(wordCount, word)}`;
}

export function linkToSection(label: string, href = 'book.xhtml') {
  return { title: label, href: `${href}#${label.replaceAll(' ', '')}` };
}

export function describeOneFile(...parts: string[]) {
  return { documents: [{ href: 'book.xhtml', body: parts.join('\n') }] };
}

export function describeChapters(...titles: string[]) {
  return { chapters: titles.map((title) => ({ title })) };
}

/** The table of contents entries and the markup of two numbered chapters in `book.xhtml`. */
export const CHAPTER_LINKS = [linkToSection('Chapter 1'), linkToSection('Chapter 2')];
export const CHAPTERS =
  buildSection('Chapter 1', { wordCount: 600 }) + buildSection('Chapter 2', { wordCount: 600 });
