import { Circle, Path } from 'react-native-svg';

import { GradientBand } from './GradientBand';

const PINE_OUTLINE = 'M0-60l9 20h-5l11 19h-6l12 19H2v8h-4v-8h-19l12-19h-6l11-19h-5z';
const PINES = [
  { x: 74, y: 178, scale: 0.8, color: '#2c6b55' },
  { x: 178, y: 178, scale: 0.9, color: '#2c6b55' },
  { x: 50, y: 196, scale: 1.35, color: '#17493b' },
  { x: 16, y: 222, scale: 2.1, color: '#0c2f27' },
];

export function PondArtwork() {
  return (
    <>
      <GradientBand colors={['#5fa79a', '#cfdcae', '#f8e3ab']} height={180} />
      <Circle cx={72} cy={62} r={20} fill="#fff8dc" />
      <Path d="M0 118l38-32l40 36l44-46l78 62v42H0z" fill="#77a892" />
      <Path d="M0 150q50-30 100-6t100-4v40H0z" fill="#46866d" />
      <GradientBand colors={['#d9e2b4', '#3f8a7e', '#123c35']} y={178} height={122} />
      {PINES.map(({ x, y, scale, color }) => (
        <Path key={x} d={PINE_OUTLINE} fill={color} transform={[scale, 0, 0, scale, x, y]} />
      ))}
      <Path d="M0 206q50-12 84 10t116 16v68H0z" fill="#0c2f27" />
    </>
  );
}
