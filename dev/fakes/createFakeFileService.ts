import { createHash } from 'node:crypto';

import type { FileService, SourceFile } from '@/services/services';

import { createMemoryFile } from './createMemoryFile';

export interface FakeFileService extends FileService {
  /** Sets what the next `pickEpubFiles` call returns. Without it, the picker is cancelled. */
  setPickedFiles(files: SourceFile[]): void;
  /** Sets the content of `url`. A download from any other URL fails. */
  setDownload(url: string, bytes: Uint8Array): void;
}

export function createFakeFileService(): FakeFileService {
  const pickedFiles: SourceFile[] = [];
  const downloads = new Map<string, Uint8Array>();
  return {
    setPickedFiles: (files) => void pickedFiles.splice(0, Infinity, ...files),
    setDownload: (url, bytes) => void downloads.set(url, bytes),
    pickEpubFiles: async () => pickedFiles.splice(0),
    async downloadFile(url, { signal, onProgress }) {
      const bytes = downloads.get(url);
      if (!bytes || signal.aborted) throw new Error(`The download of ${url} failed.`);
      onProgress({ receivedByteCount: bytes.byteLength, totalByteCount: bytes.byteLength });
      return createMemoryFile('download.epub', bytes);
    },
    computeHash: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
  };
}
