import { personalitySchema } from '@contracts/personality';

import { createPersonality } from './createPersonality';
import { EMPTY_EVIDENCE, EVIDENCE_BY_TYPE } from './testing/evidenceByType';

const createFromEvidence = (evidence) =>
  createPersonality('user', { ...EMPTY_EVIDENCE, ...evidence }, 0);

it.each(EVIDENCE_BY_TYPE)('gives %s to a reader with its habits', (expectedType, evidence) => {
  expect(createFromEvidence(evidence).type).toBe(expectedType);
});

it('claims no habit for a reader without evidence', () => {
  expect(createFromEvidence({}).type).toBe('seedling');
});

it('keeps scores within 0 to 100 for extreme figures', () => {
  const personality = createFromEvidence({
    nightPercent: 100,
    wordsPerMinute: 1_000_000,
    toneCounts: { calm: 100_000 },
    genreCounts: { poetry: 20 },
  });
  expect(personalitySchema.safeParse(personality).error).toBeUndefined();
});

it('scores one book of a genre lower than five', () => {
  const getScore = (history) => createFromEvidence({ genreCounts: { history } }).traits.curious;
  expect(getScore(1)).toBeLessThan(getScore(5));
});
