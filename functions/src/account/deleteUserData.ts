import { getAuth } from 'firebase-admin/auth';

import { adminApp, database, getUserReference } from '../firestore/database';
import { markUserDeleted } from '../firestore/userTransaction';
import type { RequestContext } from '../http/RequestContext';

/** The Auth user goes last, so the same ID token can repeat a request that failed part-way. */
export async function deleteUserData(_request: unknown, { userId }: RequestContext) {
  await markUserDeleted(userId);
  await database.recursiveDelete(getUserReference(userId));
  // Unlike `deleteUser`, this succeeds when a concurrent request has already deleted the user.
  const { errors } = await getAuth(adminApp).deleteUsers([userId]);
  if (errors[0]) throw errors[0].error;
  return {};
}
