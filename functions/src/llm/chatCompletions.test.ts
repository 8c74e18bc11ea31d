import { z } from 'zod';

import { createFakeLlmClient } from '@dev/llm/fakeLlmClient';
import { startFakeLlmServer } from '@dev/llm/fakeLlmServer';

import { requestJson } from './chatCompletions';

const TEXT = 'The ferry left at dawn.';
let server;
let fakeLlm;

beforeEach(async () => {
  server = await startFakeLlmServer({ port: 0 });
  fakeLlm = createFakeLlmClient(server.origin);
});

afterEach(() => server.close());

function requestSummary({ timeoutMs = 45_000, ...providerOverrides } = {}) {
  return requestJson(
    { ...server.settings, tokenLimitField: 'max_completion_tokens', ...providerOverrides },
    {
      prompt: { instructions: 'Summarise.', data: TEXT },
      schema: z.object({ summary: z.string() }),
      deadline: Date.now() + timeoutMs,
    },
  );
}

it('returns the validated output and the model that the provider reports', async () => {
  expect(await requestSummary({ model: 'an-alias' })).toEqual({
    output: { summary: TEXT },
    model: 'fake-extractive',
  });
});

it('states the schema in the prompt', async () => {
  await requestSummary();

  expect(await fakeLlm.getRequests('"properties":{"summary":{"type":"string"}}')).toHaveLength(1);
});

it("limits output tokens through the provider's field alone", async () => {
  await requestSummary({ tokenLimitField: 'max_tokens' });

  const [{ body }] = await fakeLlm.getRequests();
  expect(Object.keys(body).filter((key) => key.startsWith('max_'))).toEqual(['max_tokens']);
});

it('accepts output in a code fence', async () => {
  await fakeLlm.setRule({ mode: 'fenced' });

  expect((await requestSummary()).output).toEqual({ summary: TEXT });
});

it('accepts output after inline reasoning', async () => {
  await fakeLlm.setRule({ mode: 'reasoning' });

  expect((await requestSummary()).output).toEqual({ summary: TEXT });
});

it.each([
  [{ mode: 'promptFilter' }, 'The LLM refused.'],
  [{ mode: 'refusal' }, 'The LLM refused.'],
  [{ mode: 'contentFilter' }, 'The LLM refused.'],
  [{ mode: 'empty' }, 'The LLM output is empty.'],
  [{ mode: 'truncated' }, 'The LLM output is truncated.'],
  [{ mode: 'malformed' }, 'The LLM output is malformed.'],
  [{ overrides: { summary: 7 } }, 'The LLM output is malformed.'],
])('fails on %j without quoting the output', async (rule, message) => {
  await fakeLlm.setRule(rule);

  await expect(requestSummary()).rejects.toMatchObject({ code: 'generationFailed', message });
});

it.each(['http429', 'http500'])('retries after %s', async (mode) => {
  await fakeLlm.setRule({ mode, requestCount: 2, retryAfterSeconds: 0 });

  expect((await requestSummary()).output).toEqual({ summary: TEXT });
});

it.each([
  ['after 3 attempts', { mode: 'http500', retryAfterSeconds: 0 }, 3],
  ['at once when Retry-After exceeds the deadline', { mode: 'http429', retryAfterSeconds: 60 }, 1],
  ['at once when the API key is rejected', { mode: 'http401' }, 1],
])('fails %s', async (_, rule, expectedRequestCount) => {
  await fakeLlm.setRule(rule);

  await expect(requestSummary()).rejects.toMatchObject({ code: 'providerUnavailable' });
  expect(await fakeLlm.getRequests()).toHaveLength(expectedRequestCount);
});

it('reports an unreachable provider', async () => {
  const closedServer = await startFakeLlmServer({ port: 0 });
  await closedServer.close();

  await expect(requestSummary(closedServer.settings)).rejects.toMatchObject({
    code: 'providerUnavailable',
  });
});

it('aborts a call at the deadline', async () => {
  await fakeLlm.setRule({ isHeld: true });

  await expect(requestSummary({ timeoutMs: 50 })).rejects.toMatchObject({ code: 'timeout' });
});

it('makes no call after the deadline', async () => {
  await expect(requestSummary({ timeoutMs: 0 })).rejects.toMatchObject({ code: 'timeout' });
  expect(await fakeLlm.getRequests()).toEqual([]);
});
