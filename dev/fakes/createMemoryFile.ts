import type { SourceFile } from '@/services/services';

export interface MemoryFile extends SourceFile {
  isDiscarded: boolean;
}

export function createMemoryFile(name: string, bytes: Uint8Array): MemoryFile {
  const file: MemoryFile = {
    name,
    byteCount: bytes.byteLength,
    isDiscarded: false,
    readBytes: async () => bytes,
    discard() {
      file.isDiscarded = true;
    },
  };
  return file;
}
