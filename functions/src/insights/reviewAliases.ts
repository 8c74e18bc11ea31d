import { z } from 'zod';

import type { Finding } from '../ai/generateGrounded';
import type { RequestContext } from '../http/RequestContext';
import { fillTemplate } from '../llm/fillTemplate';
import { formatData } from '../llm/formatData';
import { generateJson } from '../llm/generateJson';
import correctAliases from '../prompts/correctAliases.md';
import identityInstructions from '../prompts/identity.md';
import type { AliasClaim } from './aliasClaims';

const verdictsSchema = z.object({ isSamePerson: z.array(z.boolean()) });

/** With the names masked, the model must judge by the sentence and not by its memory of the book. */
async function findConfirmedStatements(statements: string[], context: RequestContext) {
  if (statements.length === 0) return [];
  const data = statements.map((statement) => formatData('statement', statement)).join('\n');
  const { output } = await generateJson(
    { prompt: { instructions: identityInstructions, data }, schema: verdictsSchema },
    context,
  );
  return statements.filter((_, position) => output.isSamePerson[position]);
}

export async function reviewAliases(
  claims: AliasClaim[],
  context: RequestContext,
): Promise<Finding[]> {
  const statements = claims.flatMap(({ maskedEvidence }) => maskedEvidence ?? []);
  const confirmedStatements = await findConfirmedStatements(statements, context);
  const unsupportedNames = claims
    .filter(
      ({ maskedEvidence }) => !maskedEvidence || !confirmedStatements.includes(maskedEvidence),
    )
    .map(({ aliasName }) => aliasName);
  if (unsupportedNames.length === 0) return [];

  const correction = fillTemplate(correctAliases, { names: JSON.stringify(unsupportedNames) });
  return [{ kind: 'unsupported in its aliases', correction }];
}
