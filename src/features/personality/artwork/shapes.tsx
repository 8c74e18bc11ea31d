import { useId } from 'react';
import {
  Circle,
  Defs,
  G,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

/** Every artwork draws in these coordinates, with its subject near the centre. */
export const ARTWORK_SIZE = { width: 360, height: 300 };

interface SpotProps {
  x: number;
  y: number;
  radius: number;
  color: string;
}

interface FadeProps {
  /** The path to fill. */
  d: string;
  color: string;
  opacity?: number;
  /** From opaque to transparent, as fractions of the path's bounding box. */
  direction: { x1: number; y1: number; x2: number; y2: number };
}

export const DOWNWARDS = { x1: 0, y1: 0, x2: 0, y2: 1 };

export function Sky({ colors }: { colors: string[] }) {
  const id = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={id} {...DOWNWARDS}>
          {colors.map((color, index) => (
            <Stop key={color} offset={index / (colors.length - 1)} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect {...ARTWORK_SIZE} fill={`url(#${id})`} />
    </>
  );
}

export function Glow({ x, y, radius, color }: SpotProps) {
  const id = useId();
  return (
    <>
      <Defs>
        <RadialGradient id={id}>
          <Stop offset={0} stopColor={color} stopOpacity={0.65} />
          <Stop offset={0.45} stopColor={color} stopOpacity={0.22} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={x} cy={y} r={radius} fill={`url(#${id})`} />
    </>
  );
}

/** A shape that fades out, such as a beam of light. */
export function Fade({ d, color, opacity = 1, direction }: FadeProps) {
  const id = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={id} {...direction}>
          <Stop offset={0} stopColor={color} stopOpacity={opacity} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Path d={d} fill={`url(#${id})`} />
    </>
  );
}

/** Quadratic steps scatter the stars, and give every render the same sky. */
export function Stars({ count = 46 }: { count?: number }) {
  return (
    <G fill="#ffffff">
      {Array.from({ length: count }, (_, index) => (
        <Circle
          key={index}
          cx={(index * 97 + 23) % 359}
          cy={(index * index * 13 + index * 41 + 11) % 211}
          r={0.6 + (index % 3) * 0.35}
          opacity={0.3 + (index % 4) * 0.18}
        />
      ))}
    </G>
  );
}

export function Sparkle({ x, y, radius, color }: SpotProps) {
  return (
    <Path
      d="M0-1Q0 0 1 0Q0 0 0 1Q0 0-1 0Q0 0 0-1z"
      transform={`translate(${x} ${y}) scale(${radius})`}
      fill={color}
    />
  );
}

export function Cloud({ x, y, radius, color }: SpotProps) {
  return (
    <Path
      d="M-34 14a14 14 0 0 1-2-27 20 20 0 0 1 36-10 16 16 0 0 1 27 8 14.6 14.6 0 0 1 5 29z"
      transform={`translate(${x} ${y}) scale(${radius / 46})`}
      fill={color}
    />
  );
}

interface WavesProps {
  y: number;
  color: string;
  amplitude?: number;
  phase?: number;
}

export function Waves({ y, color, amplitude = 8, phase = 0 }: WavesProps) {
  return (
    <Path d={`M${-phase} ${y}q22 ${-amplitude} 44 0${'t44 0'.repeat(10)}V300H0z`} fill={color} />
  );
}

interface StrokeProps {
  d: string;
  color: string;
  width?: number;
  opacity?: number;
  dashes?: string;
}

export function Stroke({ d, color, width = 2, opacity = 1, dashes }: StrokeProps) {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeOpacity={opacity}
      strokeDasharray={dashes}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
