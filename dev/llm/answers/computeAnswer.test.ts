import { formatData } from '../../../functions/src/llm/formatData';
import { computeAnswer } from './computeAnswer';

const NARRATIVE = `The Last Ferry
Mrs. Thorne had waited on the quay at Wrenfield since dawn, afraid that the secret was out.
“Is anyone there?” she called.
Anna Reed came up the steps with a letter, and Mrs. Thorne took it from her without a word.
It was dark before Anna dared to ask what the warning had been.`;
const ESSAY = `We are disturbed by our opinions of things, and things are not in our power.
What is in our power is the use that we make of each impression.`;

function summariseText(text) {
  return computeAnswer('"characterNames":', formatData('chapter_text', text));
}

function writeStory(text) {
  return computeAnswer('"whereYouLeftOff":', formatData('latest_chapter', text));
}

it('extracts narration and leaves out the heading and speech', () => {
  const [, first, , second, third] = NARRATIVE.split('\n');

  expect(summariseText(NARRATIVE).summary).toBe(`${first} ${second} ${third}`);
});

it('lists people by their fullest name, and no places', () => {
  expect(summariseText(NARRATIVE).characterNames).toEqual(['Mrs. Thorne', 'Anna Reed']);
});

it('derives the tone from the text', () => {
  expect(summariseText(NARRATIVE).tone).toBe('tense');
});

it('gives an essay the headings of non-fiction', () => {
  expect(writeStory(ESSAY)).toMatchObject({
    bookKind: 'nonFiction',
    story: { heading: 'The ideas so far' },
  });
});

it("writes headings in the book's language", () => {
  expect(writeStory('Павел привёз Машу в крепость.')).toMatchObject({
    language: 'ru',
    story: { heading: 'Что уже произошло' },
  });
});
