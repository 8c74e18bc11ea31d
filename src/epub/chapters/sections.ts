import { formatReference } from '../archive/paths';
import { collapseWhitespace } from '../markup/nodes';
import type { NavigationEntry } from '../publication/readNavigation';
import type { BookText, LineRange } from './BookText';
import { readHeading } from './findHeadings';
import { classifyLabel, isMatter, type LabelType, MAX_LABEL_LENGTH } from './labels';

/** The start of a section, from the table of contents, a heading or a spine item. */
export interface SectionStart {
  start: number;
  depth: number;
  label: string;
  labelType: LabelType | null;
}

export interface TocSectionStart extends SectionStart {
  href: string;
}

/** The range includes the children. */
export interface Section extends LineRange {
  label: string;
  labelType: LabelType | null;
  /** Whether the section stands in for an entry that the table of contents lacks. */
  isFallback?: boolean;
  children: Section[];
}

const SPLIT_INITIAL_PATTERN = /^\S \S/;

/** Resolves table of contents entries to lines, in reading order. */
export function resolveTocEntries(book: BookText, entries: NavigationEntry[]): TocSectionStart[] {
  const starts: TocSectionStart[] = [];
  // An entry without a link starts where the next one does, so the list is read backwards.
  for (const entry of [...entries].reverse()) {
    const { depth, target } = entry;
    const next = starts.at(-1);
    const start = target ? book.findLineIndex(target) : next?.start;
    if (start === null || start === undefined) continue;
    const label = repairLabel(book, start, entry.label).slice(0, MAX_LABEL_LENGTH);
    const href = target ? formatReference(target) : (next?.href ?? '');
    starts.push({ start, depth, href, label, labelType: classifyLabel(label) });
  }
  starts.reverse();

  const firstChapter = starts.find(({ labelType }) => labelType === 'chapter');
  if (firstChapter) firstChapter.start = skipLeadingMatter(book, firstChapter.start);
  return starts.sort((first, second) => first.start - second.start);
}

/** The first chapter's entry can point to the start of a file that opens with a preface. */
function skipLeadingMatter(book: BookText, start: number): number {
  const { division, spineIndex } = book.getLine(start);
  if (!book.isDocumentStart(start)) return start;
  if (!isMatter(division?.kind) && !isMatter(readHeading(book, start)?.labelType)) return start;
  for (let lineIndex = start; book.lines[lineIndex]?.spineIndex === spineIndex; lineIndex++) {
    if (readHeading(book, lineIndex)?.labelType === 'chapter') return lineIndex;
  }
  return start;
}

/**
 * A generated table of contents copies a heading's text with the caption of its illustration, and
 * with a space at each change of markup, as in "P REFACE". The heading itself has neither.
 */
function repairLabel(book: BookText, start: number, label: string): string {
  const heading = readHeading(book, start);
  if (heading?.label && (heading.hasCaption || label === '')) return heading.label;
  const text = heading?.label ?? collapseWhitespace(book.getLine(start).text);
  const isSpacedCopy =
    label.length > text.length &&
    SPLIT_INITIAL_PATTERN.test(label) &&
    foldLabel(label) === foldLabel(text);
  return isSpacedCopy ? text : label;
}

function foldLabel(label: string): string {
  return label.toLowerCase().replaceAll(' ', '');
}

/** Nests `starts` by depth. Each section ends where the next one that is not inside it starts. */
export function nestSections(starts: SectionStart[], end: number): Section[] {
  const topLevelSections: Section[] = [];
  const openSections: { section: Section; depth: number }[] = [];
  for (const { start, depth, label, labelType } of starts) {
    for (let open = openSections.at(-1); open && open.depth >= depth; open = openSections.at(-1)) {
      open.section.end = start;
      openSections.pop();
    }
    const section: Section = { start, end, label, labelType, children: [] };
    (openSections.at(-1)?.section.children ?? topLevelSections).push(section);
    openSections.push({ section, depth });
  }
  return topLevelSections;
}

/** The range of `section` before its first child. */
export function getOwnRange(section: Section): LineRange {
  return { start: section.start, end: section.children[0]?.start ?? section.end };
}

export function listSections(sections: Section[]): Section[] {
  return sections.flatMap((section) => [section, ...listSections(section.children)]);
}
