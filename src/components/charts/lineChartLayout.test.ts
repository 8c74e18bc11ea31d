import { computeLineChartLayout, findNearestPointIndex } from './lineChartLayout';

const WIDTH = 250;

function computeLayout(pointCount: number, formatX: (x: number) => string = String) {
  const points = Array.from({ length: pointCount }, (_, index) => ({ x: index + 1, y: 3 }));
  const series = [{ id: 'series', color: '#ffffff', points }];
  return computeLineChartLayout({ series, yTicks: [1, 5], formatX, formatY: String }, WIDTH, 200);
}

test('centres a single point in the plot', () => {
  const { xScale, plotLeft } = computeLayout(1);
  expect(xScale(1)).toBeCloseTo((plotLeft + WIDTH) / 2);
});

test('labels every point when there is room', () => {
  expect(computeLayout(5).xLabels.map(({ text }) => text)).toEqual(['1', '2', '3', '4', '5']);
});

test.each([2, 13, 61, 365])('keeps date labels apart at %i points', (pointCount) => {
  const positions = computeLayout(pointCount, () => '28 Sep').xLabels.map(({ x }) => x);
  const gaps = positions.slice(1).map((x, index) => x - (positions[index] ?? 0));
  expect(Math.min(...gaps)).toBeGreaterThan(40);
});

test('selects the nearest point across a gap', () => {
  const points = [1, 2, 10].map((x) => ({ x, y: 0 }));
  expect(findNearestPointIndex(points, 7)).toBe(2);
});
