import type { Chapter } from '@contracts/chapter';
import type { Vibe } from '@contracts/insight';

import type { ChartPoint, ChartSeries } from '@/components/charts/lineChartLayout';
import { TONES } from '@/features/summaries/tones';

/** The series with one point for each vibe. */
export const CHAPTER_SERIES_ID = 'chapters';

/** On a phone, a line through more chapters than this is a solid block. */
const MAX_CONNECTED_POINT_COUNT = 48;
const TREND_POINT_COUNT = 24;

export function hasTrendLine(vibes: Vibe[]): boolean {
  return vibes.length > MAX_CONNECTED_POINT_COUNT;
}

/** Samples a moving average at even intervals, from the first point to the last. */
function computeTrend(points: ChartPoint[]): ChartPoint[] {
  const interval = (points.length - 1) / (TREND_POINT_COUNT - 1);
  const radius = Math.ceil(interval / 2);
  return Array.from({ length: TREND_POINT_COUNT }, (_, sampleIndex) => {
    const centreIndex = Math.round(sampleIndex * interval);
    const neighbours = points.slice(Math.max(0, centreIndex - radius), centreIndex + radius + 1);
    return {
      x: points[centreIndex]?.x ?? 0,
      y: neighbours.reduce((sum, { y }) => sum + y, 0) / neighbours.length,
    };
  });
}

/** Intensity by chapter ordinal, with a dot in the colour of each chapter's tone. */
export function createVibeSeries(
  vibes: Vibe[],
  bodyChapters: Chapter[],
  lineColor: string,
): ChartSeries[] {
  const ordinals = new Map(bodyChapters.map(({ index }, rowIndex) => [index, rowIndex + 1]));
  const points = vibes.map(({ chapterIndex, tone, intensity }) => ({
    x: ordinals.get(chapterIndex) ?? 0,
    y: intensity,
    color: TONES[tone].color,
  }));
  if (!hasTrendLine(vibes))
    return [{ id: CHAPTER_SERIES_ID, color: lineColor, hasArea: true, points }];
  return [
    { id: CHAPTER_SERIES_ID, color: 'transparent', points },
    { id: 'trend', color: lineColor, hasArea: true, points: computeTrend(points) },
  ];
}
