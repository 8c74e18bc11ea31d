import { selectQuestion } from './questions';
import { selectResurfaced } from './selectResurfaced';

const TODAY = Date.parse('2026-03-11') / 86_400_000;

function createQuote(id, isoDate = '2026-01-01') {
  return { id, kind: 'quote', noteBody: null, createdAt: Date.parse(isoDate) };
}

test('asks a different question on each of 20 consecutive days', () => {
  const questions = Array.from({ length: 20 }, (_, index) => selectQuestion(TODAY + index));
  expect(new Set(questions).size).toBe(20);
});

test('resurfaces every candidate over consecutive days', () => {
  const quotes = ['a', 'b', 'c'].map((id) => createQuote(id));
  const ids = [0, 1, 2].map((index) => selectResurfaced(quotes, TODAY + index).id);
  expect(ids.sort()).toEqual(['a', 'b', 'c']);
});

test('keeps the day’s passage when another is saved', () => {
  const quotes = ['b', 'c', 'd'].map((id) => createQuote(id));
  const withNewQuote = [createQuote('a', '2026-03-11'), ...quotes];
  expect(selectResurfaced(withNewQuote, TODAY)).toBe(selectResurfaced(quotes, TODAY));
});

test('does not resurface a highlight without a note', () => {
  expect(selectResurfaced([{ ...createQuote('a'), kind: 'highlight' }], TODAY)).toBeUndefined();
});
