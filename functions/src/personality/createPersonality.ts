import type {
  Personality,
  PersonalityEvidence,
  PersonalityType,
  Trait,
} from '@contracts/personality';
import { rankTraits } from '@contracts/personalityTraits';

import { computeTraits } from './traits';

/** Below this score no trait is distinct enough to describe the reader. */
const MIN_LEADING_SCORE = 30;

const TYPE_BY_LEADING_TRAIT: Record<Trait, PersonalityType> = {
  nightOwl: 'nightPhilosopher',
  earlyBird: 'morningLark',
  thrillSeeking: 'stormChaser',
  reflective: 'deepDiver',
  warmHearted: 'openHeart',
  curious: 'cartographer',
  wideRanging: 'islandHopper',
  swift: 'comet',
  steady: 'lighthouseKeeper',
};

const DESCRIPTIONS: Record<PersonalityType, string> = {
  nightPhilosopher:
    'You read once the world has gone quiet, and a book’s best ideas follow you to sleep.',
  midnightSleuth:
    'You like your suspense after dark. “One more chapter” is a promise you are happy to break.',
  morningLark:
    'You give a book the freshest part of your day, then carry its pages with you until evening.',
  stormChaser:
    'You head for the chapters where everything is at stake, and feel at home in the thick of it.',
  deepDiver: 'You choose books with hidden depths, and you surface with something worth keeping.',
  openHeart:
    'You read for the people, and you feel their muddles, joys and second chances as yours.',
  cartographer:
    'You read to see how the world fits together, and every book fills in a corner of the map.',
  islandHopper:
    'No single shelf can hold you. You land in a new genre, learn its ways and set sail again.',
  comet: 'Once a book has you, the pages fly. You take a story in one bright, unbroken sweep.',
  lighthouseKeeper:
    'You turn up for your books day after day, in any weather, and the chapters quietly add up.',
  seedling:
    'Your reading life is just putting down roots. Every chapter shows more of what will grow.',
};

function chooseType(traits: Record<Trait, number>): PersonalityType {
  const [leadingTrait] = rankTraits(traits);
  if (!leadingTrait || traits[leadingTrait] < MIN_LEADING_SCORE) return 'seedling';
  if (leadingTrait === 'nightOwl' && traits.thrillSeeking > traits.reflective) {
    return 'midnightSleuth';
  }
  return TYPE_BY_LEADING_TRAIT[leadingTrait];
}

export function createPersonality(
  userId: string,
  evidence: PersonalityEvidence,
  now: number,
): Personality {
  const traits = computeTraits(evidence);
  const type = chooseType(traits);
  return {
    id: userId,
    userId,
    type,
    description: DESCRIPTIONS[type],
    traits,
    evidence,
    createdAt: now,
    updatedAt: now,
    deleted: false,
  };
}
