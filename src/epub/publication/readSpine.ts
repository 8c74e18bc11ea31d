import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { escapeAttribute } from 'entities/escape';

import { decodeChunks, joinChunks, type TextChunk } from '../archive/decodeText';
import type { Archive } from '../archive/openArchive';
import { formatReference } from '../archive/paths';
import { type ScannedDocument, scanDocument } from '../chapters/scanDocument';
import { EpubError } from '../EpubError';
import { assertWithinLimit } from '../limits';
import { parseTree } from '../markup/parseTree';
import type { Viewport } from '../storedBook';
import type { TimeSlicer } from '../TimeSlicer';
import { createBackgroundImageFinder } from './createBackgroundImageFinder';
import { findViewport } from './findViewport';
import type { SpineItem } from './readPackage';

export interface SpineDocument extends SpineItem, ScannedDocument {
  chunks: TextChunk[];
  viewport?: Viewport;
}

const BINARY_SAMPLE_LENGTH = 256;
const MAX_CONTROL_CHARACTER_COUNT = 8;

/** Scans every spine item. One that the archive lacks is empty, so later items keep their index. */
export async function readSpine(
  archive: Archive,
  spine: SpineItem[],
  slicer: TimeSlicer,
  onProgress: (fraction: number) => void,
): Promise<SpineDocument[]> {
  const byteCounts = spine.map((item) =>
    item.isImage ? 0 : (archive.getByteCount(item.path) ?? 0),
  );
  const totalByteCount = byteCounts.reduce((sum, byteCount) => sum + byteCount, 0);
  assertWithinLimit('spineByteCount', totalByteCount);

  const findBackgroundImage = createBackgroundImageFinder(archive, slicer);
  const documents: SpineDocument[] = [];
  let scannedByteCount = 0;
  for (const [spineIndex, item] of spine.entries()) {
    const chunks = await decodeChunks(await readSource(archive, item, slicer), slicer);
    const fixedRoot = item.isFixedLayout ? await parseTree(joinChunks(chunks), slicer) : undefined;
    const viewport = fixedRoot && findViewport(fixedRoot);
    const backgroundPath = fixedRoot && (await findBackgroundImage(fixedRoot, item.path));
    if (backgroundPath) {
      // At the end of the body, the element changes no CFI of the page's own content. A page
      // with a viewport paints its background in CSS, and the element only counts as its image.
      const text = formatImageElement(backgroundPath, { isHidden: viewport !== undefined });
      chunks.push({ text, bytes: utf8fromStringLoose(text) });
    }
    const source = joinChunks(chunks);
    assertIsText(source, item.path);
    const byteCount = byteCounts[spineIndex] ?? 0;
    const scannedDocument = await scanDocument(source, spineIndex, slicer, (fraction) =>
      onProgress((scannedByteCount + fraction * byteCount) / (totalByteCount || 1)),
    );
    scannedByteCount += byteCount;
    documents.push({ ...item, ...scannedDocument, chunks, viewport });
  }
  if (documents.every((document) => document.lines.length === 0)) {
    throw new EpubError('damaged', `None of the ${spine.length} spine items has content`);
  }
  return documents;
}

/** An image or SVG spine item is wrapped in a page, so that it scales like any other image. */
async function readSource(archive: Archive, item: SpineItem, slicer: TimeSlicer) {
  if (item.isImage && archive.getByteCount(item.path) !== null) {
    return utf8fromStringLoose(`<html><head/><body>${formatImageElement(item.path)}</body></html>`);
  }
  return (await archive.readEntry(item.path, slicer)) ?? new Uint8Array();
}

function formatImageElement(path: string, { isHidden = false } = {}): string {
  const source = escapeAttribute(formatReference({ path, fragment: '' }));
  return `<img src="${source}" alt=""${isHidden ? ' hidden=""' : ''}/>`;
}

/** Some DRM schemes encrypt documents without declaring it in encryption.xml. */
function assertIsText(source: string, path: string): void {
  const controlCharacters = source.slice(0, BINARY_SAMPLE_LENGTH).match(/[\x01-\x08\x0e-\x1f]/g);
  if (controlCharacters && controlCharacters.length > MAX_CONTROL_CHARACTER_COUNT) {
    throw new EpubError('protected', `Spine item "${path}" holds binary data`);
  }
}
