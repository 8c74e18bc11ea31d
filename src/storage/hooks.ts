import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { Chapter } from '@contracts/chapter';
import type { AnyRecord } from '@contracts/collections';
import type { ReaderPrefs, User } from '@contracts/user';

import { useAccount } from './AccountContext';
import { hasBookFile } from './bookFiles';
import { countFinishedBooks } from './books';
import { joinChapters } from './chapters';
import type { Collection } from './collection';
import type { DeviceValue } from './deviceValues';
import { getPreferences, getUser } from './profile';

export function useRecord<T extends AnyRecord>(
  collection: Collection<T>,
  id: string | undefined,
): T | undefined {
  return useStore(collection.store, () => (id === undefined ? undefined : collection.get(id)));
}

export function useRecords<T extends AnyRecord>(collection: Collection<T>): readonly T[] {
  return useStore(collection.store, collection.getAll);
}

/** Undefined while the records load. A failed read goes to the nearest error boundary. */
export function useBookRecords<T extends AnyRecord>(
  collection: Collection<T>,
  bookId: string,
): readonly T[] | undefined {
  const [loadError, setLoadError] = useState<unknown>();
  useEffect(() => {
    collection.loadForBook(bookId).catch(setLoadError);
  }, [collection, bookId]);
  const records = useStore(collection.store, () => collection.getForBook(bookId));
  if (loadError) throw loadError;
  return records;
}

/** In reading order. Undefined while loading; empty for an unknown book. */
export function useChapters(bookId: string): Chapter[] | undefined {
  const { storage } = useAccount();
  const outlines = useBookRecords(storage.outlines, bookId);
  const states = useBookRecords(storage.chapterStates, bookId);
  return useMemo(() => outlines && states && joinChapters(outlines[0], states), [outlines, states]);
}

export function useUser(): User {
  const account = useAccount();
  return useStore(account.storage.users.store, () => getUser(account));
}

export function usePreferences(): ReaderPrefs {
  const account = useAccount();
  return useStore(account.storage.preferences.store, () => getPreferences(account));
}

export function useFinishedBookCount(): number {
  const { storage } = useAccount();
  const books = useRecords(storage.books);
  const completions = useRecords(storage.bookCompletions);
  return useMemo(() => countFinishedBooks(books, completions), [books, completions]);
}

export function useDeviceValue<T>(value: DeviceValue<T>): [T, (content: T) => Promise<boolean>] {
  const { deviceValues } = useAccount().storage;
  const content = useStore(deviceValues.store, () => deviceValues.get(value));
  const setContent = useCallback((next: T) => deviceValues.set(value, next), [deviceValues, value]);
  return [content, setContent];
}

export function useHasBookFile(bookId: string): boolean {
  const account = useAccount();
  return useStore(account.storage.deviceValues.store, () => hasBookFile(account, bookId));
}
