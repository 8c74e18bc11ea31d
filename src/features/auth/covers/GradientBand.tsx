import { useId } from 'react';
import { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface GradientBandProps {
  colors: string[];
  y?: number;
  height: number;
}

/** A full-width band of a cover that blends `colors` from top to bottom. */
export function GradientBand({ colors, y = 0, height }: GradientBandProps) {
  const id = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={id} x1={0} y1={0} x2={0} y2={1}>
          {colors.map((color, index) => (
            <Stop key={color} offset={index / (colors.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect y={y} width="100%" height={height} fill={`url(#${id})`} />
    </>
  );
}
