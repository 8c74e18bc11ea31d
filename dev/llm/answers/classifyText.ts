import type { Tone } from '../../../contracts/summary';
import { countMatches } from './sentences';

const PATTERNS_BY_LANGUAGE = {
  en: /\b(?:the|and|of|was|that)\b/g,
  es: /\b(?:el|los|que|y|una)\b/g,
  fr: /\b(?:le|les|et|une|dans)\b/g,
  de: /\b(?:der|die|und|nicht|ein)\b/g,
  ru: /\p{sc=Cyrillic}{4}/gu,
  ja: /\p{sc=Hiragana}/gu,
  zh: /\p{sc=Han}{4}/gu,
  he: /\p{sc=Hebrew}{4}/gu,
  ar: /\p{sc=Arabic}{4}/gu,
};
export type Language = keyof typeof PATTERNS_BY_LANGUAGE;

const createPrefixPattern = (prefixes: string) =>
  new RegExp(`\\b(?:${prefixes.replaceAll(' ', '|')})`, 'gi');

const PATTERNS_BY_TONE: Record<Tone, RegExp> = {
  calm: createPrefixPattern('quiet gentl calm peace'),
  joyful: createPrefixPattern('laugh delight joy happ[iy] danc smil merr cheer glad sang\\b'),
  melancholy: createPrefixPattern(
    'grie[fv] wept weep sorrow tears lonel mourn sad funeral forgot drown dead\\b lost\\b',
  ),
  tense: createPrefixPattern(
    'afraid fear suspic whisper secret anxi uneas warn locked threat wrong hid dark danger',
  ),
  adventurous: createPrefixPattern(
    'journey voyage climb sail explor boat path\\b map\\b cave rode\\b',
  ),
  dramatic: createPrefixPattern(
    'ang(?:er|r) accus quarrel confess betray refus proud pride lied lying stole thief',
  ),
  intense: createPrefixPattern(
    'blood scream kill fight storm seiz shout struck terror flood flame smoke',
  ),
};
const BASE_INTENSITY_BY_TONE: Record<Tone, number> = {
  calm: 1,
  joyful: 2,
  melancholy: 2,
  adventurous: 3,
  tense: 3,
  dramatic: 3,
  intense: 4,
};

/** The first key wins a tie. */
function findMostFrequent<Key extends string>(text: string, patterns: Record<Key, RegExp>): Key {
  const counts = (Object.keys(patterns) as Key[]).map((key) => ({
    key,
    matchCount: countMatches(text, patterns[key]),
  }));
  return counts.reduce((best, next) => (next.matchCount > best.matchCount ? next : best)).key;
}

export function detectLanguage(text: string): Language {
  return findMostFrequent(text, PATTERNS_BY_LANGUAGE);
}

export function detectMood(text: string): { tone: Tone; intensity: number } {
  const tone = isNarrative(text) ? findMostFrequent(text, PATTERNS_BY_TONE) : 'calm';
  const excitedCount = countMatches(text, /[!！]/g) + countMatches(text, PATTERNS_BY_TONE.intense);
  const isExcited = excitedCount / text.length > 1 / 700;
  return { tone, intensity: BASE_INTENSITY_BY_TONE[tone] + (isExcited ? 1 : 0) };
}

/** Compares third-person, past-tense words and quotations with first-person, present-tense words. */
export function isNarrative(text: string): boolean {
  const narrativeCount = countMatches(text, /\b(?:said|was|had|he|she|her|his|him)\b/gi);
  const reflectiveCount = countMatches(text, /\b(?:is|are|we|thou|thy|things?|ought|I)\b/gi);
  const quotationCount = countMatches(text, /[“"]/g);
  return narrativeCount + 2 * quotationCount >= reflectiveCount * 0.9;
}
