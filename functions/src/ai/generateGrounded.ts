import { z } from 'zod';

import { findUngroundedNames } from '../grounding/findUngroundedNames';
import { ApiError } from '../http/ApiError';
import type { RequestContext } from '../http/RequestContext';
import { fillTemplate } from '../llm/fillTemplate';
import { generateJson } from '../llm/generateJson';
import correctLength from '../prompts/correctLength.md';
import correctNames from '../prompts/correctNames.md';
import rules from '../prompts/rules.md';

/** The fields that prompts/rules.md asks of every answer. */
export const groundedOutputSchema = z.object({
  language: z.string().max(35),
  declaredNames: z.array(z.string()),
});

export interface Finding {
  /** For the log. */
  kind: string;
  /** Added to the instructions of the second attempt. */
  correction: string;
}

interface GroundedTask<Output> {
  instructions: string[];
  data: string;
  schema: z.ZodType<Output>;
  /** All prose of `output` that is stored or shown. */
  getProse(output: NoInfer<Output>): string;
  /** Names in `output` that are stored or shown beside the prose. */
  getListedNames?(output: Output): string[];
  isTooLong(output: Output): boolean;
  reviewFurther?(output: Output): Promise<Finding[]>;
}

async function reviewOutput<Output extends z.infer<typeof groundedOutputSchema>>(
  task: GroundedTask<Output>,
  output: Output,
): Promise<Finding[]> {
  const findings = (await task.reviewFurther?.(output)) ?? [];
  if (task.isTooLong(output)) findings.push({ kind: 'too long', correction: correctLength });

  const ungroundedNames = await findUngroundedNames({
    language: output.language,
    inputText: task.data,
    summary: task.getProse(output),
    declaredNames: [...output.declaredNames, ...(task.getListedNames?.(output) ?? [])],
  });
  if (ungroundedNames.length > 0) {
    const correction = fillTemplate(correctNames, { names: ungroundedNames.join(', ') });
    findings.push({ kind: 'ungrounded', correction });
  }
  return findings;
}

/** Generates an answer about a book. A finding gets one corrected attempt; a second is a failure. */
export async function generateGrounded<Output extends z.infer<typeof groundedOutputSchema>>(
  task: GroundedTask<Output>,
  context: RequestContext,
): Promise<{ output: Output; model: string }> {
  async function runAttempt(corrections: string[]) {
    const instructions = [rules, ...task.instructions, ...corrections].join('\n');
    const prompt = { instructions, data: task.data };
    const result = await generateJson({ prompt, schema: task.schema }, context);
    return { result, findings: await reviewOutput(task, result.output) };
  }

  const firstAttempt = await runAttempt([]);
  if (firstAttempt.findings.length === 0) return firstAttempt.result;

  const secondAttempt = await runAttempt(firstAttempt.findings.map(({ correction }) => correction));
  if (secondAttempt.findings.length === 0) return secondAttempt.result;

  const kinds = secondAttempt.findings.map(({ kind }) => kind).join(' and ');
  throw new ApiError('generationFailed', `The corrected LLM output is ${kinds}.`);
}
