import { traitSchema, type Genre, type Trait } from './personality';
import type { Tone } from './summary';

/** The genres and chapter tones that raise each trait of taste. */
export const TASTE_SOURCES = {
  thrillSeeking: {
    genres: ['adventure', 'fantasy', 'horror', 'mystery', 'scienceFiction'],
    tones: ['adventurous', 'intense', 'tense'],
  },
  reflective: { genres: ['literary', 'philosophy', 'poetry'], tones: ['calm', 'melancholy'] },
  warmHearted: { genres: ['children', 'comedy', 'romance'], tones: ['dramatic', 'joyful'] },
  curious: { genres: ['biography', 'history', 'practical', 'science'], tones: [] },
} satisfies Partial<Record<Trait, { genres: Genre[]; tones: Tone[] }>>;
export type TasteTrait = keyof typeof TASTE_SOURCES;

/** The sum of `counts` over `keys`, or over all of its keys. */
export function sumCounts<Key extends string>(
  counts: Partial<Record<Key, number>>,
  keys = Object.keys(counts) as Key[],
): number {
  return keys.reduce((sum, key) => sum + (counts[key] ?? 0), 0);
}

export function countOccurrences<Key extends string>(keys: Key[]): Partial<Record<Key, number>> {
  const counts: Partial<Record<Key, number>> = {};
  for (const key of keys) counts[key] = (counts[key] ?? 0) + 1;
  return counts;
}

/** Strongest first. Equal scores keep the order of `traitSchema`. */
export function rankTraits(traits: Record<Trait, number>): Trait[] {
  return [...traitSchema.options].sort((first, second) => traits[second] - traits[first]);
}
