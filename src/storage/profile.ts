import type { ReaderPrefs, User } from '@contracts/user';

import type { Account } from './account';
import type { RecordFields } from './collection';

/** Every edit has a higher `updatedAt`, so a new device's defaults never replace one. */
const DEFAULT_VERSION = { updatedAt: 0, deleted: false };

export function createDefaultRecords({ user, services: { clock }, storage }: Account): void {
  const profile: User = {
    ...DEFAULT_VERSION,
    id: user.id,
    providerSub: user.providerSub,
    displayName: user.displayName,
    createdAt: clock.getTime(),
    dailyGoalMin: 10,
    timezone: clock.getTimezone(),
  };
  const preferences: ReaderPrefs = {
    ...DEFAULT_VERSION,
    id: user.id,
    userId: user.id,
    theme: 'sepia',
    font: 'literata',
    fontSize: 18,
    lineHeight: 1.6,
    showsReflectionQuestions: true,
    librarySort: 'recent',
  };
  if (!storage.users.get(user.id)) {
    storage.users.replica.setEntry({ record: profile, isUnsynced: true });
  }
  if (!storage.preferences.get(user.id)) {
    storage.preferences.replica.setEntry({ record: preferences, isUnsynced: true });
  }
}

function requireRecord<T>(record: T | undefined, collectionName: string): T {
  if (!record) throw new Error(`The ${collectionName} collection has no record for the user.`);
  return record;
}

export function getUser({ user, storage }: Account): User {
  return requireRecord(storage.users.get(user.id), 'users');
}

export function getPreferences({ user, storage }: Account): ReaderPrefs {
  return requireRecord(storage.preferences.get(user.id), 'preferences');
}

export function updateUser(
  { user, storage }: Account,
  changes: Partial<RecordFields<User>>,
): Promise<boolean> {
  return storage.users.update(user.id, changes);
}

export function updatePreferences(
  { user, storage }: Account,
  changes: Partial<RecordFields<ReaderPrefs>>,
): Promise<boolean> {
  return storage.preferences.update(user.id, changes);
}

export function refreshTimezone({ user, services, storage }: Account): void {
  void storage.users.updateDerived(user.id, { timezone: services.clock.getTimezone() });
}
