import { Circle, G, Path } from 'react-native-svg';

import { GradientBand } from './GradientBand';

export function WhaleArtwork() {
  return (
    <>
      <GradientBand colors={['#16304f', '#6d4a6b', '#e07a4f', '#fbc77a']} height={190} />
      <G fill="#ffe9b8">
        <Circle cx={100} cy={112} r={80} opacity={0.08} />
        <Circle cx={100} cy={112} r={66} opacity={0.14} />
        <Circle cx={100} cy={112} r={53} />
      </G>
      <Path
        d="M24 44q6-6 11 0q5-6 11 0M46 28q4-4 8 0q4-4 8 0M156 40q5-5 9 0q4-5 9 0"
        fill="none"
        stroke="#ffe9b8"
        strokeWidth={1.3}
        strokeLinecap="round"
      />
      <Path
        d="M160 172h26l-4 6h-18zM169 170v-24q-8 11-8 24zM171 170v-29q11 13 9 29zM182 170v-15l6 15z"
        fill="#3a2b45"
      />
      <GradientBand colors={['#2d7f8a', '#0f3b52']} y={177} height={123} />
      <Path
        d="M78 204C88 182 93 160 91 143C70 146 40 131 33 92C49 108 82 96 100 120C114 94 148 101 164 83C160 124 132 142 111 142C111 162 117 184 128 204Z"
        fill="#10263d"
      />
      <Path
        d="M48 128v9m0 6v4M60 139v12m0 6v5M74 148v8M130 144v11m0 6v4M144 134v9m0 6v5M154 123v7"
        stroke="#fff4dc"
        strokeWidth={1.5}
        strokeLinecap="round"
        opacity={0.8}
      />
      <Path d="M0 196q25-12 50-2t50 0t50-1t50 2V300H0z" fill="#d9f1ea" />
      <Path d="M0 198q25-11 50 0t50-1t50-1t50 3V300H0z" fill="#1c6678" />
      <Path d="M0 212q20 10 45 0t55 2t55-2t45 1V300H0z" fill="#144d63" />
      <Path d="M0 232q30-14 58-3t56 0t50-2t36 2V300H0z" fill="#0c3147" />
    </>
  );
}
