import { scaleLinear } from 'd3-scale';

/** An upper estimate for an axis label, since SVG text cannot be measured before it renders. */
const CHARACTER_WIDTH = 6.8;
const LABEL_GAP = 8;
/** Keeps the marker of a first, last or highest point inside the canvas. */
const POINT_INSET = 11;
const X_AXIS_HEIGHT = 28;

export interface ChartPoint {
  /** An integer, such as a chapter number or a day number. */
  x: number;
  y: number;
  /** Draws a dot of this colour. */
  color?: string;
}

export interface ChartSeries {
  id: string;
  color: string;
  /** In ascending order of `x`. */
  points: ChartPoint[];
  hasArea?: boolean;
}

export interface LineChartData {
  series: ChartSeries[];
  /** Ascending. The first and last are the ends of the axis. */
  yTicks: number[];
  formatY(y: number): string;
  formatX(x: number): string;
}

function estimateLabelWidth(labels: string[]): number {
  return Math.max(...labels.map((label) => label.length)) * CHARACTER_WIDTH;
}

/** Evenly spaced integers from `min`, no more than `maxCount` of them. */
function chooseTicks(min: number, max: number, maxCount: number): number[] {
  const step = Math.max(1, Math.ceil((max - min) / Math.max(1, maxCount - 1)));
  const count = Math.floor((max - min) / step) + 1;
  return Array.from({ length: count }, (_, index) => min + index * step);
}

export function computeLineChartLayout(
  { series, yTicks, formatX, formatY }: LineChartData,
  width: number,
  height: number,
) {
  const xValues = series.flatMap(({ points }) => points.map(({ x }) => x));
  const minX = Math.min(...xValues);
  const maxX = Math.max(...xValues);
  const plotLeft = estimateLabelWidth(yTicks.map(formatY)) + LABEL_GAP;
  const plotBottom = height - X_AXIS_HEIGHT;
  const plotWidth = width - plotLeft - 2 * POINT_INSET;

  // d3 maps a domain of one value to the middle of the range.
  const xScale = scaleLinear([minX, maxX], [plotLeft + POINT_INSET, width - POINT_INSET]);
  const yScale = scaleLinear([Math.min(...yTicks), Math.max(...yTicks)], [plotBottom, POINT_INSET]);

  const labelWidth = estimateLabelWidth([formatX(minX), formatX(maxX)]);
  const maxTickCount = Math.floor(plotWidth / (labelWidth * 1.5)) + 1;
  const xLabels = chooseTicks(minX, maxX, Math.min(maxTickCount, maxX - minX < 12 ? 12 : 7)).map(
    (tick) => ({
      tick,
      text: formatX(tick),
      x: Math.min(xScale(tick), width - labelWidth / 2),
    }),
  );

  return { xScale, yScale, xLabels, plotLeft, plotBottom, unitWidth: plotWidth / (maxX - minX) };
}

export type LineChartLayout = ReturnType<typeof computeLineChartLayout>;

export function findNearestPointIndex(points: ChartPoint[], x: number): number {
  const distances = points.map((point) => Math.abs(point.x - x));
  return distances.indexOf(Math.min(...distances));
}
