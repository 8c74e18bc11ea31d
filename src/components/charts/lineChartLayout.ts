import { scaleLinear } from 'd3-scale';

/** An upper estimate for an axis label, since SVG text cannot be measured before it renders. */
const CHARACTER_WIDTH = 6.8;
const LABEL_GAP = 8;
/** Keeps the marker of a first, last or highest point inside the canvas. */
const POINT_INSET = 11;
const X_AXIS_HEIGHT = 28;
const SPARSE_TICK_COUNT = 5;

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

/** Every integer from `min` to `max` if all fit, or else a few that include both ends. */
function chooseTicks(min: number, max: number, fittingCount: number): number[] {
  const span = max - min;
  if (span < fittingCount) return Array.from({ length: span + 1 }, (_, index) => min + index);
  const gapCount = Math.max(1, Math.min(fittingCount, SPARSE_TICK_COUNT) - 1);
  return Array.from({ length: gapCount + 1 }, (_, index) =>
    Math.round(min + (index * span) / gapCount),
  );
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
  const fittingCount = Math.floor(plotWidth / (labelWidth * 1.5)) + 1;
  const xLabels = chooseTicks(minX, maxX, fittingCount).map((tick) => ({
    tick,
    text: formatX(tick),
    x: Math.min(xScale(tick), width - labelWidth / 2),
  }));

  return { xScale, yScale, xLabels, plotLeft, plotBottom, unitWidth: plotWidth / (maxX - minX) };
}

export type LineChartLayout = ReturnType<typeof computeLineChartLayout>;

export function findNearestPointIndex(points: ChartPoint[], x: number): number {
  const distances = points.map((point) => Math.abs(point.x - x));
  return distances.indexOf(Math.min(...distances));
}
