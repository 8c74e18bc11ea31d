import { openArchive } from './archive/openArchive';
import { buildOutline } from './chapters/buildOutline';
import { getDirection } from './language';
import { assertFileSize } from './limits';
import { assertUnprotected } from './publication/assertUnprotected';
import { createBookFiles } from './publication/createBookFiles';
import { readCoverFiles } from './publication/readCover';
import { readNavigation } from './publication/readNavigation';
import { readPackage } from './publication/readPackage';
import { readSpine } from './publication/readSpine';
import {
  ANCHORS_FILE_NAME,
  ARCHIVE_FILE_NAME,
  createJsonFile,
  FORMAT_VERSION,
  INDEX_FILE_NAME,
  type StoredAnchors,
  TOC_FILE_NAME,
} from './storedBook';
import { TimeSlicer } from './TimeSlicer';
import type { ParsedEpub } from './types';

export interface ParseOptions {
  /** Gives the title of a book that declares none. */
  fileName: string;
  /** Receives increasing fractions, the last of which is 1. */
  onProgress?(fraction: number): void;
}

const UNKNOWN_AUTHOR = 'Unknown author';
const UNKNOWN_TITLE = 'Untitled';
const MAX_CREATOR_COUNT = 10;
/** The share of the work that is done when the spine has been scanned. */
const SPINE_PROGRESS = 0.9;
const PROGRESS_INCREMENT = 0.02;

/** Rejects with an `EpubError` when `bytes` is not an EPUB that can be imported. */
export async function parseEpub(
  bytes: Uint8Array,
  { fileName, onProgress }: ParseOptions,
): Promise<ParsedEpub> {
  assertFileSize(bytes.length);
  const slicer = new TimeSlicer();
  const archive = await openArchive(bytes);
  await assertUnprotected(archive, slicer);
  const publication = await readPackage(archive, slicer);
  const { language, spineStep } = publication;
  const title = publication.title ?? convertFileNameToTitle(fileName);

  let reportedFraction = 0;
  const documents = await readSpine(archive, publication.spine, slicer, (fraction) => {
    if (fraction - reportedFraction < PROGRESS_INCREMENT) return;
    reportedFraction = fraction;
    onProgress?.(fraction * SPINE_PROGRESS);
  });
  const navigation = await readNavigation(archive, publication, slicer);
  const outline = await buildOutline({ documents, navigation, title, language }, slicer);
  const coverFiles = await readCoverFiles(archive, publication, navigation.landmarks, slicer);
  const { files, storedDocuments } = await createBookFiles(
    archive,
    documents,
    outline.chapterStartLines,
    slicer,
  );

  const anchors: StoredAnchors = documents.map((document) =>
    [...document.anchors].map(([id, { sourceOffset }]) => [id, sourceOffset]),
  );
  const declaredProgression = publication.pageProgression;
  files.push(
    { name: ARCHIVE_FILE_NAME, bytes },
    createJsonFile(INDEX_FILE_NAME, {
      formatVersion: FORMAT_VERSION,
      language,
      pageProgression:
        declaredProgression === 'ltr' || declaredProgression === 'rtl'
          ? declaredProgression
          : getDirection(language),
      spineStep,
      documents: storedDocuments,
    }),
    createJsonFile(TOC_FILE_NAME, outline.tocEntries),
    createJsonFile(ANCHORS_FILE_NAME, anchors),
    ...coverFiles,
  );
  onProgress?.(1);

  return {
    title,
    author: publication.creators.slice(0, MAX_CREATOR_COUNT).join(', ') || UNKNOWN_AUTHOR,
    language,
    chapters: outline.chapters,
    files,
    coverFileName: coverFiles[0]?.name ?? null,
  };
}

function convertFileNameToTitle(fileName: string): string {
  return (
    fileName
      .replace(/\.epub$/i, '')
      .replaceAll('_', ' ')
      .trim() || UNKNOWN_TITLE
  );
}
