import { Circle, G, Path } from 'react-native-svg';

import { Cloud, DOWNWARDS, Fade, Glow, Sky, Stroke, Waves } from './shapes';

const BUBBLES = [
  { cx: 92, cy: 112, r: 4 },
  { cx: 102, cy: 92, r: 6 },
  { cx: 90, cy: 70, r: 3 },
  { cx: 292, cy: 190, r: 3 },
  { cx: 302, cy: 172, r: 5 },
];
const PALM_LEAF_ANGLES = [-165, -125, -75, -30, 10];

export function StormChaserArtwork() {
  return (
    <>
      <Sky colors={['#171a2e', '#3b3f73', '#6d6bb0']} />
      <Glow x={210} y={140} radius={140} color="#fde047" />
      <Stroke
        d="m48 124-10 26m46-16-10 26m-12 18-8 20m236-70-10 26m42-8-10 26m-24 8-8 20m-152-64-8 20"
        color="#c7d2fe"
        width={1.5}
        opacity={0.45}
      />
      <Cloud x={70} y={84} radius={86} color="#2b2f55" />
      <Cloud x={316} y={80} radius={80} color="#2b2f55" />
      <Path d="M206 88h36l-20 46h26l-62 88 16-66h-24z" fill="#fef08a" />
      <Cloud x={214} y={76} radius={84} color="#585d9b" />
      <Waves y={226} color="#343a78" amplitude={20} />
      <G transform="translate(116 222) rotate(-14)">
        <Path d="M2-10v-52q26 24 26 52zm-6 0v-40l-22 40z" fill="#f8fafc" />
        <Path d="M-32-6h64L20 10h-42z" fill="#fb923c" />
      </G>
      <Waves y={240} color="#252a5c" amplitude={22} phase={30} />
      <Waves y={264} color="#1a1d42" amplitude={18} phase={66} />
    </>
  );
}

export function DeepDiverArtwork() {
  return (
    <>
      <Sky colors={['#0e7490', '#0c5577', '#082f49']} />
      <Glow x={220} y={0} radius={190} color="#a5f3fc" />
      <Fade
        d="M186 0h22l-58 250H84zm38 0h16l16 250h-52zm32 0h14l90 220h-50z"
        color="#cffafe"
        opacity={0.35}
        direction={DOWNWARDS}
      />
      <Path
        d="M70 166c0-34 36-44 72-38 44 8 78 34 106 16 8-6 10-14 10-22-14-4-22-14-22-28 12 8 24 6 32 16 8-12 22-10 34-20 0 18-10 30-26 34-2 48-56 84-130 82-46-2-76-14-76-40z"
        fill="#06263d"
      />
      <Path d="M71 174c34 10 96 18 150 14-22 12-46 19-75 18-42-2-70-11-75-32z" fill="#7dd3e8" />
      <Stroke d="M88 186q44 12 104 8m-84 2q26 6 58 5" color="#0c5577" width={1} />
      <Path d="M146 180q4 36 42 48-4-30-18-48z" fill="#041c2e" />
      <Circle cx={112} cy={168} r={2.8} fill="#cffafe" />
      <G fill="#cffafe" fillOpacity={0.15} stroke="#cffafe" strokeOpacity={0.7}>
        {BUBBLES.map((bubble) => (
          <Circle key={bubble.cy} {...bubble} />
        ))}
      </G>
      <Stroke
        d="M24 290q-14-26 0-46t0-40m18 86q12-20 0-36t2-28m282 64q-12-22 0-38t0-32"
        color="#14a3a3"
        width={4}
      />
    </>
  );
}

export function IslandHopperArtwork() {
  return (
    <>
      <Sky colors={['#0f766e', '#2dd4bf', '#fef3c7', '#fde68a']} />
      <Glow x={262} y={96} radius={100} color="#fef9c3" />
      <Circle cx={262} cy={96} r={28} fill="#fffbeb" />
      <Cloud x={62} y={110} radius={30} color="#f0fdfa88" />
      <Path d="m250 192 30-36 16 16 12-10 30 30zM6 192q30-30 64 0z" fill="#149184" />
      <Waves y={190} color="#14b8a6" amplitude={3} />
      <Path d="M84 216q66-44 136 0z" fill="#fde68a" />
      <Stroke d="M146 198q-2-52 16-84" color="#713f12" width={6} />
      {PALM_LEAF_ANGLES.map((angle) => (
        <Path
          key={angle}
          d="M0 0q26-18 54 6Q26-2 0 0z"
          fill="#065f46"
          stroke="#065f46"
          strokeWidth={3}
          strokeLinejoin="round"
          transform={`translate(162 114) rotate(${angle}) scale(1 ${angle < -90 ? -1 : 1})`}
        />
      ))}
      <Waves y={216} color="#0d9488" amplitude={6} phase={20} />
      <G transform="translate(254 230)">
        <Path d="M-16-10 0-36l16 26L0-2z" fill="#e2e8f0" />
        <Path d="M-32-16 0-6l32-10L18 8h-36z" fill="#ffffff" />
      </G>
      <Waves y={238} color="#0f766e" phase={52} />
      <Waves y={262} color="#0b5650" phase={10} />
    </>
  );
}
