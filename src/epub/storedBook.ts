import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';

import type { SourcePoint } from '@contracts/chapter';

import type { Checkpoint } from './markup/checkpoints';
import type { BookFile } from './types';

export const FORMAT_VERSION = 1;

export const ARCHIVE_FILE_NAME = 'book.epub';
export const INDEX_FILE_NAME = 'index.json';
export const TOC_FILE_NAME = 'toc.json';
export const ANCHORS_FILE_NAME = 'anchors.json';

export const COVER_OVERLAY_FILE_NAME = 'cover-overlay.svg';

export function getCoverFileName(extension: string, { hasOverlay = false } = {}): string {
  return `${hasOverlay ? 'cover-artwork' : 'cover'}.${extension}`;
}

/** The path of the lettering to draw over the cover at `coverPath`, or null when it has none. */
export function getCoverOverlayPath(coverPath: string): string | null {
  const overlayPath = coverPath.replace(/cover-artwork\.\w+$/, COVER_OVERLAY_FILE_NAME);
  return overlayPath === coverPath ? null : overlayPath;
}

export function getChunkFileName(spineIndex: number, chunkIndex: number): string {
  return `text-${spineIndex}-${chunkIndex}.txt`;
}

export function getStylesheetFileName(stylesheetIndex: number): string {
  return `style-${stylesheetIndex}.css`;
}

/** In CSS pixels. */
export interface Viewport {
  width: number;
  height: number;
}

export interface StoredDocument {
  /** Archive path, against which the document's links resolve. */
  path: string;
  /** The `id` of the `itemref`, which a CFI asserts. */
  itemrefId?: string;
  stylesheetIndexes: number[];
  /** The source offset at which each chunk file ends. */
  chunkEndOffsets: number[];
  checkpoints: Checkpoint[];
  /** Present on a page that keeps its layout. */
  fixedLayout?: {
    viewport: Viewport;
    /** For each of `stylesheetIndexes`, the archive path against which its URLs resolve. */
    stylesheetPaths: string[];
  };
}

export interface BookIndex {
  formatVersion: number;
  language: string | null;
  pageProgression: 'ltr' | 'rtl';
  /** CFI step of the `spine` element in the package document. */
  spineStep: number;
  documents: StoredDocument[];
}

export interface StoredTocEntry {
  title: string;
  depth: number;
  href: string;
  point: SourcePoint;
}

/** For each spine item, its ids with the source offset of the content that each precedes. */
export type StoredAnchors = [id: string, sourceOffset: number][][];

export type ReadFile = (name: string) => Promise<Uint8Array>;

export function createJsonFile(
  name: string,
  value: BookIndex | StoredTocEntry[] | StoredAnchors,
): BookFile {
  return { name, bytes: utf8fromStringLoose(JSON.stringify(value)) };
}

export async function readTextFile(readFile: ReadFile, name: string): Promise<string> {
  return utf8toStringLoose(await readFile(name));
}

export async function readJsonFile<Value>(readFile: ReadFile, name: string): Promise<Value> {
  return JSON.parse(await readTextFile(readFile, name));
}

export function comparePoints(first: SourcePoint, second: SourcePoint): number {
  return first.spineIndex - second.spineIndex || first.sourceOffset - second.sourceOffset;
}
