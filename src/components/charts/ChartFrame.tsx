import { View, type ViewProps } from 'react-native';
import Svg from 'react-native-svg';

interface ChartFrameProps extends ViewProps {
  /** The text alternative. */
  label: string;
  width: number;
  height: number;
}

/** An SVG canvas that screen readers treat as one element. */
export function ChartFrame({ label, width, height, children, ...props }: ChartFrameProps) {
  return (
    <View accessible role="img" aria-label={label} style={{ height }} {...props}>
      {width > 0 && (
        <Svg aria-hidden pointerEvents="none" width={width} height={height}>
          {children}
        </Svg>
      )}
    </View>
  );
}
