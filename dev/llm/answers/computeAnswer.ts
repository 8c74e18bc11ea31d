export type Answer = Record<string, unknown>;

/** A prompt states its JSON Schema, so a field name that only one task has identifies the task. */
const ANSWER_FUNCTIONS_BY_FIELD: Record<string, (data: string, instructions: string) => Answer> =
  {};

export function computeAnswer(instructions: string, data: string): Answer {
  for (const [fieldName, compute] of Object.entries(ANSWER_FUNCTIONS_BY_FIELD)) {
    if (instructions.includes(`"${fieldName}":`)) return compute(data, instructions);
  }
  return { summary: data };
}
