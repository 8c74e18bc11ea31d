import { create } from 'zustand';

import type { ImportOptions } from './importBook';
import { describeImportError } from './ImportError';

export type TransferPhase = 'downloading' | 'importing';

export interface ActiveTransfer {
  status: TransferPhase;
  /** Progress of the current phase, from 0 to 100. */
  percent: number;
  /** Shown in place of the name of the phase. */
  label?: string;
  cancel(): void;
}

export type Transfer = ActiveTransfer | { status: 'failed'; message: string };

export interface TransferContext {
  signal: AbortSignal;
  reportProgress(phase: TransferPhase, fraction: number, label?: string): void;
}

/** Outside React, so that a download continues, and shows again, after its screen was closed. */
const useTransferStore = create<Record<string, Transfer | undefined>>(() => ({}));

/** Undefined when no transfer has `key`, or the last one succeeded or was cancelled. */
export function useTransfer(key: string): Transfer | undefined {
  return useTransferStore((transfers) => transfers[key]);
}

export function isTransferActive(transfer: Transfer | undefined): transfer is ActiveTransfer {
  return transfer !== undefined && transfer.status !== 'failed';
}

export function useIsTransferActive(key: string): boolean {
  return useTransferStore((transfers) => isTransferActive(transfers[key]));
}

/** Publishes the progress or failure of `task` under `key`. Ignores a second start. Never rejects. */
export async function runTransfer(
  key: string,
  firstPhase: TransferPhase,
  task: (context: TransferContext) => Promise<unknown>,
): Promise<void> {
  if (isTransferActive(useTransferStore.getState()[key])) return;
  const controller = new AbortController();
  const { signal } = controller;

  function publishTransfer(transfer: Transfer | undefined): void {
    // After a cancellation, `key` may belong to a new transfer.
    if (!signal.aborted) useTransferStore.setState({ [key]: transfer });
  }

  function cancelTransfer(): void {
    publishTransfer(undefined);
    controller.abort();
  }

  function reportProgress(status: TransferPhase, fraction: number, label?: string): void {
    publishTransfer({ status, percent: fraction * 100, label, cancel: cancelTransfer });
  }

  try {
    reportProgress(firstPhase, 0);
    await task({ signal, reportProgress });
    publishTransfer(undefined);
  } catch (error) {
    publishTransfer({ status: 'failed', message: describeImportError(error) });
  }
}

/** Starts the `importing` phase and returns the options that report its progress. */
export function startImportPhase({ signal, reportProgress }: TransferContext): ImportOptions {
  reportProgress('importing', 0);
  return { signal, onProgress: (fraction) => reportProgress('importing', fraction) };
}
