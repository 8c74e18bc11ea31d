import { defineSecret, defineString, select } from 'firebase-functions/params';

import type { Provider } from './chatCompletions';

const baseUrl = defineString('LLM_BASE_URL', {
  description: 'The URL that precedes /chat/completions.',
});
const model = defineString('LLM_MODEL');
const tokenLimitField = defineString('LLM_TOKEN_LIMIT_FIELD', {
  description: 'The request field by which the provider limits output tokens.',
  default: 'max_completion_tokens',
  input: select(['max_completion_tokens', 'max_tokens']),
});
const apiKey = defineSecret('LLM_API_KEY');

/** Options of a function that calls the LLM. The memory holds the spelling dictionaries. */
export const llmFunctionOptions = { secrets: [apiKey], memory: '512MiB' as const };

export function getProvider(): Provider {
  return {
    baseUrl: baseUrl.value(),
    model: model.value(),
    tokenLimitField: tokenLimitField.value(),
    apiKey: apiKey.value(),
  };
}
