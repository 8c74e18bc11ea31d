import { MAX_EPUB_BYTE_COUNT } from '@contracts/limits';

import { assertFileSize } from '@/epub/limits';
import { ImportError } from '@/features/import/ImportError';
import { throwIfAborted } from '@/features/import/throwIfAborted';
import type { TransferContext } from '@/features/import/transfers';
import type { FileService, SourceFile } from '@/services/services';

/** Stops as soon as the stated or the received size exceeds the import limit. */
export async function downloadEpub(
  files: FileService,
  url: string,
  { signal, reportProgress }: TransferContext,
): Promise<SourceFile> {
  throwIfAborted(signal);
  const controller = new AbortController();
  signal.addEventListener('abort', () => controller.abort());
  let knownByteCount = 0;
  try {
    return await files.downloadFile(url, {
      signal: controller.signal,
      onProgress({ receivedByteCount, totalByteCount }) {
        knownByteCount = Math.max(receivedByteCount, totalByteCount ?? 0);
        if (knownByteCount > MAX_EPUB_BYTE_COUNT) controller.abort();
        else if (totalByteCount) reportProgress('downloading', receivedByteCount / knownByteCount);
      },
    });
  } catch (error) {
    assertFileSize(knownByteCount);
    throw new ImportError('downloadFailed', error);
  }
}
