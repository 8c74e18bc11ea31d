import type { ChapterBoundary, SourcePoint } from '@contracts/chapter';

import { assertWithinLimit } from '../limits';
import type { Navigation } from '../publication/readNavigation';
import type { SpineDocument } from '../publication/readSpine';
import type { StoredTocEntry } from '../storedBook';
import type { TimeSlicer } from '../TimeSlicer';
import { BookText } from './BookText';
import { classifySegments } from './classifySegments';
import { cutAtMatter } from './cutAtMatter';
import {
  type Evidence,
  findBodyLandmark,
  findLandmarkDivisions,
  markBoilerplate,
} from './markDivisions';
import { divideBySize, mergeShortSegments } from './resizeSegments';
import type { Line } from './scanDocument';
import { nestSections, resolveTocEntries } from './sections';
import { convertSectionsToSegments } from './segments';
import { subdivideSections } from './subdivideSections';
import { createTitles, formatLabel } from './titles';

interface OutlineInput {
  documents: SpineDocument[];
  navigation: Navigation;
  title: string;
  language: string | null;
}

export interface BookOutline {
  chapters: ChapterBoundary[];
  chapterStartLines: Line[];
  tocEntries: StoredTocEntry[];
}

/** Applies the chapter model that docs/import.md describes. */
export async function buildOutline(
  { documents, navigation, title, language }: OutlineInput,
  slicer: TimeSlicer,
): Promise<BookOutline> {
  const book = new BookText(documents);
  markBoilerplate(book);
  const evidence: Evidence = {
    title,
    landmarkDivisions: findLandmarkDivisions(book, navigation.landmarks),
    bodyLandmark: findBodyLandmark(book, navigation.landmarks),
  };
  await slicer.yieldIfNeeded();

  const tocStarts = resolveTocEntries(book, navigation.entries);
  const sections = nestSections(tocStarts, book.lines.length);
  const firstStart = sections[0]?.start ?? book.lines.length;
  if (firstStart > 0)
    sections.unshift({ start: 0, end: firstStart, label: '', labelType: null, children: [] });
  await subdivideSections(book, sections, slicer);

  const anchoredSegments = convertSectionsToSegments(book, sections);
  classifySegments(book, anchoredSegments, evidence);
  const segments = await cutAtMatter(book, anchoredSegments, evidence, slicer);
  classifySegments(book, segments, evidence);
  const chapters = mergeShortSegments(book, segments).flatMap((chapter) =>
    divideBySize(book, chapter),
  );
  assertWithinLimit('chapterCount', chapters.length);
  await slicer.yieldIfNeeded();

  const titles = createTitles(book, chapters, evidence, language);
  await slicer.yieldIfNeeded();
  const getPoint = (lineIndex: number): SourcePoint => {
    const { spineIndex, sourceOffset } = book.lines[lineIndex] ?? {
      spineIndex: documents.length,
      sourceOffset: 0,
    };
    return { spineIndex, sourceOffset };
  };
  return {
    chapters: chapters.map((chapter, index) => ({
      index,
      title: titles[index] ?? '',
      href: book.getDocument(chapter.start).path,
      wordCount: book.countWords(chapter),
      kind: chapter.kind,
      start: getPoint(chapter.start),
      end: getPoint(chapter.end),
    })),
    chapterStartLines: chapters.map((chapter) => book.getLine(chapter.start)),
    tocEntries: tocStarts
      .filter(({ label }) => label !== '')
      .map(({ label, depth, href, start }) => ({
        title: formatLabel(label),
        depth,
        href,
        point: getPoint(start),
      })),
  };
}
