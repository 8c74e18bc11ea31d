import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

import type { Session } from '@contracts/session';

import { useAccount } from '@/storage/AccountContext';

const subscribeToNothing = () => () => {};

/** A screen behind the Reader stays mounted, and must not render at each of its checkpoints. */
export function useSessions(): readonly Session[] {
  const { sessions } = useAccount().storage;
  const subscribe = useIsFocused() ? sessions.store.subscribe : subscribeToNothing;
  return useSyncExternalStore(subscribe, sessions.getAll);
}
