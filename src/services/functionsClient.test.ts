import { randomUUID } from 'node:crypto';

import axios, { AxiosError } from 'axios';

import { createFunctionsClient } from './functionsClient';

const bookId = randomUUID();
const SUMMARY = { chapterIndex: 1, body: 'Text.', tone: 'calm', intensity: 1, characterNames: [] };
const REQUEST = { bookId, uptoChapter: 1, chapterSummaries: [SUMMARY] };
const INSIGHT = {
  id: randomUUID(),
  bookId,
  uptoChapter: 1,
  chapterIndexes: [1],
  characters: [],
  vibes: [],
  createdAt: 1,
  updatedAt: 1,
  deleted: false,
};

let adapter;

beforeEach(() => {
  adapter = jest.fn().mockResolvedValue({ data: INSIGHT });
  axios.defaults.adapter = adapter;
});

function callInsights({
  request = REQUEST,
  isOnline = true,
  getIdToken = async (userId) => `token-of-${userId}`,
  signal = undefined,
} = {}) {
  const services = {
    auth: { getIdToken },
    network: { isOnline: () => isOnline },
    functionsBaseUrl: 'https://functions.test',
  };
  return createFunctionsClient(services, 'ada').callFunction('insights', request, { signal });
}

function createHttpError(data) {
  return new AxiosError('Request failed.', AxiosError.ERR_BAD_RESPONSE, undefined, undefined, {
    data,
  });
}

it('returns the validated response', async () => {
  expect(await callInsights()).toEqual(INSIGHT);
});

it("sends the user's ID token", async () => {
  await callInsights();

  expect(adapter.mock.calls[0][0].headers.Authorization).toBe('Bearer token-of-ada');
});

it('sends no field that the contract lacks', async () => {
  await callInsights({ request: { ...REQUEST, title: 'Secret title' } });

  expect(adapter.mock.calls[0][0].data).not.toContain('Secret title');
});

it.each([
  ['offline', 'the device is offline', { isOnline: false }],
  ['invalidRequest', 'the request is invalid', { request: { ...REQUEST, bookId: 'x' } }],
  ['cancelled', 'the signal is aborted', { signal: AbortSignal.abort() }],
  ['unauthenticated', 'the user signed out', { getIdToken: () => Promise.reject(new Error()) }],
  [
    'offline',
    'the token cannot be refreshed',
    {
      getIdToken: () =>
        Promise.reject(Object.assign(new Error(), { code: 'auth/network-request-failed' })),
    },
  ],
])('rejects with %s and sends nothing when %s', async (code, _, options) => {
  await expect(callInsights(options)).rejects.toMatchObject({ code });
  expect(adapter).not.toHaveBeenCalled();
});

it.each([
  ['timeout', new AxiosError('Timeout.', AxiosError.ETIMEDOUT)],
  ['offline', new AxiosError('Network error.', AxiosError.ERR_NETWORK)],
  ['dailyLimitReached', createHttpError({ error: { code: 'dailyLimitReached', message: '' } })],
  ['internal', createHttpError('<html>Bad gateway</html>')],
])('converts a failed request to %s', async (code, error) => {
  adapter.mockRejectedValue(error);

  await expect(callInsights()).rejects.toMatchObject({ code });
});

it('rejects a response that violates the contract', async () => {
  adapter.mockResolvedValue({ data: '<html>Sign in to this network</html>' });

  await expect(callInsights()).rejects.toMatchObject({ code: 'invalidResponse' });
});
