import { useMemo } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Circle, G, Line } from 'react-native-svg';

import { usePalette } from '../theme/ThemeScope';
import { ChartFrame } from './ChartFrame';
import { ChartLabel } from './ChartLabel';
import {
  computeLineChartLayout,
  findNearestPointIndex,
  type LineChartData,
} from './lineChartLayout';
import { SeriesLine } from './SeriesLine';
import { useChartWidth } from './useChartWidth';

/** A drag belongs to the chart or to the scroll view by the axis on which it first moves this far. */
const DRAG_THRESHOLD = 8;

interface LineChartProps extends LineChartData {
  /** The text alternative. */
  label: string;
  height?: number;
  selection?: { seriesId: string; pointIndex: number };
  /** Describes the selected point to screen readers. */
  selectionLabel?: string;
  /** Receives an index into the selected series on a tap, a drag or a screen reader's swipe. */
  onSelect?(pointIndex: number): void;
}

/** `series` holds at least one point. Stable `series`, `yTicks` and formatters keep a drag cheap. */
export function LineChart({
  series,
  yTicks,
  formatX,
  formatY,
  label,
  height = 200,
  selection,
  selectionLabel,
  onSelect,
}: LineChartProps) {
  const palette = usePalette();
  const { width, onLayout } = useChartWidth();
  const layout = useMemo(
    () => computeLineChartLayout({ series, yTicks, formatX, formatY }, width, height),
    [series, yTicks, formatX, formatY, width, height],
  );
  const { xScale, yScale, xLabels, plotLeft, plotBottom } = layout;

  const selectedSeries = series.find(({ id }) => id === selection?.seriesId);
  const selectablePoints = selectedSeries?.points ?? [];
  const selectedIndex = selection?.pointIndex ?? -1;
  const selectedPoint = selectablePoints[selectedIndex];

  function selectPoint(pointIndex: number) {
    if (pointIndex !== selectedIndex && selectablePoints[pointIndex]) onSelect?.(pointIndex);
  }

  function selectNearestPoint({ x }: { x: number }) {
    selectPoint(findNearestPointIndex(selectablePoints, xScale.invert(x)));
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .enabled(selectedPoint !== undefined)
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(selectNearestPoint),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(selectNearestPoint),
  );

  const sliderProps: ViewProps | undefined = selectedPoint && {
    role: 'slider',
    'aria-valuetext': selectionLabel,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      selectPoint(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1)),
  };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false}>
        <ChartFrame
          label={label}
          width={width}
          height={height}
          onLayout={onLayout}
          {...sliderProps}
        >
          {yTicks.map((tick) => (
            <G key={tick} transform={`translate(0 ${yScale(tick)})`}>
              <ChartLabel text={formatY(tick)} x={0} y={0} anchor="start" />
              <Line x1={plotLeft} x2={width} stroke={palette.border} />
            </G>
          ))}
          {xLabels.map(({ tick, text, x }) => (
            <ChartLabel key={tick} text={text} x={x} y={height - 8} />
          ))}
          {series.map((item) => (
            <SeriesLine key={item.id} series={item} layout={layout} />
          ))}
          {selectedPoint && (
            <G transform={`translate(${xScale(selectedPoint.x)} 0)`}>
              <Line
                y1={yScale(selectedPoint.y)}
                y2={plotBottom}
                stroke={palette.secondary}
                strokeDasharray="2 4"
              />
              <Circle
                cy={yScale(selectedPoint.y)}
                r={7.5}
                fill={selectedPoint.color ?? selectedSeries?.color}
                stroke={palette.foreground}
                strokeWidth={2}
              />
            </G>
          )}
        </ChartFrame>
      </View>
    </GestureDetector>
  );
}
