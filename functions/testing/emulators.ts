import { getAuth } from 'firebase-admin/auth';

import { createFakeLlmClient } from '@dev/llm/fakeLlmClient';

import { adminApp, getUserReference } from '../src/firestore/database';

export const functionsBaseUrl = process.env.FUNCTIONS_BASE_URL;
export const fakeLlm = createFakeLlmClient(String(process.env.FAKE_LLM_ORIGIN));

async function postJson(url: string, body: unknown, headers = {}) {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  return { status: response.status, body: await response.json() };
}

/** Sends `request` without client-side validation. Resolves with `{ status, body }`. */
export function postToFunction(name: string, request: unknown, idToken?: string) {
  const headers = idToken ? { Authorization: `Bearer ${idToken}` } : {};
  return postJson(`${functionsBaseUrl}/${name}`, request, headers);
}

/** A new account on the Auth emulator. One for each test keeps tests independent. */
export async function createTestUser() {
  const authBaseUrl = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com`;
  const { body } = await postJson(`${authBaseUrl}/v1/accounts:signUp?key=unused`, {
    returnSecureToken: true,
  });
  const { localId: id, idToken } = body;

  return {
    id,
    idToken,
    post: (name: string, request: unknown) => postToFunction(name, request, idToken),
    deleteAccount: () => getAuth(adminApp).deleteUser(id),
    /** The data of every document in `users/{id}/{collection}`. */
    async getDocuments(collection: string) {
      const { docs } = await getUserReference(id).collection(collection).get();
      return docs.map((document) => document.data());
    },
  };
}
