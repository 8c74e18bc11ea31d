import { importBook, type ImportResult } from '@/features/import/importBook';
import { describeImportError } from '@/features/import/ImportError';
import type { TransferContext } from '@/features/import/transfers';
import type { SourceFile } from '@/services/services';
import type { Account } from '@/storage/account';

export type FileOutcome = { fileName: string } & (ImportResult | { errorMessage: string });

export function isNewBook(outcome: FileOutcome): outcome is FileOutcome & ImportResult {
  return 'book' in outcome && !outcome.isDuplicate;
}

function formatProgressLabel(file: SourceFile, fileIndex: number, fileCount: number): string {
  return fileCount === 1
    ? `Importing ${file.name}`
    : `${fileIndex + 1} of ${fileCount} · ${file.name}`;
}

/** Imports `files` in turn. The result omits the files that were cancelled. */
export async function importFiles(
  account: Account,
  files: SourceFile[],
  { signal, reportProgress }: TransferContext,
): Promise<FileOutcome[]> {
  const outcomes: FileOutcome[] = [];
  for (const [fileIndex, file] of files.entries()) {
    const label = formatProgressLabel(file, fileIndex, files.length);
    const onProgress = (fraction: number) =>
      reportProgress('importing', (fileIndex + fraction) / files.length, label);
    onProgress(0);
    try {
      const result = await importBook(account, file, { signal, onProgress });
      outcomes.push({ fileName: file.name, ...result });
    } catch (error) {
      if (signal.aborted) continue;
      outcomes.push({ fileName: file.name, errorMessage: describeImportError(error) });
    }
  }
  return outcomes;
}
