import JSZip, { type ZipEntry } from 'jszip/dist/jszip.js';

import { EpubError } from '../EpubError';
import { assertWithinLimit } from '../limits';
import type { TimeSlicer } from '../TimeSlicer';
import { foldPath } from './paths';

export interface Archive {
  /** The uncompressed size, or null when no entry matches `path`. */
  getByteCount(path: string): number | null;
  /** Resolves with null when no entry matches `path`. */
  readEntry(path: string, slicer: TimeSlicer): Promise<Uint8Array | null>;
  /** Also resolves with null when the entry is damaged: a book is readable without an image. */
  readOptionalEntry(path: string, slicer: TimeSlicer): Promise<Uint8Array | null>;
}

export async function openArchive(bytes: Uint8Array): Promise<Archive> {
  const entries = await loadEntries(bytes);
  // jszip reads sizes as signed integers, so one of 2 GB or more is negative.
  assertWithinLimit(
    'uncompressedByteCount',
    entries.reduce((sum, entry) => sum + (entry.uncompressedSize >>> 0), 0),
  );

  const entriesByPath = new Map(entries.map((entry) => [entry.name, entry]));
  const entriesByFoldedPath = new Map(entries.map((entry) => [foldPath(entry.name), entry]));
  const findEntry = (path: string) =>
    entriesByPath.get(path) ?? entriesByFoldedPath.get(foldPath(path));

  const readEntry: Archive['readEntry'] = async (path, slicer) => {
    const entry = findEntry(path);
    return entry ? inflateEntry(entry, slicer) : null;
  };

  return {
    getByteCount: (path) => findEntry(path)?.uncompressedSize ?? null,
    readEntry,
    readOptionalEntry: (path, slicer) => readEntry(path, slicer).catch(() => null),
  };
}

async function loadEntries(bytes: Uint8Array): Promise<ZipEntry[]> {
  try {
    const { files } = await JSZip.loadAsync(bytes, {
      onEntryRead: (entryCount) => assertWithinLimit('entryCount', entryCount),
    });
    return Object.values(files).filter((entry) => !entry.dir);
  } catch (error) {
    if (error instanceof EpubError) throw error;
    throw new EpubError('damaged', `bytes is not a readable ZIP archive: ${String(error)}`);
  }
}

function inflateEntry(entry: ZipEntry, slicer: TimeSlicer): Promise<Uint8Array> {
  assertWithinLimit('entryByteCount', entry.uncompressedSize);
  const bytes = new Uint8Array(entry.uncompressedSize);
  let byteCount = 0;

  return new Promise((resolve, reject) => {
    const stream = entry.internalStream('uint8array');
    const rejectAsDamaged = (reason: string) =>
      reject(new EpubError('damaged', `Entry "${entry.name}" cannot be inflated: ${reason}`));

    stream.on('data', (chunk) => {
      byteCount += chunk.length;
      if (byteCount > bytes.length) {
        stream.pause();
        rejectAsDamaged(`content exceeds the declared size ${bytes.length}`);
        return;
      }
      bytes.set(chunk, byteCount - chunk.length);
      if (slicer.isSliceOver()) {
        stream.pause();
        void slicer.yieldIfNeeded().then(() => byteCount <= bytes.length && stream.resume());
      }
    });
    stream.on('error', (error) => rejectAsDamaged(error.message));
    stream.on('end', () => resolve(bytes));
    stream.resume();
  });
}
