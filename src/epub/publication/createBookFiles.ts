import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import type { Archive } from '../archive/openArchive';
import { resolveReference } from '../archive/paths';
import type { Line } from '../chapters/scanDocument';
import { createCheckpoint } from '../markup/checkpoints';
import { getChunkFileName, getStylesheetFileName, type StoredDocument } from '../storedBook';
import type { TimeSlicer } from '../TimeSlicer';
import type { BookFile } from '../types';
import type { SpineDocument } from './readSpine';

/** Creates the text and stylesheet files from which a chapter loads without the archive. */
export async function createBookFiles(
  archive: Archive,
  documents: SpineDocument[],
  chapterStartLines: Line[],
  slicer: TimeSlicer,
): Promise<{ files: BookFile[]; storedDocuments: StoredDocument[] }> {
  const files: BookFile[] = [];
  const stylesheetIndexesByKey = new Map<string, number>();

  async function addStylesheet(key: string, readBytes: () => Promise<Uint8Array | null>) {
    let index = stylesheetIndexesByKey.get(key);
    if (index === undefined) {
      index = stylesheetIndexesByKey.size;
      stylesheetIndexesByKey.set(key, index);
      const bytes = (await readBytes()) ?? new Uint8Array();
      files.push({ name: getStylesheetFileName(index), bytes });
    }
    return index;
  }

  const storedDocuments: StoredDocument[] = [];
  for (const [spineIndex, document] of documents.entries()) {
    const { path, itemrefId, chunks, stylesheets, viewport } = document;
    const stylesheetIndexes: number[] = [];
    const stylesheetPaths: string[] = [];
    for (const { href, css } of stylesheets) {
      const stylesheetPath = href && resolveReference(href, path)?.path;
      const index = stylesheetPath
        ? await addStylesheet(stylesheetPath, () =>
            archive.readOptionalEntry(stylesheetPath, slicer),
          )
        : await addStylesheet(css, async () => utf8fromStringLoose(css));
      stylesheetIndexes.push(index);
      stylesheetPaths.push(stylesheetPath || path);
    }

    let sourceOffset = 0;
    const chunkEndOffsets = chunks.map(({ text, bytes }, chunkIndex) => {
      files.push({ name: getChunkFileName(spineIndex, chunkIndex), bytes });
      return (sourceOffset += text.length);
    });
    storedDocuments.push({
      path,
      itemrefId,
      stylesheetIndexes,
      chunkEndOffsets,
      checkpoints: [],
      fixedLayout: viewport && { viewport, stylesheetPaths },
    });
    await slicer.yieldIfNeeded();
  }

  for (const { spineIndex, sourceOffset, checkpointElement } of chapterStartLines) {
    if (sourceOffset > 0 && checkpointElement) {
      storedDocuments[spineIndex]?.checkpoints.push(createCheckpoint(checkpointElement));
    }
  }
  return { files, storedDocuments };
}
