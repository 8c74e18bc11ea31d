import { z } from 'zod';

import { characterRoleSchema, type Character } from '@contracts/insight';

import type { Appearances } from './appearances';

export const describedCharacterSchema = z.object({
  name: z.string().trim(),
  role: characterRoleSchema,
  description: z.string().trim().min(1),
  aliases: z.array(z.object({ name: z.string().trim(), evidence: z.string().nullish() })),
});
export type DescribedCharacter = z.infer<typeof describedCharacterSchema>;

function compareProminence(first: Character, second: Character): number {
  return (
    Number(second.role === 'protagonist') - Number(first.role === 'protagonist') ||
    second.chapterIndexes.length - first.chapterIndexes.length
  );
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
    if (!unclaimedNames.has(name)) continue;
    const claimedNames = [name, ...aliases.map((alias) => alias.name)].filter((claimedName) =>
      unclaimedNames.delete(claimedName),
    );
    const chapterIndexes = [
      ...new Set(claimedNames.flatMap((claimedName) => appearances.get(claimedName) ?? [])),
    ].sort((first, second) => first - second);

    characters.push({
      name,
      aliases: claimedNames.slice(1),
      role,
      description,
      firstChapter: Math.min(...chapterIndexes),
      chapterIndexes,
    });
  }
  return characters.sort(compareProminence);
}
