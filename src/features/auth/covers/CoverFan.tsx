import { useState } from 'react';
import { View } from 'react-native';

import { IllustratedCover } from './IllustratedCover';
import { PondArtwork } from './PondArtwork';
import { WhaleArtwork } from './WhaleArtwork';
import { WindmillArtwork } from './WindmillArtwork';

/** The size of the fan, in widths of its front cover. */
const FAN_WIDTH = 2.15;
const FAN_HEIGHT = 1.85;

/** Three decorative covers, as large as the space that the rest of the screen leaves. */
export function CoverFan() {
  const [width, setWidth] = useState(0);
  const getSideProps = (direction: -1 | 1) => ({
    width: width * 0.76,
    isDimmed: true,
    transform: [
      { translateX: direction * width * 0.6 },
      { translateY: width * 0.16 },
      { rotate: `${direction * 11}deg` },
    ],
  });

  return (
    <View
      aria-hidden
      className="max-h-[370px] min-h-32 w-full grow md:max-h-[440px] items-center justify-center"
      onLayout={({ nativeEvent: { layout } }) =>
        setWidth(Math.min(layout.width / FAN_WIDTH, layout.height / FAN_HEIGHT))
      }
    >
      <IllustratedCover title="Walden" author="Henry Thoreau" {...getSideProps(-1)}>
        <PondArtwork />
      </IllustratedCover>
      <IllustratedCover title="Don Quixote" author="Cervantes" {...getSideProps(1)}>
        <WindmillArtwork />
      </IllustratedCover>
      <IllustratedCover title="Moby-Dick" author="Herman Melville" width={width}>
        <WhaleArtwork />
      </IllustratedCover>
    </View>
  );
}
