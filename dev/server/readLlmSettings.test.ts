import { readLlmSettings } from './readLlmSettings';

const PROVIDER = { LLM_BASE_URL: 'https://llm.test/v1', LLM_MODEL: 'model', LLM_API_KEY: 'key' };

test('selects the fake server when no provider is set', () => {
  expect(readLlmSettings({})).toBeUndefined();
});

test('selects the provider when all three variables are set', () => {
  expect(readLlmSettings(PROVIDER)).toEqual({
    baseUrl: 'https://llm.test/v1',
    model: 'model',
    apiKey: 'key',
  });
});

test('rejects an incomplete provider instead of using the fake server', () => {
  expect(() => readLlmSettings({ ...PROVIDER, LLM_API_KEY: '' })).toThrow('Set all of');
});
