import { Circle, G, Path, Rect } from 'react-native-svg';

import { Cloud, Glow, Sky, Sparkle, Stroke } from './shapes';

const CONTOUR_PATH = 'M-30-4c-4-20 22-28 36-20s30 6 26 26-24 18-36 22-22-10-26-28z';
const CONTOUR_SCALES = [0.6, 1.3, 2, 2.8, 3.7];

export function MorningLarkArtwork() {
  return (
    <>
      <Sky colors={['#7c2d62', '#f0705a', '#fdba74', '#fde68a']} />
      <Glow x={180} y={190} radius={190} color="#fef3c7" />
      <Circle cx={180} cy={190} r={104} fill="#fff7ed" opacity={0.12} />
      <Circle cx={180} cy={190} r={78} fill="#fff7ed" opacity={0.2} />
      <Circle cx={180} cy={190} r={54} fill="#fffbeb" />
      <Cloud x={52} y={146} radius={36} color="#ffedd599" />
      <Cloud x={318} y={164} radius={28} color="#ffedd599" />
      <Path
        d="M252 92q-8-9-17-3l-11 5q-6-30-40-42 6 18 10 28-14-8-28-8 14 22 34 32l-32 14 18 0-10 12 36-14q22-2 30-20z"
        fill="#4a1631"
      />
      <Stroke
        d="M84 98q8-7 13 2 7-8 14-4M120 122q6-5 9 2 5-6 10-3M284 66q6-5 9 2 5-6 10-3"
        color="#4a1631"
      />
      <Path d="M0 204q60-22 130 4t230-14V300H0z" fill="#d9565a" />
      <Path d="M0 236q110-4 190-16t170 6V300H0z" fill="#9a2f52" />
      <Path d="M0 232q80-12 170 14t190 2V300H0z" fill="#5f1b3d" />
    </>
  );
}

export function OpenHeartArtwork() {
  return (
    <>
      <Sky colors={['#831843', '#db2777', '#fda4af']} />
      <Glow x={180} y={120} radius={170} color="#fecdd3" />
      <Cloud x={62} y={130} radius={40} color="#ffe4e655" />
      <Cloud x={312} y={88} radius={30} color="#ffe4e655" />
      <Stroke d="m160 170 11 34m29-34-11 34m-9-20v20" color="#fff1f2" width={1.2} />
      <Path
        d="M180 186c-30-22-70-50-70-88 0-44 54-52 70-18 16-34 70-26 70 18 0 38-40 66-70 88z"
        fill="#fff1f2"
      />
      <Path
        d="M180 186c-20-24-44-54-44-88 0-38 34-44 44-18 10-26 44-20 44 18 0 34-24 64-44 88z"
        fill="#fb7185"
      />
      <Path d="M180 186c-18-40-24-90 0-106 24 16 18 66 0 106z" fill="#fff1f2" />
      <Rect x={168} y={202} width={24} height={18} rx={4} fill="#6b1230" />
      <Sparkle x={284} y={156} radius={8} color="#fff1f2" />
      <Sparkle x={88} y={74} radius={6} color="#fff1f2" />
      <Cloud x={50} y={240} radius={84} color="#f47a9f" />
      <Cloud x={310} y={236} radius={88} color="#f47a9f" />
      <Path d="M0 256q90-24 180-6t180-6V300H0z" fill="#9d174d" />
    </>
  );
}

function Contours({ x, y }: { x: number; y: number }) {
  return CONTOUR_SCALES.map((scale) => (
    <G key={scale} transform={`translate(${x} ${y}) scale(${scale})`}>
      <Stroke d={CONTOUR_PATH} color="#fde68a" width={1 / scale} opacity={0.25} />
    </G>
  ));
}

export function CartographerArtwork() {
  return (
    <>
      <Sky colors={['#713f12', '#a16207', '#5b3210']} />
      <Contours x={30} y={210} />
      <Contours x={340} y={50} />
      <Glow x={180} y={140} radius={150} color="#fcd34d" />
      <Stroke d="M30 210q40 40 110 32t130-30 40-76" color="#fef3c7" dashes="1 7" width={2.5} />
      <Stroke d="m302 114 14 14m0-14-14 14" color="#fef3c7" width={3.5} />
      <Circle cx={30} cy={210} r={5} fill="#fef3c7" />
      <G transform="translate(180 138)">
        <Circle r={68} fill="#42230a" fillOpacity={0.55} stroke="#fde68a" strokeWidth={1.5} />
        <Circle r={61} fill="none" stroke="#fde68a" strokeWidth={5} strokeDasharray="1 6.98" />
        {[45, 135, 225, 315].map((angle) => (
          <Path key={angle} d="M0-50 9-9 0 0-9-9z" fill="#d97706" transform={`rotate(${angle})`} />
        ))}
        {[0, 90, 180, 270].map((angle) => (
          <G key={angle} transform={`rotate(${angle})`}>
            <Path d="M0-88 13-13 0 0z" fill="#fffbeb" />
            <Path d="M0-88-13-13 0 0z" fill="#fbbf24" />
          </G>
        ))}
        <Circle r={5} fill="#42230a" />
      </G>
    </>
  );
}

export function SeedlingArtwork() {
  return (
    <>
      <Sky colors={['#064e3b', '#0f8a63', '#065f46']} />
      <Glow x={180} y={130} radius={160} color="#d9f99d" />
      <Circle cx={180} cy={138} r={92} fill="#ecfccb" opacity={0.1} />
      <Path d="M96 206v22q48-6 74 6h20q26-12 74-6v-22z" fill="#04382b" />
      <Path d="M180 228q-26-18-78-8l6-28q48-10 72 14z" fill="#fefce8" />
      <Path d="M180 228q26-18 78-8l-6-28q-48-10-72 14z" fill="#e4e9c8" />
      <Stroke
        d="M120 200q28-3 46 8m-48 1q28-3 48 8m74-17q-28-3-46 8m48 1q-28-3-48 8"
        color="#84a98c"
        width={1.2}
      />
      <Stroke d="M180 208q-6-50 6-88" color="#bef264" width={5} />
      <Path d="M178 162q-56 6-62-52 54-4 62 52z" fill="#a3e635" />
      <Path d="M184 126q-4-64 66-66 2 64-66 66z" fill="#d9f99d" />
      <Stroke d="m178 162-40-34m46-2 44-44" color="#3f8f3a" width={1.5} />
      <Sparkle x={268} y={140} radius={9} color="#fef9c3" />
      <Sparkle x={132} y={76} radius={6} color="#fef9c3" />
      <Sparkle x={84} y={162} radius={5} color="#fef9c3" />
    </>
  );
}
