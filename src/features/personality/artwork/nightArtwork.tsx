import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { DOWNWARDS, Fade, Glow, Sky, Sparkle, Stars, Stroke, Waves } from './shapes';

export function NightPhilosopherArtwork() {
  return (
    <>
      <Sky colors={['#1e1b4b', '#3730a3', '#7c6fe0']} />
      <Stars />
      <Glow x={215} y={112} radius={150} color="#a5b4fc" />
      <Path d="M222 56a56 56 0 1 0 44 80 48 48 0 0 1-44-80z" fill="#fef3c7" />
      <Stroke d="M40 128 66 96l34 12 20-32" color="#c7d2fe" width={0.8} opacity={0.6} />
      <Sparkle x={40} y={128} radius={5} color="#e0e7ff" />
      <Sparkle x={66} y={96} radius={7} color="#e0e7ff" />
      <Sparkle x={100} y={108} radius={4} color="#e0e7ff" />
      <Sparkle x={120} y={76} radius={6} color="#e0e7ff" />
      <Sparkle x={262} y={88} radius={10} color="#fef3c7" />
      <Path d="M0 222q70-34 150-6t210-26V300H0z" fill="#3b359c" />
      <Path d="M0 240q90-42 190-8t170 2V300H0z" fill="#25216b" />
      <Path d="M86 226v-26h-5l21-19 9 8v-7h6v13l6 5h-5v26z" fill="#17153f" />
      <Glow x={102} y={207} radius={26} color="#fbbf24" />
      <Rect x={97} y={201} width={10} height={12} rx={1.5} fill="#fde68a" />
      <Path d="m52 228 10-38 10 38zm82-2 8-28 8 28z" fill="#17153f" />
    </>
  );
}

export function MidnightSleuthArtwork() {
  return (
    <>
      <Sky colors={['#0b1623', '#12394a', '#2b6f78']} />
      <Stars count={28} />
      <Path
        d="M0 170h24v-26l18-16 18 16v34h20v-58h8l10-34 10 34h8v66h30v-24h40v18h44v-30h28v-14h8v14h20v32h18v-50l20-14 20 14v36h16V300H0z"
        fill="#0f2b3a"
      />
      <Circle cx={98} cy={136} r={9} fill="#fde68a" />
      <Stroke d="M98 130v6" color="#0f2b3a" width={1.5} />
      <Path d="M36 156h6v9h-6zm280-10h6v9h-6zm12 22h6v9h-6zM52 194h6v9h-6z" fill="#fcd34d" />
      <Rect y={236} width={360} height={64} fill="#0b1c28" />
      <Glow x={200} y={84} radius={100} color="#fbbf24" />
      <Fade d="M191 96h18l64 146H127z" color="#fde68a" opacity={0.6} direction={DOWNWARDS} />
      <Ellipse cx={200} cy={240} rx={74} ry={9} fill="#fcd34d" opacity={0.3} />
      <Stroke d="M248 238V70q0-26-24-26t-24 18" color="#06111a" width={5} />
      <Path d="M186 74h28l-5 22h-18z" fill="#fef3c7" />
      <G fill="#06111a">
        <Path d="m182 75 18-15 18 15zm59 165 3-30h8l3 30z" />
        <Circle cx={196} cy={178} r={6.5} />
        <Path d="m183 175 7-3 1-7h10l1 7 8 3zm5 9h15l6 9 4 31h-11l2 16h-6l-2-14-3 14h-6l2-16h-10l4-31z" />
      </G>
    </>
  );
}

export function CometArtwork() {
  const towardsTail = { x1: 0, y1: 1, x2: 1, y2: 0 };
  return (
    <>
      <Sky colors={['#1d0b36', '#581c87', '#86198f']} />
      <Stars count={64} />
      <Fade
        d="M118 158 350-20l50 70-252 146z"
        color="#f0abfc"
        opacity={0.8}
        direction={towardsTail}
      />
      <Fade d="M123 164 370 0l14 26-242 164z" color="#ffffff" direction={towardsTail} />
      <Stroke d="m190 196 76-42m-120-46 56-46m58 118 30-16" color="#f5d0fe" opacity={0.5} />
      <Glow x={133} y={177} radius={96} color="#fbcfe8" />
      <Circle cx={133} cy={177} r={24} fill="#fae8ff" />
      <Circle cx={133} cy={177} r={17} fill="#ffffff" />
      <Circle cx={70} cy={96} r={15} fill="#fb923c" />
      <Stroke d="M55 94c-26 14-8 20 18 10s32-22 9-17" color="#fed7aa" />
      <Circle cx={300} cy={214} r={8} fill="#c4b5fd" />
      <Sparkle x={226} y={222} radius={8} color="#fae8ff" />
      <Sparkle x={150} y={56} radius={6} color="#fae8ff" />
    </>
  );
}

export function LighthouseKeeperArtwork() {
  return (
    <>
      <Sky colors={['#0c1e3e', '#1e4a8a', '#e9a178']} />
      <Stars count={30} />
      <Fade
        d="m190 82 170-50v104z"
        color="#fef3c7"
        opacity={0.85}
        direction={{ x1: 0, y1: 0, x2: 1, y2: 0 }}
      />
      <Fade
        d="M190 82 0 56v80z"
        color="#fef3c7"
        opacity={0.5}
        direction={{ x1: 1, y1: 0, x2: 0, y2: 0 }}
      />
      <Glow x={190} y={82} radius={70} color="#fde68a" />
      <Waves y={218} color="#1e4a8a" amplitude={5} />
      <Path d="M176 98h28l10 114h-48z" fill="#f8fafc" />
      <Path d="M174.2 118h31.6l1.9 22h-35.4zm-3.8 44h39.2l2 22h-43.2z" fill="#ef4444" />
      <Path d="M194 98h10l10 114h-17z" fill="#0c1e3e" opacity={0.2} />
      <Rect x={179} y={72} width={22} height={22} fill="#fef9c3" />
      <Path d="m174 73 16-17 16 17zm-4 20h40v6h-40zm15 119v-12a5 5 0 0 1 10 0v12z" fill="#0c1e3e" />
      <Path d="m112 246 22-22 18-3 10-12h56l14 13 20 5 20 19z" fill="#0a1730" />
      <Waves y={240} color="#163a70" phase={24} />
      <Waves y={260} color="#0f2850" phase={60} />
    </>
  );
}
