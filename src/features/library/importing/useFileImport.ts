import { useIsFocused } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { useEffect, useState } from 'react';

import { playLightHaptic } from '@/components/haptics';
import { hideToast, showToast } from '@/components/overlay/Toast';
import { removeOrphanFiles } from '@/features/import/fileCleanup';
import { runTransfer, useIsTransferActive } from '@/features/import/transfers';
import { useAccount } from '@/storage/AccountContext';

import { openReader } from '../bookRoutes';
import { importFiles, isNewBook, type FileOutcome } from './importFiles';
import { pickEpubFiles } from './pickEpubFiles';

/** The Library's Import action. One added book gets a toast; any other result gets a report. */
export function useFileImport() {
  const account = useAccount();
  const transferKey = `${account.user.id}/pickedFiles`;
  const isImporting = useIsTransferActive(transferKey);
  const isFocused = useIsFocused();
  const [reportedOutcomes, setReportedOutcomes] = useState<FileOutcome[]>([]);

  useEffect(() => void removeOrphanFiles(account), [account]);
  // The toast must not cover the book that is opened next.
  useEffect(() => (isFocused ? hideToast : undefined), [isFocused]);

  function reportOutcomes(outcomes: FileOutcome[]): void {
    const addedBook = outcomes.find(isNewBook)?.book;
    if (addedBook) playLightHaptic();
    if (!addedBook || outcomes.length > 1) return setReportedOutcomes(outcomes);
    showToast({
      icon: Check,
      iconColor: 'accent-text',
      message: 'Added to your library',
      action: { label: 'Read now', onPress: () => openReader(addedBook.id) },
    });
  }

  async function startImport(): Promise<void> {
    hideToast();
    const files = await pickEpubFiles(account);
    if (files.length === 0) return;
    await runTransfer(transferKey, 'importing', (context) =>
      importFiles(account, files, context).then(reportOutcomes),
    );
  }

  return {
    transferKey,
    isImporting,
    startImport,
    // An import can end while a book is open; its report waits until the reader returns.
    reportedOutcomes: isFocused ? reportedOutcomes : [],
    closeReport: () => setReportedOutcomes([]),
  };
}
