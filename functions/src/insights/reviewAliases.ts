import { z } from 'zod';

import type { RequestContext } from '../http/RequestContext';
import { fillTemplate } from '../llm/fillTemplate';
import { formatData } from '../llm/formatData';
import { generateJson } from '../llm/generateJson';
import correctAliases from '../prompts/correctAliases.md';
import identityInstructions from '../prompts/identity.md';
import { findAliasClaims } from './aliasClaims';
import type { DescribedCharacter } from './createCharacters';

const verdictsSchema = z.object({ isSamePerson: z.array(z.boolean()) });

/** With the names masked, the model must judge by the sentence and not by its memory of the book. */
async function findConfirmedStatements(statements: string[], context: RequestContext) {
  if (statements.length === 0) return [];
  const data = statements.map((statement) => formatData('statement', statement)).join('\n');
  const { output } = await generateJson(
    { prompt: { instructions: identityInstructions, data }, schema: verdictsSchema },
    context,
  );
  return statements.filter((_, index) => output.isSamePerson[index]);
}

/** The description is removed too, because it can state the identity that the alias claimed. */
function removeAliases(character: DescribedCharacter, aliasNames: string[]): DescribedCharacter {
  const aliases = character.aliases.filter(({ name }) => !aliasNames.includes(name));
  return aliases.length === character.aliases.length
    ? character
    : { ...character, aliases, description: '' };
}

/** Resolves with null when `summaryBodies` support every alias in `output`. */
export async function reviewAliases<Output extends { characters: DescribedCharacter[] }>(
  output: Output,
  summaryBodies: string[],
  context: RequestContext,
) {
  const claims = findAliasClaims(output.characters, summaryBodies);
  const statements = claims.flatMap(({ maskedEvidence }) => maskedEvidence ?? []);
  const confirmedStatements = await findConfirmedStatements(statements, context);
  const unsupportedNames = claims
    .filter(
      ({ maskedEvidence }) => !maskedEvidence || !confirmedStatements.includes(maskedEvidence),
    )
    .map(({ aliasName }) => aliasName);
  if (unsupportedNames.length === 0) return null;

  const correction = fillTemplate(correctAliases, { names: JSON.stringify(unsupportedNames) });
  const characters = output.characters.map((character) =>
    removeAliases(character, unsupportedNames),
  );
  return {
    finding: { kind: 'unsupported in its aliases', correction },
    safeOutput: { ...output, characters },
  };
}
