import { explainTrait } from './traitText';

const EVIDENCE = {
  genreCounts: { mystery: 2, scienceFiction: 1, poetry: 1 },
  toneCounts: { tense: 5, calm: 7 },
};

it('explains a taste with only the genres and tones that raised it', () => {
  expect(explainTrait('thrillSeeking', EVIDENCE)).toBe(
    '3 of 4 recent books looked like mystery or science fiction. 5 of 12 summarised chapters felt tense.',
  );
});

it('mentions no tones for a reader without summaries', () => {
  expect(explainTrait('reflective', { ...EVIDENCE, toneCounts: {} })).toBe(
    '1 of 4 recent books looked like poetry.',
  );
});
