import type { PersonalityEvidence, PersonalityType } from '@contracts/personality';

export const EMPTY_EVIDENCE: PersonalityEvidence = {
  nightPercent: 0,
  morningPercent: 0,
  wordsPerMinute: null,
  readingDayCount: 0,
  toneCounts: {},
  genreCounts: {},
};

const MODERATE_EVIDENCE: PersonalityEvidence = {
  nightPercent: 24,
  morningPercent: 12,
  wordsPerMinute: 250,
  readingDayCount: 13,
  toneCounts: { calm: 5, tense: 4, joyful: 3 },
  genreCounts: { literary: 2, mystery: 1, romance: 1 },
};

const CHANGES_BY_TYPE: Record<PersonalityType, Partial<PersonalityEvidence>> = {
  nightPhilosopher: { nightPercent: 73 },
  midnightSleuth: { nightPercent: 78, genreCounts: { mystery: 3, literary: 1 } },
  morningLark: { morningPercent: 66 },
  stormChaser: { genreCounts: { adventure: 3, horror: 1 }, toneCounts: { intense: 9, calm: 3 } },
  deepDiver: { genreCounts: { philosophy: 2, poetry: 1 }, toneCounts: { calm: 9, tense: 2 } },
  openHeart: { genreCounts: { romance: 3, comedy: 1 }, toneCounts: { joyful: 8, calm: 3 } },
  cartographer: { genreCounts: { history: 2, science: 2, literary: 1 } },
  islandHopper: {
    genreCounts: {
      poetry: 1,
      horror: 1,
      comedy: 1,
      history: 1,
      fantasy: 1,
      literary: 1,
      romance: 1,
    },
  },
  comet: { wordsPerMinute: 430 },
  lighthouseKeeper: { readingDayCount: 26 },
  seedling: { ...EMPTY_EVIDENCE, readingDayCount: 3, nightPercent: 20, wordsPerMinute: 235 },
};

/** A plausible reader of each type, as `[type, evidence]`. */
export const EVIDENCE_BY_TYPE = Object.entries(CHANGES_BY_TYPE).map(([type, changes]) => [
  type,
  { ...MODERATE_EVIDENCE, ...changes },
]);
