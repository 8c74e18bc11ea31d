import axios from 'axios';
import { getDocumentAsync } from 'expo-document-picker';

import { computeHash } from '@/services/computeHash';
import type { FileService, SourceFile } from '@/services/services';

function toSourceFile(name: string, blob: Blob): SourceFile {
  return {
    name,
    byteCount: blob.size,
    readBytes: async () => new Uint8Array(await blob.arrayBuffer()),
    discard() {},
  };
}

export const browserFileService: FileService = {
  async pickEpubFiles() {
    const { output } = await getDocumentAsync({ type: '.epub', multiple: true, base64: false });
    return Array.from(output ?? [], (file) => toSourceFile(file.name, file));
  },
  async downloadFile(url, { signal, onProgress }) {
    const response = await axios.get<Blob>(url, {
      signal,
      responseType: 'blob',
      onDownloadProgress: ({ loaded, total }) =>
        onProgress({ receivedByteCount: loaded, totalByteCount: total ?? null }),
    });
    return toSourceFile('download.epub', response.data);
  },
  computeHash,
};
