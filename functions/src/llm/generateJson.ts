import type { z } from 'zod';

import type { RequestContext } from '../http/RequestContext';
import { requestJson, type Prompt } from './chatCompletions';
import { countLlmCall } from './dailyCap';
import { getProvider } from './parameters';

/** Calls the configured LLM within the user's daily cap and the request's deadline. */
export async function generateJson<Output>(
  { prompt, schema }: { prompt: Prompt; schema: z.ZodType<Output> },
  context: RequestContext,
): Promise<{ output: Output; model: string }> {
  await countLlmCall(context);
  return requestJson(getProvider(), { prompt, schema, deadline: context.deadline });
}
