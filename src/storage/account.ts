import { createFunctionsClient, type FunctionsClient } from '@/services/functionsClient';
import type { AuthUser, Services } from '@/services/services';

import { createDefaultRecords, refreshTimezone } from './profile';
import { openStorage, type Storage } from './storage';

/** Everything that belongs to the signed-in user. Code outside React takes it as a parameter. */
export interface Account extends FunctionsClient {
  user: AuthUser;
  services: Services;
  storage: Storage;
}

/** Needs no network. Rejects when the key-value store cannot be read. */
export async function openAccount(services: Services, user: AuthUser): Promise<Account> {
  const storage = await openStorage(services, user.id);
  const account = { user, services, storage, ...createFunctionsClient(services, user.id) };
  createDefaultRecords(account);
  refreshTimezone(account);
  return account;
}
