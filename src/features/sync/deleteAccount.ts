import { FunctionError } from '@/services/functionsClient';
import type { Account } from '@/storage/account';

import { eraseLocalAccount } from './localAccounts';

export function isAccountDeletedError(error: unknown): boolean {
  return error instanceof FunctionError && error.code === 'accountDeleted';
}

/**
 * Purges the server, then this device, then signs out. Nothing local is removed before the server
 * confirms, and every step can be repeated after a failure.
 */
export async function deleteAccount(account: Account): Promise<void> {
  const { user, services, storage } = account;
  await account.callFunction('deleteMyData', {}).catch((error: unknown) => {
    // An earlier request completed, and its response was lost.
    if (!isAccountDeletedError(error)) throw error;
  });
  await storage.writeQueue.close();
  await eraseLocalAccount(services, user.id);
  await services.auth.signOut();
}
