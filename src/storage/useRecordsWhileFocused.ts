import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';

import type { AnyRecord } from '@contracts/collections';

import type { Collection } from './collection';

const subscribeToNothing = () => () => {};

/**
 * `useRecords` for a collection that the Reader writes. The screens behind the Reader stay mounted,
 * and must not sort a whole collection at each page turn, highlight or session checkpoint.
 */
export function useRecordsWhileFocused<T extends AnyRecord>(
  collection: Collection<T>,
): readonly T[] {
  const subscribe = useIsFocused() ? collection.store.subscribe : subscribeToNothing;
  return useSyncExternalStore(subscribe, collection.getAll);
}
