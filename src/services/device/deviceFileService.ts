import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import { computeHash } from '../computeHash';
import type { FileService, SourceFile } from '../services';
import { deleteIfPresent } from './deleteIfPresent';
import { allocateTemporaryFile } from './temporaryFiles';

/** Many Android file providers report an EPUB as a byte stream. The import validates the bytes. */
const PICKER_MIME_TYPES = ['application/epub+zip', 'application/octet-stream'];

function toSourceFile(file: File, name: string): SourceFile {
  return {
    name,
    byteCount: file.size,
    readBytes: () => file.bytes(),
    discard: () => deleteIfPresent(file),
  };
}

export const deviceFileService: FileService = {
  async pickEpubFiles() {
    const { assets } = await getDocumentAsync({ type: PICKER_MIME_TYPES, multiple: true });
    return (assets ?? []).map(({ uri, name }) => toSourceFile(new File(uri), name));
  },
  async downloadFile(url, { signal, onProgress }) {
    const file = allocateTemporaryFile('download.epub');
    try {
      await File.downloadFileAsync(url, file, {
        signal,
        // `totalBytes` is -1 when the response has no Content-Length.
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress({
            receivedByteCount: bytesWritten,
            totalByteCount: totalBytes > 0 ? totalBytes : null,
          }),
      });
    } catch (error) {
      // Android streams into the destination, so a failure leaves a partial file.
      deleteIfPresent(file);
      throw error;
    }
    return toSourceFile(file, file.name);
  },
  computeHash,
};
