import { z } from 'zod';

const modeSchema = z.enum([
  'normal',
  /** A valid answer in a Markdown code fence, as from a provider without `response_format`. */
  'fenced',
  /** A valid answer after the model's reasoning, which holds a draft. */
  'reasoning',
  'refusal',
  'contentFilter',
  'empty',
  'malformed',
  'truncated',
  /** Adds a sentence about `INSERTED_NAME`, which the input lacks. */
  'insertName',
  /** Repeats the answer's text until it exceeds every length limit. */
  'overlong',
  /** A content filter that rejects the prompt with HTTP 400. */
  'promptFilter',
  'http401',
  'http429',
  'http500',
]);
export type Mode = z.infer<typeof modeSchema>;

export const INSERTED_NAME = 'Quillfeather';

export const ruleSchema = z.object({
  /** The rule applies to prompts that contain this string. An empty string matches all. */
  match: z.string().default(''),
  mode: modeSchema.default('normal'),
  delayMs: z.number().nonnegative().default(0),
  /** Holds each response until the rule is removed. */
  isHeld: z.boolean().default(false),
  /** The number of requests that the rule applies to. Unlimited by default. */
  requestCount: z.number().int().positive().optional(),
  retryAfterSeconds: z.number().nonnegative().optional(),
  /** Replaces fields of the computed answer. */
  overrides: z.record(z.string(), z.unknown()).default({}),
});
export type Rule = z.output<typeof ruleSchema>;
export type RuleInput = z.input<typeof ruleSchema>;
