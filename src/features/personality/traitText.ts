import {
  HABIT_WINDOW_DAY_COUNT,
  type Genre,
  type Personality,
  type PersonalityEvidence,
  type Trait,
} from '@contracts/personality';
import {
  rankTraits,
  sumCounts,
  TASTE_SOURCES,
  type TasteTrait,
} from '@contracts/personalityTraits';

import { formatCount } from '@/components/format';

const SHOWN_TRAIT_COUNT = 4;

export const TRAIT_LABELS: Record<Trait, string> = {
  nightOwl: 'Night owl',
  earlyBird: 'Early bird',
  thrillSeeking: 'Thrill-seeking',
  reflective: 'Reflective',
  warmHearted: 'Warm-hearted',
  curious: 'Curious',
  wideRanging: 'Wide-ranging',
  swift: 'Swift',
  steady: 'Steady',
};

const GENRE_LABELS: Partial<Record<Genre, string>> = {
  children: 'children’s fiction',
  literary: 'literary fiction',
  practical: 'practical non-fiction',
  scienceFiction: 'science fiction',
};

/** The strongest traits that the reader has at all, strongest first. */
export function listShownTraits({ traits }: Pick<Personality, 'traits'>): Trait[] {
  return rankTraits(traits)
    .filter((trait) => traits[trait] > 0)
    .slice(0, SHOWN_TRAIT_COUNT);
}

/** "calm", "calm or tense", "calm, tense or joyful". */
function joinAlternatives(words: string[]): string {
  return words.join(', ').replace(/, ([^,]+)$/, ' or $1');
}

function explainTaste(trait: TasteTrait, { genreCounts, toneCounts }: PersonalityEvidence): string {
  const sources = TASTE_SOURCES[trait];
  const genres = sources.genres.filter((genre) => genreCounts[genre]);
  const tones = sources.tones.filter((tone) => toneCounts[tone]);
  const sentences: string[] = [];
  if (genres.length > 0) {
    const genreText = joinAlternatives(genres.map((genre) => GENRE_LABELS[genre] ?? genre));
    const bookCount = formatCount(sumCounts(genreCounts), 'recent book');
    sentences.push(`${sumCounts(genreCounts, genres)} of ${bookCount} looked like ${genreText}.`);
  }
  if (tones.length > 0) {
    const chapterCount = formatCount(sumCounts(toneCounts), 'summarised chapter');
    const toneText = joinAlternatives(tones);
    sentences.push(`${sumCounts(toneCounts, tones)} of ${chapterCount} felt ${toneText}.`);
  }
  return sentences.join(' ');
}

/** States the figures that the score of `trait` was computed from. */
export function explainTrait(trait: Trait, evidence: PersonalityEvidence): string {
  switch (trait) {
    case 'nightOwl':
      return `${Math.round(evidence.nightPercent)}% of your reading began between 9pm and 5am.`;
    case 'earlyBird':
      return `${Math.round(evidence.morningPercent)}% of your reading began between 5am and 10am.`;
    case 'wideRanging':
      return `Your recent books span ${formatCount(Object.keys(evidence.genreCounts).length, 'genre')}.`;
    case 'swift':
      return `You read about ${evidence.wordsPerMinute} words a minute.`;
    case 'steady':
      return `You read on ${evidence.readingDayCount} of the last ${HABIT_WINDOW_DAY_COUNT} days.`;
    default:
      return explainTaste(trait, evidence);
  }
}
