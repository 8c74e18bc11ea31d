import { useMemo, useState } from 'react';

import { LineChart } from '@/components/charts/LineChart';
import type { ChartPoint } from '@/components/charts/lineChartLayout';
import { formatPercent } from '@/components/format';
import { Text } from '@/components/Text';

import { formatDay } from '../dayNumber';
import { computeProgressPoints, type BookHistory } from './bookProgress';

const PERCENT_TICKS = [0, 50, 100];
/** Beyond this span, a day and month without a year is ambiguous. */
const MAX_DAY_LABEL_SPAN = 300;

const formatDayTick = (dayNumber: number) => formatDay(dayNumber, 'd MMM');
const formatMonthTick = (dayNumber: number) => formatDay(dayNumber, 'MMM ’yy');

function describePoint(point: ChartPoint | undefined): string {
  return point ? `${formatPercent(point.y)} on ${formatDay(point.x, 'd MMMM yyyy')}` : '';
}

export interface ChartedBook extends BookHistory {
  color: string;
}

/** With one book, touching or dragging shows the percentage on a day. */
export function ProgressChart({ books }: { books: ChartedBook[] }) {
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);
  const series = useMemo(
    () =>
      books.map(({ book, sessions, color }) => {
        const points = computeProgressPoints(sessions);
        return {
          id: book.id,
          title: book.title,
          color,
          hasArea: books.length === 1,
          points: points.map((point) => (point === points.at(-1) ? { ...point, color } : point)),
        };
      }),
    [books],
  );

  const dayNumbers = series.flatMap(({ points }) => points.map(({ x }) => x));
  const span = Math.max(...dayNumbers) - Math.min(...dayNumbers);
  const onlySeries = series.length === 1 ? series[0] : undefined;
  const selection = onlySeries && {
    seriesId: onlySeries.id,
    pointIndex: touchedIndex ?? onlySeries.points.length - 1,
  };
  const selectionLabel = selection && describePoint(onlySeries.points[selection.pointIndex]);
  const summaries = series.map(({ title, points }) => `${title}: ${describePoint(points.at(-1))}`);

  return (
    <>
      <Text variant="caption" className="mb-2">
        {selectionLabel ?? 'Choose a book for a closer look'}
      </Text>
      <LineChart
        series={series}
        yTicks={PERCENT_TICKS}
        formatY={formatPercent}
        formatX={span > MAX_DAY_LABEL_SPAN ? formatMonthTick : formatDayTick}
        height={144}
        label={`Progress over time. ${summaries.join('. ')}.`}
        selection={selection}
        selectionLabel={selectionLabel}
        onSelect={setTouchedIndex}
      />
    </>
  );
}
