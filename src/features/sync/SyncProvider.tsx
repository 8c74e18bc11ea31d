import { createContext, use, useEffect, useMemo, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';

import { useAccount } from '@/storage/AccountContext';

import { createSyncEngine, type SyncEngine } from './syncEngine';

const SyncContext = createContext<SyncEngine | null>(null);

/** Keeps the signed-in account in sync while it is mounted. */
export function SyncProvider({ children }: PropsWithChildren) {
  const account = useAccount();
  const engine = useMemo(() => createSyncEngine(account), [account]);

  useEffect(() => {
    const stopEngine = engine.start();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') engine.requestSync();
      // Timers stop in the background, and the reader may continue on another device.
      else if (appState === 'background') engine.requestUpload();
    });
    return () => {
      subscription.remove();
      stopEngine();
    };
  }, [engine]);

  return <SyncContext value={engine}>{children}</SyncContext>;
}

export function useSyncEngine(): SyncEngine {
  const engine = use(SyncContext);
  if (!engine) throw new Error('useSyncEngine requires a SyncProvider.');
  return engine;
}
