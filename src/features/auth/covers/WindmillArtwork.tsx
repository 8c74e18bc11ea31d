import { Circle, Path } from 'react-native-svg';

import { GradientBand } from './GradientBand';

const SAIL_OUTLINE = 'M145 112V62h13v38h-11v12z';
const SAIL_ANGLES = [30, 120, 210, 300];

export function WindmillArtwork() {
  return (
    <>
      <GradientBand colors={['#8f2f26', '#dd7a3a', '#f9d48a']} height={210} />
      <Circle cx={112} cy={150} r={38} fill="#ffedbd" opacity={0.85} />
      <Path d="M0 170q60-24 120 2t80-4v132H0z" fill="#b9622f" />
      <Path d="M133 118h26l7 78h-40z" fill="#fbe9c9" />
      <Path d="M130 119l16-22l16 22zM141 196v-20a5 5 0 0 1 10 0v20z" fill="#6b2c1b" />
      {SAIL_ANGLES.map((angle) => (
        <Path key={angle} d={SAIL_OUTLINE} fill="#3f1a12" transform={`rotate(${angle} 146 112)`} />
      ))}
      <Path d="M0 210q70-6 120-18t80 2v106H0z" fill="#7c3519" />
      <Path d="M0 218q80 22 200 0v82H0z" fill="#4a1e10" />
    </>
  );
}
