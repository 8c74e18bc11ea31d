import { FirebaseAuthError, getAuth } from 'firebase-admin/auth';

import { adminApp, database, getUserReference } from '../firestore/database';
import { markUserDeleted } from '../firestore/userTransaction';
import type { RequestContext } from '../http/RequestContext';

/** The Auth user goes last, so the same ID token can repeat a request that failed part-way. */
export async function deleteUserData(_request: unknown, { userId }: RequestContext) {
  await markUserDeleted(userId);
  await database.recursiveDelete(getUserReference(userId));
  try {
    await getAuth(adminApp).deleteUser(userId);
  } catch (error) {
    // A concurrent request can delete the user first.
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
  }
  return {};
}
