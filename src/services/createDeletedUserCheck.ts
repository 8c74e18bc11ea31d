import axios, { HttpStatusCode } from 'axios';

import type { FileService, Services } from './services';

const REQUEST_TIMEOUT_MS = 15_000;

interface DeletedUserCheckOptions extends Pick<FileService, 'computeHash'> {
  firestoreOrigin: string;
  projectId: string;
}

/**
 * Reads the marker that `deleteMyData` leaves, through Firestore's REST API. A deleted user has no
 * ID token, so no function can answer this.
 */
export function createDeletedUserCheck({
  firestoreOrigin,
  projectId,
  computeHash,
}: DeletedUserCheckOptions): Services['isUserDeleted'] {
  const collectionUrl = `${firestoreOrigin}/v1/projects/${projectId}/databases/(default)/documents/deletedUsers`;

  return async (userId) => {
    const userIdHash = await computeHash(new TextEncoder().encode(userId));
    const { data } = await axios.get<{ name?: string }>(`${collectionUrl}/${userIdHash}`, {
      timeout: REQUEST_TIMEOUT_MS,
      validateStatus: (status) =>
        status === HttpStatusCode.Ok || status === HttpStatusCode.NotFound,
    });
    return data.name?.endsWith(`/deletedUsers/${userIdHash}`) ?? false;
  };
}
