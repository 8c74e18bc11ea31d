import { findCharacterNames } from './findCharacterNames';
import { countMatches, measureText, shortenText, splitSentences, type Sentence } from './sentences';

const CONTENT_WORD = /\p{Ll}{5,}|\p{Lo}{2}/gu;
const COMPLETE_SENTENCE = /^[^\p{Ll}].*[.!?。！？]["”’»」』]?$/su;
/** Openings that refer to the previous sentence, which an extract may omit. */
const DEPENDENT_OPENING =
  /^(?:And|But|For|He|Her|His|It|Nor|Or|She|So|Such|That|The other|Their|Then|These|They|This|Yet)\b/;
/** The opening usually sets the scene. It follows a heading, which scores too low to be chosen. */
const OPENING_SENTENCE_COUNT = 2;
const OPENING_BONUS = 1.2;
/** Excludes headings and fragments, and speech wherever there is enough narration. */
const MAX_SCORE_DEFICIT = 3.4;
const IDEAL_SENTENCE_LENGTH = 130;
const MAX_SENTENCE_LENGTH = 260;

function createScorer(text: string): (sentence: Sentence) => number {
  const names = findCharacterNames(text).map((name) => name.split(' '));
  const countsByWord = new Map<string, number>();
  for (const word of text.match(CONTENT_WORD) ?? []) {
    countsByWord.set(word, (countsByWord.get(word) ?? 0) + 1);
  }

  return ({ text: sentence, isSpeech }) => {
    const words = sentence.match(CONTENT_WORD) ?? [];
    const recurringCount = words.filter((word) => (countsByWord.get(word) ?? 0) > 1).length;
    const nameCount = names.filter((name) => name.some((word) => sentence.includes(word))).length;
    return (
      recurringCount / (words.length + 2) +
      Math.min(nameCount, 2) * 0.6 -
      Math.abs(measureText(sentence) - IDEAL_SENTENCE_LENGTH) / 90 -
      (isSpeech ? 3 : 0) -
      (DEPENDENT_OPENING.test(sentence) ? 0.9 : 0) -
      (COMPLETE_SENTENCE.test(sentence) ? 0 : 4) -
      countMatches(sentence, /[()[\]]/g) / 2
    );
  };
}

interface ExtractOptions {
  sentenceCount: number;
  maxLength: number;
  /** Each variant prefers other sentences, as a regeneration would. */
  variantIndex?: number;
}

/** The best sentence from each of `sentenceCount` consecutive parts of `text`, in order. */
export function extractSentences(
  text: string,
  { sentenceCount, maxLength, variantIndex = 0 }: ExtractOptions,
): string[] {
  const scoreSentence = createScorer(text);
  const sentences = splitSentences(text).map((sentence, sentenceIndex) => ({
    text: shortenText(sentence.text, Math.min(maxLength, MAX_SENTENCE_LENGTH)),
    sentenceIndex,
    score: scoreSentence(sentence) + (sentenceIndex < OPENING_SENTENCE_COUNT ? OPENING_BONUS : 0),
  }));
  const bestScore = Math.max(...sentences.map(({ score }) => score));
  const candidates = sentences.filter(({ score }) => score > bestScore - MAX_SCORE_DEFICIT);

  const partCount = Math.min(sentenceCount, candidates.length);
  const chosen = Array.from({ length: partCount }, (_, partIndex) => {
    const getBoundary = (index: number) => Math.floor((index * candidates.length) / partCount);
    const ranked = candidates
      .slice(getBoundary(partIndex), getBoundary(partIndex + 1))
      .sort((first, second) => second.score - first.score);
    return ranked[variantIndex % ranked.length] ?? [];
  }).flat();

  chosen.sort((first, second) => second.score - first.score);
  while (measureText(chosen.map((sentence) => sentence.text).join(' ')) > maxLength) chosen.pop();
  chosen.sort((first, second) => first.sentenceIndex - second.sentenceIndex);
  return [...new Set(chosen.map((sentence) => sentence.text))];
}

/** prompts/regeneration.md numbers the versions from 2. */
export function getVariantIndex(instructions: string): number {
  return Number(instructions.match(/This is version (\d+)/)?.[1] ?? 1) - 1;
}
