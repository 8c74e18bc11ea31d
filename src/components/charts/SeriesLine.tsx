import { area, curveMonotoneX, line } from 'd3-shape';
import { memo, useId } from 'react';
import { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { usePalette } from '../theme/ThemeScope';
import type { ChartPoint, ChartSeries, LineChartLayout } from './lineChartLayout';

const MAX_DOT_RADIUS = 4.5;
const MIN_DOT_RADIUS = 1.75;
/** With less room per unit of x, outlined dots would hide the line and each other. */
const DENSE_UNIT_WIDTH = 9;

interface SeriesLineProps {
  series: ChartSeries;
  layout: LineChartLayout;
}

/** Memoised, so that dragging the selection does not redraw hundreds of dots. */
export const SeriesLine = memo(function SeriesLine({ series, layout }: SeriesLineProps) {
  const { points, color, hasArea } = series;
  const { xScale, yScale, plotBottom, unitWidth } = layout;
  const palette = usePalette();
  const gradientId = useId();

  const getX = ({ x }: ChartPoint) => xScale(x);
  const getY = ({ y }: ChartPoint) => yScale(y);
  const dots = points.filter((point) => point.color !== undefined);
  const isDense = dots.length > 1 && unitWidth < DENSE_UNIT_WIDTH;
  const dotRadius = isDense ? Math.max(MIN_DOT_RADIUS, unitWidth / 2.2) : MAX_DOT_RADIUS;

  return (
    <G>
      {hasArea && (
        <>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={color} stopOpacity={0.35} />
              <Stop offset="1" stopColor={color} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Path
            d={area(getX, plotBottom, getY).curve(curveMonotoneX)(points) ?? ''}
            fill={`url(#${gradientId})`}
          />
        </>
      )}
      <Path
        d={line(getX, getY).curve(curveMonotoneX)(points) ?? ''}
        fill="none"
        stroke={color}
        strokeWidth={isDense ? Math.min(1.5, unitWidth / 2) : 2.5}
        strokeOpacity={isDense ? 0.6 : 1}
        strokeLinecap="round"
      />
      {dots.map((point) => (
        <Circle
          key={point.x}
          cx={getX(point)}
          cy={getY(point)}
          r={dotRadius}
          fill={point.color}
          stroke={palette.surface}
          strokeWidth={isDense ? 0 : 1.5}
        />
      ))}
    </G>
  );
});
