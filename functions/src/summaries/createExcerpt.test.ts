import { createChapterPassage } from '../ai/passages';
import { createExcerpt } from './createExcerpt';

function createPassages(bodies) {
  return bodies.map((body, chapterIndex) => createChapterPassage({ chapterIndex, body }));
}

it('takes the whole first sentence of each passage', () => {
  const passages = createPassages(['Ann meets Mr. Reed at noon. They part.', '安走了。天黑了。']);

  expect(createExcerpt(passages, 100)).toBe('Ann meets Mr. Reed at noon.\n安走了。');
});

it('takes evenly spaced passages when maxLength does not fit all', () => {
  const passages = createPassages(['Day 1.', 'Day 2.', 'Day 3.', 'Day 4.']);

  expect(createExcerpt(passages, 13)).toBe('Day 1.\nDay 3.');
});
