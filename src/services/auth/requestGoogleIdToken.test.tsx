import { createHash } from 'node:crypto';

import { openAuthSessionAsync } from 'expo-web-browser';

import { requestGoogleIdToken } from './requestGoogleIdToken';

jest.mock('expo-application', () => ({ applicationId: 'app.hitherto.reader' }));
jest.mock('expo-web-browser');
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: (array) => crypto.randomFillSync(array),
    digestStringAsync: async (_algorithm, text, { encoding }) =>
      crypto.createHash('sha256').update(text).digest(encoding),
  };
});

function stubBrowserRedirect(query = {}) {
  openAuthSessionAsync.mockImplementation(async (url, redirectUri) => {
    const state = new URL(url).searchParams.get('state');
    const search = new URLSearchParams({ state, code: 'code-1', ...query });
    return { type: 'success', url: `${redirectUri}?${search}` };
  });
}

function stubTokenResponse(body) {
  globalThis.fetch = jest.fn(async () => ({
    headers: new Headers({ 'Content-Type': 'application/json' }),
    json: async () => body,
  }));
}

const getAuthorisationQuery = () => new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams;

beforeEach(() => {
  stubBrowserRedirect();
  stubTokenResponse({ access_token: 'access-1', id_token: 'id-token-1' });
});

test('returns the ID token that the code is exchanged for', async () => {
  expect(await requestGoogleIdToken('client-1')).toBe('id-token-1');
});

test("redirects to the application's own scheme", async () => {
  await requestGoogleIdToken('client-1');

  expect(getAuthorisationQuery().get('redirect_uri')).toBe('app.hitherto.reader:/oauthredirect');
});

test('sends the verifier of its PKCE challenge with the code', async () => {
  await requestGoogleIdToken('client-1');

  const verifier = new URLSearchParams(fetch.mock.lastCall[1].body).get('code_verifier');
  expect(getAuthorisationQuery().get('code_challenge')).toBe(
    createHash('sha256').update(verifier).digest('base64url'),
  );
});

test('rejects when the browser is closed', async () => {
  openAuthSessionAsync.mockResolvedValue({ type: 'cancel' });

  await expect(requestGoogleIdToken('client-1')).rejects.toThrow('"cancel"');
});

test('rejects a redirect whose state belongs to another request', async () => {
  stubBrowserRedirect({ state: 'another' });

  await expect(requestGoogleIdToken('client-1')).rejects.toThrow('"error"');
});

test('rejects when the code exchange fails', async () => {
  stubTokenResponse({ error: 'invalid_grant' });

  await expect(requestGoogleIdToken('client-1')).rejects.toMatchObject({ code: 'invalid_grant' });
});
