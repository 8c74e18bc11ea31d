import type { ComponentType } from 'react';

import type { PersonalityType } from '@contracts/personality';

import {
  CartographerArtwork,
  MorningLarkArtwork,
  OpenHeartArtwork,
  SeedlingArtwork,
} from './artwork/landArtwork';
import {
  CometArtwork,
  LighthouseKeeperArtwork,
  MidnightSleuthArtwork,
  NightPhilosopherArtwork,
} from './artwork/nightArtwork';
import { DeepDiverArtwork, IslandHopperArtwork, StormChaserArtwork } from './artwork/seaArtwork';

interface TypeAppearance {
  name: string;
  Artwork: ComponentType;
  /** The card's colour below the artwork. */
  background: string;
  accent: string;
}

export const PERSONALITY_TYPES: Record<PersonalityType, TypeAppearance> = {
  nightPhilosopher: {
    name: 'The Night Philosopher',
    Artwork: NightPhilosopherArtwork,
    background: '#1a1747',
    accent: '#c7d2fe',
  },
  midnightSleuth: {
    name: 'The Midnight Sleuth',
    Artwork: MidnightSleuthArtwork,
    background: '#0b1c28',
    accent: '#fcd34d',
  },
  morningLark: {
    name: 'The Morning Lark',
    Artwork: MorningLarkArtwork,
    background: '#42132d',
    accent: '#fdba74',
  },
  stormChaser: {
    name: 'The Storm Chaser',
    Artwork: StormChaserArtwork,
    background: '#161936',
    accent: '#fef08a',
  },
  deepDiver: {
    name: 'The Deep Diver',
    Artwork: DeepDiverArtwork,
    background: '#07283f',
    accent: '#a5f3fc',
  },
  openHeart: {
    name: 'The Open Heart',
    Artwork: OpenHeartArtwork,
    background: '#500f2a',
    accent: '#fda4af',
  },
  cartographer: {
    name: 'The Cartographer',
    Artwork: CartographerArtwork,
    background: '#33200b',
    accent: '#fcd34d',
  },
  islandHopper: {
    name: 'The Island Hopper',
    Artwork: IslandHopperArtwork,
    background: '#073b38',
    accent: '#5eead4',
  },
  comet: { name: 'The Comet', Artwork: CometArtwork, background: '#2a0d47', accent: '#f0abfc' },
  lighthouseKeeper: {
    name: 'The Lighthouse Keeper',
    Artwork: LighthouseKeeperArtwork,
    background: '#0c1e3e',
    accent: '#fde68a',
  },
  seedling: {
    name: 'The Seedling',
    Artwork: SeedlingArtwork,
    background: '#053126',
    accent: '#bef264',
  },
};
