import { z } from 'zod';

import { openParsedEpub } from '@/epub/openParsedEpub';
import { parseEpub } from '@/epub/parseEpub';
import type { OpenedBook, ParsedEpub } from '@/epub/types';

import { readSpineText } from './readSpineText';

export const manifestEntrySchema = z.object({
  file: z.string(),
  title: z.string(),
  authors: z.array(z.string()),
  hasCover: z.boolean(),
  narrativeChapterCount: z.number().nullish(),
});
type ManifestEntry = z.infer<typeof manifestEntrySchema>;

export interface BookReport {
  bodyChapterCount: number;
  failures: string[];
  /** Differences that are within tolerance. */
  notes: string[];
}

/** The 50-word rule can merge one short chapter away. */
const CHAPTER_COUNT_TOLERANCE = 1;
/** Rendering changes whitespace, and adds the brackets and commas that MathML implies. */
const IGNORED_CHARACTERS_PATTERN = /[\s,()[\]{}|‖∥〈〉⟨⟩\u2329\u232a]+/g;
const LICENCE_PATTERN =
  /\*\*\* ?(?:START|END) OF TH\w+ PROJECT GUTENBERG|FULL PROJECT GUTENBERG\S* LICENSE/i;

export async function checkBook(bytes: Uint8Array, expected: ManifestEntry): Promise<BookReport> {
  const epub = await parseEpub(bytes, { fileName: expected.file });
  const book = await openParsedEpub(epub);
  const bodyChapters = epub.chapters.filter((chapter) => chapter.kind === 'body');
  const failures = [...compareMetadata(epub, expected), ...(await compareText(bytes, epub, book))];
  const notes: string[] = [];

  for (const { index, title } of bodyChapters) {
    const { text } = await book.loadSummaryText(index);
    if (LICENCE_PATTERN.test(text)) failures.push(`Body chapter "${title}" holds licence text`);
  }

  const difference = bodyChapters.length - (expected.narrativeChapterCount ?? bodyChapters.length);
  if (difference !== 0) {
    (Math.abs(difference) > CHAPTER_COUNT_TOLERANCE ? failures : notes).push(
      `${bodyChapters.length} body chapters, expected ${expected.narrativeChapterCount}; they run from "${bodyChapters[0]?.title}" to "${bodyChapters.at(-1)?.title}"`,
    );
  }
  return { bodyChapterCount: bodyChapters.length, failures, notes };
}

function compareMetadata(epub: ParsedEpub, expected: ManifestEntry): string[] {
  const comparisons = [
    ['title', epub.title, expected.title],
    ['author', epub.author, expected.authors.join(', ') || 'Unknown author'],
    ['hasCover', epub.coverFileName !== null, expected.hasCover],
  ];
  return comparisons
    .filter(([, value, expectedValue]) => value !== expectedValue)
    .map(([name, value, expectedValue]) => `${name} is "${value}", expected "${expectedValue}"`);
}

/** The chapters, joined in order, must hold each character of the spine exactly once. */
async function compareText(
  bytes: Uint8Array,
  epub: ParsedEpub,
  book: OpenedBook,
): Promise<string[]> {
  const chapterTexts: string[] = [];
  for (const { index } of epub.chapters) chapterTexts.push((await book.loadChapter(index)).text);
  const text = chapterTexts.join('').replace(IGNORED_CHARACTERS_PATTERN, '');
  const expectedText = (await readSpineText(bytes)).replace(IGNORED_CHARACTERS_PATTERN, '');
  if (text === expectedText) return [];

  let offset = 0;
  while (text[offset] === expectedText[offset]) offset++;
  const [excerpt, expectedExcerpt] = [text, expectedText].map((value) =>
    value.slice(offset, offset + 40),
  );
  return [`Text at offset ${offset} is "${excerpt}", expected "${expectedExcerpt}"`];
}
