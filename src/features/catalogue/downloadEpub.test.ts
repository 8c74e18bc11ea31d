import { MAX_EPUB_BYTE_COUNT } from '@contracts/limits';

import { downloadEpub } from './downloadEpub';

/** Starts a download that reports `progress` once and ends only when it is aborted. */
function startDownload(progress, signal = new AbortController().signal) {
  const reportProgress = jest.fn();
  const files = {
    downloadFile: (_url, options) =>
      new Promise((_resolve, reject) => {
        options.signal.addEventListener('abort', reject);
        options.onProgress(progress);
      }),
  };
  const download = downloadEpub(files, 'https://catalogue.test/1.epub', { signal, reportProgress });
  return { download, reportProgress };
}

test('reports the received fraction', () => {
  const { reportProgress } = startDownload({ receivedByteCount: 25, totalByteCount: 100 });
  expect(reportProgress).toHaveBeenCalledWith('downloading', 0.25);
});

test.each([
  ['stated', { receivedByteCount: 1, totalByteCount: MAX_EPUB_BYTE_COUNT + 1 }],
  ['received', { receivedByteCount: MAX_EPUB_BYTE_COUNT + 1, totalByteCount: null }],
])('aborts when the %s size exceeds the limit', async (_name, progress) => {
  await expect(startDownload(progress).download).rejects.toMatchObject({ code: 'fileTooLarge' });
});

test('aborts when the signal of the transfer aborts', async () => {
  const controller = new AbortController();
  const { download } = startDownload(
    { receivedByteCount: 1, totalByteCount: 2 },
    controller.signal,
  );
  controller.abort();
  await expect(download).rejects.toMatchObject({ code: 'downloadFailed' });
});
