import { setTimeout as sleep } from 'node:timers/promises';

import { z } from 'zod';

import { ApiError } from '../http/ApiError';

export interface Provider {
  baseUrl: string;
  model: string;
  tokenLimitField: string;
  apiKey: string;
}

export interface Prompt {
  /** Sent as the system message. */
  instructions: string;
  /** Sent as the user message. Build it with `formatData`. */
  data: string;
}

/** Several times the longest expected output, because reasoning tokens count towards it. */
const MAX_OUTPUT_TOKEN_COUNT = 8_000;
const MAX_ATTEMPT_COUNT = 3;
const BASE_RETRY_DELAY_MS = 500;

/** Some providers report a filtered or overlong prompt as HTTP 400, with one of these codes. */
const REJECTED_PROMPT_CODE = /content_filter|content_policy_violation|context_length_exceeded/;

/** The model answered, but not with JSON that matches the schema. */
export class MalformedOutputError extends ApiError {
  /** The JSON paths of the mismatches. They hold schema keys only, never output. */
  readonly paths: string[];

  constructor(paths: string[]) {
    super('generationFailed', 'The LLM output is malformed.');
    this.paths = paths;
  }
}

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }).nullish(),
});
const completionSchema = z.object({
  model: z.string().optional(),
  choices: z.array(choiceSchema),
});

type Attempt =
  | { isSuccess: true; responseText: string }
  | {
      isSuccess: false;
      reason: string;
      isTransient: boolean;
      retryAfterMs?: number;
      responseText?: string;
    };

/** `Retry-After` holds either seconds or an HTTP date. */
function parseRetryAfter(header: string | null): number | undefined {
  if (!header) return undefined;
  const delayMs = /^[\d.]+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return Number.isNaN(delayMs) ? undefined : Math.max(delayMs, 0);
}

async function postPrompt(provider: Provider, prompt: Prompt, deadline: number): Promise<Attempt> {
  const remainingMs = deadline - Date.now();
  if (remainingMs <= 0) throw new ApiError('timeout', 'The deadline passed before an LLM call.');
  const signal = AbortSignal.timeout(remainingMs);
  try {
    const response = await fetch(`${provider.baseUrl.replace(/\/+$/, '')}/chat/completions`, {
      method: 'POST',
      signal,
      headers: { Authorization: `Bearer ${provider.apiKey}`, 'Content-Type': 'application/json' },
      body: JSON.stringify({
        model: provider.model,
        messages: [
          { role: 'system', content: prompt.instructions },
          { role: 'user', content: prompt.data },
        ],
        response_format: { type: 'json_object' },
        [provider.tokenLimitField]: MAX_OUTPUT_TOKEN_COUNT,
      }),
    });
    const responseText = await response.text();
    if (response.ok) return { isSuccess: true, responseText };
    return {
      isSuccess: false,
      responseText,
      reason: `HTTP ${response.status}`,
      isTransient: response.status === 429 || response.status >= 500,
      retryAfterMs: parseRetryAfter(response.headers.get('Retry-After')),
    };
  } catch {
    if (signal.aborted) throw new ApiError('timeout', 'The deadline passed during an LLM call.');
    return { isSuccess: false, reason: 'a network error', isTransient: true };
  }
}

async function postWithRetries(provider: Provider, prompt: Prompt, deadline: number) {
  for (let attemptCount = 1; ; attemptCount += 1) {
    const attempt = await postPrompt(provider, prompt, deadline);
    if (attempt.isSuccess) return attempt.responseText;
    if (REJECTED_PROMPT_CODE.test(attempt.responseText ?? '')) {
      throw new ApiError('generationFailed', 'The LLM refused.');
    }

    const delayMs = attempt.retryAfterMs ?? BASE_RETRY_DELAY_MS * attemptCount;
    const canRetry =
      attempt.isTransient && attemptCount < MAX_ATTEMPT_COUNT && Date.now() + delayMs < deadline;
    if (!canRetry) {
      throw new ApiError('providerUnavailable', `The LLM call failed with ${attempt.reason}.`);
    }
    await sleep(delayMs);
  }
}

function parseJson<Value>(text: string, schema: z.ZodType<Value>): Value {
  try {
    return schema.parse(JSON.parse(text));
  } catch (error) {
    // The parsers' own messages quote their input.
    const paths = error instanceof z.ZodError ? error.issues.map(({ path }) => path) : [[]];
    throw new MalformedOutputError(paths.map((path) => ['$', ...path].join('.')));
  }
}

function getContent(choice: z.infer<typeof choiceSchema> | undefined): string {
  if (choice?.message?.refusal || choice?.finish_reason?.startsWith('content_filter')) {
    throw new ApiError('generationFailed', 'The LLM refused.');
  }
  if (choice?.finish_reason === 'length') {
    throw new ApiError('generationFailed', 'The LLM output is truncated.');
  }
  const content = choice?.message?.content?.trim();
  if (!content) throw new ApiError('generationFailed', 'The LLM output is empty.');
  return content;
}

/** The object can follow a model's reasoning or a preamble, or be in a code fence. */
function extractJsonObject(content: string): string {
  const answer = content.replace(/^.*<\/think(?:ing)?>/s, '');
  return answer.slice(answer.indexOf('{'), answer.lastIndexOf('}') + 1);
}

/** One Chat Completions call whose output must be a JSON object that matches `schema`. */
export async function requestJson<Output>(
  provider: Provider,
  { prompt, schema, deadline }: { prompt: Prompt; schema: z.ZodType<Output>; deadline: number },
): Promise<{ output: Output; model: string }> {
  const jsonSchema = JSON.stringify(z.toJSONSchema(schema, { io: 'input' }));
  const instructions = `${prompt.instructions.trim()}\n\nReply with one JSON object that matches this JSON Schema, and nothing else:\n${jsonSchema}`;

  const responseText = await postWithRetries(provider, { ...prompt, instructions }, deadline);
  const { model = provider.model, choices } = parseJson(responseText, completionSchema);
  return { output: parseJson(extractJsonObject(getContent(choices[0])), schema), model };
}
