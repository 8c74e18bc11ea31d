import type { ChapterBoundary, SourcePoint } from '@contracts/chapter';

import { foldPath, type Reference, resolveReference } from '../archive/paths';
import { memoize } from '../memoize';
import {
  ANCHORS_FILE_NAME,
  comparePoints,
  type ReadFile,
  readJsonFile,
  type StoredAnchors,
  type StoredDocument,
} from '../storedBook';
import type { OpenedBook } from '../types';
import { findNoteText } from './findNoteText';
import type { RenderedChapter } from './renderChapter';
import { findChapterIndex } from './tableOfContents';

interface LinkSources {
  readFile: ReadFile;
  documents: StoredDocument[];
  chapters: readonly ChapterBoundary[];
  loadRenderedChapter(chapterIndex: number): Promise<RenderedChapter>;
}

/** Other schemes, such as `javascript:`, `file:` and those of other apps, never leave the book. */
const EXTERNAL_URL_PATTERN = /^(?:https?:\/\/|mailto:)/i;

export function createLinkResolver({
  readFile,
  documents,
  chapters,
  loadRenderedChapter,
}: LinkSources): OpenedBook['resolveLink'] {
  const loadAnchors = memoize(() => readJsonFile<StoredAnchors>(readFile, ANCHORS_FILE_NAME));

  async function findPoint({ path, fragment }: Reference): Promise<SourcePoint | null> {
    const foldedPath = foldPath(path);
    const spineIndex = documents.findIndex((document) => foldPath(document.path) === foldedPath);
    const sourceLength = documents[spineIndex]?.chunkEndOffsets.at(-1);
    if (sourceLength === undefined) return null;
    const anchor = fragment
      ? (await loadAnchors())[spineIndex]?.find(([id]) => id === fragment)
      : null;
    const sourceOffset = anchor?.[1] ?? 0;
    return sourceOffset < sourceLength
      ? { spineIndex, sourceOffset }
      : { spineIndex: spineIndex + 1, sourceOffset: 0 };
  }

  return async ({ href, isNoteReference }) => {
    if (EXTERNAL_URL_PATTERN.test(href)) return { kind: 'external', url: href };
    const reference = resolveReference(href, '');
    const point = reference && (await findPoint(reference));
    if (!point) return { kind: 'missing' };

    const chapterIndex = findChapterIndex(chapters, point);
    const chapter = await loadRenderedChapter(chapterIndex);
    const run = chapter.runs.find(
      ({ slice, node }) =>
        comparePoints({ spineIndex: slice.spineIndex, sourceOffset: node.sourceOffset }, point) >=
        0,
    );
    const location = { chapterIndex, textOffset: run?.start ?? chapter.text.length };
    const text =
      run &&
      point.sourceOffset > 0 &&
      findNoteText(chapter, run, reference.fragment, isNoteReference);
    return text ? { kind: 'footnote', text, location } : { kind: 'internal', location };
  };
}
