import { z } from 'zod';

import { findUngroundedNames } from '../grounding/findUngroundedNames';
import { ApiError } from '../http/ApiError';
import type { RequestContext } from '../http/RequestContext';
import { MalformedOutputError } from '../llm/chatCompletions';
import { fillTemplate } from '../llm/fillTemplate';
import { generateJson } from '../llm/generateJson';
import { createLenientListSchema } from '../llm/lenientSchemas';
import correctFormat from '../prompts/correctFormat.md';
import correctLength from '../prompts/correctLength.md';
import correctNames from '../prompts/correctNames.md';
import rules from '../prompts/rules.md';

/** The fields that prompts/rules.md asks of every answer. */
export const groundedOutputSchema = z.object({
  // A name such as "English" would select no dictionary, and so weaken the grounding check.
  language: z
    .string()
    .max(35)
    .regex(/^[A-Za-z]{2,3}(?:[-_][\w-]+)?$/),
  declaredNames: createLenientListSchema(z.string()),
});

type GroundedOutput = z.infer<typeof groundedOutputSchema>;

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
  /** A check of the task's own. `safeOutput` is `output` without what `finding` objects to. */
  reviewFurther?(output: Output): Promise<{ finding: Finding; safeOutput: NoInfer<Output> } | null>;
}

async function reviewOutput<Output extends GroundedOutput>(
  task: GroundedTask<Output>,
  output: Output,
): Promise<Finding[]> {
  const findings: Finding[] = [];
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

/** `result` is present if it is safe to store, even when `findings` calls for a better one. */
async function runAttempt<Output extends GroundedOutput>(
  task: GroundedTask<Output>,
  corrections: string[],
  context: RequestContext,
): Promise<{ result?: { output: Output; model: string }; findings: Finding[] }> {
  const instructions = [rules, ...task.instructions, ...corrections].join('\n');
  const prompt = { instructions, data: task.data };
  try {
    const { output, model } = await generateJson({ prompt, schema: task.schema }, context);
    const findings = await reviewOutput(task, output);
    const furtherReview = await task.reviewFurther?.(output);
    const result = { output: furtherReview?.safeOutput ?? output, model };
    return {
      result: findings.length === 0 ? result : undefined,
      findings: furtherReview ? [...findings, furtherReview.finding] : findings,
    };
  } catch (error) {
    if (!(error instanceof MalformedOutputError)) throw error;
    const correction = fillTemplate(correctFormat, { paths: error.paths.join(', ') });
    return { findings: [{ kind: 'malformed', correction }] };
  }
}

/** Generates an answer about a book. A finding gets one corrected attempt. */
export async function generateGrounded<Output extends GroundedOutput>(
  task: GroundedTask<Output>,
  context: RequestContext,
): Promise<{ output: Output; model: string }> {
  const firstAttempt = await runAttempt(task, [], context);
  if (firstAttempt.result && firstAttempt.findings.length === 0) return firstAttempt.result;

  const corrections = firstAttempt.findings.map(({ correction }) => correction);
  const secondAttempt = await runAttempt(task, corrections, context);
  if (secondAttempt.result) return secondAttempt.result;

  const kinds = secondAttempt.findings.map(({ kind }) => kind).join(' and ');
  throw new ApiError('generationFailed', `The corrected LLM output is ${kinds}.`);
}
