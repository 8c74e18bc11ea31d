// The package's entry point is lib/index.js on Node and a minified bundle under Metro. Importing
// this file by name gives every runtime the one copy that patches/ changes.
declare module 'jszip/dist/jszip.js' {
  import type { JSZipObject, JSZipStreamHelper } from 'jszip';

  export interface ZipEntry extends JSZipObject {
    /** The size that the central directory declares. */
    uncompressedSize: number;
    internalStream(type: 'uint8array'): JSZipStreamHelper<Uint8Array>;
  }

  const JSZip: {
    loadAsync(
      bytes: Uint8Array,
      options: { onEntryRead(entryCount: number): void },
    ): Promise<{ files: Record<string, ZipEntry> }>;
  };
  export default JSZip;
}
