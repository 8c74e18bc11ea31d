import { z } from 'zod';

import type { Account } from './account';
import type { DeviceValue } from './deviceValues';

/** A book's record syncs and its file does not, so each device lists the files that it holds. */
const BOOK_IDS_WITH_FILE: DeviceValue<string[]> = {
  name: 'bookIdsWithFile',
  schema: z.array(z.string()),
  defaultValue: [],
};

export function hasBookFile({ storage }: Account, bookId: string): boolean {
  return storage.deviceValues.get(BOOK_IDS_WITH_FILE).includes(bookId);
}

export function setHasBookFile(
  { storage: { deviceValues } }: Account,
  bookId: string,
  hasFile: boolean,
): Promise<boolean> {
  const otherIds = deviceValues.get(BOOK_IDS_WITH_FILE).filter((id) => id !== bookId);
  return deviceValues.set(BOOK_IDS_WITH_FILE, hasFile ? [...otherIds, bookId] : otherIds);
}
