import { millisecondsInDay } from 'date-fns/constants';
import { z } from 'zod';

import { timestampSchema } from '@contracts/syncedRecord';

import type { Account } from '@/storage/account';
import type { DeviceValue } from '@/storage/deviceValues';

const MIN_ABSENCE_DAY_COUNT = 3;

export interface Absence {
  /** The `updatedAt` of the position at which the reader left, which identifies the absence. */
  startedAt: number;
  dayCount: number;
}

function getOfferedAbsenceValue(bookId: string): DeviceValue<number | null> {
  return {
    name: 'offeredAbsence',
    bookId,
    schema: z.nullable(timestampSchema),
    defaultValue: null,
  };
}

/** The reader's absence from the book, if it is long enough and no recap was offered for it. */
export function findUnofferedAbsence(
  { storage, services }: Account,
  bookId: string,
): Absence | null {
  const startedAt = storage.positions.get(bookId)?.updatedAt;
  if (startedAt === undefined) return null;
  if (startedAt === storage.deviceValues.get(getOfferedAbsenceValue(bookId))) return null;

  const dayCount = Math.floor((services.clock.getTime() - startedAt) / millisecondsInDay);
  return dayCount >= MIN_ABSENCE_DAY_COUNT ? { startedAt, dayCount } : null;
}

export function markAbsenceOffered({ storage }: Account, bookId: string, absence: Absence): void {
  void storage.deviceValues.set(getOfferedAbsenceValue(bookId), absence.startedAt);
}
