import { scaleBand, scaleLinear } from 'd3-scale';
import { G, Rect } from 'react-native-svg';

import { ChartFrame } from './ChartFrame';
import { ChartLabel } from './ChartLabel';
import { useChartWidth } from './useChartWidth';

const MAX_BAR_WIDTH = 24;
/** A bar of value 0 still marks its position. */
const MIN_BAR_HEIGHT = 4;
const VALUE_LABEL_HEIGHT = 18;
const AXIS_HEIGHT = 22;

export interface Bar {
  label: string;
  value: number;
  color: string;
  isEmphasised?: boolean;
}

interface BarChartProps {
  bars: Bar[];
  /** The axis reaches at least this value, so that small values stay small. */
  minAxisValue: number;
  /** The text alternative. */
  label: string;
  height?: number;
}

export function BarChart({ bars, minAxisValue, label, height = 88 }: BarChartProps) {
  const { width, onLayout } = useChartWidth();
  const baseline = height - AXIS_HEIGHT;
  const xScale = scaleBand(bars.keys(), [0, width]);
  const heightScale = scaleLinear(
    [0, Math.max(minAxisValue, ...bars.map(({ value }) => value))],
    [MIN_BAR_HEIGHT, baseline - VALUE_LABEL_HEIGHT],
  );
  const barWidth = Math.min(MAX_BAR_WIDTH, xScale.bandwidth() * 0.6);

  return (
    <ChartFrame label={label} width={width} height={height} onLayout={onLayout}>
      {bars.map((bar, index) => {
        const centerX = (xScale(index) ?? 0) + xScale.bandwidth() / 2;
        const barHeight = heightScale(bar.value);
        const top = baseline - barHeight;
        const textColor = bar.isEmphasised ? 'foreground' : 'secondary';
        return (
          <G key={index}>
            {bar.value > 0 && (
              <ChartLabel text={String(bar.value)} x={centerX} y={top - 10} color={textColor} />
            )}
            <Rect
              x={centerX - barWidth / 2}
              y={top}
              width={barWidth}
              height={barHeight}
              rx={Math.min(7, barHeight / 2)}
              fill={bar.color}
            />
            <ChartLabel
              text={bar.label}
              x={centerX}
              y={height - 8}
              fontSize={12}
              color={textColor}
              font={bar.isEmphasised ? 'bold' : 'regular'}
            />
          </G>
        );
      })}
    </ChartFrame>
  );
}
