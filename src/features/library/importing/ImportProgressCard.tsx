import { Card } from '@/components/Card';
import { TransferProgress } from '@/features/import/TransferProgress';
import { isTransferActive, useTransfer } from '@/features/import/transfers';

/** Subscribes by itself, so that progress does not render the grid again. */
export function ImportProgressCard({ transferKey }: { transferKey: string }) {
  const transfer = useTransfer(transferKey);
  if (!isTransferActive(transfer)) return null;
  return (
    <Card className="mx-5 mb-2 py-3 pr-3">
      <TransferProgress transfer={transfer} />
    </Card>
  );
}
