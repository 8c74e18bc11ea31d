import type { Annotation } from '@contracts/annotation';

export interface SampleAnnotation
  extends
    Pick<Annotation, 'chapterIndex' | 'text' | 'kind'>,
    Partial<Pick<Annotation, 'color' | 'noteBody'>> {
  ageInDays: number;
}

export const MYSTERY_ANNOTATIONS: SampleAnnotation[] = [
  {
    chapterIndex: 1,
    text: 'It all seemed to have been washed too often, and to have shrunk.',
    kind: 'highlight',
    color: 'yellow',
    ageInDays: 19,
  },
  {
    chapterIndex: 2,
    text: 'Grief is no use on an empty stomach, and I’m not at all sure it’s called for.',
    kind: 'quote',
    ageInDays: 15,
  },
  {
    chapterIndex: 3,
    text: 'Somebody wished the people of Carrow to believe that the sea never went out quite so far as it did.',
    kind: 'note',
    color: 'blue',
    noteBody: 'Who gains if nobody knows about the causeway?',
    ageInDays: 9,
  },
  {
    chapterIndex: 4,
    text: 'Nora had seen men overpay before, and it had never once been out of kindness.',
    kind: 'highlight',
    color: 'green',
    ageInDays: 4,
  },
  {
    chapterIndex: 5,
    text: 'She had sent him a card every Christmas. She had always been going to come in the spring.',
    kind: 'note',
    color: 'pink',
    noteBody: 'Ring Aunt Jo. This week, not in the spring.',
    ageInDays: 2,
  },
  {
    chapterIndex: 6,
    text: 'Under the noise of the wind, the drowned bell was ringing.',
    kind: 'highlight',
    color: 'yellow',
    ageInDays: 0,
  },
];

export const ESSAY_ANNOTATIONS: SampleAnnotation[] = [
  {
    chapterIndex: 0,
    text: 'A short cut is a decision that the middle of something does not matter.',
    kind: 'quote',
    ageInDays: 47,
  },
  {
    chapterIndex: 1,
    text: 'Attention is less like a lamp than like an appetite: it grows by being fed.',
    kind: 'highlight',
    color: 'green',
    ageInDays: 41,
  },
  {
    chapterIndex: 2,
    text: 'Boredom is a doorway that we keep mistaking for a wall.',
    kind: 'quote',
    ageInDays: 35,
  },
  {
    chapterIndex: 3,
    text: 'waiting for a person is not the same as walking with him',
    kind: 'note',
    color: 'yellow',
    noteBody: 'I do this with the children: always ten steps ahead, and being patient about it.',
    ageInDays: 30,
  },
  {
    chapterIndex: 3,
    text: 'Some things take forty minutes to come to the surface',
    kind: 'highlight',
    color: 'pink',
    ageInDays: 30,
  },
  {
    chapterIndex: 4,
    text: 'A habit is a fence that you put up yourself, in a clear moment, as a kindness to the person you will be at eight in the morning.',
    kind: 'highlight',
    color: 'blue',
    ageInDays: 23,
  },
];
