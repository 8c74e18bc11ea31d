import type { ChapterBoundary } from '@contracts/chapter';

import { createCfiConverter } from './content/createCfiConverter';
import { createImageLoader } from './content/createImageLoader';
import { createLinkResolver } from './content/createLinkResolver';
import { createStylesheetLoader } from './content/createStylesheetLoader';
import { describeLayout } from './content/describeLayout';
import { loadSlices } from './content/loadSlices';
import { findLastParagraph, getPlainText, getSummaryText } from './content/plainText';
import { renderChapter } from './content/renderChapter';
import { searchChapter } from './content/searchChapter';
import { createTableOfContents } from './content/tableOfContents';
import { trimEdge } from './content/trimEdges';
import { EpubError } from './EpubError';
import { memoize } from './memoize';
import {
  type BookIndex,
  FORMAT_VERSION,
  INDEX_FILE_NAME,
  type ReadFile,
  readJsonFile,
  type StoredTocEntry,
  TOC_FILE_NAME,
} from './storedBook';
import { TimeSlicer } from './TimeSlicer';
import type { ChapterContent, OpenedBook } from './types';

export interface OpenOptions {
  /** Reads one of `ParsedEpub.files` by name. */
  readFile: ReadFile;
  /** The stored boundaries, which another device or parser version may have computed. */
  chapters: readonly ChapterBoundary[];
}

/** The current chapter, its neighbours, and the target of a link. */
const CACHED_CHAPTER_COUNT = 4;

export async function openBook({ readFile, chapters }: OpenOptions): Promise<OpenedBook> {
  const index = await readJsonFile<BookIndex>(readFile, INDEX_FILE_NAME);
  const { formatVersion, documents } = index;
  if (formatVersion !== FORMAT_VERSION) {
    throw new EpubError('damaged', `formatVersion ${formatVersion} is not ${FORMAT_VERSION}`);
  }

  const loadStylesheets = createStylesheetLoader(readFile, documents);

  const loadRenderedChapter = memoize(async (chapterIndex: number) => {
    const chapter = chapters[chapterIndex];
    if (!chapter)
      throw new RangeError(`chapterIndex ${chapterIndex} is not below ${chapters.length}`);
    const slicer = new TimeSlicer();
    const slices = await loadSlices(readFile, documents, chapter, slicer);
    const [firstSlice, lastSlice] = [slices[0], slices.at(-1)];
    if (firstSlice) trimEdge(firstSlice, 'start');
    if (lastSlice) trimEdge(lastSlice, 'end');
    return renderChapter(slices, slicer);
  }, CACHED_CHAPTER_COUNT);

  async function loadChapter(chapterIndex: number): Promise<ChapterContent> {
    const chapter = await loadRenderedChapter(chapterIndex);
    const { html, text, imagePaths, slices, runs } = chapter;
    const stylesheets = await loadStylesheets(slices);
    const mainSlice = runs.find((run) => run.end >= text.length / 2)?.slice;
    return {
      index: chapterIndex,
      html,
      text,
      imagePaths,
      ...describeLayout(mainSlice?.root, stylesheets, index.language),
      ...createCfiConverter(
        chapter,
        index.spineStep,
        chapters[chapterIndex]?.start.spineIndex ?? 0,
      ),
      getPlainText: (range) => getPlainText(chapter, range),
      findLastParagraph: () => findLastParagraph(chapter),
    };
  }

  return {
    pageProgression: index.pageProgression,
    loadChapter,
    loadImage: createImageLoader(readFile),
    resolveLink: createLinkResolver({ readFile, documents, chapters, loadRenderedChapter }),
    loadTableOfContents: async () =>
      createTableOfContents(
        await readJsonFile<StoredTocEntry[]>(readFile, TOC_FILE_NAME),
        chapters,
      ),
    loadSummaryText: async (chapterIndex) =>
      getSummaryText(await loadRenderedChapter(chapterIndex)),
    searchChapter: async (chapterIndex, query) =>
      searchChapter(await loadRenderedChapter(chapterIndex), chapterIndex, query),
  };
}
