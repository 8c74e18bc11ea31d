import { scaleBand } from 'd3-scale';
import { Circle, G, Rect } from 'react-native-svg';

import type { ColorName } from '../theme/palettes';
import { usePalette } from '../theme/ThemeScope';
import { ChartFrame } from './ChartFrame';
import { ChartLabel } from './ChartLabel';
import { useChartWidth } from './useChartWidth';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
const COLUMN_COUNT = WEEKDAY_INITIALS.length;
const HEADER_HEIGHT = 24;
const ROW_HEIGHT = 38;
const DAY_RADIUS = 15;

export type CalendarLevel = 'none' | 'partial' | 'full';

const TEXT_COLORS: Record<CalendarLevel, ColorName> = {
  none: 'secondary',
  partial: 'accent-text',
  full: 'on-accent',
};

interface CalendarChartProps {
  /** One for each day of the month. Consecutive `full` days are joined. */
  levels: CalendarLevel[];
  /** The column of the month's first day; 0 is Monday. */
  firstWeekdayIndex: number;
  /** The index into `levels` of today. An index outside `levels` marks no day. */
  todayIndex: number;
  /** The text alternative. */
  label: string;
}

export function CalendarChart({
  levels,
  firstWeekdayIndex,
  todayIndex,
  label,
}: CalendarChartProps) {
  const palette = usePalette();
  const { width, onLayout } = useChartWidth();
  const xScale = scaleBand(WEEKDAY_INITIALS.keys(), [0, width]);
  const getCenterX = (column: number) => (xScale(column) ?? 0) + xScale.bandwidth() / 2;
  const rowCount = Math.ceil((firstWeekdayIndex + levels.length) / COLUMN_COUNT);

  return (
    <ChartFrame
      label={label}
      width={width}
      height={HEADER_HEIGHT + rowCount * ROW_HEIGHT}
      onLayout={onLayout}
    >
      {WEEKDAY_INITIALS.map((initial, column) => (
        <ChartLabel key={column} text={initial} x={getCenterX(column)} y={8} font="semibold" />
      ))}
      {levels.map((level, index) => {
        const column = (firstWeekdayIndex + index) % COLUMN_COUNT;
        const row = Math.floor((firstWeekdayIndex + index) / COLUMN_COUNT);
        const x = getCenterX(column);
        const y = HEADER_HEIGHT + (row + 0.5) * ROW_HEIGHT;
        const isToday = index === todayIndex;
        const isJoinedToNext =
          level === 'full' && levels[index + 1] === 'full' && column < COLUMN_COUNT - 1;
        return (
          <G key={index}>
            {isJoinedToNext && (
              <Rect
                x={x}
                y={y - DAY_RADIUS}
                width={xScale.step()}
                height={2 * DAY_RADIUS}
                fill={palette.accent}
                fillOpacity={0.2}
              />
            )}
            {level !== 'none' && (
              <Circle
                cx={x}
                cy={y}
                r={DAY_RADIUS}
                fill={palette.accent}
                fillOpacity={level === 'full' ? 1 : 0.2}
              />
            )}
            {isToday && (
              <Circle
                cx={x}
                cy={y}
                r={DAY_RADIUS + 1}
                fill="none"
                stroke={palette.foreground}
                strokeWidth={2}
              />
            )}
            <ChartLabel
              text={String(index + 1)}
              x={x}
              y={y}
              fontSize={13}
              color={TEXT_COLORS[level]}
              font={level === 'none' ? 'regular' : 'semibold'}
            />
          </G>
        );
      })}
    </ChartFrame>
  );
}
