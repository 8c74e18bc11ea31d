import type { Passage } from '../ai/passages';

/** `Intl.Segmenter` also breaks after "Mr." and after an initial. */
const ABBREVIATION_ENDING = /\b\p{Lu}\p{Ll}{0,2}\.\s*$/u;

function getOpeningSentence(text: string): string {
  let opening = '';
  for (const { segment } of new Intl.Segmenter(undefined, { granularity: 'sentence' }).segment(
    text,
  )) {
    opening += segment;
    if (!ABBREVIATION_ENDING.test(opening)) break;
  }
  return opening.trim();
}

/** The opening sentences of evenly spaced `passages`, as many as fit in `maxLength`. */
export function createExcerpt(passages: Passage[], maxLength: number): string {
  const sentences = passages.map(({ text }) => getOpeningSentence(text));
  for (let count = sentences.length; count > 0; count -= 1) {
    const excerpt = Array.from(
      { length: count },
      (_, index) => sentences[Math.floor((index * sentences.length) / count)],
    ).join('\n');
    if (excerpt.length <= maxLength) return excerpt;
  }
  return '';
}
