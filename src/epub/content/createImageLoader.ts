import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import { decodeText } from '../archive/decodeText';
import { detectImageFormat, encodeDataUri, SVG_MEDIA_TYPE } from '../archive/images';
import { type Archive, openArchive } from '../archive/openArchive';
import { resolveReference } from '../archive/paths';

import { memoize } from '../memoize';
import { ARCHIVE_FILE_NAME, type ReadFile } from '../storedBook';
import { TimeSlicer } from '../TimeSlicer';
import type { OpenedBook } from '../types';

const LINKED_IMAGE_PATTERN = /(<(?:\w+:)?image\s[^<>]*?href=["'])(?!data:)([^"']+)/;
const MAX_LINKED_IMAGE_COUNT = 50;

/** Images stay compressed in the archive, which is read when the first one is requested. */
export function createImageLoader(readFile: ReadFile): OpenedBook['loadImage'] {
  const loadArchive = memoize(async () => openArchive(await readFile(ARCHIVE_FILE_NAME)));
  const slicer = new TimeSlicer();
  return async (imagePath) => {
    if (imagePath.startsWith('data:image/')) return imagePath;
    return readDataUri(await loadArchive(), imagePath, slicer, { embedsLinkedImages: true });
  };
}

async function readDataUri(
  archive: Archive,
  path: string,
  slicer: TimeSlicer,
  { embedsLinkedImages }: { embedsLinkedImages: boolean },
): Promise<string | null> {
  const bytes = await archive.readOptionalEntry(path, slicer);
  const mediaType = bytes && detectImageFormat(bytes)?.mediaType;
  if (!mediaType) return null;
  if (mediaType !== SVG_MEDIA_TYPE || !embedsLinkedImages)
    return encodeDataUri(bytes, mediaType, slicer);

  // An SVG shown as an image runs no script and loads no file, so its bitmaps are embedded.
  // Each match contributes two groups, so the URLs are at indexes 2, 5, 8 and so on.
  const parts = (await decodeText(bytes, slicer)).split(LINKED_IMAGE_PATTERN);
  if (parts.length === 1) return encodeDataUri(bytes, mediaType, slicer);
  for (let index = 2; index < Math.min(parts.length, MAX_LINKED_IMAGE_COUNT * 3); index += 3) {
    const linkedPath = resolveReference(parts[index] ?? '', path)?.path;
    parts[index] =
      (linkedPath &&
        (await readDataUri(archive, linkedPath, slicer, { embedsLinkedImages: false }))) ??
      '';
  }
  return encodeDataUri(utf8fromStringLoose(parts.join('')), mediaType, slicer);
}
