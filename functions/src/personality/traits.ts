import {
  HABIT_WINDOW_DAY_COUNT,
  type PersonalityEvidence,
  type Trait,
} from '@contracts/personality';
import { sumCounts, TASTE_SOURCES, type TasteTrait } from '@contracts/personalityTraits';

/** Added to each total, so that one book or a few chapters cannot give an extreme share. */
const PRIOR_BOOK_COUNT = 1;
const PRIOR_CHAPTER_COUNT = 3;

/** Maps `value` linearly from `min`..`max` to 0..100, clamped. */
function computeScore(value: number, min: number, max: number): number {
  return Math.round(100 * Math.min(1, Math.max(0, (value - min) / (max - min))));
}

function computeTasteScore(
  trait: TasteTrait,
  { genreCounts, toneCounts }: PersonalityEvidence,
): number {
  const { genres, tones } = TASTE_SOURCES[trait];
  const genreShare = sumCounts(genreCounts, genres) / (sumCounts(genreCounts) + PRIOR_BOOK_COUNT);
  const toneShare = sumCounts(toneCounts, tones) / (sumCounts(toneCounts) + PRIOR_CHAPTER_COUNT);
  const hasTones = tones.length > 0 && sumCounts(toneCounts) > 0;
  return computeScore(hasTones ? (genreShare + toneShare) / 2 : genreShare, 0, 0.75);
}

export function computeTraits(evidence: PersonalityEvidence): Record<Trait, number> {
  return {
    nightOwl: computeScore(evidence.nightPercent, 0, 85),
    earlyBird: computeScore(evidence.morningPercent, 0, 75),
    thrillSeeking: computeTasteScore('thrillSeeking', evidence),
    reflective: computeTasteScore('reflective', evidence),
    warmHearted: computeTasteScore('warmHearted', evidence),
    curious: computeTasteScore('curious', evidence),
    wideRanging: computeScore(Object.keys(evidence.genreCounts).length, 1, 8),
    swift: computeScore(evidence.wordsPerMinute ?? 0, 200, 450),
    steady: computeScore(evidence.readingDayCount, 0, HABIT_WINDOW_DAY_COUNT),
  };
}
