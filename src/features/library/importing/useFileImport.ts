import { useEffect, useState } from 'react';

import { hideToast } from '@/components/overlay/Toast';
import { removeOrphanFiles } from '@/features/import/fileCleanup';
import { importBook, type ImportResult } from '@/features/import/importBook';
import { describeImportError } from '@/features/import/ImportError';
import type { ActiveTransfer } from '@/features/import/transfers';
import type { SourceFile } from '@/services/services';
import { useAccount } from '@/storage/AccountContext';

import { pickEpubFiles } from './pickEpubFiles';

export type FileOutcome = { fileName: string } & (ImportResult | { errorMessage: string });

interface ImportProgress {
  label: string;
  transfer: ActiveTransfer;
}

function formatProgressLabel(file: SourceFile, fileIndex: number, fileCount: number): string {
  return fileCount === 1
    ? `Importing ${file.name}`
    : `${fileIndex + 1} of ${fileCount} · ${file.name}`;
}

/** Picks files and imports them in turn. `onComplete` omits the files that were cancelled. */
export function useFileImport(onComplete: (outcomes: FileOutcome[]) => void) {
  const account = useAccount();
  const [progress, setProgress] = useState<ImportProgress | null>(null);

  useEffect(() => void removeOrphanFiles(account), [account]);

  async function importPickedFiles(): Promise<void> {
    hideToast();
    const files = await pickEpubFiles(account);
    const controller = new AbortController();
    const { signal } = controller;
    const cancel = () => controller.abort();
    const outcomes: FileOutcome[] = [];

    for (const [fileIndex, file] of files.entries()) {
      const label = formatProgressLabel(file, fileIndex, files.length);
      const onProgress = (fraction: number) => {
        const percent = ((fileIndex + fraction) / files.length) * 100;
        setProgress({ label, transfer: { status: 'importing', percent, cancel } });
      };
      onProgress(0);
      try {
        const result = await importBook(account, file, { signal, onProgress });
        outcomes.push({ fileName: file.name, ...result });
      } catch (error) {
        if (signal.aborted) continue;
        outcomes.push({ fileName: file.name, errorMessage: describeImportError(error) });
      }
    }
    setProgress(null);
    onComplete(outcomes);
  }

  return { progress, importPickedFiles };
}
