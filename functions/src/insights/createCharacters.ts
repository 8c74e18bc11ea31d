import { z } from 'zod';

import { characterRoleSchema, type Character } from '@contracts/insight';

import { normaliseText } from '../grounding/normaliseText';
import {
  createLenientEnumSchema,
  createLenientListSchema,
  markdownSchema,
  personNameSchema,
} from '../llm/lenientSchemas';
import { isRewordedName } from './aliasClaims';
import type { Appearances } from './appearances';

const aliasSchema = z.preprocess(
  (alias) => (typeof alias === 'string' ? { name: alias } : alias),
  z.object({ name: personNameSchema, evidence: z.string().nullish() }),
);

export const describedCharacterSchema = z.object({
  name: personNameSchema,
  role: createLenientEnumSchema(characterRoleSchema),
  description: markdownSchema.min(1),
  aliases: createLenientListSchema(aliasSchema).default([]),
});
export type DescribedCharacter = z.infer<typeof describedCharacterSchema>;

function compareProminence(first: Character, second: Character): number {
  return (
    Number(second.role === 'protagonist') - Number(first.role === 'protagonist') ||
    second.chapterIndexes.length - first.chapterIndexes.length
  );
}

/** The listed name that the model's `name` denotes, unless it could denote several. */
function findListedName(name: string, appearances: Appearances): string | undefined {
  if (appearances.has(name)) return name;
  const forms = [...appearances.keys()].filter((listedName) => isRewordedName(name, listedName));
  const sameSpelling = forms.find((form) => normaliseText(form) === normaliseText(name));
  return sameSpelling ?? (forms.length === 1 ? forms[0] : undefined);
}

/**
 * Joins the model's descriptions with the chapter data. A name that no chapter lists is dropped,
 * and a name that two descriptions claim belongs to the first.
 */
export function createCharacters(
  describedCharacters: DescribedCharacter[],
  appearances: Appearances,
): Character[] {
  const unclaimedNames = new Set(appearances.keys());
  const characters: Character[] = [];

  for (const { name, aliases, role, description } of describedCharacters) {
    const listedNames = [name, ...aliases.map((alias) => alias.name)].flatMap(
      (describedName) => findListedName(describedName, appearances) ?? [],
    );
    const [mainName] = listedNames;
    if (!mainName || !unclaimedNames.has(mainName)) continue;
    const claimedNames = listedNames.filter((listedName) => unclaimedNames.delete(listedName));
    const chapterIndexes = [
      ...new Set(claimedNames.flatMap((claimedName) => appearances.get(claimedName) ?? [])),
    ].sort((first, second) => first - second);

    characters.push({
      name: mainName,
      aliases: claimedNames.slice(1),
      role,
      description,
      firstChapter: Math.min(...chapterIndexes),
      chapterIndexes,
    });
  }
  return characters.sort(compareProminence);
}
