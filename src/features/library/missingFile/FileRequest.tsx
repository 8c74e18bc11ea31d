import CloudDownload from 'lucide-react-native/icons/cloud-download';
import FileUp from 'lucide-react-native/icons/file-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';

import type { Book } from '@contracts/book';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { downloadBookAgain } from '@/features/catalogue/catalogueImport';
import { restoreBookFile } from '@/features/import/importBook';
import { TransferProgress } from '@/features/import/TransferProgress';
import {
  isTransferActive,
  runTransfer,
  startImportPhase,
  useTransfer,
} from '@/features/import/transfers';
import { useIsOnline } from '@/services/useIsOnline';
import { useAccount } from '@/storage/AccountContext';

import { pickEpubFiles } from '../importing/pickEpubFiles';

/** Asks for the file of a book that sync delivered, or downloads it again from the catalogue. */
export function FileRequest({ book }: { book: Book }) {
  const account = useAccount();
  const isOnline = useIsOnline();
  const transfer = useTransfer(book.fileKey);
  const { sourceId } = book;

  async function handleChooseFile() {
    const [file, ...otherFiles] = await pickEpubFiles(account);
    otherFiles.forEach((otherFile) => otherFile.discard());
    if (!file) return;
    await runTransfer(book.fileKey, 'importing', (context) =>
      restoreBookFile(account, book, file, startImportPhase(context)),
    );
  }

  function handleDownload(catalogueId: string) {
    void runTransfer(book.fileKey, 'downloading', (context) =>
      downloadBookAgain(account, book, catalogueId, context),
    );
  }

  return (
    <Card className="gap-4">
      <View className="gap-1">
        <Text variant="label" role="heading">
          This book isn’t on this phone yet
        </Text>
        <Text variant="secondary">
          Your progress and notes have synced, but book files never leave the phone they’re on.{' '}
          {sourceId === null ? 'Choose the same EPUB' : 'Download it again'} to carry on.
        </Text>
      </View>
      {isTransferActive(transfer) ? (
        <TransferProgress transfer={transfer} />
      ) : (
        <View className="gap-2.5">
          {transfer && <Banner icon={TriangleAlert} color="danger" message={transfer.message} />}
          {sourceId !== null && !isOnline && (
            <Banner icon={WifiOff} message="Downloading needs a connection." />
          )}
          {sourceId !== null && (
            <Button
              label="Download again"
              icon={CloudDownload}
              isDisabled={!isOnline}
              onPress={() => handleDownload(sourceId)}
            />
          )}
          <Button
            label="Choose file"
            icon={FileUp}
            variant={sourceId === null ? 'primary' : 'secondary'}
            onPress={handleChooseFile}
          />
        </View>
      )}
    </Card>
  );
}
