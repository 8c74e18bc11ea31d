import { View } from 'react-native';
import Svg from 'react-native-svg';

import type { PersonalityType } from '@contracts/personality';

import { PERSONALITY_TYPES } from './personalityTypes';

/** The centre of a type's artwork, as a rounded square. */
export function ArtworkThumbnail({ type, size }: { type: PersonalityType; size: number }) {
  const { Artwork } = PERSONALITY_TYPES[type];
  return (
    <View aria-hidden className="overflow-hidden" style={{ borderRadius: size / 4 }}>
      <Svg width={size} height={size} viewBox="70 34 220 220">
        <Artwork />
      </Svg>
    </View>
  );
}
