import { createChapters } from '@/features/summaries/testing/createChapters';

import { createVibeSeries } from './vibeSeries';

function createSeries(pattern, getIntensity = () => 3) {
  const bodyChapters = createChapters(pattern).filter(({ kind }) => kind === 'body');
  const vibes = bodyChapters
    .filter(({ isRead }) => isRead)
    .map(({ index }) => ({ chapterIndex: index, tone: 'calm', intensity: getIntensity(index) }));
  return createVibeSeries(vibes, bodyChapters, '#ffffff');
}

describe('createVibeSeries', () => {
  it('numbers body chapters from 1 and leaves a gap for a skipped one', () => {
    const [{ points }] = createSeries('FFR-R');

    expect(points.map(({ x }) => x)).toEqual([1, 3]);
  });

  it('keeps a selectable point for each of 365 chapters', () => {
    const [{ points }] = createSeries('R'.repeat(365));

    expect(points).toHaveLength(365);
  });

  it('averages the line of a long book', () => {
    const [, trend] = createSeries('R'.repeat(365), (index) => (index % 2 ? 5 : 1));

    expect(new Set(trend.points.map(({ y }) => Math.round(y)))).toEqual(new Set([3]));
  });
});
