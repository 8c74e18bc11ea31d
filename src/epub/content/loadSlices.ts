import type { ChapterBoundary } from '@contracts/chapter';

import type { MarkupElement } from '../markup/nodes';
import { parseTree } from '../markup/parseTree';
import { getChunkFileName, type ReadFile, readTextFile, type StoredDocument } from '../storedBook';
import type { TimeSlicer } from '../TimeSlicer';

/** The part of one spine item that belongs to a chapter. */
export interface Slice {
  spineIndex: number;
  document: StoredDocument;
  root: MarkupElement;
}

/** Reads and parses only the chunks that `chapter` overlaps, from the checkpoint before it. */
export async function loadSlices(
  readFile: ReadFile,
  documents: StoredDocument[],
  { start, end }: ChapterBoundary,
  slicer: TimeSlicer,
): Promise<Slice[]> {
  const slices: Slice[] = [];
  for (let spineIndex = start.spineIndex; spineIndex <= end.spineIndex; spineIndex++) {
    const document = documents[spineIndex];
    if (!document) break;
    const startOffset = spineIndex === start.spineIndex ? start.sourceOffset : 0;
    const endOffset =
      spineIndex === end.spineIndex ? end.sourceOffset : (document.chunkEndOffsets.at(-1) ?? 0);
    if (startOffset >= endOffset) continue;

    const checkpoint = document.checkpoints.findLast(
      ({ sourceOffset }) => sourceOffset <= startOffset,
    );
    const source = await readSource(
      readFile,
      spineIndex,
      document,
      checkpoint?.sourceOffset ?? 0,
      endOffset,
    );
    slices.push({
      spineIndex,
      document,
      root: await parseTree(source, slicer, { checkpoint, startOffset }),
    });
  }
  return slices;
}

async function readSource(
  readFile: ReadFile,
  spineIndex: number,
  { chunkEndOffsets }: StoredDocument,
  startOffset: number,
  endOffset: number,
): Promise<string> {
  const parts = chunkEndOffsets.map(async (chunkEnd, chunkIndex) => {
    const chunkStart = chunkEndOffsets[chunkIndex - 1] ?? 0;
    if (chunkEnd <= startOffset || chunkStart >= endOffset) return '';
    const text = await readTextFile(readFile, getChunkFileName(spineIndex, chunkIndex));
    return text.slice(Math.max(startOffset - chunkStart, 0), endOffset - chunkStart);
  });
  return (await Promise.all(parts)).join('');
}
