import { decodeText } from '../archive/decodeText';
import type { Archive } from '../archive/openArchive';
import type { TimeSlicer } from '../TimeSlicer';
import type { Checkpoint } from './checkpoints';
import { type MarkupHandler, MarkupParser } from './MarkupParser';
import type { MarkupElement } from './nodes';

const treeBuilder: MarkupHandler = {
  onElementStart: (element) => element.parent?.children.push(element),
  onElementEnd: () => {},
  onText: (node) => node.parent.children.push(node),
};

/**
 * Returns a tree of the nodes in `source` from `startOffset` on, under their ancestors. `source` is
 * the document's text from `checkpoint` on, or from its start.
 */
export async function parseTree(
  source: string,
  slicer: TimeSlicer,
  { checkpoint, startOffset = 0 }: { checkpoint?: Checkpoint; startOffset?: number } = {},
): Promise<MarkupElement> {
  const parser = new MarkupParser(source, treeBuilder, checkpoint);
  await parser.parseUntil(startOffset, slicer);
  parser.currentElement.children = [];
  for (let element = parser.currentElement; element.parent; element = element.parent) {
    element.parent.children = [element];
  }
  await parser.parseUntil(Infinity, slicer);
  return parser.root;
}

/** Resolves with null when no entry matches `path`. */
export async function readEntryTree(
  archive: Archive,
  path: string,
  slicer: TimeSlicer,
): Promise<MarkupElement | null> {
  const bytes = await archive.readEntry(path, slicer);
  return bytes && parseTree(await decodeText(bytes, slicer), slicer);
}
