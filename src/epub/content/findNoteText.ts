import { BLOCK_ELEMENTS, createNameSet, HEADING_ELEMENTS } from '../markup/elementNames';
import { findClosest, getTextContent, type MarkupElement } from '../markup/nodes';
import { getSemanticTypes, isNote } from '../markup/semantics';
import { joinRuns } from './plainText';
import type { RenderedChapter, Run } from './renderChapter';

const MAX_NOTE_LENGTH = 10_000;
const NOTE_CONTAINERS = createNameSet('aside li dd');
const LINE_CONTAINERS = createNameSet('body div section');
const BACKLINK_TEXT_PATTERN =
  /^\s*(?:[↩↑↵⤴^][\ufe0e\ufe0f]?|\(?(?:back|return)(?: to text)?\)?)\s*$/i;

/** Returns the note that has `id` and starts with `firstRun`, or null when it is not a note. */
export function findNoteText(
  chapter: RenderedChapter,
  firstRun: Run,
  id: string,
  isNoteReference: boolean,
): string | null {
  const { parent } = firstRun.node;
  if (findClosest(parent, (element) => HEADING_ELEMENTS.has(element.name))) return null;
  const note =
    findClosest(parent, isNote) ?? (isNoteReference ? findUnmarkedNote(parent, id) : null);
  if (!note) return null;

  // An anchor directly in a container marks one of its lines, each of which is a note.
  const isOneLine = !isNote(note) && note.attributes.id !== id && LINE_CONTAINERS.has(note.name);
  const candidateRuns = isOneLine
    ? chapter.runs.filter((run) => run.lineIndex === firstRun.lineIndex)
    : chapter.runs;
  const runs = candidateRuns.filter(
    ({ node, role }) =>
      role !== 'rubyText' &&
      findClosest(node.parent, (element) => element === note || isBacklink(element)) === note,
  );
  const text = joinRuns(chapter.text, runs);
  return text !== '' && text.length <= MAX_NOTE_LENGTH ? text : null;
}

/** The target is the note when it is a block, and otherwise a marker at the start of the note. */
function findUnmarkedNote(parent: MarkupElement | null, id: string): MarkupElement | null {
  const isBlock = (element: MarkupElement) => BLOCK_ELEMENTS.has(element.name);
  return (
    findClosest(parent, (element) => isBlock(element) && element.attributes.id === id) ??
    findClosest(parent, (element) => NOTE_CONTAINERS.has(element.name)) ??
    findClosest(parent, isBlock)
  );
}

function isBacklink(element: MarkupElement): boolean {
  if (element.name !== 'a') return false;
  return (
    BACKLINK_TEXT_PATTERN.test(getTextContent(element)) ||
    (getSemanticTypes(element).includes('backlink') && !/\d/.test(getTextContent(element)))
  );
}
