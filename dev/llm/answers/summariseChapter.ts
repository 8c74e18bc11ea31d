import { detectLanguage, detectMood, isNarrative } from './classifyText';
import { extractSentences, getVariantIndex } from './extractSentences';
import { findCharacterNames } from './findCharacterNames';
import { getElementTexts } from './parseData';

const MAX_CHARACTER_COUNT = 8;

export function summariseChapter(data: string, instructions: string) {
  const text = getElementTexts(data, 'chapter_text').join('\n');
  const characterNames = isNarrative(text)
    ? findCharacterNames(text).slice(0, MAX_CHARACTER_COUNT)
    : [];
  const sentences = extractSentences(text, {
    sentenceCount: 4,
    maxLength: 600,
    variantIndex: getVariantIndex(instructions),
  });
  return {
    summary: sentences.join(' '),
    ...detectMood(text),
    characterNames,
    language: detectLanguage(text),
    declaredNames: characterNames,
  };
}
