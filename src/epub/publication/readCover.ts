import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

import { decodeText } from '../archive/decodeText';
import { decodeDataUri, detectImageFormat, SVG_MEDIA_TYPE } from '../archive/images';
import type { Archive } from '../archive/openArchive';
import { resolveReference } from '../archive/paths';
import { countWords } from '../chapters/countWords';
import { findElements, findElementsByName, getImageUrl, getTextContent } from '../markup/nodes';
import { parseTree } from '../markup/parseTree';
import { COVER_OVERLAY_FILE_NAME, getCoverFileName } from '../storedBook';
import type { TimeSlicer } from '../TimeSlicer';
import type { BookFile } from '../types';
import { createCoverOverlay } from './createCoverOverlay';
import type { Landmark, PackageDocument } from './readPackage';

/** A cover page can wrap an SVG file that wraps the bitmap. */
const MAX_WRAPPER_COUNT = 2;
const MAX_COVER_PAGE_WORD_COUNT = 1;

interface Cover {
  extension: string;
  bytes: Uint8Array;
  overlay: string | null;
}

/** Resolves with the cover image followed by its overlay, if it has one, or with no file. */
export async function readCoverFiles(
  archive: Archive,
  { manifest, coverId }: PackageDocument,
  landmarks: Landmark[],
  slicer: TimeSlicer,
): Promise<BookFile[]> {
  const images = manifest.filter((item) => item.mediaType.startsWith('image/'));
  const candidatePaths = [
    manifest.find((item) => item.properties.includes('cover-image'))?.path,
    manifest.find((item) => coverId && (item.id === coverId || item.path.endsWith(coverId)))?.path,
    landmarks.find((landmark) => landmark.types.includes('cover'))?.target.path,
    images.find((item) => /(?:^|\/)cover\.\w+$/i.test(item.path))?.path,
  ];

  /**
   * The SVG decoders on phones differ in their support for embedded bitmaps and load no linked
   * file, so the bitmap inside an SVG or a cover page becomes the cover, and the rest its overlay.
   */
  async function readImage(url: string, basePath: string, depth: number): Promise<Cover | null> {
    const path = resolveReference(url, basePath)?.path ?? '';
    const bytes = url.startsWith('data:')
      ? await decodeDataUri(url, slicer)
      : await archive.readOptionalEntry(path, slicer);
    if (!bytes) return null;

    const format = detectImageFormat(bytes);
    const cover = format && { extension: format.extension, bytes, overlay: null };
    if ((format && format.mediaType !== SVG_MEDIA_TYPE) || depth === MAX_WRAPPER_COUNT)
      return cover;

    const wrapper = await parseTree(await decodeText(bytes, slicer), slicer);
    // A page with text is a title page, and its image is an ornament or a publisher's logo.
    if (
      findElementsByName(wrapper, 'body').some(
        (body) => countWords(getTextContent(body)) > MAX_COVER_PAGE_WORD_COUNT,
      )
    )
      return null;
    const [image] = findElements(wrapper, (element) => Boolean(getImageUrl(element)));
    if (!image) return cover;
    const innerCover = await readImage(getImageUrl(image) ?? '', path, depth + 1);
    return (
      innerCover && { ...innerCover, overlay: innerCover.overlay ?? createCoverOverlay(image) }
    );
  }

  for (const path of new Set(candidatePaths)) {
    const cover = path && (await readImage('', path, 0));
    if (cover) return convertCoverToFiles(cover);
  }
  return [];
}

function convertCoverToFiles({ extension, bytes, overlay }: Cover): BookFile[] {
  if (overlay === null) return [{ name: getCoverFileName(extension), bytes }];
  return [
    { name: getCoverFileName(extension, { hasOverlay: true }), bytes },
    { name: COVER_OVERLAY_FILE_NAME, bytes: utf8fromStringLoose(overlay) },
  ];
}
