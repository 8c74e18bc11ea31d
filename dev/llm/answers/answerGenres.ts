import type { Genre } from '@contracts/personality';

import { getElementTexts } from './parseData';

const GENRE_PATTERNS: [Genre, RegExp][] = [
  ['mystery', /murder|myster|secret|hound|drowned|case of/i],
  ['adventure', /adventure|journey|voyage|island|way round/i],
  ['romance', /love|heart|pride|wedding/i],
  ['philosophy', /meditation|republic|ethic|essay/i],
  ['history', /history|empire|\bwar\b/i],
  ['science', /algebra|physics|species|science/i],
  ['poetry', /poem|verse|sonnet/i],
];

/** Guesses each title's genre from keywords. */
export function answerGenres(data: string) {
  const genres = getElementTexts(data, 'title').map(
    (title) => GENRE_PATTERNS.find(([, pattern]) => pattern.test(title))?.[0] ?? 'literary',
  );
  return { genres };
}
