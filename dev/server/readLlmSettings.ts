import type { LlmSettings } from '../emulators/prepareProject';

/** Returns undefined when `environment` selects no provider, which means the fake LLM server. */
export function readLlmSettings(
  environment: Record<string, string | undefined>,
): LlmSettings | undefined {
  const { LLM_BASE_URL: baseUrl, LLM_MODEL: model, LLM_API_KEY: apiKey } = environment;
  if (baseUrl && model && apiKey) {
    return { baseUrl, model, apiKey, tokenLimitField: environment.LLM_TOKEN_LIMIT_FIELD };
  }
  if (baseUrl || model) {
    throw new Error('Set all of LLM_BASE_URL, LLM_MODEL and LLM_API_KEY, or none of them.');
  }
  return undefined;
}
